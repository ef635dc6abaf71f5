import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const goals = pgTable(
  'goals',
  {
    ...recordColumns(),
    title: text().notNull(),
    targetDate: date(),
    progress: integer().notNull().default(0),
    done: boolean().notNull().default(false),
  },
  (table) => [
    recordKey(table),
    check('progress_is_a_percentage', sql`progress between 0 and 100`),
    ...policies({ read: 'owners', write: 'owners' }),
  ],
);
