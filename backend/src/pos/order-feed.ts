import {
  ORDER_WINDOW_HOURS,
  type LinkPos,
  type Order,
} from '@coffee-cart/core/contracts/pos';
import type { Clock } from '../common/clock';
import { CloverError, type CloverClient } from './clover-client';
import { PosError } from './pos.errors';

const WINDOW_MS = ORDER_WINDOW_HOURS * 3_600_000;
const PAUSE_SECONDS = {
  afterRefusal: 60,
  longestBackOff: 60,
  longestAsked: 600,
};

/**
 * One linked account's orders. Displays that ask at once share a request, and
 * Clover is left alone for a while after it refuses one. Nothing is cached,
 * since that time would add to the displays' own ten seconds.
 */
export class OrderFeed {
  private inFlight: Promise<Order[]> | null = null;
  private pause: { until: number; error: PosError } | null = null;
  private timesBusy = 0;

  constructor(
    private readonly account: LinkPos,
    private readonly clover: CloverClient,
    private readonly clock: Clock,
  ) {}

  async read(): Promise<Order[]> {
    if (this.pause && this.now() < this.pause.until) throw this.pause.error;
    this.inFlight ??= this.ask().finally(() => (this.inFlight = null));
    return this.inFlight;
  }

  private async ask(): Promise<Order[]> {
    try {
      const since = new Date(this.now() - WINDOW_MS);
      const orders = await this.clover.ordersSince(this.account, since);
      this.timesBusy = 0;
      return orders;
    } catch (error) {
      throw error instanceof CloverError ? this.explain(error) : error;
    }
  }

  private explain({
    isRefusal,
    isBusy,
    retryAfterSeconds,
  }: CloverError): PosError {
    if (isRefusal)
      return this.pauseFor(
        PAUSE_SECONDS.afterRefusal,
        new PosError('pos_revoked'),
      );
    if (!isBusy) return new PosError('pos_unreachable');
    const backOff = Math.min(
      2 ** this.timesBusy++,
      PAUSE_SECONDS.longestBackOff,
    );
    const asked = Math.min(retryAfterSeconds, PAUSE_SECONDS.longestAsked);
    return this.pauseFor(asked || backOff, new PosError('pos_busy'));
  }

  private pauseFor(seconds: number, error: PosError): PosError {
    this.pause = { until: this.now() + seconds * 1000, error };
    return error;
  }

  private now(): number {
    return this.clock.now().getTime();
  }
}
