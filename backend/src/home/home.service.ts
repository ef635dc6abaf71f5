import type { Home } from '@coffee-cart/core/contracts/home';
import { Injectable } from '@nestjs/common';
import { ChecklistsService } from '../checklists/checklists.service';
import type { Scope } from '../common/scope';
import { DailyLogsService } from '../daily-logs/daily-logs.service';
import { DocumentsService } from '../documents/documents.service';
import { EquipmentSummaryService } from '../equipment/summary.service';
import { EventsService } from '../events/events.service';
import { InventoryService } from '../inventory/inventory.service';
import { members } from '../members/members.schema';
import { NotesService } from '../notes/notes.service';
import { MenuSummaryService } from '../recipes/menu-summary.service';

@Injectable()
export class HomeService {
  constructor(
    private readonly checklists: ChecklistsService,
    private readonly dailyLogs: DailyLogsService,
    private readonly inventory: InventoryService,
    private readonly equipment: EquipmentSummaryService,
    private readonly menu: MenuSummaryService,
    private readonly documents: DocumentsService,
    private readonly events: EventsService,
    private readonly notes: NotesService,
  ) {}

  async get(scope: Scope): Promise<Home> {
    return {
      date: scope.today,
      checklists: await this.checklists.summary(scope),
      dailyLog: await this.dailyLogs.summary(scope),
      stock: await this.inventory.summary(scope),
      equipment: await this.equipment.summary(scope),
      menu: await this.menu.summary(scope),
      documents: await this.documents.summary(scope),
      events: await this.events.summary(scope),
      notes: await this.notes.summary(scope),
      ...(scope.isOwner && { memberCount: await scope.tx.$count(members) }),
    };
  }
}
