import type { Obstacle, Slot, TimeSpan } from '../contracts/availability';
import { formatDate, formatTime, wallClockAt, type ClockTime } from '../dates';
import { workedMinutes } from './availability';
import { END_OF_DAY } from './slots';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** A line never breaks before AM or PM. */
const unbroken = (time: ClockTime): string =>
  formatTime(time).replace(' ', '\u00a0');

export function describeSlot({ startTime, endTime }: Slot): string {
  if (endTime !== END_OF_DAY) {
    return `${unbroken(startTime)} – ${unbroken(endTime)}`;
  }
  return startTime === '00:00'
    ? 'All day'
    : `${unbroken(startTime)} – midnight`;
}

/** `8:00 AM – 12:00 PM`, naming the last day when it is not the first. */
export function describeHours(span: TimeSpan, timeZone: string): string {
  const [first, last] = workedMinutes(span, timeZone);
  const end = wallClockAt(span.end, timeZone);
  const endDay =
    first.date === last.date ? '' : `${formatDate(end.date, 'weekday')}, `;
  return `${unbroken(first.time)} – ${endDay}${unbroken(end.time)}`;
}

export function describeSpan(span: TimeSpan, timeZone: string): string {
  const { date } = wallClockAt(span.start, timeZone);
  return `${formatDate(date, 'weekday')}, ${describeHours(span, timeZone)}`;
}

export function describeObstacle(obstacle: Obstacle, timeZone: string): string {
  switch (obstacle.kind) {
    case 'booked':
      return `Working ${obstacle.booking.title}, ${describeSpan(obstacle.booking, timeZone)}`;
    case 'overnight':
      return 'The event runs past midnight';
    case 'no_hours':
      return 'Has not set any hours';
    case 'day_off':
      return `Does not work ${WEEKDAY_NAMES[obstacle.weekday]}s`;
    case 'outside_hours':
      return `${WEEKDAY_NAMES[obstacle.weekday]}s only ${obstacle.slots.map(describeSlot).join(', ')}`;
  }
}
