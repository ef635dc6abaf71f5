import { Injectable } from '@nestjs/common';
import type { Scope } from '../../common/scope';
import { EquipmentService } from '../../equipment/equipment.service';
import { planEquipment, type EquipmentState } from '../planning/equipment';
import type { Table } from '../reading/table';
import type { Importer, PreparedImport } from './importer';
import { NamedVendors } from './named-vendors';

@Injectable()
export class EquipmentImporter implements Importer<EquipmentState> {
  constructor(
    private readonly equipment: EquipmentService,
    private readonly vendors: NamedVendors,
  ) {}

  async load(scope: Scope): Promise<EquipmentState> {
    return {
      machines: await this.equipment.all(scope),
      vendors: await this.vendors.load(scope),
      currency: scope.business.currency,
    };
  }

  async prepare(table: Table, state: EquipmentState): Promise<PreparedImport> {
    const { rows, counts, writes } = await planEquipment(table, state);
    return {
      rows,
      counts,
      ...this.vendors.stepsFor(state.vendors, writes, (scope, some) =>
        this.equipment.saveMany(scope, some),
      ),
    };
  }
}
