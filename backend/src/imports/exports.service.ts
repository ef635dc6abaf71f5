import type { ExportKind } from '@coffee-cart/core/contracts/imports';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../common/scope';
import { LogsService } from '../equipment/logs.service';
import { writeCostedMenu } from './exporting/costed-menu';
import { writeEquipment, writeMaintenance } from './exporting/equipment';
import { writeInventory } from './exporting/inventory';
import { writeRecipes } from './exporting/recipes';
import { EquipmentImporter } from './importers/equipment.importer';
import { InventoryImporter } from './importers/inventory.importer';
import { MenuImporter } from './importers/menu.importer';

/** Writes what the importers compare with, so an export reads back unchanged. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly inventory: InventoryImporter,
    private readonly menu: MenuImporter,
    private readonly equipment: EquipmentImporter,
    private readonly logs: LogsService,
  ) {}

  async write(scope: Scope, kind: ExportKind): Promise<string> {
    switch (kind) {
      case 'inventory':
        return writeInventory(await this.inventory.load(scope));
      case 'recipes':
        return writeRecipes(await this.menu.load(scope));
      case 'costed-menu': {
        const menu = await this.menu.load(scope);
        return writeCostedMenu(menu, menu.pricing);
      }
      case 'equipment':
        return writeEquipment(await this.equipment.load(scope));
      case 'maintenance':
        return writeMaintenance(
          await this.logs.all(scope),
          await this.equipment.load(scope),
        );
    }
  }
}
