import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_LINK_PATH } from '@coffee-cart/core/contracts/account';
import { DAY_MS } from '@coffee-cart/core/dates';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { ServerKey } from '../config/server-key';
import { Settings } from '../config/settings';
import { Database, lock, type Db } from '../database/database';
import { members } from '../members/members.schema';
import { signInChallenges as challenges } from './auth.schema';
import { hashToken, newToken } from './secrets';

export const CODE_LIFE_MS = 10 * 60_000;
export const INVITE_LIFE_MS = 7 * DAY_MS;
const MOST_TRIES = 5;

export interface Challenge {
  code: string;
  link: string;
}

/** Whom a spent challenge was issued to. */
export interface Proof {
  email: string;
  signInEpoch: number;
}

/** Single-use codes and links, stored only as hashes. */
@Injectable()
export class ChallengesService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly key: ServerKey,
  ) {}

  async issue(email: string, linkLifeMs: number): Promise<Challenge> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const token = newToken();
    await this.database.transaction('write', async (tx) => {
      // One live code an address, so that asking again buys no better odds.
      await lock(tx, `sign-in ${email}`);
      await tx
        .update(challenges)
        .set({ codeHash: null })
        .where(eq(challenges.email, email));
      await tx.insert(challenges).values({
        email,
        codeHash: this.hashCode(email, code),
        codeExpiresAt: this.after(CODE_LIFE_MS),
        linkHash: hashToken(token),
        linkExpiresAt: this.after(linkLifeMs),
        signInEpoch: sql`coalesce((select ${members.signInEpoch} from ${members} where ${members.email} = ${email}), 0)`,
      });
    });
    const link = `${this.settings.publicUrl}${SIGN_IN_LINK_PATH}${token}`;
    return { code, link };
  }

  /** A wrong code counts as a try, so the transaction must still commit. */
  async spendCode(tx: Db, email: string, code: string): Promise<Proof | null> {
    const [tried] = await tx
      .update(challenges)
      .set({ tries: sql`${challenges.tries} + 1` })
      .where(
        and(
          eq(challenges.email, email),
          isNotNull(challenges.codeHash),
          lt(challenges.tries, MOST_TRIES),
          gt(challenges.codeExpiresAt, this.after(0)),
        ),
      )
      .returning();
    return tried?.codeHash === this.hashCode(email, code)
      ? this.spend(tx, tried.linkHash)
      : null;
  }

  spendLink(tx: Db, token: string): Promise<Proof | null> {
    return this.spend(tx, hashToken(token));
  }

  private async spend(tx: Db, linkHash: string): Promise<Proof | null> {
    const [proof] = await tx
      .delete(challenges)
      .where(
        and(
          eq(challenges.linkHash, linkHash),
          gt(challenges.linkExpiresAt, this.after(0)),
        ),
      )
      .returning({
        email: challenges.email,
        signInEpoch: challenges.signInEpoch,
      });
    return proof ?? null;
  }

  // Keyed, because a plain hash of six digits is reversed in a second.
  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.key.for('sign-in codes'))
      .update(`${email} ${code}`)
      .digest('base64url');
  }

  private after(milliseconds: number): string {
    return new Date(this.clock.now().getTime() + milliseconds).toISOString();
  }
}
