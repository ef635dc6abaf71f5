import type { StaffAvailabilityQuery } from '@coffee-cart/core/contracts/availability';
import {
  EVENT_LIMITS,
  EVENT_PERIODS,
  type CreateEvent,
  type EventPeriod,
} from '@coffee-cart/core/contracts/events';
import { PageQuery } from '../../common/dto';
import { field, Problem } from '../../common/field';
import { ChangesTo, Id, Line, Moment, OneOf, Prose } from '../../common/fields';

const Degrees = (most: number): PropertyDecorator =>
  field(
    { type: Number, minimum: -most, maximum: most },
    { nullable: true },
    (raw) => {
      const degrees = typeof raw === 'string' ? Number(raw) : raw;
      return typeof degrees === 'number' && Math.abs(degrees) <= most
        ? degrees
        : new Problem(`Must be a number from -${most} to ${most}.`);
    },
  );

export class CreateEventDto implements CreateEvent {
  @Line() title!: string;
  @Moment() start!: string;
  @Moment() end!: string;
  @Prose({ optional: true, max: EVENT_LIMITS.addressLength }) address?: string;
  @Prose({ optional: true }) notes?: string;
  @Degrees(90) lat?: number | null;
  @Degrees(180) lng?: number | null;
  @Id({ optional: true, list: EVENT_LIMITS.staff }) memberIds?: string[];
  @Id({ optional: true, list: EVENT_LIMITS.staff }) overrideIds?: string[];
}

export class UpdateEventDto extends ChangesTo(CreateEventDto) {}

export class EventsQuery extends PageQuery {
  @OneOf(EVENT_PERIODS, { optional: true }) period?: EventPeriod;
}

export class StaffAvailabilityDto implements StaffAvailabilityQuery {
  @Moment() start!: string;
  @Moment() end!: string;
  @Id({ optional: true }) exceptEventId?: string;
}
