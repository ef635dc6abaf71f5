import { DAY_MS } from '@coffee-cart/core/dates';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { RateLimitedError } from '../common/errors';
import { Database } from '../database/database';
import { signInCounters as counters } from './auth.schema';

const WAIT = 'Too many sign-in attempts. Wait ten minutes and try again.';
const TEN_MINUTES = 10 * 60_000;

// A caller may be a whole team behind one address.
const LIMITS = {
  requestsFromCaller: { most: 300, windowMs: TEN_MINUTES, message: WAIT },
  triesFromCaller: { most: 600, windowMs: TEN_MINUTES, message: WAIT },
  requestsForAddress: { most: 10, windowMs: TEN_MINUTES, message: WAIT },
  triesForAddress: {
    most: 50,
    windowMs: DAY_MS,
    message:
      'Too many wrong codes today. Open the link in the message instead.',
  },
};

type Limit = keyof typeof LIMITS;

@Injectable()
export class SignInLimits {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async count(limit: Limit, subject: string): Promise<void> {
    const { most, windowMs, message } = LIMITS[limit];
    const now = this.clock.now();
    const resetsAt = new Date(now.getTime() + windowMs).toISOString();
    const lapsed = sql`${counters.resetsAt} <= ${now.toISOString()}`;
    const [counter] = await this.database.system
      .insert(counters)
      .values({ bucket: `${limit} ${subject}`, count: 1, resetsAt })
      .onConflictDoUpdate({
        target: counters.bucket,
        set: {
          count: sql`case when ${lapsed} then 1 else ${counters.count} + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${counters.resetsAt} end`,
        },
      })
      .returning({ count: counters.count });
    if (counter && counter.count > most) throw new RateLimitedError(message);
  }

  async forget(limit: Limit, subject: string): Promise<void> {
    await this.database.system
      .delete(counters)
      .where(eq(counters.bucket, `${limit} ${subject}`));
  }
}
