import type {
  LinkPos,
  Orders,
  PosConnection,
} from '@coffee-cart/core/contracts/pos';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import { Clock } from '../common/clock';
import type { Identity, Scope } from '../common/scope';
import { Database } from '../database/database';
import { CloverClient, CloverError } from './clover-client';
import { OrderFeed } from './order-feed';
import { PosError } from './pos.errors';
import { posLinks } from './pos.schema';
import { TokenSeal } from './token-seal';

type StoredLink = typeof posLinks.$inferSelect;

const { businessId, sealedToken, ...shownColumns } = getTableColumns(posLinks);

@Injectable()
export class PosService {
  private readonly feeds = new Map<
    string,
    { sealedToken: string; feed: OrderFeed }
  >();

  constructor(
    private readonly database: Database,
    private readonly clover: CloverClient,
    private readonly tokens: TokenSeal,
    private readonly clock: Clock,
  ) {}

  async connection({ tx }: Scope): Promise<PosConnection> {
    const [link = null] = await tx.select(shownColumns).from(posLinks);
    return { link };
  }

  /** Tries the details on Clover, and gives the merchant's name. */
  async verify(account: LinkPos): Promise<string> {
    try {
      return await this.clover.verify(account);
    } catch (error) {
      if (!(error instanceof CloverError)) throw error;
      if (error.isRefusal) throw new PosError('pos_refused');
      throw new PosError(error.isBusy ? 'pos_busy' : 'pos_unreachable');
    }
  }

  async link(
    scope: Scope,
    { region, merchantId, token }: LinkPos,
    merchantName: string,
  ): Promise<PosConnection> {
    const link = { region, merchantId, merchantName, connectedAt: scope.now };
    const row = {
      ...link,
      sealedToken: this.tokens.seal(scope.business.id, token),
    };
    await scope.tx
      .insert(posLinks)
      .values(row)
      .onConflictDoUpdate({ target: businessId, set: row });
    return { link };
  }

  async unlink({ tx, business }: Scope): Promise<void> {
    await tx.delete(posLinks);
    this.feeds.delete(business.id);
  }

  /** Employees may not read the link, so the server reads it for them. */
  async orders({ business }: Identity): Promise<Orders> {
    const [link] = await this.database.systemReads
      .select()
      .from(posLinks)
      .where(eq(businessId, business.id));
    const items = link ? await this.feedOf(link).read() : [];
    return { items, next: null, connected: link !== undefined };
  }

  /** A new link starts a new feed, whichever server process saved it. */
  private feedOf(link: StoredLink): OrderFeed {
    const known = this.feeds.get(link.businessId);
    if (known?.sealedToken === link.sealedToken) return known.feed;

    const token = this.tokens.open(link.businessId, link.sealedToken);
    if (token === null) throw new PosError('pos_revoked');
    const feed = new OrderFeed({ ...link, token }, this.clover, this.clock);
    this.feeds.set(link.businessId, { sealedToken: link.sealedToken, feed });
    return feed;
  }
}
