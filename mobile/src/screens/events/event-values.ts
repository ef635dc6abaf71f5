import type { TimeSpan } from '@coffee-cart/core/contracts/availability';
import type { CartEvent } from '@coffee-cart/core/contracts/events';
import {
  addDays,
  instantAt,
  wallClockAt,
  type CalendarDate,
  type ClockTime,
} from '@coffee-cart/core/dates';

/** An event's times as the form holds them, on the business's wall clock. */
export interface Times {
  startDate: CalendarDate;
  startTime: ClockTime;
  endDate: CalendarDate;
  endTime: ClockTime;
}

export interface EventValues {
  title: string;
  times: Times;
  address: string;
  notes: string;
  memberIds: string[];
}

export function blankValues(today: CalendarDate): EventValues {
  const date = addDays(today, 1);
  const times = {
    startDate: date,
    startTime: '08:00',
    endDate: date,
    endTime: '12:00',
  };
  return { title: '', times, address: '', notes: '', memberIds: [] };
}

export const staffIdsOf = ({ staff = [] }: CartEvent): string[] =>
  staff.map(({ id }) => id);

export function valuesOf(event: CartEvent, timeZone: string): EventValues {
  const { title, address, notes } = event;
  const start = wallClockAt(event.start, timeZone);
  const end = wallClockAt(event.end, timeZone);
  const times = {
    startDate: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
  };
  return { title, times, address, notes, memberIds: staffIdsOf(event) };
}

export function spanOf(times: Times, timeZone: string): TimeSpan {
  return {
    start: instantAt(
      { date: times.startDate, time: times.startTime },
      timeZone,
    ),
    end: instantAt({ date: times.endDate, time: times.endTime }, timeZone),
  };
}

/** One owner's picks and removals, applied to the staff as they now stand. */
export function mergeStaff(
  before: string[],
  picked: string[],
  current: string[],
): string[] {
  const added = picked.filter((id) => !before.includes(id));
  const kept = current.filter(
    (id) => picked.includes(id) || !before.includes(id),
  );
  return [...new Set([...kept, ...added])];
}
