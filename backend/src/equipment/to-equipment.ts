import type { Equipment } from '@coffee-cart/core/contracts/equipment';
import {
  coversEndingSoon,
  valueOn,
  warrantyOn,
} from '@coffee-cart/core/equipment';
import type { Identity } from '../common/scope';
import type { Machine } from './machine-rows';

/** A machine's state on a day, with its money for owners only. */
export function toEquipment(
  machine: Machine,
  { business, today, isOwner }: Identity,
  asOf = today,
): Equipment {
  const { covers, schedules, status } = machine;
  const [care] = schedules;
  const [ending] =
    status === 'retired'
      ? []
      : coversEndingSoon(covers, asOf, business.expiryWarnDays);
  const { warrantyState, coveredUntil } = warrantyOn(
    covers,
    asOf,
    business.expiryWarnDays,
  );
  // Naming the fields is ten times quicker than spreading them.
  const shown: Equipment = {
    id: machine.id,
    name: machine.name,
    category: machine.category,
    make: machine.make,
    model: machine.model,
    serial: machine.serial,
    location: machine.location,
    notes: machine.notes,
    purchaseDate: machine.purchaseDate,
    photoKey: machine.photoKey,
    status,
    statusSince: machine.statusSince,
    warrantyState,
    coveredUntil,
    warrantyEnd: covers.find(({ isMain }) => isMain)?.lastDay ?? null,
    endingCover: ending ? { kind: ending.kind, lastDay: ending.lastDay } : null,
    nextCare: care?.nextDue
      ? { title: care.title, nextDue: care.nextDue }
      : null,
  };
  if (!isOwner) return shown;
  const {
    purchasePrice,
    currentValue,
    usefulLifeMonths,
    salvageValue,
    vendorId,
  } = machine;
  return Object.assign(
    shown,
    { purchasePrice, currentValue, usefulLifeMonths, salvageValue, vendorId },
    valueOn(machine, asOf),
  );
}
