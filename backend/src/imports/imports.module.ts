import { Module } from '@nestjs/common';
import { EquipmentModule } from '../equipment/equipment.module';
import { InventoryModule } from '../inventory/inventory.module';
import { RecipesModule } from '../recipes/recipes.module';
import { VendorsModule } from '../vendors/vendors.module';
import { ExportsService } from './exports.service';
import { EquipmentImporter } from './importers/equipment.importer';
import { InventoryImporter } from './importers/inventory.importer';
import { MenuImporter } from './importers/menu.importer';
import { NamedVendors } from './importers/named-vendors';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';
import { SpreadsheetReader } from './spreadsheet-reader';

@Module({
  imports: [EquipmentModule, InventoryModule, RecipesModule, VendorsModule],
  controllers: [ImportsController],
  providers: [
    ImportsService,
    ExportsService,
    SpreadsheetReader,
    NamedVendors,
    InventoryImporter,
    MenuImporter,
    EquipmentImporter,
  ],
})
export class ImportsModule {}
