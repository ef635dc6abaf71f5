import { daysBetween, type CalendarDate, type Instant } from './calendar';
import { wallClockAt, type ClockTime } from './time-zone';

const STYLES = {
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

const formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

// Formatting in UTC keeps the device's own zone from moving the day.
function format(utcText: string, style: Style): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...STYLES[style],
    timeZone: 'UTC',
  });
  return formatters[style].format(new Date(utcText));
}

export function formatDate(
  date: CalendarDate,
  style: Exclude<Style, 'time'> = 'medium',
): string {
  return format(date, style);
}

export function formatTime(time: ClockTime): string {
  return format(`2000-01-01T${time}:00Z`, 'time');
}

export function formatInstant(at: Instant, timeZone: string): string {
  const { date, time } = wallClockAt(at, timeZone);
  return `${formatDate(date)}, ${formatTime(time)}`;
}

/** `today`, `tomorrow`, `in 3 days`, `12 days ago`. */
export function describeDay(date: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  if (days === -1) return 'yesterday';
  return days > 0 ? `in ${days} days` : `${-days} days ago`;
}
