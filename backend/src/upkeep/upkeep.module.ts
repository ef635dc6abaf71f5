import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { NightlyBackups } from './nightly-backups';
import { Sweeper } from './sweeper';
import { UpkeepService } from './upkeep.service';

@Module({
  imports: [ScheduleModule.forRoot()],
  providers: [NightlyBackups, Sweeper, UpkeepService],
})
export class UpkeepModule {}
