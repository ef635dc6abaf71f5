import type {
  RecordRepair,
  ReportFault,
  UpdateFault,
} from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { IntersectionType, OmitType } from '@nestjs/swagger';
import { QueuedDto } from '../../common/dto';
import { Day, Id, Prose } from '../../common/fields';
import { CreateLogDto } from './maintenance.dto';

export class UpdateFaultDto implements UpdateFault {
  @Prose({ optional: true }) note?: string;
  @Day({ optional: true }) date?: CalendarDate;
}

export class ReportFaultDto
  extends IntersectionType(UpdateFaultDto, QueuedDto)
  implements ReportFault
{
  @Id({ optional: true }) id?: string;
}

export class RecordRepairDto
  extends OmitType(CreateLogDto, ['kind', 'scheduleId'] as const)
  implements RecordRepair
{
  @Id({ optional: true, list: 100 }) faultIds?: string[];
}
