import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { AvailabilityController } from './availability.controller';
import { AvailabilityService } from './availability.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [AuthModule],
  controllers: [MembersController, AvailabilityController],
  providers: [MembersService, AvailabilityService],
  exports: [MembersService, AvailabilityService],
})
export class MembersModule {}
