import type {
  EquipmentDetail,
  Fault,
  StatusChange,
} from '../contracts/equipment';
import type { MaintenanceLog } from '../contracts/maintenance';
import type { Cover } from '../contracts/warranty';
import { dateAt, type CalendarDate, type Instant } from '../dates';

type Happening =
  | { type: 'log'; log: MaintenanceLog }
  | { type: 'fault'; fault: Fault }
  | { type: 'status'; change: StatusChange }
  | { type: 'cover_start' | 'cover_end'; cover: Cover }
  | { type: 'purchase' };

export type TimelineEntry = Happening & {
  key: string;
  date: CalendarDate;
  /** Orders entries within a day. */
  at?: Instant;
};

export interface LoadedLogs {
  /** Newest first. */
  logs: readonly MaintenanceLog[];
  hasMore: boolean;
}

function coverEntries(cover: Cover): TimelineEntry[] {
  const days = [
    ['cover_end', cover.lastDay],
    ['cover_start', cover.startDate],
  ] as const;
  return days.flatMap(([type, date]) =>
    date ? { type, cover, date, key: `${type}:${cover.id}` } : [],
  );
}

const moment = ({ date, at }: TimelineEntry): string => `${date} ${at ?? ''}`;

/**
 * All that has happened to a machine, newest first. While older logs are
 * still to load it stops at the oldest loaded one, so that it shows no gap.
 */
export function timelineOf(
  machine: EquipmentDetail,
  { logs, hasMore }: LoadedLogs,
  today: CalendarDate,
  timeZone: string,
): TimelineEntry[] {
  const { faults, statusChanges, covers, purchaseDate } = machine;
  const entries: TimelineEntry[] = [
    // A fault's own entry already says that the machine went down.
    ...statusChanges
      .filter(({ faultId }) => faultId === null)
      .map((change): TimelineEntry => {
        const { id: key, at } = change;
        return { type: 'status', change, key, at, date: dateAt(at, timeZone) };
      }),
    ...logs.map((log): TimelineEntry => {
      const { id: key, date, createdAt: at } = log;
      return { type: 'log', log, key, date, at };
    }),
    ...faults.map((fault): TimelineEntry => {
      const { id: key, date, reportedAt: at } = fault;
      return { type: 'fault', fault, key, date, at };
    }),
    ...covers.flatMap(coverEntries).filter(({ date }) => date <= today),
  ];
  if (purchaseDate) {
    entries.push({ type: 'purchase', key: 'purchase', date: purchaseDate });
  }
  const oldestShown = (hasMore && logs[logs.length - 1]?.date) || '';
  return entries
    .filter(({ date }) => date >= oldestShown)
    .sort(
      (a, b) => Number(moment(a) < moment(b)) - Number(moment(a) > moment(b)),
    );
}
