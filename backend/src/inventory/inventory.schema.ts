import {
  MOVEMENT_REASONS,
  type Pack,
} from '@coffee-cart/core/contracts/inventory';
import type { UnitSize } from '@coffee-cart/core/units';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../database/columns';
import { currentMemberId, policies } from '../database/policies';
import {
  belongsTo,
  businessColumn,
  recordColumns,
  recordKey,
} from '../database/tables';
import { members } from '../members/members.schema';
import { vendors } from '../vendors/vendors.schema';

/** What an item is. Its level and its cost have other readers and writers. */
export const inventoryItems = pgTable(
  'inventory_items',
  {
    ...recordColumns(),
    name: text().notNull(),
    category: text().notNull(),
    unit: text().notNull(),
    reorderLevel: decimal().notNull(),
    adjustStep: decimal().notNull(),
    densityGPerMl: decimal('density'),
    unitSizes: json().$type<UnitSize[]>().notNull(),
    yieldPercent: decimal().notNull(),
    isPackaging: boolean().notNull(),
  },
  (table) => [
    recordKey(table),
    check('step_is_positive', sql`adjust_step > 0`),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);

/** Every change to an item locks this row first, so changes take turns. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    inventoryItemId: uuid().primaryKey(),
    businessId: businessColumn(),
    quantity: decimal().notNull(),
    /** Repeated from the item, so that the locked row says what it counts. */
    unit: text().notNull(),
    countedAt: instant(),
    movementCount: integer().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    belongsTo(table, table.inventoryItemId, inventoryItems).onDelete('cascade'),
    check('stock_is_not_negative', sql`quantity >= 0`),
    ...policies({ read: 'staff', write: 'staff', delete: 'nobody' }),
  ],
);

export const movementReason = pgEnum('movement_reason', MOVEMENT_REASONS);

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...recordColumns(),
    inventoryItemId: uuid().notNull(),
    /** The order in which they were applied, which `at` need not follow. */
    position: integer().notNull(),
    reason: movementReason().notNull(),
    at: instant().notNull(),
    memberId: uuid().notNull(),
    memberName: text().notNull(),
    unit: text().notNull(),
    asked: decimal().notNull(),
    applied: decimal().notNull(),
    quantityAfter: decimal().notNull(),
    superseded: boolean().notNull(),
    /** Not a foreign key: a movement outlives its receipt. */
    receiptId: uuid(),
  },
  (table) => [
    unique().on(table.inventoryItemId, table.position),
    index()
      .on(table.receiptId)
      .where(sql`receipt_id is not null`),
    belongsTo(table, table.inventoryItemId, inventoryItems).onDelete('cascade'),
    belongsTo(table, table.memberId, members),
    ...policies({
      read: 'staff',
      write: 'nobody',
      insert: sql`member_id = ${currentMemberId}`,
    }),
  ],
);

/** A price is kept as its pack, since a unit cost would have to be rounded. */
export const itemPrices = pgTable(
  'item_prices',
  {
    ...recordColumns(),
    inventoryItemId: uuid().notNull(),
    date: date().notNull(),
    /** Decides between prices of the same day. */
    recordedAt: instant().notNull(),
    quantity: decimal().notNull(),
    unit: text().notNull(),
    price: decimal().notNull(),
    count: integer(),
    vendorId: uuid(),
    receiptId: uuid(),
  },
  (table) => [
    index().on(table.inventoryItemId, table.date),
    index()
      .on(table.receiptId)
      .where(sql`receipt_id is not null`),
    belongsTo(table, table.inventoryItemId, inventoryItems).onDelete('cascade'),
    belongsTo(table, table.vendorId, vendors),
    check('pack_is_not_empty', sql`quantity > 0`),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);

/** An item's vendor, and its current price worked out from `itemPrices`. */
export const itemCosts = pgTable(
  'item_costs',
  {
    inventoryItemId: uuid().primaryKey(),
    businessId: businessColumn(),
    vendorId: uuid(),
    pack: json().$type<Pack>(),
    unitCost: decimal(),
  },
  (table) => [
    belongsTo(table, table.inventoryItemId, inventoryItems).onDelete('cascade'),
    belongsTo(table, table.vendorId, vendors),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
