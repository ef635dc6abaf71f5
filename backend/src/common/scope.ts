import type {
  BusinessProfile,
  Pricing,
  Self,
} from '@coffee-cart/core/contracts/account';
import type { Queued } from '@coffee-cart/core/contracts/common';
import type { CalendarDate, Instant } from '@coffee-cart/core/dates';
import type { Db } from '../database/database';

/** Who is asking, and when. */
export interface Identity {
  member: Self;
  business: BusinessProfile;
  /** Null for employees. */
  pricing: Pricing | null;
  isOwner: boolean;
  now: Instant;
  /** In the business's time zone. */
  today: CalendarDate;
}

/** One transaction under the member's row policies. Services take it first. */
export interface Scope extends Identity {
  tx: Db;
}

/** When a write was made, however long it then waited on the device. */
export function madeAt({ now }: Identity, { queuedMs = 0 }: Queued): Instant {
  return new Date(Date.parse(now) - queuedMs).toISOString();
}
