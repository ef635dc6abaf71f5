import type {
  Equipment,
  EquipmentRecord,
} from '@coffee-cart/core/contracts/equipment';
import type { CareSchedule } from '@coffee-cart/core/contracts/maintenance';
import type { Cover, CoverTerm } from '@coffee-cart/core/contracts/warranty';
import type { CalendarDate } from '@coffee-cart/core/dates';
import {
  lastDayOf,
  nextDue,
  valueOn,
  warrantyOn,
} from '@coffee-cart/core/equipment';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { jsonFirst, jsonList, readJson } from '../database/json';
import { one } from '../database/records';
import { coverKeyOf } from '../photos/photos.schema';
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

const { id, receiptId, fromReceipt, ...financeColumns } = replyColumns(
  getTableColumns(finances),
);

export const recordFields = replyColumns(getTableColumns(equipment));
export const coverFields = replyColumns(getTableColumns(covers));

/** The schedule's latest entry, leaving aside those that `filter` rejects. */
export function latestCompletion(
  filter: SQL = sql`true`,
): SQL<{ date: CalendarDate; earlyFor: CalendarDate | null } | null> {
  const { date, earlyFor, scheduleId } = maintenanceLogs;
  return jsonFirst(
    { date, earlyFor },
    sql`${maintenanceLogs} where ${scheduleId} = ${careSchedules.id} and ${filter}
      order by ${date} desc`,
  );
}

export const scheduleFields = {
  ...replyColumns(getTableColumns(careSchedules)),
  latest: latestCompletion(),
};

const { status, at, reason } = statusChanges;

export const latestChange = jsonFirst(
  { status, at, reason },
  sql`${statusChanges} where ${statusChanges.equipmentId} = ${equipment.id} order by ${at} desc`,
);

const machineFields = {
  ...recordFields,
  photoKey: coverKeyOf(equipment.id),
  change: latestChange,
  // The row policy makes this null for an employee.
  money: jsonFirst(
    financeColumns,
    sql`${finances} where ${finances.id} = ${equipment.id}`,
  ),
  covers: jsonList(
    coverFields,
    sql`${covers} where ${covers.equipmentId} = ${equipment.id}`,
  ),
  schedules: jsonList(
    scheduleFields,
    sql`${careSchedules} where ${careSchedules.equipmentId} = ${equipment.id}`,
  ),
};

/** A machine with all that its state is worked out from. */
export interface Machine {
  equipment: Equipment;
  statusReason: string;
  covers: Cover[];
  /** Soonest first. */
  schedules: CareSchedule[];
}

export function withLastDay<T extends CoverTerm>(
  cover: T,
  { purchaseDate }: Pick<EquipmentRecord, 'purchaseDate'>,
): T & Pick<Cover, 'lastDay'> {
  return { ...cover, lastDay: lastDayOf(cover, purchaseDate) };
}

export function earliestFirst<T>(
  rows: T[],
  dateOf: (row: T) => CalendarDate | null,
): T[] {
  const key = (row: T): string => dateOf(row) ?? 'never';
  return rows.sort((a, b) => Number(key(a) > key(b)) - Number(key(a) < key(b)));
}

/** One query however many machines there are. `clauses` follow its `from`. */
export async function readMachines(
  { tx, business, today }: Scope,
  clauses: SQL,
  asOf = today,
): Promise<Machine[]> {
  const rows = await readJson(
    tx,
    jsonList(machineFields, sql`${equipment} ${clauses}`),
  );
  return rows.map(({ change, money, covers, schedules, ...record }) => {
    const isRetired = change?.status === 'retired';
    const dated = covers.map((cover) => withLastDay(cover, record));
    const care = earliestFirst(
      schedules.map(({ latest, ...schedule }) => ({
        ...schedule,
        lastDone: latest?.date ?? null,
        nextDue: isRetired ? null : nextDue(schedule, latest),
      })),
      (schedule) => schedule.nextDue,
    );
    const [next] = care;
    const { purchaseDate } = record;
    return {
      equipment: {
        ...record,
        status: change?.status ?? 'active',
        statusSince: change?.at ?? null,
        warrantyEnd: dated.find(({ isMain }) => isMain)?.lastDay ?? null,
        ...warrantyOn(dated, asOf, business.expiryWarnDays),
        nextCare: next?.nextDue
          ? { title: next.title, nextDue: next.nextDue }
          : null,
        ...money,
        ...(money && valueOn({ ...money, purchaseDate }, asOf)),
      },
      statusReason: change?.reason ?? '',
      covers: earliestFirst(dated, (cover) => cover.lastDay),
      schedules: care,
    };
  });
}

export function readMachine(
  scope: Scope,
  id: string,
  asOf?: CalendarDate,
): Promise<Machine> {
  return one(
    readMachines(scope, sql`where ${eq(equipment.id, id)}`, asOf),
    'machine',
  );
}

export function readAllMachines(scope: Scope): Promise<Machine[]> {
  const order = sql`order by lower(${equipment.name}), ${equipment.id}`;
  return readMachines(scope, order);
}

/** A record that a route names, or a 404. */
export function named<T extends { id: string }>(
  records: T[],
  id: string,
  what: string,
): Promise<T> {
  const found = records.filter((record) => record.id === id);
  return one(Promise.resolve(found), what);
}
