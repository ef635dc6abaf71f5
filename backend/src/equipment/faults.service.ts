import { randomUUID } from 'node:crypto';
import type {
  Fault,
  RecordRepair,
  ReportFault,
  UpdateFault,
} from '@coffee-cart/core/contracts/equipment';
import type { MaintenanceLog } from '@coffee-cart/core/contracts/maintenance';
import type { Claim, SaveClaim } from '@coffee-cart/core/contracts/warranty';
import { dateAt } from '@coffee-cart/core/dates';
import { coverageOn, isDown } from '@coffee-cart/core/equipment';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { InvalidError } from '../common/errors';
import { madeAt, type Scope } from '../common/scope';
import { among } from '../database/bulk';
import { jsonFirst, readRows } from '../database/json';
import { named, one, updateRecord } from '../database/records';
import { photoKeysOf } from '../photos/photos.schema';
import {
  FaultClosedError,
  RepairBeforeFaultError,
  RetiredError,
} from './equipment.errors';
import { faults } from './equipment.schema';
import { authorOf, happened, momentOn, refuseFuture } from './happened';
import { LogsService } from './logs.service';
import { readMachine, type Machine } from './machine-rows';
import { claims } from './money.schema';
import { StatusService } from './status.service';

const { businessId, memberId, ...columns } = getTableColumns(faults);
const { reference, state, amountRecovered } = claims;
const claimFields = { reference, state, amountRecovered };

const faultFields = {
  ...columns,
  photoKeys: photoKeysOf(faults.id),
  claim: jsonFirst(
    claimFields,
    sql`${claims} where ${claims.id} = ${faults.id}`,
  ),
};

@Injectable()
export class FaultsService {
  constructor(
    private readonly status: StatusService,
    private readonly logs: LogsService,
  ) {}

  async of({ tx, isOwner }: Scope, machine: Machine): Promise<Fault[]> {
    const rows = await readRows(
      tx,
      faultFields,
      sql`${faults} where ${eq(faults.equipmentId, machine.id)}
        order by ${faults.date} desc, ${faults.reportedAt} desc`,
    );
    return rows.map(({ claim, ...fault }) => ({
      ...fault,
      coverage: coverageOn(machine.covers, fault.date),
      ...(isOwner && { claim }),
    }));
  }

  async list(scope: Scope, equipmentId: string): Promise<Fault[]> {
    return this.of(scope, await readMachine(scope, equipmentId));
  }

  async get(scope: Scope, equipmentId: string, id: string): Promise<Fault> {
    return named(await this.list(scope, equipmentId), id, 'fault');
  }

  /** A machine that is already down keeps its status. */
  async report(
    scope: Scope,
    equipmentId: string,
    input: ReportFault,
  ): Promise<Fault> {
    const status = await this.status.hold(scope, equipmentId);
    if (status === 'retired') throw new RetiredError();
    const { id = randomUUID(), note = '' } = input;
    const { date, at } = happened(scope, input);
    await scope.tx.insert(faults).values({
      id,
      equipmentId,
      date,
      note,
      reportedAt: madeAt(scope, input),
      ...authorOf(scope),
    });
    if (!isDown(status)) {
      await this.status.change(scope, [
        {
          id: equipmentId,
          status: 'needs_repair',
          reason: note,
          at,
          faultId: id,
        },
      ]);
    }
    return this.get(scope, equipmentId, id);
  }

  async update(
    scope: Scope,
    equipmentId: string,
    id: string,
    changes: UpdateFault,
  ): Promise<Fault> {
    await this.status.hold(scope, equipmentId);
    const before = await this.get(scope, equipmentId, id);
    const { date = before.date } = changes;
    if (date !== before.date) {
      refuseFuture(scope, date);
      if (
        before.resolvedAt &&
        date > dateAt(before.resolvedAt, scope.business.timeZone)
      ) {
        throw new InvalidError({
          date: 'Cannot be after the fault was closed.',
        });
      }
      await this.status.move(
        scope,
        'faultId',
        id,
        momentOn(scope, date, before.reportedAt),
      );
    }
    await updateRecord(scope.tx, faults, id, changes);
    return this.get(scope, equipmentId, id);
  }

  /** The machine works again once no fault is left open. */
  async repair(
    scope: Scope,
    equipmentId: string,
    { faultIds, ...entry }: RecordRepair,
  ): Promise<MaintenanceLog> {
    const status = await this.status.hold(scope, equipmentId);
    const all = await this.list(scope, equipmentId);
    const open = all.filter(({ resolvedAt }) => resolvedAt === null);
    const fixed = faultIds
      ? faultIds.map((id) => named(all, id, 'fault'))
      : open;
    if (fixed.some(({ resolvedAt }) => resolvedAt))
      throw new FaultClosedError();
    const { date, at } = happened(scope, entry);
    if (fixed.some((fault) => fault.date > date)) {
      throw new RepairBeforeFaultError();
    }

    const log = await this.logs.create(scope, equipmentId, {
      ...entry,
      kind: 'repair',
    });
    await scope.tx
      .update(faults)
      .set({ resolvedAt: at, repairLogId: log.id })
      .where(
        among(
          faults.id,
          fixed.map(({ id }) => id),
        ),
      );
    if (isDown(status) && open.every((fault) => fixed.includes(fault))) {
      await this.status.change(scope, [
        {
          id: equipmentId,
          status: 'active',
          reason: log.description,
          repairLogId: log.id,
        },
      ]);
      await this.status.move(scope, 'repairLogId', log.id, at);
    }
    return log;
  }

  async saveClaim(
    scope: Scope,
    equipmentId: string,
    id: string,
    changes: SaveClaim,
  ): Promise<Claim> {
    await this.get(scope, equipmentId, id);
    const claim = await one(
      scope.tx
        .insert(claims)
        .values({ ...changes, id })
        .onConflictDoUpdate({ target: claims.id, set: { ...changes, id } })
        .returning(claimFields),
      'claim',
    );
    if (claim.state === 'rejected' && (claim.amountRecovered ?? '0') !== '0') {
      throw new InvalidError({
        amountRecovered: 'A rejected claim recovers nothing. Clear the amount.',
      });
    }
    return claim;
  }

  async removeClaim(
    scope: Scope,
    equipmentId: string,
    id: string,
  ): Promise<void> {
    await this.get(scope, equipmentId, id);
    await scope.tx.delete(claims).where(eq(claims.id, id));
  }
}
