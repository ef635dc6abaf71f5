import type { InsuranceReport } from '@coffee-cart/core/contracts/reports';
import { insuranceReport } from '@coffee-cart/core/insurance';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../common/scope';
import { EquipmentService } from '../equipment/equipment.service';
import { InventoryService } from '../inventory/inventory.service';
import { VendorsService } from '../vendors/vendors.service';

@Injectable()
export class ReportsService {
  constructor(
    private readonly equipment: EquipmentService,
    private readonly inventory: InventoryService,
    private readonly vendors: VendorsService,
  ) {}

  async insurance(scope: Scope): Promise<InsuranceReport> {
    const vendors = await this.vendors.all(scope);
    return insuranceReport({
      asOf: scope.today,
      machines: await this.equipment.all(scope),
      items: await this.inventory.all(scope),
      vendorNames: new Map(vendors.map(({ id, name }) => [id, name])),
    });
  }
}
