import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { CalendarDate, Instant } from './calendar';

/** A time of day as `HH:mm`. */
export type ClockTime = string;

export interface WallClock {
  date: CalendarDate;
  time: ClockTime;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    clocks.set(timeZone, clock);
  }
  return clock;
}

export function wallClockAt(at: Date | Instant, timeZone: string): WallClock {
  const [month, day, year, hour, minute] =
    clockIn(timeZone).format(new Date(at)).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function dateAt(at: Date | Instant, timeZone: string): CalendarDate {
  return wallClockAt(at, timeZone).date;
}

export function instantAt(
  { date, time }: WallClock,
  timeZone: string,
): Instant {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}
