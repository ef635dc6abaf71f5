import {
  MOST_SLOTS,
  type Availability,
  type Slot,
} from '@coffee-cart/core/contracts/availability';
import { field, Problem } from '../../common/field';
import { Integer, Nested } from '../../common/fields';

const CLOCK_TIME = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

const TimeOfDay = (): PropertyDecorator =>
  field({ type: String, pattern: CLOCK_TIME.source }, {}, (raw) =>
    typeof raw === 'string' && CLOCK_TIME.test(raw)
      ? raw
      : new Problem('Must be a time of day, as 07:30.'),
  );

class SlotDto implements Slot {
  @Integer({ min: 0, max: 6 }) weekday!: number;
  @TimeOfDay() startTime!: string;
  @TimeOfDay() endTime!: string;
}

export class AvailabilityDto implements Availability {
  @Nested(SlotDto, { list: MOST_SLOTS }) slots!: SlotDto[];
}
