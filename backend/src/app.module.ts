import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { BusinessModule } from './business/business.module';
import { ChecklistsModule } from './checklists/checklists.module';
import { DailyLogsModule } from './daily-logs/daily-logs.module';
import { DocumentsModule } from './documents/documents.module';
import { EquipmentModule } from './equipment/equipment.module';
import { EventsModule } from './events/events.module';
import { GoalsModule } from './goals/goals.module';
import { HomeModule } from './home/home.module';
import { ImportsModule } from './imports/imports.module';
import { InventoryModule } from './inventory/inventory.module';
import { MembersModule } from './members/members.module';
import { NotesModule } from './notes/notes.module';
import { PhotosModule } from './photos/photos.module';
import { PosModule } from './pos/pos.module';
import { ReceiptsModule } from './receipts/receipts.module';
import { RecipesModule } from './recipes/recipes.module';
import { ReportsModule } from './reports/reports.module';
import { UpkeepModule } from './upkeep/upkeep.module';
import { VendorsModule } from './vendors/vendors.module';
import { HealthController } from './common/health.controller';
import { PlatformModule, type Platform } from './common/platform.module';

@Module({
  imports: [
    AuthModule,
    BusinessModule,
    MembersModule,
    VendorsModule,
    PhotosModule,
    InventoryModule,
    RecipesModule,
    EquipmentModule,
    ChecklistsModule,
    DailyLogsModule,
    NotesModule,
    GoalsModule,
    EventsModule,
    PosModule,
    DocumentsModule,
    ReportsModule,
    ReceiptsModule,
    ImportsModule,
    HomeModule,
    UpkeepModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static on(platform: Platform): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.with(platform)] };
  }
}
