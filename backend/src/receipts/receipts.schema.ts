import {
  EQUIPMENT_USES,
  EXTRACT_STATUSES,
} from '@coffee-cart/core/contracts/receipts';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../database/columns';
import { policies } from '../database/policies';
import {
  belongsTo,
  businessColumn,
  recordColumns,
  recordKey,
} from '../database/tables';
import { equipment } from '../equipment/equipment.schema';
import { inventoryItems } from '../inventory/inventory.schema';
import { vendors } from '../vendors/vendors.schema';

export const extractStatus = pgEnum('extract_status', EXTRACT_STATUSES);
export const equipmentUse = pgEnum('equipment_use', EQUIPMENT_USES);

const OWNERS_ONLY = { read: 'owners', write: 'owners' } as const;

export const receipts = pgTable(
  'receipts',
  {
    ...recordColumns(),
    vendorId: uuid(),
    date: date().notNull(),
    subtotal: decimal(),
    tax: decimal(),
    total: decimal(),
    extractStatus: extractStatus().notNull().default('pending'),
    applyToStock: boolean().notNull().default(false),
    savedAt: instant(),
  },
  (table) => [
    recordKey(table),
    index().on(table.businessId, table.date, table.id),
    belongsTo(table, table.vendorId, vendors),
    ...policies(OWNERS_ONLY),
  ],
);

export const receiptLines = pgTable(
  'receipt_lines',
  {
    ...recordColumns(),
    receiptId: uuid().notNull(),
    position: integer().notNull(),
    description: text().notNull(),
    qty: decimal().notNull(),
    unitPrice: decimal().notNull(),
    lineTotal: decimal().notNull(),
  },
  (table) => [
    recordKey(table),
    index().on(table.receiptId, table.position),
    belongsTo(table, table.receiptId, receipts).onDelete('cascade'),
    ...policies(OWNERS_ONLY),
  ],
);

/** Apart from the line, so that deleting an item or a machine only unlinks it. */
export const receiptLinks = pgTable(
  'receipt_links',
  {
    businessId: businessColumn(),
    lineId: uuid().primaryKey(),
    inventoryItemId: uuid(),
    packQuantity: decimal(),
    packUnit: text(),
    equipmentId: uuid(),
    equipmentUse: equipmentUse(),
  },
  (table) => [
    index().on(table.inventoryItemId),
    index().on(table.equipmentId),
    belongsTo(table, table.lineId, receiptLines).onDelete('cascade'),
    belongsTo(table, table.inventoryItemId, inventoryItems).onDelete('cascade'),
    belongsTo(table, table.equipmentId, equipment).onDelete('cascade'),
    ...policies(OWNERS_ONLY),
  ],
);
