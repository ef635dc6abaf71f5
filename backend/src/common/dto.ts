import type { Queued } from '@coffee-cart/core/contracts/common';
import { DAY_MS } from '@coffee-cart/core/dates';
import { Param, ParseUUIDPipe } from '@nestjs/common';
import { NotFoundError } from './errors';
import { Integer, Line } from './fields';

export class PageQuery {
  @Line({ optional: true, max: 2000 }) cursor?: string;
}

export class QueuedDto implements Queued {
  @Integer({ optional: true, min: 0, max: 3650 * DAY_MS }) queuedMs?: number;
}

/** A path's id. What is not an id names no record, so it is a 404. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(
    name,
    new ParseUUIDPipe({ exceptionFactory: () => new NotFoundError('record') }),
    { transform: (id: string) => id.toLowerCase() },
  );
}
