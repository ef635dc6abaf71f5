import type {
  SignedIn,
  VerifySignIn,
} from '@coffee-cart/core/contracts/account';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { businesses } from '../business/business.schema';
import { InvalidError } from '../common/errors';
import { Terminal } from '../common/terminal';
import { Settings } from '../config/settings';
import { Database, type Db } from '../database/database';
import { Mailer, RecipientRefusedError } from '../mail/mailer';
import { members, selfColumns } from '../members/members.schema';
import {
  DeactivatedError,
  SpentLinkError,
  WrongCodeError,
} from './auth.errors';
import {
  ChallengesService,
  CODE_LIFE_MS,
  INVITE_LIFE_MS,
  type Proof,
} from './challenges.service';
import { SessionsService } from './sessions.service';
import { SignInLimits } from './sign-in-limits';
import { inviteMessage, signInMessage } from './sign-in-messages';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly terminal: Terminal,
    private readonly mailer: Mailer,
    private readonly challenges: ChallengesService,
    private readonly sessions: SessionsService,
    private readonly limits: SignInLimits,
  ) {}

  async isSignUpOpen(db: Db): Promise<boolean> {
    return this.settings.signUp === 'open' || !(await db.$count(businesses));
  }

  /** Answers the same for every address, so it reveals no one's membership. */
  async request(email: string, caller: string): Promise<void> {
    await this.limits.count('requestsFromCaller', caller);
    await this.limits.count('requestsForAddress', email);
    const db = this.database.system;
    const isMember = await db.$count(members, eq(members.email, email));
    if (!isMember && !(await this.isSignUpOpen(db))) {
      this.terminal.print(
        `${email} asked to sign in but has not been invited. An owner can invite them from Team.`,
      );
      return this.mailer.check();
    }
    const challenge = await this.challenges.issue(email, CODE_LIFE_MS);
    try {
      await this.mailer.send(signInMessage(email, challenge));
    } catch (error) {
      if (!(error instanceof RecipientRefusedError)) throw error;
    }
  }

  /** Call it after the member's transaction has committed. */
  async invite(
    email: string,
    businessName: string,
  ): Promise<Mailer['delivery']> {
    const challenge = await this.challenges.issue(email, INVITE_LIFE_MS);
    await this.mailer.send(inviteMessage(email, challenge, businessName));
    return this.mailer.delivery;
  }

  async verify(input: VerifySignIn, caller: string): Promise<SignedIn> {
    const { email, code, linkToken } = input;
    await this.limits.count('triesFromCaller', caller);
    if (linkToken) {
      const signedIn = await this.admit((tx) =>
        this.challenges.spendLink(tx, linkToken),
      );
      if (!signedIn) throw new SpentLinkError();
      return signedIn;
    }
    if (!email || !code) {
      throw new InvalidError('Send an email with its code, or a linkToken.');
    }
    await this.limits.count('triesForAddress', email);
    const signedIn = await this.admit((tx) =>
      this.challenges.spendCode(tx, email, code),
    );
    if (!signedIn) throw new WrongCodeError();
    await this.limits.forget('triesForAddress', email);
    return signedIn;
  }

  private admit(
    prove: (tx: Db) => Promise<Proof | null>,
  ): Promise<SignedIn | null> {
    return this.database.transaction('write', async (tx) => {
      const proof = await prove(tx);
      if (!proof) return null;
      const theMember = eq(members.email, proof.email);
      const [found] = await tx
        .select({ member: selfColumns, signInEpoch: members.signInEpoch })
        .from(members)
        .where(theMember)
        .for('no key update');
      if (found?.member.status === 'deactivated') throw new DeactivatedError();
      if (found && found.signInEpoch !== proof.signInEpoch) return null;

      await tx.update(members).set({ status: 'active' }).where(theMember);
      const memberId = found?.member.id ?? null;
      return {
        token: await this.sessions.start(tx, { ...proof, memberId }),
        member: found ? { ...found.member, status: 'active' } : null,
      };
    });
  }
}
