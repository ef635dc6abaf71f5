import { Module } from '@nestjs/common';
import { EquipmentModule } from '../equipment/equipment.module';
import { InventoryModule } from '../inventory/inventory.module';
import { VendorsModule } from '../vendors/vendors.module';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [EquipmentModule, InventoryModule, VendorsModule],
  controllers: [ReportsController],
  providers: [ReportsService],
})
export class ReportsModule {}
