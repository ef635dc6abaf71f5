import type { Page } from '@coffee-cart/core/contracts/common';
import type { MaintenanceLog } from '@coffee-cart/core/contracts/maintenance';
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
import { IdParam, PageQuery } from '../common/dto';
import { CreateLogDto, UpdateLogDto } from './dto/maintenance.dto';
import { LogsService } from './logs.service';

@Controller('equipment/:id/logs')
export class LogsController {
  constructor(private readonly logs: LogsService) {}

  @Get()
  @For('staff', 'List a machine’s maintenance, newest first')
  list(
    @As() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<MaintenanceLog>> {
    return caller.read((scope) => this.logs.list(scope, id, query));
  }

  @Get(':logId')
  @For('staff', 'Get a maintenance entry')
  get(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('logId') logId: string,
  ): Promise<MaintenanceLog> {
    return caller.read((scope) => this.logs.get(scope, id, logId));
  }

  @Post()
  @For('staff', 'Log maintenance')
  create(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: CreateLogDto,
  ): Promise<MaintenanceLog> {
    return caller.write((scope) => this.logs.create(scope, id, input));
  }

  @Patch(':logId')
  @For('owners', 'Change a maintenance entry')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('logId') logId: string,
    @Body() changes: UpdateLogDto,
  ): Promise<MaintenanceLog> {
    return caller.write((scope) => this.logs.update(scope, id, logId, changes));
  }

  @Delete(':logId')
  @HttpCode(204)
  @For('staff', 'Delete an entry; an employee only their own, just made')
  remove(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('logId') logId: string,
  ): Promise<void> {
    return caller.write((scope) => this.logs.remove(scope, id, logId));
  }
}
