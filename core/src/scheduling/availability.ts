import type {
  Booking,
  Obstacle,
  Slot,
  TimeSpan,
} from '../contracts/availability';
import { wallClockAt, weekdayOf, type WallClock } from '../dates';
import { mergeSlots, slotsOn } from './slots';

export interface Schedule {
  slots: readonly Slot[];
  /** The other events that the member is assigned to. */
  bookings: readonly Booking[];
}

export const END_AFTER_START = 'The end must be after the start.';

export function endsAfterStart({ start, end }: TimeSpan): boolean {
  return Date.parse(end) > Date.parse(start);
}

/** One may begin at the moment that the other ends. */
function overlap(a: TimeSpan, b: TimeSpan): boolean {
  return (
    Date.parse(a.start) < Date.parse(b.end) &&
    Date.parse(b.start) < Date.parse(a.end)
  );
}

/** The first and last minute worked, so an end at midnight stays in its day. */
export function workedMinutes(
  { start, end }: TimeSpan,
  timeZone: string,
): [first: WallClock, last: WallClock] {
  return [
    wallClockAt(start, timeZone),
    wallClockAt(new Date(Date.parse(end) - 1), timeZone),
  ];
}

/** What keeps a member from working the event; null when they are available. */
export function findObstacle(
  event: TimeSpan,
  { slots, bookings }: Schedule,
  timeZone: string,
): Obstacle | null {
  const booking = bookings.find((other) => overlap(event, other));
  if (booking) return { kind: 'booked', booking };

  const [first, last] = workedMinutes(event, timeZone);
  if (first.date !== last.date) return { kind: 'overnight' };
  if (slots.length === 0) return { kind: 'no_hours' };

  const weekday = weekdayOf(first.date);
  const hours = mergeSlots(slotsOn(slots, weekday));
  if (hours.length === 0) return { kind: 'day_off', weekday };

  const covered = hours.some(({ startTime, endTime }) =>
    [first, last].every(({ time }) => startTime <= time && time < endTime),
  );
  return covered ? null : { kind: 'outside_hours', weekday, slots: hours };
}
