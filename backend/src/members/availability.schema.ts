import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { currentMemberId, isOwner, policies } from '../database/policies';
import { belongsTo, recordColumns } from '../database/tables';
import { members } from './members.schema';

const ownersOrSelf = sql`${isOwner} or member_id = ${currentMemberId}`;

export const availability = pgTable(
  'availability',
  {
    ...recordColumns(),
    memberId: uuid().notNull(),
    weekday: smallint().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
  },
  (table) => [
    index().on(table.businessId, table.memberId),
    belongsTo(table, table.memberId, members),
    check('is_a_slot', sql`weekday between 0 and 6 and start_time < end_time`),
    ...policies({ read: ownersOrSelf, write: ownersOrSelf }),
  ],
);
