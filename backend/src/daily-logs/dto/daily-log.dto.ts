import type {
  LogText,
  SaveDailyLog,
  UpdateDailyLog,
} from '@coffee-cart/core/contracts/daily-logs';
import { PageQuery } from '../../common/dto';
import { Day, Nested, Prose } from '../../common/fields';

class LogTextDto implements Partial<LogText> {
  @Prose({ optional: true }) weather?: string;
  @Prose({ optional: true }) salesNotes?: string;
  @Prose({ optional: true }) highlights?: string;
  @Prose({ optional: true }) issues?: string;
}

export class UpdateDailyLogDto extends LogTextDto implements UpdateDailyLog {
  @Nested(LogTextDto, { optional: true }) base?: LogTextDto;
}

export class SaveDailyLogDto extends UpdateDailyLogDto implements SaveDailyLog {
  @Day({ optional: true }) date?: string;
}

export class DailyLogsQuery extends PageQuery {
  @Day({ optional: true }) from?: string;
  @Day({ optional: true }) to?: string;
}
