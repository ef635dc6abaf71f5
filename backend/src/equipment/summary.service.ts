import type {
  EquipmentSummary,
  EquipmentUpcoming,
} from '@coffee-cart/core/contracts/equipment';
import { expiryState } from '@coffee-cart/core/dates';
import { coversThatLapse, isDown } from '@coffee-cart/core/equipment';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../common/scope';
import { earliestFirst, readAllMachines, type Machine } from './machine-rows';

async function inService(scope: Scope): Promise<Machine[]> {
  const machines = await readAllMachines(scope);
  return machines.filter(({ equipment }) => equipment.status !== 'retired');
}

function ahead(machines: Machine[], { today }: Scope): EquipmentUpcoming {
  const tasks = machines.flatMap(({ equipment, schedules }) =>
    schedules.map(({ id, title, instructions, nextDue }) => ({
      scheduleId: id,
      equipmentId: equipment.id,
      equipmentName: equipment.name,
      title,
      instructions,
      nextDue: nextDue ?? today,
    })),
  );
  const endings = machines.flatMap(({ equipment, covers }) =>
    coversThatLapse(covers, today).map(({ id, kind, lastDay }) => ({
      coverId: id,
      equipmentId: equipment.id,
      equipmentName: equipment.name,
      kind,
      lastDay,
    })),
  );
  return {
    tasks: earliestFirst(tasks, (task) => task.nextDue),
    coverEndings: earliestFirst(endings, (ending) => ending.lastDay),
  };
}

@Injectable()
export class EquipmentSummaryService {
  async upcoming(scope: Scope): Promise<EquipmentUpcoming> {
    return ahead(await inService(scope), scope);
  }

  async summary(scope: Scope): Promise<EquipmentSummary> {
    const { today, now, business } = scope;
    const machines = await inService(scope);
    const { tasks, coverEndings } = ahead(machines, scope);
    return {
      count: machines.length,
      down: machines
        .filter(({ equipment }) => isDown(equipment.status))
        .map(
          ({ equipment: { id, name, status, statusSince }, statusReason }) => ({
            id,
            name,
            status,
            since: statusSince ?? now,
            reason: statusReason,
          }),
        ),
      careDue: tasks.filter(({ nextDue }) => nextDue <= today),
      coversEnding: coverEndings.filter(
        ({ lastDay }) =>
          expiryState(lastDay, today, business.expiryWarnDays) === 'expiring',
      ),
    };
  }
}
