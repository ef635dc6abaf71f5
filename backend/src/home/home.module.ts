import { Module } from '@nestjs/common';
import { ChecklistsModule } from '../checklists/checklists.module';
import { DailyLogsModule } from '../daily-logs/daily-logs.module';
import { DocumentsModule } from '../documents/documents.module';
import { EquipmentModule } from '../equipment/equipment.module';
import { EventsModule } from '../events/events.module';
import { InventoryModule } from '../inventory/inventory.module';
import { NotesModule } from '../notes/notes.module';
import { RecipesModule } from '../recipes/recipes.module';
import { HomeController } from './home.controller';
import { HomeService } from './home.service';

@Module({
  imports: [
    ChecklistsModule,
    DailyLogsModule,
    DocumentsModule,
    EquipmentModule,
    EventsModule,
    InventoryModule,
    NotesModule,
    RecipesModule,
  ],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}
