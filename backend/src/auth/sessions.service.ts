import type { Self } from '@coffee-cart/core/contracts/account';
import { dateAt, DAY_MS } from '@coffee-cart/core/dates';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { businesses, businessPricing } from '../business/business.schema';
import { Clock } from '../common/clock';
import type { Identity } from '../common/scope';
import { Database, type Db } from '../database/database';
import { members, selfColumns } from '../members/members.schema';
import { DeactivatedError, UnauthenticatedError } from './auth.errors';
import { sessions } from './auth.schema';
import { hashToken, newToken } from './secrets';

/** A session ends after this long unused. */
const IDLE_MS = 90 * DAY_MS;

export interface Session {
  tokenHash: string;
  email: string;
  /** Null until this person has created their business. */
  identity: Identity | null;
}

const { businessId, ...pricingColumns } = getTableColumns(businessPricing);

@Injectable()
export class SessionsService {
  // Every request runs this, so it is built once.
  private readonly lookUp;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.lookUp = database.systemReads
      .select({
        email: sessions.email,
        expiresAt: sessions.expiresAt,
        revoked: sql<boolean>`${sessions.signInEpoch} <> ${members.signInEpoch}`,
        member: selfColumns,
        business: businesses,
        pricing: pricingColumns,
      })
      .from(sessions)
      .leftJoin(members, eq(members.id, sessions.memberId))
      .leftJoin(businesses, eq(businesses.id, members.businessId))
      .leftJoin(businessPricing, eq(businessId, members.businessId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('session');
  }

  async start(
    tx: Db,
    holder: { email: string; memberId: string | null; signInEpoch: number },
  ): Promise<string> {
    const token = newToken();
    await tx.insert(sessions).values({
      ...holder,
      tokenHash: hashToken(token),
      expiresAt: this.nextExpiry(),
    });
    return token;
  }

  /** Turns the sessions from before the business existed into its owner's. */
  async attach(tx: Db, owner: Self): Promise<void> {
    await tx
      .update(sessions)
      .set({ memberId: owner.id })
      .where(and(eq(sessions.email, owner.email), isNull(sessions.memberId)));
  }

  async resume(token: string): Promise<Session> {
    const tokenHash = hashToken(token);
    const [found] = await this.lookUp.execute({ tokenHash });
    if (!found) throw new UnauthenticatedError();
    const { email, member, business, pricing } = found;
    if (member?.status === 'deactivated') throw new DeactivatedError();

    const now = this.clock.now();
    const msLeft = Date.parse(found.expiresAt) - now.getTime();
    if (found.revoked || msLeft <= 0) throw new UnauthenticatedError();
    if (msLeft < IDLE_MS - DAY_MS) await this.extend(tokenHash);

    if (!member || !business) return { tokenHash, email, identity: null };
    const isOwner = member.role === 'owner';
    const identity: Identity = {
      member,
      business,
      pricing: isOwner ? pricing : null,
      isOwner,
      now: now.toISOString(),
      today: dateAt(now, business.timeZone),
    };
    return { tokenHash, email, identity };
  }

  async end({ tokenHash }: Session): Promise<void> {
    await this.database.system
      .delete(sessions)
      .where(eq(sessions.tokenHash, tokenHash));
  }

  private async extend(tokenHash: string): Promise<void> {
    await this.database.system
      .update(sessions)
      .set({ expiresAt: this.nextExpiry() })
      .where(eq(sessions.tokenHash, tokenHash));
  }

  private nextExpiry(): string {
    return new Date(this.clock.now().getTime() + IDLE_MS).toISOString();
  }
}
