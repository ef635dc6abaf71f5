import type {
  Equipment,
  EquipmentStatus,
  StatusChange,
} from '@coffee-cart/core/contracts/equipment';
import type { Instant } from '@coffee-cart/core/dates';
import { statusBeforeRetiring } from '@coffee-cart/core/equipment';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { among, insertRows } from '../database/bulk';
import { lock } from '../database/database';
import { readRows } from '../database/json';
import { updateRecord } from '../database/records';
import { equipment, faults } from './equipment.schema';
import { authorOf } from './happened';
import { statusFields, withLatestChange } from './machine-rows';
import { retimed } from './retime';
import { statusChanges } from './status.schema';

export interface NewStatus {
  id: string;
  status: EquipmentStatus;
  reason?: string;
  at?: Instant;
  faultId?: string;
  repairLogId?: string;
}

type Current = Pick<Equipment, 'status' | 'statusSince'>;

/** A change that arrives late still follows the last one, and so takes effect. */
function following(last: Instant | null, wanted: Instant): Instant {
  return last === null || wanted > last
    ? wanted
    : new Date(Date.parse(last) + 1).toISOString();
}

@Injectable()
export class StatusService {
  history({ tx }: Scope, equipmentId: string): Promise<StatusChange[]> {
    const { id, status, at, reason, authorName, faultId } = statusChanges;
    return tx
      .select({ id, status, at, reason, authorName, faultId })
      .from(statusChanges)
      .where(eq(statusChanges.equipmentId, equipmentId))
      .orderBy(desc(at));
  }

  /** The status, which nobody else can change until the transaction ends. */
  async hold(scope: Scope, id: string): Promise<EquipmentStatus> {
    const current = (await this.holdMany(scope, [id])).get(id);
    if (!current) throw new NotFoundError('machine');
    return current.status;
  }

  /** Skips what would change nothing. A working machine has no open faults. */
  async change(scope: Scope, wanted: NewStatus[]): Promise<void> {
    if (wanted.length === 0) return;
    const held = await this.holdMany(
      scope,
      wanted.map(({ id }) => id),
    );
    const rows = wanted.flatMap(({ id, reason = '', ...change }) => {
      const current = held.get(id);
      if (!current) throw new NotFoundError('machine');
      if (current.status === change.status) return [];
      const at = following(current.statusSince, change.at ?? scope.now);
      held.set(id, { status: change.status, statusSince: at });
      return { ...change, ...authorOf(scope), equipmentId: id, reason, at };
    });
    await insertRows(scope.tx, statusChanges, rows);

    const working = rows.filter(({ status }) => status === 'active');
    if (working.length === 0) return;
    const ids = working.map(({ equipmentId }) => equipmentId);
    await scope.tx
      .update(faults)
      .set({ resolvedAt: scope.now })
      .where(and(among(faults.equipmentId, ids), isNull(faults.resolvedAt)));
  }

  /** Moves the change that a fault or a repair made, and so the downtime. */
  async move(
    scope: Scope,
    cause: 'faultId' | 'repairLogId',
    causeId: string,
    at: Instant,
  ): Promise<void> {
    const { tx } = scope;
    const [made] = await tx
      .select()
      .from(statusChanges)
      .where(eq(statusChanges[cause], causeId));
    if (!made) return;
    const history = (await this.history(scope, made.equipmentId)).reverse();
    for (const { id, ...time } of retimed(history, made.id, at)) {
      await updateRecord(tx, statusChanges, id, time);
    }
  }

  async restore(scope: Scope, id: string): Promise<void> {
    await this.hold(scope, id);
    const status = statusBeforeRetiring(await this.history(scope, id));
    const reason = 'Brought back from retirement';
    await this.change(scope, [{ id, status, reason }]);
  }

  private async holdMany(
    { tx, business }: Scope,
    ids: string[],
  ): Promise<Map<string, Current>> {
    await lock(tx, `equipment status ${business.id}`);
    const rows = await readRows(
      tx,
      { id: equipment.id, ...statusFields },
      sql`${withLatestChange} where ${among(equipment.id, ids)}`,
    );
    return new Map(rows.map((row) => [row.id, row]));
  }
}
