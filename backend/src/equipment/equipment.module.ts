import { Module } from '@nestjs/common';
import { VendorsModule } from '../vendors/vendors.module';
import { CostsService } from './costs.service';
import { CoversController } from './covers.controller';
import { CoversService } from './covers.service';
import { EquipmentController } from './equipment.controller';
import { EquipmentService } from './equipment.service';
import { FaultsController } from './faults.controller';
import { FaultsService } from './faults.service';
import { LogsController } from './logs.controller';
import { LogsService } from './logs.service';
import { EquipmentPurchasesService } from './purchases.service';
import { SchedulesController } from './schedules.controller';
import { SchedulesService } from './schedules.service';
import { StatusService } from './status.service';
import { EquipmentSummaryService } from './summary.service';

@Module({
  imports: [VendorsModule],
  controllers: [
    CoversController,
    EquipmentController,
    FaultsController,
    LogsController,
    SchedulesController,
  ],
  providers: [
    CostsService,
    CoversService,
    EquipmentService,
    FaultsService,
    LogsService,
    SchedulesService,
    StatusService,
    EquipmentPurchasesService,
    EquipmentSummaryService,
  ],
  exports: [
    EquipmentService,
    EquipmentPurchasesService,
    EquipmentSummaryService,
    LogsService,
  ],
})
export class EquipmentModule {}
