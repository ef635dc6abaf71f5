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

/** When it was entered, if that was on the day; otherwise the day's noon. */
export function momentOn(
  { business, now }: Identity,
  date: CalendarDate,
  entered: Instant,
): Instant {
  const { timeZone } = business;
  if (date === dateAt(entered, timeZone)) return entered;
  const noon = instantAt({ date, time: '12:00' }, timeZone);
  return noon < now ? noon : now;
}

/** On the day that it was entered on the device, unless another is named. */
export function happened(
  identity: Identity,
  input: Queued & { date?: CalendarDate },
): Happened {
  refuseFuture(identity, input.date);
  const entered = madeAt(identity, input);
  const { date = dateAt(entered, identity.business.timeZone) } = input;
  return { date, at: momentOn(identity, date, entered) };
}

/** History keeps the name, since employees cannot read the members table. */
export function authorOf({ member }: Identity): {
  memberId: string;
  authorName: string;
} {
  return { memberId: member.id, authorName: member.name };
}
