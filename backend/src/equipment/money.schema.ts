import { CLAIM_STATES } from '@coffee-cart/core/contracts/warranty';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal } from '../database/columns';
import { policies } from '../database/policies';
import { belongsTo, businessColumn } from '../database/tables';
import { vendors } from '../vendors/vendors.schema';
import { equipment, faults, maintenanceLogs } from './equipment.schema';

// Each table here is the owners' side of a record that staff can read, and
// shares that record's id.

export const claimState = pgEnum('claim_state', CLAIM_STATES);

type PurchaseField = 'purchasePrice' | 'purchaseDate' | 'vendorId';

export const finances = pgTable(
  'equipment_finances',
  {
    id: uuid().primaryKey(),
    businessId: businessColumn(),
    purchasePrice: decimal(),
    currentValue: decimal(),
    usefulLifeMonths: integer(),
    salvageValue: decimal(),
    vendorId: uuid(),
    receiptId: uuid(),
    /** What that receipt filled in, and so what deleting it takes back. */
    fromReceipt: text()
      .array()
      .$type<PurchaseField[]>()
      .notNull()
      .default(sql`'{}'`),
  },
  (table) => [
    belongsTo(table, table.id, equipment).onDelete('cascade'),
    belongsTo(table, table.vendorId, vendors),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);

export const logCosts = pgTable(
  'maintenance_costs',
  {
    id: uuid().primaryKey(),
    businessId: businessColumn(),
    cost: decimal(),
    vendorId: uuid(),
    /** The receipt whose line this part is. */
    receiptId: uuid(),
  },
  (table) => [
    index().on(table.receiptId),
    belongsTo(table, table.id, maintenanceLogs).onDelete('cascade'),
    belongsTo(table, table.vendorId, vendors),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);

export const claims = pgTable(
  'warranty_claims',
  {
    id: uuid().primaryKey(),
    businessId: businessColumn(),
    reference: text(),
    state: claimState().notNull().default('draft'),
    amountRecovered: decimal(),
  },
  (table) => [
    belongsTo(table, table.id, faults).onDelete('cascade'),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
