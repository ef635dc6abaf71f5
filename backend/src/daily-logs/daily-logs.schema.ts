import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { policies } from '../database/policies';
import { belongsTo, recordColumns } from '../database/tables';
import { members } from '../members/members.schema';

export const dailyLogs = pgTable(
  'daily_logs',
  {
    ...recordColumns(),
    date: date().notNull(),
    weather: text().notNull(),
    salesNotes: text().notNull(),
    highlights: text().notNull(),
    issues: text().notNull(),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    editorName: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.businessId, table.date),
    belongsTo(table, table.authorId, members),
    ...policies({ read: 'staff', write: 'staff', delete: 'owners' }),
  ],
);
