import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const vendors = pgTable(
  'vendors',
  {
    ...recordColumns(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    notes: text(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    recordKey(table),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
