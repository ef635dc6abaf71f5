import type { Slot } from '../contracts/availability';
import type { ClockTime } from '../dates';

export const END_OF_DAY: ClockTime = '24:00';
export const MINUTES_A_DAY = 1440;

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function slotsOn(slots: readonly Slot[], weekday: number): Slot[] {
  return slots.filter((slot) => slot.weekday === weekday);
}

/** Sorts the slots and joins those that touch or overlap. */
export function mergeSlots(slots: readonly Slot[]): Slot[] {
  const sorted = [...slots].sort(
    (a, b) =>
      a.weekday - b.weekday || minutesOf(a.startTime) - minutesOf(b.startTime),
  );
  const merged: Slot[] = [];
  for (const { weekday, startTime, endTime } of sorted) {
    const last = merged[merged.length - 1];
    if (last?.weekday !== weekday || last.endTime < startTime) {
      merged.push({ weekday, startTime, endTime });
    } else if (last.endTime < endTime) {
      last.endTime = endTime;
    }
  }
  return merged;
}
