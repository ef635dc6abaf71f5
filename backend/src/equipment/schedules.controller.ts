import type { Page } from '@coffee-cart/core/contracts/common';
import type { CareSchedule } from '@coffee-cart/core/contracts/maintenance';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { onePage } from '../database/paging';
import {
  AddStarterSchedulesDto,
  CreateScheduleDto,
  UpdateScheduleDto,
} from './dto/maintenance.dto';
import { SchedulesService } from './schedules.service';

@Controller('equipment/:id/schedules')
export class SchedulesController {
  constructor(private readonly schedules: SchedulesService) {}

  @Get()
  @For('staff', 'List a machine’s care schedules, soonest first')
  list(
    @As() caller: Caller,
    @IdParam() id: string,
  ): Promise<Page<CareSchedule>> {
    return onePage(caller.read((scope) => this.schedules.list(scope, id)));
  }

  @Get(':scheduleId')
  @For('staff', 'Get a care schedule')
  get(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('scheduleId') scheduleId: string,
  ): Promise<CareSchedule> {
    return caller.read((scope) => this.schedules.get(scope, id, scheduleId));
  }

  @Post()
  @For('owners', 'Add a care schedule')
  create(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: CreateScheduleDto,
  ): Promise<CareSchedule> {
    return caller.write((scope) => this.schedules.create(scope, id, input));
  }

  @Post('starter')
  @For('owners', 'Add the usual schedules for a kind of machine')
  addStarter(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: AddStarterSchedulesDto,
  ): Promise<Page<CareSchedule>> {
    return onePage(
      caller.write((scope) =>
        this.schedules.addStarter(scope, id, input.starter),
      ),
    );
  }

  @Patch(':scheduleId')
  @For('owners', 'Change a care schedule')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('scheduleId') scheduleId: string,
    @Body() changes: UpdateScheduleDto,
  ): Promise<CareSchedule> {
    return caller.write((scope) =>
      this.schedules.update(scope, id, scheduleId, changes),
    );
  }

  @Delete(':scheduleId')
  @HttpCode(204)
  @For('owners', 'Delete a care schedule, keeping its entries')
  remove(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('scheduleId') scheduleId: string,
  ): Promise<void> {
    return caller.write((scope) =>
      this.schedules.remove(scope, id, scheduleId),
    );
  }
}
