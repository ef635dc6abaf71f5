import type { UnitSize } from '@coffee-cart/core/units';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal } from '../database/columns';
import { policies } from '../database/policies';
import {
  belongsTo,
  businessColumn,
  recordColumns,
  recordKey,
} from '../database/tables';
import { inventoryItems } from '../inventory/inventory.schema';

// No cost is stored: it is worked out from the owner-only prices on each read.
const readByStaff = () => policies({ read: 'staff', write: 'owners' });

export const menuItems = pgTable(
  'menu_items',
  {
    ...recordColumns(),
    name: text().notNull(),
    category: text().notNull(),
    method: text().notNull(),
    archived: boolean().notNull(),
    version: integer().notNull(),
  },
  (table) => [recordKey(table), ...readByStaff()],
);

export const menuSizes = pgTable(
  'menu_sizes',
  {
    businessId: businessColumn(),
    menuItemId: uuid().notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    price: decimal().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.businessId, table.menuItemId, table.position],
    }),
    belongsTo(table, table.menuItemId, menuItems).onDelete('cascade'),
    check('price', sql`price >= 0`),
    ...readByStaff(),
  ],
);

/** A drink's own target margin, where it has one. */
export const menuTargets = pgTable(
  'menu_targets',
  {
    businessId: businessColumn(),
    menuItemId: uuid().notNull(),
    targetMarginPercent: decimal().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.menuItemId] }),
    belongsTo(table, table.menuItemId, menuItems).onDelete('cascade'),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);

export const batches = pgTable(
  'batches',
  {
    ...recordColumns(),
    name: text().notNull(),
    yieldQuantity: decimal().notNull(),
    yieldUnit: text().notNull(),
    densityGPerMl: decimal('density_g_per_ml'),
    unitSizes: jsonb().$type<UnitSize[]>().notNull(),
    method: text().notNull(),
    archived: boolean().notNull(),
    version: integer().notNull(),
  },
  (table) => [
    recordKey(table),
    check('yield', sql`yield_quantity > 0`),
    ...readByStaff(),
  ],
);

/** A swap has one `from` and one `to`; an add-on has neither, and has lines. */
export const menuOptions = pgTable(
  'menu_options',
  {
    ...recordColumns(),
    name: text().notNull(),
    upcharge: decimal().notNull(),
    fromItemId: uuid(),
    fromBatchId: uuid(),
    toItemId: uuid(),
    toBatchId: uuid(),
    version: integer().notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.fromItemId, inventoryItems),
    belongsTo(table, table.fromBatchId, batches),
    belongsTo(table, table.toItemId, inventoryItems),
    belongsTo(table, table.toBatchId, batches),
    check(
      'swap',
      sql`(num_nonnulls(from_item_id, from_batch_id), num_nonnulls(to_item_id, to_batch_id)) in ((0, 0), (1, 1))`,
    ),
    ...readByStaff(),
  ],
);

export const offeredOptions = pgTable(
  'offered_options',
  {
    businessId: businessColumn(),
    menuItemId: uuid().notNull(),
    optionId: uuid().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.businessId, table.menuItemId, table.optionId],
    }),
    belongsTo(table, table.menuItemId, menuItems).onDelete('cascade'),
    belongsTo(table, table.optionId, menuOptions).onDelete('cascade'),
    ...readByStaff(),
  ],
);

/** A line of one drink's size, one batch or one add-on, made of an item or a batch. */
export const recipeLines = pgTable(
  'recipe_lines',
  {
    businessId: businessColumn(),
    menuItemId: uuid(),
    parentBatchId: uuid(),
    optionId: uuid(),
    /** The position of a drink's size; 0 in a batch or an add-on. */
    size: integer().notNull(),
    position: integer().notNull(),
    inventoryItemId: uuid(),
    batchId: uuid(),
    quantity: decimal().notNull(),
    unit: text().notNull(),
  },
  (table) => [
    belongsTo(table, table.menuItemId, menuItems).onDelete('cascade'),
    belongsTo(table, table.parentBatchId, batches).onDelete('cascade'),
    belongsTo(table, table.optionId, menuOptions).onDelete('cascade'),
    belongsTo(table, table.inventoryItemId, inventoryItems),
    belongsTo(table, table.batchId, batches),
    index().on(table.businessId, table.menuItemId),
    index().on(table.businessId, table.parentBatchId),
    index().on(table.businessId, table.optionId),
    check(
      'one_recipe',
      sql`num_nonnulls(menu_item_id, parent_batch_id, option_id) = 1`,
    ),
    check('one_source', sql`num_nonnulls(inventory_item_id, batch_id) = 1`),
    check('quantity', sql`quantity > 0`),
    ...readByStaff(),
  ],
);
