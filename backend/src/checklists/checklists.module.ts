import { Module } from '@nestjs/common';
import { ChecklistsController } from './checklists.controller';
import { ChecklistsService } from './checklists.service';
import { TemplatesService } from './templates.service';

@Module({
  controllers: [ChecklistsController],
  providers: [ChecklistsService, TemplatesService],
  exports: [ChecklistsService],
})
export class ChecklistsModule {}
