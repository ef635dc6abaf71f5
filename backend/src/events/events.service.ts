import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CartEvent,
  CreateEvent,
  EventsSummary,
  Pin,
  UpdateEvent,
} from '@coffee-cart/core/contracts/events';
import { endsAfterStart } from '@coffee-cart/core/scheduling';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, gt, lte, sql, type SQL } from 'drizzle-orm';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { lock } from '../database/database';
import { readRows } from '../database/json';
import { newestFirst, oldestFirst } from '../database/paging';
import { deleteRecord, one } from '../database/records';
import { Geocoder } from '../geocoding/geocoder';
import type { EventsQuery } from './dto/event.dto';
import { BackwardsEventError } from './events.errors';
import { events } from './events.schema';
import { StaffingService } from './staffing.service';

const { businessId, ...columns } = getTableColumns(events);

const NO_PIN = {
  lat: null,
  lng: null,
  precision: null,
  place: null,
  landmarks: [],
};

@Injectable()
export class EventsService {
  constructor(
    private readonly staffing: StaffingService,
    private readonly geocoder: Geocoder,
  ) {}

  async list(scope: Scope, query: EventsQuery): Promise<Page<CartEvent>> {
    const inOrder = query.period === 'past' ? newestFirst : oldestFirst;
    const page = inOrder(events.start, events.id, query);
    const periods = {
      upcoming: gt(events.end, scope.now),
      past: lte(events.end, scope.now),
    };
    const rows = await this.read(
      scope,
      page.clauses(query.period && periods[query.period]),
    );
    return page.of(rows, (event) => event.start);
  }

  get(scope: Scope, id: string): Promise<CartEvent> {
    return one(this.read(scope, sql`where ${eq(events.id, id)}`), 'event');
  }

  async summary({ tx, now }: Scope): Promise<EventsSummary> {
    const { id, title, start, end, address } = events;
    const [next = null] = await tx
      .select({ id, title, start, end, address })
      .from(events)
      .where(gt(end, now))
      .orderBy(start, id)
      .limit(1);
    return { next };
  }

  /** It may ask another server, so it comes before the transaction. */
  findPin({ address = '', lat, lng }: UpdateEvent): Promise<Pin | null> {
    if (lat != null && lng != null) return this.geocoder.pinAt({ lat, lng });
    if (lat != null || lng != null)
      throw new InvalidError('Send both lat and lng, or neither.');
    return this.geocoder.locate(address);
  }

  async create(
    scope: Scope,
    input: CreateEvent,
    pin: Pin | null,
  ): Promise<CartEvent> {
    const { memberIds = [], overrideIds = [], ...fields } = input;
    if (!endsAfterStart(fields)) throw new BackwardsEventError();
    await this.takeTurn(scope);
    const event = await one(
      scope.tx
        .insert(events)
        .values({ ...fields, ...pin })
        .returning(),
      'event',
    );
    await this.staffing.assign(scope, event, {
      memberIds,
      currentIds: [],
      exemptIds: overrideIds,
    });
    return this.get(scope, event.id);
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateEvent,
    pin: Pin | null,
  ): Promise<CartEvent> {
    await this.takeTurn(scope);
    const before = await this.get(scope, id);
    const currentIds = (before.staff ?? []).map((member) => member.id);
    const {
      title,
      notes,
      start = before.start,
      end = before.end,
      address = before.address,
      memberIds = currentIds,
      overrideIds = [],
    } = changes;
    if (!endsAfterStart({ start, end })) throw new BackwardsEventError();

    const hasNewPlace = address !== before.address || changes.lat != null;
    await scope.tx
      .update(events)
      .set({
        title,
        notes,
        start,
        end,
        address,
        ...(hasNewPlace && (pin ?? NO_PIN)),
      })
      .where(eq(events.id, id));

    // Staff were checked for the old times, so only new times check them again.
    const hasNewTimes = start !== before.start || end !== before.end;
    const exemptIds = hasNewTimes
      ? overrideIds
      : [...overrideIds, ...currentIds];
    await this.staffing.assign(
      scope,
      { id, start, end },
      { memberIds, currentIds, exemptIds },
    );
    return this.get(scope, id);
  }

  async remove(scope: Scope, id: string): Promise<void> {
    await this.takeTurn(scope);
    await deleteRecord(scope.tx, events, id, 'event');
  }

  /** Only owners learn who else is on an event. */
  private async read(scope: Scope, clauses: SQL): Promise<CartEvent[]> {
    const rows = await readRows(scope.tx, columns, sql`${events} ${clauses}`);
    if (!scope.isOwner) return rows;
    const staff = await this.staffing.of(
      scope,
      rows.map(({ id }) => id),
    );
    return rows.map((row) =>
      Object.assign(row, { staff: staff.get(row.id) ?? [] }),
    );
  }

  /** So that two owners cannot book one person for the same hours unawares. */
  private takeTurn({ tx, business }: Scope): Promise<void> {
    return lock(tx, `events of ${business.id}`);
  }
}
