import type {
  Availability,
  Slot,
} from '@coffee-cart/core/contracts/availability';
import { END_AFTER_START, mergeSlots } from '@coffee-cart/core/scheduling';
import { Injectable } from '@nestjs/common';
import { eq, ne, sql } from 'drizzle-orm';
import { ForbiddenError, InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { lock } from '../database/database';
import { availability } from './availability.schema';
import { members } from './members.schema';
import { MembersService } from './members.service';

export interface MemberHours extends Availability {
  id: string;
  name: string;
}

const { weekday, startTime, endTime } = availability;

@Injectable()
export class AvailabilityService {
  constructor(private readonly members: MembersService) {}

  async get(scope: Scope, memberId: string): Promise<Availability> {
    await this.checkAccess(scope, memberId);
    const slots = await scope.tx
      .select({ weekday, startTime, endTime })
      .from(availability)
      .where(eq(availability.memberId, memberId))
      .orderBy(weekday, startTime);
    return { slots };
  }

  async replace(
    scope: Scope,
    memberId: string,
    given: Slot[],
  ): Promise<Availability> {
    await this.checkAccess(scope, memberId);
    const backwards = given.findIndex((slot) => slot.endTime <= slot.startTime);
    if (backwards >= 0) {
      throw new InvalidError({
        [`slots.${backwards}.endTime`]: END_AFTER_START,
      });
    }
    const { tx } = scope;
    const slots = mergeSlots(given);
    // Two saves at once would otherwise each delete the old week and both add.
    await lock(tx, `availability of ${memberId}`);
    await tx.delete(availability).where(eq(availability.memberId, memberId));
    if (slots.length > 0) {
      await tx
        .insert(availability)
        .values(slots.map((slot) => ({ ...slot, memberId })));
    }
    return { slots };
  }

  /** Everyone who can be given work, by name. */
  async ofTeam({ tx }: Scope): Promise<MemberHours[]> {
    const rows = await tx
      .select({
        id: members.id,
        name: members.name,
        slot: { weekday, startTime, endTime },
      })
      .from(members)
      .leftJoin(availability, eq(availability.memberId, members.id))
      .where(ne(members.status, 'deactivated'))
      .orderBy(sql`lower(${members.name})`, members.id);
    const team = new Map<string, MemberHours>();
    for (const { id, name, slot } of rows) {
      const member = team.get(id) ?? { id, name, slots: [] };
      if (slot) member.slots.push(slot);
      team.set(id, member);
    }
    return [...team.values()];
  }

  private async checkAccess(scope: Scope, memberId: string): Promise<void> {
    if (memberId === scope.member.id) return;
    if (!scope.isOwner)
      throw new ForbiddenError(
        "Only an owner can see or change someone else's hours.",
      );
    await this.members.get(scope, memberId);
  }
}
