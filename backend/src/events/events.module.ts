import { Module } from '@nestjs/common';
import { Geocoder } from '../geocoding/geocoder';
import { MembersModule } from '../members/members.module';
import { EventsController } from './events.controller';
import { EventsService } from './events.service';
import { StaffingService } from './staffing.service';

@Module({
  imports: [MembersModule],
  controllers: [EventsController],
  providers: [EventsService, StaffingService, Geocoder],
  exports: [EventsService],
})
export class EventsModule {}
