import type { StaffAvailability } from '@coffee-cart/core/contracts/availability';
import type { Page } from '@coffee-cart/core/contracts/common';
import type { CartEvent } from '@coffee-cart/core/contracts/events';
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
import {
  CreateEventDto,
  EventsQuery,
  StaffAvailabilityDto,
  UpdateEventDto,
} from './dto/event.dto';
import { EventsService } from './events.service';
import { StaffingService } from './staffing.service';

@Controller()
export class EventsController {
  constructor(
    private readonly events: EventsService,
    private readonly staffing: StaffingService,
  ) {}

  @Get('events')
  @For('staff', 'List events; for an employee, those they are assigned to')
  list(
    @As() caller: Caller,
    @Query() query: EventsQuery,
  ): Promise<Page<CartEvent>> {
    return caller.read((scope) => this.events.list(scope, query));
  }

  @Get('events/:id')
  @For('staff', 'Get an event')
  get(@As() caller: Caller, @IdParam() id: string): Promise<CartEvent> {
    return caller.read((scope) => this.events.get(scope, id));
  }

  @Post('events')
  @For('owners', 'Add an event, with its pin and its staff')
  async create(
    @As() caller: Caller,
    @Body() input: CreateEventDto,
  ): Promise<CartEvent> {
    const pin = await this.events.findPin(input);
    return caller.write((scope) => this.events.create(scope, input, pin));
  }

  @Patch('events/:id')
  @For('owners', 'Change an event')
  async update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateEventDto,
  ): Promise<CartEvent> {
    const pin = await this.events.findPin(changes);
    return caller.write((scope) => this.events.update(scope, id, changes, pin));
  }

  @Delete('events/:id')
  @HttpCode(204)
  @For('owners', 'Delete an event')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.events.remove(scope, id));
  }

  @Get('staff-availability')
  @For('owners', 'Say who can work between two times, and why others cannot')
  whoIsFree(
    @As() caller: Caller,
    @Query() query: StaffAvailabilityDto,
  ): Promise<Page<StaffAvailability>> {
    return onePage(
      caller.read((scope) => this.staffing.whoIsFree(scope, query)),
    );
  }
}
