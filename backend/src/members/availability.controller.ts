import type { Availability } from '@coffee-cart/core/contracts/availability';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { AvailabilityService } from './availability.service';
import { AvailabilityDto } from './dto/availability.dto';

@Controller('members/:id/availability')
export class AvailabilityController {
  constructor(private readonly availability: AvailabilityService) {}

  @Get()
  @For('staff', "Get a member's weekly hours; employees only their own")
  get(@As() caller: Caller, @IdParam() id: string): Promise<Availability> {
    return caller.read((scope) => this.availability.get(scope, id));
  }

  @Put()
  @For('staff', "Replace a member's weekly hours; employees only their own")
  replace(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() { slots }: AvailabilityDto,
  ): Promise<Availability> {
    return caller.write((scope) => this.availability.replace(scope, id, slots));
  }
}
