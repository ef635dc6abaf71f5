import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { policies } from '../database/policies';
import { belongsTo, recordColumns } from '../database/tables';
import { members } from '../members/members.schema';

export const notes = pgTable(
  'notes',
  {
    ...recordColumns(),
    body: text().notNull(),
    pinned: boolean().notNull().default(false),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.createdAt),
    belongsTo(table, table.authorId, members),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
