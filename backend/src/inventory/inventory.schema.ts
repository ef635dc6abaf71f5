import { pgTable, text } from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const inventoryItems = pgTable(
  'inventory_items',
  { ...recordColumns(), name: text().notNull() },
  (table) => [
    recordKey(table),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);
