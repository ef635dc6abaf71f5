import type { ThrottlerStorage } from '@nestjs/throttler';

/**
 * Counts requests in fixed windows. The throttler's own storage lists every
 * hit, so each request would cost more than the one before.
 */
export class WindowCounts implements ThrottlerStorage {
  private readonly counts = new Map<string, number>();
  private endsAt = 0;

  async increment(
    key: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const now = performance.now();
    if (now >= this.endsAt) {
      this.counts.clear();
      this.endsAt = now + windowMs;
    }
    const totalHits = (this.counts.get(key) ?? 0) + 1;
    this.counts.set(key, totalHits);
    const secondsLeft = Math.ceil((this.endsAt - now) / 1000);
    return {
      totalHits,
      isBlocked: totalHits > limit,
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    };
  }
}
