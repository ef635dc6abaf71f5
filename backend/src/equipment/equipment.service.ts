import { randomUUID } from 'node:crypto';
import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateEquipment,
  Equipment,
  EquipmentDetail,
  UpdateEquipment,
} from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { downtimeOf } from '@coffee-cart/core/equipment';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { alphabetically } from '../database/paging';
import { VendorsService } from '../vendors/vendors.service';
import { CostsService } from './costs.service';
import type { EquipmentQuery } from './dto/equipment.dto';
import { equipment, faults, maintenanceLogs } from './equipment.schema';
import { FaultsService } from './faults.service';
import { readMachine, readMachines } from './machine-rows';
import { saveMachines, type MachineChanges } from './save-machines';
import { StatusService } from './status.service';
import { toEquipment } from './to-equipment';

interface Batch {
  create?: CreateEquipment[];
  update?: MachineChanges[];
}

@Injectable()
export class EquipmentService {
  constructor(
    private readonly status: StatusService,
    private readonly faults: FaultsService,
    private readonly costs: CostsService,
    private readonly vendors: VendorsService,
  ) {}

  async list(scope: Scope, query: EquipmentQuery): Promise<Page<Equipment>> {
    const page = alphabetically(equipment.name, equipment.id, query);
    const machines = await readMachines(scope, page.clauses());
    const rows = machines.map((each) => toEquipment(each, scope, query.asOf));
    return page.of(rows, ({ name }) => name);
  }

  async all(scope: Scope): Promise<Equipment[]> {
    return (await readMachines(scope)).map((each) => toEquipment(each, scope));
  }

  async get(
    scope: Scope,
    id: string,
    asOf?: CalendarDate,
  ): Promise<EquipmentDetail> {
    const machine = await readMachine(scope, id);
    const record = toEquipment(machine, scope, asOf);
    const statusChanges = await this.status.history(scope, id);
    const vendor = record.vendorId
      ? await this.vendors.get(scope, record.vendorId)
      : null;
    return {
      ...record,
      covers: machine.covers,
      schedules: machine.schedules,
      faults: await this.faults.of(scope, machine),
      statusChanges,
      downtime: downtimeOf(statusChanges, scope.now),
      ...(scope.isOwner && {
        vendorName: vendor?.name ?? null,
        costs: await this.costs.of(scope, record),
      }),
    };
  }

  async create(scope: Scope, input: CreateEquipment): Promise<EquipmentDetail> {
    const [id = ''] = await this.saveMany(scope, { create: [input] }, '');
    return this.get(scope, id);
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateEquipment,
  ): Promise<EquipmentDetail> {
    await this.saveMany(scope, { update: [{ ...changes, id }] }, '');
    return this.get(scope, id);
  }

  /** Gives the new machines' ids. `reason` goes on any change of status. */
  async saveMany(
    scope: Scope,
    { create = [], update = [] }: Batch,
    reason = 'Imported',
  ): Promise<string[]> {
    const added = create.map((input) => ({ ...input, id: randomUUID() }));
    await saveMachines(scope, added, update);
    await this.status.change(
      scope,
      [...added, ...update].flatMap(({ id, status }) =>
        status ? { id, status, reason } : [],
      ),
    );
    return added.map(({ id }) => id);
  }

  /** A machine with maintenance entries or faults is retired instead. */
  async remove(scope: Scope, id: string): Promise<void> {
    const { tx } = scope;
    await this.status.hold(scope, id);
    const history =
      (await tx.$count(maintenanceLogs, eq(maintenanceLogs.equipmentId, id))) +
      (await tx.$count(faults, eq(faults.equipmentId, id)));
    if (history > 0) {
      const reason = 'Kept for its history';
      await this.status.change(scope, [{ id, status: 'retired', reason }]);
    } else {
      await tx.delete(equipment).where(eq(equipment.id, id));
    }
  }
}
