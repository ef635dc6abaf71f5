import type {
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
import { jsonList, readJson } from '../database/json';
import { equipment, faults } from './equipment.schema';
import { authorOf } from './happened';
import { latestChange } from './machine-rows';
import { statusChanges } from './status.schema';

export interface NewStatus {
  id: string;
  status: EquipmentStatus;
  reason?: string;
  at?: Instant;
  faultId?: string;
}

interface Current {
  status: EquipmentStatus;
  at?: Instant;
}

/** A change that arrives late still follows the last one, and so takes effect. */
function following(last: Instant | undefined, wanted: Instant): Instant {
  return last === undefined || wanted > last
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
      const at = following(current.at, change.at ?? scope.now);
      held.set(id, { status: change.status, at });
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
    const rows = await readJson(
      tx,
      jsonList(
        { id: equipment.id, change: latestChange },
        sql`${equipment} where ${among(equipment.id, ids)}`,
      ),
    );
    return new Map(
      rows.map(({ id, change }) => [id, change ?? { status: 'active' }]),
    );
  }
}
