import { addMonths, type CalendarDate } from '../dates';

const monthNumber = (date: CalendarDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** A month is whole on the same day of the next, or on a shorter one's last. */
export function wholeMonthsBetween(
  from: CalendarDate,
  to: CalendarDate,
): number {
  const months = monthNumber(to) - monthNumber(from);
  const isShort = to.slice(8) < from.slice(8) && addMonths(from, months) > to;
  return isShort ? months - 1 : months;
}

export const firstOfMonth = (date: CalendarDate): CalendarDate =>
  `${date.slice(0, 8)}01`;
