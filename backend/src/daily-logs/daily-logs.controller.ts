import type { Page } from '@coffee-cart/core/contracts/common';
import type { DailyLog } from '@coffee-cart/core/contracts/daily-logs';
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
import {
  DailyLogsQuery,
  SaveDailyLogDto,
  UpdateDailyLogDto,
} from './dto/daily-log.dto';
import { DailyLogsService } from './daily-logs.service';

@Controller('daily-logs')
export class DailyLogsController {
  constructor(private readonly logs: DailyLogsService) {}

  @Get()
  @For('staff', 'List the daily logs, newest first')
  list(
    @As() caller: Caller,
    @Query() query: DailyLogsQuery,
  ): Promise<Page<DailyLog>> {
    return caller.read((scope) => this.logs.list(scope, query));
  }

  @Get(':id')
  @For('staff', 'Get a daily log')
  get(@As() caller: Caller, @IdParam() id: string): Promise<DailyLog> {
    return caller.read((scope) => this.logs.get(scope, id));
  }

  @Post()
  @For('staff', "Write a day's log, or add to the one that it has")
  save(
    @As() caller: Caller,
    @Body() input: SaveDailyLogDto,
  ): Promise<DailyLog> {
    return caller.write((scope) => this.logs.save(scope, input));
  }

  @Patch(':id')
  @For('staff', 'Change a daily log')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateDailyLogDto,
  ): Promise<DailyLog> {
    return caller.write((scope) => this.logs.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a daily log')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.logs.remove(scope, id));
  }
}
