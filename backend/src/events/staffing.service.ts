import type {
  StaffAvailability,
  StaffAvailabilityQuery,
  TimeSpan,
} from '@coffee-cart/core/contracts/availability';
import type { EventStaff } from '@coffee-cart/core/contracts/events';
import {
  describeObstacle,
  endsAfterStart,
  findObstacle,
} from '@coffee-cart/core/scheduling';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, ne, notInArray, sql } from 'drizzle-orm';
import { NotFoundError } from '../common/errors';
import { grouped } from '../common/grouped';
import type { Scope } from '../common/scope';
import { among } from '../database/bulk';
import { readRows } from '../database/json';
import { AvailabilityService } from '../members/availability.service';
import { members } from '../members/members.schema';
import { BackwardsEventError, StaffUnavailableError } from './events.errors';
import { eventAssignments, events } from './events.schema';

interface Staffing {
  memberIds: string[];
  /** Who is on the event already, and may stay though since deactivated. */
  currentIds: string[];
  /** Who is assigned whether available or not. */
  exemptIds: string[];
}

@Injectable()
export class StaffingService {
  constructor(private readonly availability: AvailabilityService) {}

  /** Each event's staff, by name. */
  async of(
    { tx }: Scope,
    eventIds: string[],
  ): Promise<Map<string, EventStaff[]>> {
    const { eventId, memberId } = eventAssignments;
    const { id, name, status } = members;
    const rows = await readRows(
      tx,
      { eventId, id, name, status },
      sql`${eventAssignments} join ${members} on ${id} = ${memberId}
        where ${among(eventId, eventIds)} order by lower(${name})`,
    );
    return grouped(rows, ({ eventId, ...member }) => [eventId, member]);
  }

  async whoIsFree(
    scope: Scope,
    query: StaffAvailabilityQuery,
  ): Promise<StaffAvailability[]> {
    if (!endsAfterStart(query)) throw new BackwardsEventError();
    const { start, end, exceptEventId } = query;
    const team = await this.availability.ofTeam(scope);
    const overlapping = await scope.tx
      .select({
        memberId: eventAssignments.memberId,
        booking: { title: events.title, start: events.start, end: events.end },
      })
      .from(eventAssignments)
      .innerJoin(events, eq(events.id, eventAssignments.eventId))
      .where(
        and(
          lt(events.start, end),
          gt(events.end, start),
          exceptEventId ? ne(events.id, exceptEventId) : undefined,
        ),
      )
      .orderBy(events.start);

    return team.map(({ id, name, slots }) => {
      const bookings = overlapping
        .filter(({ memberId }) => memberId === id)
        .map(({ booking }) => booking);
      const obstacle = findObstacle(
        query,
        { slots, bookings },
        scope.business.timeZone,
      );
      return { memberId: id, name, available: obstacle === null, obstacle };
    });
  }

  async assign(
    scope: Scope,
    event: TimeSpan & { id: string },
    staffing: Staffing,
  ): Promise<void> {
    const { tx } = scope;
    const { memberIds } = staffing;
    await tx
      .delete(eventAssignments)
      .where(
        and(
          eq(eventAssignments.eventId, event.id),
          notInArray(eventAssignments.memberId, memberIds),
        ),
      );
    if (memberIds.length === 0) return;
    await this.check(scope, event, staffing);
    await tx
      .insert(eventAssignments)
      .values(memberIds.map((memberId) => ({ eventId: event.id, memberId })))
      .onConflictDoNothing();
  }

  private async check(
    scope: Scope,
    { id, start, end }: TimeSpan & { id: string },
    { memberIds, currentIds, exemptIds }: Staffing,
  ): Promise<void> {
    const team = await this.whoIsFree(scope, { start, end, exceptEventId: id });
    const reasons: Record<string, string> = {};
    for (const memberId of memberIds) {
      const member = team.find((each) => each.memberId === memberId);
      if (!member && !currentIds.includes(memberId))
        throw new NotFoundError('active member');
      if (member?.obstacle && !exemptIds.includes(memberId)) {
        reasons[memberId] =
          `${member.name}: ${describeObstacle(member.obstacle, scope.business.timeZone)}.`;
      }
    }
    if (Object.keys(reasons).length > 0)
      throw new StaffUnavailableError(reasons);
  }
}
