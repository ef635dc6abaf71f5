import type {
  ChecklistRun,
  ChecklistTemplate,
} from '@coffee-cart/core/contracts/checklists';
import type { Page } from '@coffee-cart/core/contracts/common';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { onePage } from '../database/paging';
import { ChecklistsService } from './checklists.service';
import {
  CreateChecklistDto,
  RunsQuery,
  TickStepDto,
  UpdateChecklistDto,
} from './dto/checklist.dto';
import { TemplatesService } from './templates.service';

@Controller()
export class ChecklistsController {
  constructor(
    private readonly templates: TemplatesService,
    private readonly checklists: ChecklistsService,
  ) {}

  @Get('checklists')
  @For('staff', 'List the checklist templates')
  list(@As() caller: Caller): Promise<Page<ChecklistTemplate>> {
    return onePage(caller.read((scope) => this.templates.list(scope)));
  }

  @Get('checklists/:id')
  @For('staff', 'Get a checklist template')
  get(@As() caller: Caller, @IdParam() id: string): Promise<ChecklistTemplate> {
    return caller.read((scope) => this.templates.get(scope, id));
  }

  @Post('checklists')
  @For('owners', 'Add a checklist template')
  create(
    @As() caller: Caller,
    @Body() input: CreateChecklistDto,
  ): Promise<ChecklistTemplate> {
    return caller.write((scope) => this.templates.create(scope, input));
  }

  @Patch('checklists/:id')
  @For('owners', 'Change a template; runs that are begun keep their steps')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateChecklistDto,
  ): Promise<ChecklistTemplate> {
    return caller.write((scope) => this.templates.update(scope, id, changes));
  }

  @Delete('checklists/:id')
  @HttpCode(204)
  @For('owners', 'Delete a template, or archive one that has been run')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.templates.remove(scope, id));
  }

  @Post('checklists/:id/ticks')
  @HttpCode(200)
  @For('staff', "Tick or clear one step of a day's run")
  tick(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: TickStepDto,
  ): Promise<ChecklistRun> {
    return caller.write((scope) => this.checklists.tick(scope, id, input));
  }

  @Get('checklist-runs')
  @For('staff', "List a day's runs, today's unless a date is given")
  runs(
    @As() caller: Caller,
    @Query() { date }: RunsQuery,
  ): Promise<Page<ChecklistRun>> {
    return onePage(caller.read((scope) => this.checklists.runs(scope, date)));
  }
}
