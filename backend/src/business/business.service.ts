import type {
  Business,
  BusinessProfile,
  CreateBusiness,
  Me,
  Pricing,
  UpdateBusiness,
} from '@coffee-cart/core/contracts/account';
import { currencyDigits } from '@coffee-cart/core/numbers';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { SessionsService, type Session } from '../auth/sessions.service';
import { SignInService } from '../auth/sign-in.service';
import { Clock } from '../common/clock';
import type { Scope } from '../common/scope';
import { Settings } from '../config/settings';
import { Database, lock } from '../database/database';
import { hasChanges, one } from '../database/records';
import { members } from '../members/members.schema';
import { AlreadyInBusinessError, SignUpClosedError } from './business.errors';
import { businesses, businessPricing } from './business.schema';
import type { UpdateSelfDto } from './dto/business.dto';

@Injectable()
export class BusinessService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly signIn: SignInService,
  ) {}

  me({ identity }: Session): Me {
    return {
      member: identity?.member ?? null,
      business: identity && this.present(identity.business, identity.pricing),
    };
  }

  /** Members cannot read their own row, so the server makes this change. */
  async updateSelf(session: Session, changes: UpdateSelfDto): Promise<Me> {
    const { member, business } = this.me(session);
    if (!member || !hasChanges(changes)) return { member, business };
    await this.database.system
      .update(members)
      .set(changes)
      .where(eq(members.id, member.id));
    return { member: { ...member, ...changes }, business };
  }

  async create(session: Session, input: CreateBusiness): Promise<Business> {
    const { ownerName, ...profile } = input;
    const { email, identity } = session;
    if (identity?.isOwner && isSameProfile(identity.business, profile)) {
      // A repeat after a lost reply: no member existed to hold its key.
      return this.present(identity.business, identity.pricing);
    }

    const createdAt = this.clock.now().toISOString();
    return this.database.transaction('write', async (tx) => {
      await lock(tx, 'sign-up');
      if (await tx.$count(members, eq(members.email, email))) {
        throw new AlreadyInBusinessError();
      }
      if (!(await this.signIn.isSignUpOpen(tx))) throw new SignUpClosedError();

      const business = await one(
        tx
          .insert(businesses)
          .values({ ...profile, createdAt })
          .returning(),
        'business',
      );
      const priceStep = currencyDigits(profile.currency) > 0 ? '0.05' : '10';
      const { businessId, ...pricing } = await one(
        tx
          .insert(businessPricing)
          .values({ businessId: business.id, priceStep })
          .returning(),
        'business',
      );
      const owner = await one(
        tx
          .insert(members)
          .values({
            businessId,
            email,
            name: ownerName || email.slice(0, email.indexOf('@')),
            role: 'owner',
            status: 'active',
            createdAt,
          })
          .returning(),
        'member',
      );
      await this.sessions.attach(tx, owner);
      return this.present(business, pricing);
    });
  }

  async update({ tx }: Scope, changes: UpdateBusiness): Promise<Business> {
    const { name, timeZone, currency, expiryWarnDays, ...prices } = changes;
    const profile = { name, timeZone, currency, expiryWarnDays };
    if (hasChanges(profile)) await tx.update(businesses).set(profile);
    if (hasChanges(prices)) await tx.update(businessPricing).set(prices);
    const { businessId, ...pricing } = await one(
      tx.select().from(businessPricing),
      'business',
    );
    const business = await one(tx.select().from(businesses), 'business');
    return this.present(business, pricing);
  }

  private present(profile: BusinessProfile, pricing: Pricing | null): Business {
    return { ...profile, ...pricing, publicUrl: this.settings.publicUrl };
  }
}

function isSameProfile(a: CreateBusiness, b: CreateBusiness): boolean {
  return (
    a.name === b.name && a.timeZone === b.timeZone && a.currency === b.currency
  );
}
