import type { Queued } from '@coffee-cart/core/contracts/common';
import {
  addDays,
  dateAt,
  instantAt,
  type CalendarDate,
  type Instant,
} from '@coffee-cart/core/dates';
import { InvalidError } from '../common/errors';
import { madeAt, type Identity } from '../common/scope';

interface Happened {
  date: CalendarDate;
  at: Instant;
}

/** Tomorrow passes, because a caller may be in a later time zone. */
export function refuseFuture({ today }: Identity, date?: CalendarDate): void {
  if (date && date > addDays(today, 1)) {
    throw new InvalidError({ date: 'Cannot be in the future.' });
  }
}

/** When it was entered on the device, or noon on an earlier day if one is named. */
export function happened(
  identity: Identity,
  input: Queued & { date?: CalendarDate },
): Happened {
  refuseFuture(identity, input.date);
  const { timeZone } = identity.business;
  const entered = madeAt(identity, input);
  const dayEntered = dateAt(entered, timeZone);
  const { date = dayEntered } = input;
  const isEarlier = date < dayEntered;
  return {
    date,
    at: isEarlier ? instantAt({ date, time: '12:00' }, timeZone) : entered,
  };
}

/** History keeps the name, since employees cannot read the members table. */
export function authorOf({ member }: Identity): {
  memberId: string;
  authorName: string;
} {
  return { memberId: member.id, authorName: member.name };
}
