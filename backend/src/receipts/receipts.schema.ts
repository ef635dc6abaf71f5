import { pgTable } from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const receipts = pgTable('receipts', { ...recordColumns() }, (table) => [
  recordKey(table),
  ...policies({ read: 'owners', write: 'owners' }),
]);
