import type { ClockTime, Instant } from '../dates';

/** Hours that repeat each week, on the business's wall clock. */
export interface Slot {
  /** 0 is Sunday. */
  weekday: number;
  startTime: ClockTime;
  /** `24:00` is the end of the day. */
  endTime: ClockTime;
}

export interface Availability {
  slots: Slot[];
}

export const MOST_SLOTS = 70;

export interface TimeSpan {
  start: Instant;
  end: Instant;
}

export interface Booking extends TimeSpan {
  title: string;
}

/** Why someone cannot work an event. */
export type Obstacle =
  | { kind: 'booked'; booking: Booking }
  | { kind: 'overnight' }
  | { kind: 'no_hours' }
  | { kind: 'day_off'; weekday: number }
  | { kind: 'outside_hours'; weekday: number; slots: Slot[] };

export interface StaffAvailabilityQuery extends TimeSpan {
  /** The event being edited, which is no obstacle to its own staff. */
  exceptEventId?: string;
}

export interface StaffAvailability {
  memberId: string;
  name: string;
  available: boolean;
  obstacle: Obstacle | null;
}
