import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';

/** A day as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

/** A moment as ISO 8601 with its offset. */
export type Instant = string;

export const DAY_MS = 86_400_000;

const toCalendarDate = (date: Date): CalendarDate =>
  date.toISOString().slice(0, 10);

export function isCalendarDate(value: unknown): value is CalendarDate {
  return (
    typeof value === 'string' &&
    /^(19|20|21)\d\d-\d\d-\d\d$/.test(value) &&
    !Number.isNaN(Date.parse(value)) &&
    toCalendarDate(new Date(value)) === value
  );
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(new Date(Date.parse(date) + days * DAY_MS));
}

/** Stops at the end of a shorter month: Jan 31 plus one is Feb 28. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(new UTCDateMini(date), months));
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export type ExpiryState = 'valid' | 'expiring' | 'expired';

/** The last day still counts, and what has no last day never expires. */
export function expiryState(
  lastDay: CalendarDate | null,
  today: CalendarDate,
  warnDays: number,
): ExpiryState {
  if (lastDay === null) return 'valid';
  const daysLeft = daysBetween(today, lastDay);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= warnDays ? 'expiring' : 'valid';
}
