/** A day as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

/** A moment as ISO 8601 with its offset. */
export type Instant = string;

export const DAY_MS = 86_400_000;

const twoDigits = (value: number): string =>
  value < 10 ? `0${value}` : `${value}`;

// Several times quicker than `toISOString`, which matters in a long list.
const toCalendarDate = (date: Date): CalendarDate =>
  `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;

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
  const day = new Date(date);
  const [year, month] = [day.getUTCFullYear(), day.getUTCMonth() + months];
  const sameDay = Date.UTC(year, month, day.getUTCDate());
  const lastDay = Date.UTC(year, month + 1, 0);
  return toCalendarDate(new Date(Math.min(sameDay, lastDay)));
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
