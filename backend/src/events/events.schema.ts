import {
  PIN_PRECISIONS,
  type Landmark,
} from '@coffee-cart/core/contracts/events';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { currentMemberId, isOwner, policies } from '../database/policies';
import {
  belongsTo,
  businessColumn,
  recordColumns,
  recordKey,
} from '../database/tables';
import { members } from '../members/members.schema';

export const pinPrecision = pgEnum('pin_precision', PIN_PRECISIONS);

const isAssigned = sql`id in (select event_id from event_assignments where member_id = ${currentMemberId})`;

export const events = pgTable(
  'events',
  {
    ...recordColumns(),
    title: text().notNull(),
    start: instant('starts_at').notNull(),
    end: instant('ends_at').notNull(),
    address: text().notNull().default(''),
    notes: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    precision: pinPrecision(),
    place: text(),
    landmarks: jsonb().$type<Landmark[]>().notNull().default([]),
  },
  (table) => [
    recordKey(table),
    index('events_by_end').on(table.businessId, table.end),
    check('ends_after_start', sql`ends_at > starts_at`),
    ...policies({ read: sql`${isOwner} or ${isAssigned}`, write: 'owners' }),
  ],
);

export const eventAssignments = pgTable(
  'event_assignments',
  {
    businessId: businessColumn(),
    eventId: uuid().notNull(),
    memberId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.memberId] }),
    index().on(table.memberId),
    belongsTo(table, table.eventId, events).onDelete('cascade'),
    belongsTo(table, table.memberId, members),
    ...policies({
      read: sql`${isOwner} or member_id = ${currentMemberId}`,
      write: 'owners',
    }),
  ],
);
