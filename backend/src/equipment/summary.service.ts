import type {
  EquipmentSummary,
  EquipmentUpcoming,
} from '@coffee-cart/core/contracts/equipment';
import { expiryState } from '@coffee-cart/core/dates';
import { coversThatLapse, isDown } from '@coffee-cart/core/equipment';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../common/scope';
import { earliestFirst, readMachines, type Machine } from './machine-rows';

async function inService(scope: Scope): Promise<Machine[]> {
  const machines = await readMachines(scope);
  return machines.filter(({ status }) => status !== 'retired');
}

function ahead(machines: Machine[], { today }: Scope): EquipmentUpcoming {
  const tasks = machines.flatMap((machine) =>
    machine.schedules.map((schedule) => ({
      scheduleId: schedule.id,
      equipmentId: machine.id,
      equipmentName: machine.name,
      title: schedule.title,
      instructions: schedule.instructions,
      every: schedule.every,
      period: schedule.period,
      mode: schedule.mode,
      firstDue: schedule.firstDue,
      lastDone: schedule.lastDone,
      nextDue: schedule.nextDue ?? today,
    })),
  );
  const endings = machines.flatMap((machine) =>
    coversThatLapse(machine.covers, today).map(({ id, kind, lastDay }) => ({
      coverId: id,
      equipmentId: machine.id,
      equipmentName: machine.name,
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
    const { today, business } = scope;
    const machines = await inService(scope);
    const { tasks, coverEndings } = ahead(machines, scope);
    return {
      count: machines.length,
      down: machines.flatMap(
        ({ id, name, status, statusSince, statusReason }) =>
          statusSince && isDown(status)
            ? {
                id,
                name,
                status,
                since: statusSince,
                reason: statusReason ?? '',
              }
            : [],
      ),
      careDue: tasks.filter(({ nextDue }) => nextDue <= today),
      coversEnding: coverEndings.filter(
        ({ lastDay }) =>
          expiryState(lastDay, today, business.expiryWarnDays) === 'expiring',
      ),
    };
  }
}
