import type {
  Equipment,
  EquipmentFinances,
  EquipmentRecord,
  EquipmentStatus,
} from '@coffee-cart/core/contracts/equipment';
import type { CareSchedule } from '@coffee-cart/core/contracts/maintenance';
import type { Cover, CoverTerm } from '@coffee-cart/core/contracts/warranty';
import type { CalendarDate } from '@coffee-cart/core/dates';
import {
  lastDayOf,
  nextDue,
  type Completion,
} from '@coffee-cart/core/equipment';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { grouped } from '../common/grouped';
import type { Scope } from '../common/scope';
import { orNull, readRows } from '../database/json';
import { one } from '../database/records';
import { joinedCover } from '../photos/photos.schema';
import { covers } from './covers.schema';
import { careSchedules, equipment, maintenanceLogs } from './equipment.schema';
import { finances } from './money.schema';
import { statusChanges } from './status.schema';

function replyColumns<Columns extends { businessId: unknown }>({
  businessId,
  ...columns
}: Columns): Omit<Columns, 'businessId'> {
  return columns;
}

const { id, receiptId, fromReceipt, ...money } = replyColumns(
  getTableColumns(finances),
);

export const financeFields = money;
export const recordFields = replyColumns(getTableColumns(equipment));
export const coverFields = replyColumns(getTableColumns(covers));

/** Joins each schedule's latest entry, among those that pass `filter`. */
export function withLatestEntry(filter?: SQL): SQL {
  const { date, earlyFor, scheduleId } = maintenanceLogs;
  return sql`${careSchedules} left join lateral (
      select ${date}, ${earlyFor} from ${maintenanceLogs}
      where ${and(eq(scheduleId, careSchedules.id), filter)} order by ${date} desc limit 1
    ) latest on true`;
}

export const scheduleFields = {
  ...replyColumns(getTableColumns(careSchedules)),
  lastDone: sql<CalendarDate | null>`latest.date`,
  earlyFor: sql<CalendarDate | null>`latest.early_for`,
};

export function completionOf({
  lastDone,
  earlyFor,
}: Record<'lastDone' | 'earlyFor', CalendarDate | null>): Completion | null {
  return lastDone === null ? null : { date: lastDone, earlyFor };
}

/** Makes the columns of `statusChanges` those of each machine's latest. */
export const withLatestChange = sql`${equipment} left join (
    select distinct on (equipment_id) * from ${statusChanges} order by equipment_id, at desc
  ) ${statusChanges} on ${statusChanges.equipmentId} = ${equipment.id}`;

export const statusFields = {
  status: sql<EquipmentStatus>`coalesce(${statusChanges.status}, 'active')`,
  statusSince: orNull(statusChanges.at),
};

export const withFinances = sql`left join ${finances} on ${finances.id} = ${equipment.id}`;

const cover = joinedCover('equipment');

const machineFields = {
  ...recordFields,
  ...statusFields,
  // All null for an employee, by the row policy.
  ...financeFields,
  statusReason: orNull(statusChanges.reason),
  photoKey: cover.key,
};

const byName = sql`order by lower(${equipment.name}), ${equipment.id}`;

/** A machine as it is kept, with its covers and its care. */
export interface Machine
  extends
    EquipmentRecord,
    EquipmentFinances,
    Pick<Equipment, 'id' | 'status' | 'statusSince' | 'photoKey'> {
  statusReason: string | null;
  covers: Cover[];
  /** Soonest first. */
  schedules: CareSchedule[];
}

export function withLastDay<T extends CoverTerm>(
  cover: T,
  { purchaseDate }: Pick<Equipment, 'purchaseDate'>,
): T & Pick<Cover, 'lastDay'> {
  return Object.assign(cover, { lastDay: lastDayOf(cover, purchaseDate) });
}

export function earliestFirst<T>(
  rows: T[],
  dateOf: (row: T) => CalendarDate | null,
): T[] {
  const key = (row: T): string => dateOf(row) ?? 'never';
  return rows.sort((a, b) => Number(key(a) > key(b)) - Number(key(a) < key(b)));
}

function toSchedule(
  row: Omit<CareSchedule, 'nextDue'> & Pick<Completion, 'earlyFor'>,
): CareSchedule {
  return {
    id: row.id,
    equipmentId: row.equipmentId,
    title: row.title,
    kind: row.kind,
    instructions: row.instructions,
    every: row.every,
    period: row.period,
    mode: row.mode,
    firstDue: row.firstDue,
    lastDone: row.lastDone,
    nextDue: nextDue(row, completionOf(row)),
  };
}

/** Three queries however many machines there are. `clauses` follow a `from`. */
export async function readMachines(
  { tx }: Scope,
  clauses = byName,
): Promise<Machine[]> {
  const records = await readRows(
    tx,
    machineFields,
    sql`${withLatestChange} ${cover.join} ${withFinances} ${clauses}`,
  );
  const chosen = sql`in (select ${equipment.id} from ${equipment} ${clauses})`;
  const terms = grouped(
    await readRows(
      tx,
      coverFields,
      sql`${covers} where ${covers.equipmentId} ${chosen}`,
    ),
    (row) => [row.equipmentId, row],
  );
  const care = grouped(
    await readRows(
      tx,
      scheduleFields,
      sql`${withLatestEntry()} where ${careSchedules.equipmentId} ${chosen}`,
    ),
    (row) => [row.equipmentId, toSchedule(row)],
  );
  return records.map((record) => {
    const dated = (terms.get(record.id) ?? []).map((term) =>
      withLastDay(term, record),
    );
    const schedules = care.get(record.id) ?? [];
    if (record.status === 'retired')
      for (const each of schedules) each.nextDue = null;
    return Object.assign(record, {
      covers: earliestFirst(dated, ({ lastDay }) => lastDay),
      schedules: earliestFirst(schedules, (each) => each.nextDue),
    });
  });
}

export function readMachine(scope: Scope, id: string): Promise<Machine> {
  return one(
    readMachines(scope, sql`where ${eq(equipment.id, id)}`),
    'machine',
  );
}
