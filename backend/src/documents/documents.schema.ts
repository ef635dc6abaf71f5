import { DOCUMENT_TYPES } from '@coffee-cart/core/contracts/documents';
import { date, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const documentType = pgEnum('document_type', DOCUMENT_TYPES);

export const documents = pgTable(
  'documents',
  {
    ...recordColumns(),
    type: documentType().notNull().default('other'),
    title: text().notNull(),
    issuer: text(),
    issueDate: date(),
    expiryDate: date(),
  },
  (table) => [
    recordKey(table),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
