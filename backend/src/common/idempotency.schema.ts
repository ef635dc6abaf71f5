import { sql } from 'drizzle-orm';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { currentMemberId, policies } from '../database/policies';
import { belongsTo, businessColumn } from '../database/tables';
import { members } from '../members/members.schema';

const own = sql`member_id = ${currentMemberId}`;

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    businessId: businessColumn(),
    memberId: uuid().notNull(),
    key: uuid().notNull(),
    fingerprint: text().notNull(),
    reply: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.key] }),
    belongsTo(table, table.memberId, members),
    ...policies({ read: own, write: own, delete: 'nobody' }),
  ],
);
