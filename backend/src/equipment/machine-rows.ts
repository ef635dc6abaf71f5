import type {
  Equipment,
  StatusChange,
} from '@coffee-cart/core/contracts/equipment';
import type { CareSchedule } from '@coffee-cart/core/contracts/maintenance';
import type { Cover, CoverTerm } from '@coffee-cart/core/contracts/warranty';
import type { CalendarDate } from '@coffee-cart/core/dates';
import {
  coversEndingSoon,
  lastDayOf,
  nextDue,
  valueOn,
  warrantyOn,
} from '@coffee-cart/core/equipment';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { jsonFirst, jsonList, jsonOf, readJson } from '../database/json';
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

export const itsCovers = sql`${covers} where ${covers.equipmentId} = ${equipment.id}`;
const itsSchedules = sql`${careSchedules} where ${careSchedules.equipmentId} = ${equipment.id}`;

const { kind, startDate, endDate, lengthMonths, isMain } = covers;
const { title, every, period, mode, firstDue, latest } = scheduleFields;

// Of covers and schedules, only what a machine's state is worked out from.
const equipmentFields = {
  record: jsonOf({ ...recordFields, photoKey: coverKeyOf(equipment.id) }),
  money: jsonOf(financeColumns),
  change: latestChange,
  terms: jsonList(
    { kind, startDate, endDate, lengthMonths, isMain },
    itsCovers,
  ),
  care: jsonList(
    { title, every, period, mode, firstDue, latest },
    itsSchedules,
  ),
};

const machineFields = {
  id: equipment.id,
  name: equipment.name,
  purchaseDate: equipment.purchaseDate,
  change: latestChange,
  covers: jsonList(coverFields, itsCovers),
  schedules: jsonList(scheduleFields, itsSchedules),
};

const byName = sql`order by lower(${equipment.name}), ${equipment.id}`;

/** A machine's covers and care in full. */
export interface Machine extends Pick<
  Equipment,
  'id' | 'name' | 'purchaseDate'
> {
  change: Pick<StatusChange, 'status' | 'at' | 'reason'> | null;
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

/** One query however many machines there are. `clauses` follow its `from`. */
export async function readEquipment(
  { tx, business, today, isOwner }: Scope,
  clauses = byName,
  asOf = today,
): Promise<Equipment[]> {
  const from = sql`${equipment} left join ${finances} on ${finances.id} = ${equipment.id}`;
  const rows = await readJson(
    tx,
    jsonList(equipmentFields, sql`${from} ${clauses}`),
  );
  // Assigning to the parsed rows is several times faster than spreading them.
  return rows.map(({ record, money, change, terms, care }) => {
    const status = change?.status ?? 'active';
    const spans = terms.map((term) => withLastDay(term, record));
    const tasks = care.map((each) => ({
      title: each.title,
      nextDue: nextDue(each, each.latest),
    }));
    const [first = null] = earliestFirst(tasks, (task) => task.nextDue);
    const [ending] = earliestFirst(
      coversEndingSoon(spans, asOf, business.expiryWarnDays),
      (span) => span.lastDay,
    );
    const inService = status !== 'retired';
    const machine = Object.assign(
      record,
      {
        status,
        statusSince: change?.at ?? null,
        warrantyEnd: spans.find((span) => span.isMain)?.lastDay ?? null,
        endingCover:
          inService && ending
            ? { kind: ending.kind, lastDay: ending.lastDay }
            : null,
        nextCare: inService ? first : null,
      },
      warrantyOn(spans, asOf, business.expiryWarnDays),
    );
    if (!isOwner) return machine;
    const priced = Object.assign(machine, money);
    return Object.assign(priced, valueOn(priced, asOf));
  });
}

export async function readMachines(
  { tx }: Scope,
  clauses = byName,
): Promise<Machine[]> {
  const rows = await readJson(
    tx,
    jsonList(machineFields, sql`${equipment} ${clauses}`),
  );
  return rows.map((row) => {
    const isRetired = row.change?.status === 'retired';
    const dated = row.covers.map((cover) => withLastDay(cover, row));
    const care = row.schedules.map(({ latest, ...schedule }) =>
      Object.assign(schedule, {
        lastDone: latest?.date ?? null,
        nextDue: isRetired ? null : nextDue(schedule, latest),
      }),
    );
    return {
      ...row,
      covers: earliestFirst(dated, (cover) => cover.lastDay),
      schedules: earliestFirst(care, (schedule) => schedule.nextDue),
    };
  });
}

export const only = (id: string): SQL => sql`where ${eq(equipment.id, id)}`;

export function readMachine(scope: Scope, id: string): Promise<Machine> {
  return one(readMachines(scope, only(id)), 'machine');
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
