import {
  LOG_KINDS,
  PERIODS,
  SCHEDULE_MODES,
  UNDO_MINUTES,
} from '@coffee-cart/core/contracts/maintenance';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { currentMemberId, isOwner, policies } from '../database/policies';
import { belongsTo, recordColumns, recordKey } from '../database/tables';
import { members } from '../members/members.schema';

export const logKind = pgEnum('log_kind', LOG_KINDS);
export const carePeriod = pgEnum('care_period', PERIODS);
export const scheduleMode = pgEnum('schedule_mode', SCHEDULE_MODES);

export const byCaller = sql`member_id = ${currentMemberId}`;

export const equipment = pgTable(
  'equipment',
  {
    ...recordColumns(),
    name: text().notNull(),
    category: text(),
    make: text(),
    model: text(),
    serial: text(),
    location: text(),
    notes: text(),
    purchaseDate: date(),
  },
  (table) => [
    recordKey(table),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);

export const careSchedules = pgTable(
  'care_schedules',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    title: text().notNull(),
    kind: logKind().notNull().default('service'),
    instructions: text(),
    every: integer().notNull(),
    period: carePeriod().notNull(),
    mode: scheduleMode().notNull().default('fixed'),
    firstDue: date().notNull(),
  },
  (table) => [
    recordKey(table),
    index().on(table.businessId, table.equipmentId),
    belongsTo(table, table.equipmentId, equipment).onDelete('cascade'),
    check('every_positive', sql`every > 0`),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);

const undoWindow = sql.raw(`interval '${UNDO_MINUTES} minutes'`);

export const maintenanceLogs = pgTable(
  'maintenance_logs',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    kind: logKind().notNull(),
    date: date().notNull(),
    description: text().notNull(),
    scheduleId: uuid(),
    /** The turn of a fixed schedule that this was done ahead of. */
    earlyFor: date(),
    memberId: uuid().notNull(),
    authorName: text().notNull(),
    createdAt: instant().notNull(),
    /** By the database's own clock, which is what a policy can check. */
    receivedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    recordKey(table),
    index().on(table.businessId, table.equipmentId, table.date, table.id),
    index().on(table.businessId, table.scheduleId, table.date, table.earlyFor),
    belongsTo(table, table.equipmentId, equipment),
    belongsTo(table, table.scheduleId, careSchedules),
    belongsTo(table, table.memberId, members),
    ...policies({
      read: 'staff',
      write: 'owners',
      insert: sql`${isOwner} or (${byCaller} and received_at = now())`,
      delete: sql`${isOwner} or (${byCaller} and received_at > now() - ${undoWindow})`,
    }),
  ],
);

const isRetired = sql`(select status from status_changes where equipment_id = faults.equipment_id order by at desc limit 1) is not distinct from 'retired'`;

export const faults = pgTable(
  'faults',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    date: date().notNull(),
    reportedAt: instant().notNull(),
    note: text().notNull(),
    memberId: uuid().notNull(),
    authorName: text().notNull(),
    resolvedAt: instant(),
    repairLogId: uuid(),
  },
  (table) => [
    recordKey(table),
    index().on(table.businessId, table.equipmentId),
    index().on(table.businessId, table.repairLogId),
    belongsTo(table, table.equipmentId, equipment),
    belongsTo(table, table.repairLogId, maintenanceLogs),
    belongsTo(table, table.memberId, members),
    ...policies({
      read: 'staff',
      write: 'owners',
      insert: sql`${isOwner} or (${byCaller} and resolved_at is null and not (${isRetired}))`,
    }),
  ],
);
