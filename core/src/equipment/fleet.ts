import type { Equipment, EquipmentStatus } from '../contracts/equipment';
import type { WarrantyState } from '../contracts/warranty';
import type { CalendarDate } from '../dates';
import { fold } from '../text';
import { isDown } from './status';

export interface FleetFilter {
  status?: EquipmentStatus | 'down';
  warrantyState?: WarrantyState;
  location?: string;
  careDue?: boolean;
  coverEnding?: boolean;
}

function hasCareDue({ nextCare }: Equipment, today: CalendarDate): boolean {
  return nextCare !== null && nextCare.nextDue <= today;
}

export function matchesFilter(
  machine: Equipment,
  { status, warrantyState, location, careDue, coverEnding }: FleetFilter,
  today: CalendarDate,
): boolean {
  return (
    (!status ||
      (status === 'down'
        ? isDown(machine.status)
        : machine.status === status)) &&
    (!warrantyState || machine.warrantyState === warrantyState) &&
    (!location || fold(machine.location ?? '') === fold(location)) &&
    (!careDue || hasCareDue(machine, today)) &&
    (!coverEnding || machine.endingCover !== null)
  );
}

function urgency(machine: Equipment, today: CalendarDate): number {
  if (machine.status === 'retired') return -1;
  if (machine.status === 'needs_repair') return 5;
  if (machine.status === 'in_repair') return 4;
  if (machine.nextCare && machine.nextCare.nextDue < today) return 3;
  if (hasCareDue(machine, today)) return 2;
  return machine.endingCover ? 1 : 0;
}

/** Broken, care overdue, care due, cover ending, the rest, retired; ties keep their order. */
export function attentionFirst(
  machines: readonly Equipment[],
  today: CalendarDate,
): Equipment[] {
  return [...machines].sort((a, b) => urgency(b, today) - urgency(a, today));
}

/** `AB-12 34` and `ab1234` are the same plate, typed by two people. */
export function serialKey(serial: string | null | undefined): string {
  return fold(serial ?? '').replace(/[\s./-]/g, '');
}

export function withSameSerial<T extends Pick<Equipment, 'id' | 'serial'>>(
  machines: readonly T[],
  { id, serial }: { id?: string; serial: string | null },
): T[] {
  const key = serialKey(serial);
  if (key === '') return [];
  return machines.filter(
    (other) => other.id !== id && serialKey(other.serial) === key,
  );
}
