import {
  LOG_KINDS,
  LONGEST_INTERVAL,
  PERIODS,
  SCHEDULE_MODES,
  STARTER_KINDS,
  type AddStarterSchedules,
  type CreateLog,
  type CreateSchedule,
  type LogKind,
  type Period,
  type ScheduleMode,
  type StarterKind,
  type UpdateLog,
  type UpdateSchedule,
} from '@coffee-cart/core/contracts/maintenance';
import type { CalendarDate } from '@coffee-cart/core/dates';
import type { Decimal } from '@coffee-cart/core/numbers';
import { IntersectionType } from '@nestjs/swagger';
import { QueuedDto } from '../../common/dto';
import {
  Amount,
  ChangesTo,
  Day,
  Id,
  Integer,
  Line,
  OneOf,
  Prose,
} from '../../common/fields';

export class UpdateLogDto implements UpdateLog {
  @OneOf(LOG_KINDS, { optional: true }) kind?: LogKind;
  @Day({ optional: true }) date?: CalendarDate;
  @Prose({ optional: true, blank: false }) description?: string;
  @Id({ nullable: true }) scheduleId?: string | null;
  @Amount({ nullable: true }) cost?: Decimal | null;
  @Id({ nullable: true }) vendorId?: string | null;
}

export class CreateLogDto
  extends IntersectionType(UpdateLogDto, QueuedDto)
  implements CreateLog
{
  @Id({ optional: true }) id?: string;
}

export class CreateScheduleDto implements CreateSchedule {
  @Line() title!: string;
  @Integer({ min: 1, max: LONGEST_INTERVAL }) every!: number;
  @OneOf(PERIODS) period!: Period;
  @OneOf(SCHEDULE_MODES, { optional: true }) mode?: ScheduleMode;
  @Day({ optional: true }) firstDue?: CalendarDate;
  @OneOf(LOG_KINDS, { optional: true }) kind?: LogKind;
  @Prose({ nullable: true }) instructions?: string | null;
}

export class UpdateScheduleDto
  extends ChangesTo(CreateScheduleDto)
  implements UpdateSchedule {}

export class AddStarterSchedulesDto implements AddStarterSchedules {
  @OneOf(STARTER_KINDS) starter!: StarterKind;
}
