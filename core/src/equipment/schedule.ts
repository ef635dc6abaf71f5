import type { Recurrence } from '../contracts/maintenance';
import { addDays, addMonths, daysBetween, type CalendarDate } from '../dates';
import { wholeMonthsBetween } from './months';

/** The latest entry that was logged against a schedule. */
export interface Completion {
  date: CalendarDate;
  /** The turn of a fixed schedule that it was done ahead of. */
  earlyFor: CalendarDate | null;
}

export type DueState = 'overdue' | 'due' | 'upcoming';

type Interval = Pick<Recurrence, 'every' | 'period'>;

const DAYS_IN = { day: 1, week: 7 };

export function addIntervals(
  date: CalendarDate,
  { every, period }: Interval,
  count = 1,
): CalendarDate {
  return period === 'month'
    ? addMonths(date, every * count)
    : addDays(date, every * count * DAYS_IN[period]);
}

/** Counts from the first turn, so that Jan 31 leads to Feb 28 and Mar 31. */
function turnAfter(recurrence: Recurrence, date: CalendarDate): CalendarDate {
  const { firstDue, every, period } = recurrence;
  if (date < firstDue) return firstDue;
  const periods =
    period === 'month'
      ? wholeMonthsBetween(firstDue, date)
      : daysBetween(firstDue, date) / DAYS_IN[period];
  return addIntervals(firstDue, recurrence, Math.floor(periods / every) + 1);
}

/** Missed turns never pile up: there is one due date, however late it is. */
export function nextDue(
  recurrence: Recurrence,
  latest: Completion | null,
): CalendarDate {
  if (latest === null) return recurrence.firstDue;
  return recurrence.mode === 'fixed'
    ? turnAfter(recurrence, latest.earlyFor ?? latest.date)
    : addIntervals(latest.date, recurrence);
}

/**
 * What logging care on `date` records. Care done ahead of a fixed turn counts
 * for that turn, unless it is nearer to the last time: then it is a repeat.
 * Deciding this once, when it is logged, is what keeps a back-dated entry
 * from moving the due date.
 */
export function complete(
  recurrence: Recurrence,
  latest: Completion | null,
  date: CalendarDate,
): Completion {
  const due = nextDue(recurrence, latest);
  const isBackDated = latest !== null && date < latest.date;
  if (recurrence.mode !== 'fixed' || isBackDated || date >= due) {
    return { date, earlyFor: null };
  }
  const countsForDue = latest
    ? daysBetween(date, due) < daysBetween(latest.date, date)
    : date > addIntervals(due, recurrence, -1);
  if (countsForDue) return { date, earlyFor: due };
  const repeated = latest?.earlyFor ?? null;
  return { date, earlyFor: repeated && repeated > date ? repeated : null };
}

export function dueState(due: CalendarDate, today: CalendarDate): DueState {
  if (due === today) return 'due';
  return due < today ? 'overdue' : 'upcoming';
}
