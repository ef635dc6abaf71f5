import { pgTable } from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const documents = pgTable(
  'documents',
  { ...recordColumns() },
  (table) => [
    recordKey(table),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
