import { randomUUID } from 'node:crypto';
import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateLog,
  LogKind,
  MaintenanceLog,
  UpdateLog,
} from '@coffee-cart/core/contracts/maintenance';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { complete } from '@coffee-cart/core/equipment';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import { ForbiddenError, InvalidError } from '../common/errors';
import { madeAt, type Scope } from '../common/scope';
import { among } from '../database/bulk';
import { jsonFirst, readRows } from '../database/json';
import { newestFirst } from '../database/paging';
import { hasChanges, one } from '../database/records';
import { photoKeysOf } from '../photos/photos.schema';
import { vendors } from '../vendors/vendors.schema';
import { RepairBeforeFaultError, TooLateToUndoError } from './equipment.errors';
import {
  careSchedules,
  faults,
  maintenanceLogs as logs,
} from './equipment.schema';
import { authorOf, happened, momentOn, refuseFuture } from './happened';
import {
  completionOf,
  readMachine,
  scheduleFields,
  withLatestEntry,
} from './machine-rows';
import { logCosts } from './money.schema';
import { statusChanges } from './status.schema';
import { StatusService } from './status.service';

const PAGE_SIZE = 100;

const { businessId, earlyFor, receivedAt, ...columns } = getTableColumns(logs);

const logFields = {
  ...columns,
  photoKeys: photoKeysOf(logs.id),
  money: jsonFirst(
    {
      cost: logCosts.cost,
      vendorId: logCosts.vendorId,
      vendorName: vendors.name,
    },
    sql`${logCosts} left join ${vendors} on ${vendors.id} = ${logCosts.vendorId}
      where ${logCosts.id} = ${logs.id}`,
  ),
};

const NO_MONEY = { cost: null, vendorId: null, vendorName: null };

interface Turn {
  kind?: LogKind;
  title?: string;
  earlyFor: CalendarDate | null;
}

@Injectable()
export class LogsService {
  constructor(private readonly status: StatusService) {}

  async list(
    scope: Scope,
    equipmentId: string,
    { cursor }: PageQuery,
  ): Promise<Page<MaintenanceLog>> {
    const page = newestFirst(logs.date, logs.id, { cursor, size: PAGE_SIZE });
    const rows = await this.read(
      scope,
      page.clauses(eq(logs.equipmentId, equipmentId)),
    );
    // No entries may also mean no such machine, which is a 404.
    if (rows.length === 0) await readMachine(scope, equipmentId);
    return page.of(rows, (log) => log.date);
  }

  all(scope: Scope): Promise<MaintenanceLog[]> {
    return this.read(scope, sql`order by ${logs.date}, ${logs.createdAt}`);
  }

  get(scope: Scope, equipmentId: string, id: string): Promise<MaintenanceLog> {
    const entry = and(eq(logs.equipmentId, equipmentId), eq(logs.id, id));
    return one(this.read(scope, sql`where ${entry}`), 'entry');
  }

  async create(
    scope: Scope,
    equipmentId: string,
    input: CreateLog,
  ): Promise<MaintenanceLog> {
    const { id = randomUUID(), scheduleId = null, cost, vendorId } = input;
    const hasMoney = Boolean(cost ?? vendorId);
    if (hasMoney && !scope.isOwner) {
      throw new ForbiddenError('Only an owner can record a cost or a vendor.');
    }
    const { date } = happened(scope, input);
    const turn = await this.turn(scope, { id, equipmentId, scheduleId, date });
    const description = input.description ?? turn.title;
    if (!description) throw new InvalidError({ description: 'Required.' });

    await scope.tx.insert(logs).values({
      id,
      equipmentId,
      kind: input.kind ?? turn.kind ?? 'service',
      date,
      description,
      scheduleId,
      earlyFor: turn.earlyFor,
      createdAt: madeAt(scope, input),
      ...authorOf(scope),
    });
    if (hasMoney) await this.saveMoney(scope, id, { cost, vendorId });
    return this.get(scope, equipmentId, id);
  }

  async update(
    scope: Scope,
    equipmentId: string,
    id: string,
    { cost, vendorId, ...changes }: UpdateLog,
  ): Promise<MaintenanceLog> {
    const before = await this.get(scope, equipmentId, id);
    refuseFuture(scope, changes.date);
    const { date = before.date, scheduleId = before.scheduleId } = changes;
    if (date !== before.date) await this.moveRepair(scope, before, date);
    const hasMoved = date !== before.date || scheduleId !== before.scheduleId;
    const turn = hasMoved
      ? await this.turn(scope, { id, equipmentId, scheduleId, date })
      : undefined;
    if (hasChanges(changes)) {
      await scope.tx
        .update(logs)
        .set({ ...changes, earlyFor: turn?.earlyFor })
        .where(eq(logs.id, id));
    }
    await this.saveMoney(scope, id, { cost, vendorId });
    return this.get(scope, equipmentId, id);
  }

  async remove(scope: Scope, equipmentId: string, id: string): Promise<void> {
    await this.get(scope, equipmentId, id);
    if ((await this.removeMany(scope, [id])) === 0) {
      throw new TooLateToUndoError();
    }
  }

  /** Gives how many the caller was allowed to delete. Their faults stay closed. */
  async removeMany({ tx }: Scope, ids: string[]): Promise<number> {
    for (const table of [faults, statusChanges]) {
      await tx
        .update(table)
        .set({ repairLogId: null })
        .where(among(table.repairLogId, ids));
    }
    const removed = await tx
      .delete(logs)
      .where(among(logs.id, ids))
      .returning({ id: logs.id });
    return removed.length;
  }

  /** The faults that an entry closed, and their outage, end on its new day. */
  private async moveRepair(
    scope: Scope,
    log: MaintenanceLog,
    date: CalendarDate,
  ): Promise<void> {
    await this.status.hold(scope, log.equipmentId);
    const at = momentOn(scope, date, log.createdAt);
    const closed = await scope.tx
      .update(faults)
      .set({ resolvedAt: at })
      .where(eq(faults.repairLogId, log.id))
      .returning({ date: faults.date });
    if (closed.some((fault) => fault.date > date))
      throw new RepairBeforeFaultError();
    await this.status.move(scope, 'repairLogId', log.id, at);
  }

  private async read(
    { tx, isOwner }: Scope,
    clauses: SQL,
  ): Promise<MaintenanceLog[]> {
    const rows = await readRows(tx, logFields, sql`${logs} ${clauses}`);
    return rows.map(({ money, ...log }) =>
      isOwner ? { ...log, ...(money ?? NO_MONEY) } : log,
    );
  }

  /** What an entry takes from its schedule, judged without the entry itself. */
  private async turn(
    { tx }: Scope,
    log: Pick<MaintenanceLog, 'id' | 'equipmentId' | 'scheduleId' | 'date'>,
  ): Promise<Turn> {
    if (log.scheduleId === null) return { earlyFor: null };
    const schedule = await one(
      readRows(
        tx,
        scheduleFields,
        sql`${withLatestEntry(ne(logs.id, log.id))}
          where ${eq(careSchedules.id, log.scheduleId)}
            and ${eq(careSchedules.equipmentId, log.equipmentId)}`,
      ),
      'schedule',
    );
    const { earlyFor } = complete(schedule, completionOf(schedule), log.date);
    return { kind: schedule.kind, title: schedule.title, earlyFor };
  }

  private async saveMoney(
    { tx }: Scope,
    id: string,
    money: Pick<UpdateLog, 'cost' | 'vendorId'>,
  ): Promise<void> {
    if (!hasChanges(money)) return;
    await tx
      .insert(logCosts)
      .values({ id, ...money })
      .onConflictDoUpdate({ target: logCosts.id, set: money });
  }
}
