import type { BusinessProfile } from '../contracts/account';
import {
  addDays,
  describeDay,
  instantAt,
  wallClockAt,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from '../dates';
import { countOf, listNames } from '../text';
import type { Deadline, DeadlineKind } from './deadlines';

/** What a tap opens: one record, or with several the list of their kind. */
export interface ReminderTarget {
  kind: DeadlineKind;
  recordId: string | null;
}

export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
  target: ReminderTarget;
}

export const REMINDER_TIME: ClockTime = '07:00';

/** iOS keeps 64 pending notifications for an app and drops the rest unseen. */
export const MOST_PENDING_REMINDERS = 60;

const LAST_WARNING_DAYS = 7;

const TITLES: Record<DeadlineKind, (count: number) => string> = {
  care: (count) => `${countOf(count, 'care task')} due`,
  cover: (count) => `${countOf(count, 'warranty', 'warranties')} ending`,
  document: (count) => `${countOf(count, 'document')} expiring`,
};

interface Batch {
  kind: DeadlineKind;
  day: CalendarDate;
  deadlines: Deadline[];
}

function daysToRemind(
  { kind, date }: Deadline,
  firstDay: CalendarDate,
  warnDays: number,
): CalendarDate[] {
  if (kind === 'care') return [date < firstDay ? firstDay : date];
  const leads = new Set([warnDays, Math.min(LAST_WARNING_DAYS, warnDays), 0]);
  return [...leads]
    .map((lead) => addDays(date, -lead))
    .filter((day) => day >= firstDay);
}

function toReminder(
  { kind, day, deadlines }: Batch,
  timeZone: string,
): Reminder {
  const [recordId = null, other] = new Set(deadlines.map((d) => d.recordId));
  const lines = deadlines.map(({ name, date }) =>
    kind === 'care' ? name : `${name} ends ${describeDay(date, day)}`,
  );
  return {
    id: `${day}:${kind}`,
    at: instantAt({ date: day, time: REMINDER_TIME }, timeZone),
    title: TITLES[kind](deadlines.length),
    body: listNames(lines),
    target: { kind, recordId: other ? null : recordId },
  };
}

/**
 * The reminders to keep pending, soonest first. What falls on one morning is
 * one reminder of each kind, so ten machines don't make ten alerts.
 */
export function planReminders(
  deadlines: readonly Deadline[],
  business: Pick<BusinessProfile, 'timeZone' | 'expiryWarnDays'>,
  now: Date,
): Reminder[] {
  const { date: today, time } = wallClockAt(now, business.timeZone);
  const firstDay = time < REMINDER_TIME ? today : addDays(today, 1);

  const batches = new Map<string, Batch>();
  for (const deadline of deadlines) {
    const { kind } = deadline;
    for (const day of daysToRemind(
      deadline,
      firstDay,
      business.expiryWarnDays,
    )) {
      const key = `${day}:${kind}`;
      const batch = batches.get(key) ?? { kind, day, deadlines: [] };
      batch.deadlines.push(deadline);
      batches.set(key, batch);
    }
  }
  return [...batches]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .slice(0, MOST_PENDING_REMINDERS)
    .map(([, batch]) => toReminder(batch, business.timeZone));
}
