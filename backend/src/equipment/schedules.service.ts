import { randomUUID } from 'node:crypto';
import type {
  CareSchedule,
  CreateSchedule,
  StarterKind,
  UpdateSchedule,
} from '@coffee-cart/core/contracts/maintenance';
import { starterSchedules } from '@coffee-cart/core/equipment';
import { fold } from '@coffee-cart/core/text';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { insertRows } from '../database/bulk';
import { hasChanges, named } from '../database/records';
import { careSchedules, maintenanceLogs } from './equipment.schema';
import { readMachine } from './machine-rows';

const TIMING = ['every', 'period', 'mode', 'firstDue'] as const;

@Injectable()
export class SchedulesService {
  async list(scope: Scope, equipmentId: string): Promise<CareSchedule[]> {
    return (await readMachine(scope, equipmentId)).schedules;
  }

  async get(
    scope: Scope,
    equipmentId: string,
    id: string,
  ): Promise<CareSchedule> {
    return named(await this.list(scope, equipmentId), id, 'schedule');
  }

  async create(
    scope: Scope,
    equipmentId: string,
    { firstDue = scope.today, ...input }: CreateSchedule,
  ): Promise<CareSchedule> {
    const id = randomUUID();
    await scope.tx
      .insert(careSchedules)
      .values({ ...input, id, equipmentId, firstDue });
    return this.get(scope, equipmentId, id);
  }

  /** Adds those that the machine does not already have by title. */
  async addStarter(
    scope: Scope,
    equipmentId: string,
    starter: StarterKind,
  ): Promise<CareSchedule[]> {
    const existing = await this.list(scope, equipmentId);
    const titles = new Set(existing.map(({ title }) => fold(title)));
    const rows = starterSchedules(starter, scope.today)
      .filter(({ title }) => !titles.has(fold(title)))
      .map((schedule) => ({ ...schedule, equipmentId }));
    await insertRows(scope.tx, careSchedules, rows);
    return this.list(scope, equipmentId);
  }

  async update(
    scope: Scope,
    equipmentId: string,
    id: string,
    changes: UpdateSchedule,
  ): Promise<CareSchedule> {
    const before = await this.get(scope, equipmentId, id);
    if (!hasChanges(changes)) return before;
    await scope.tx
      .update(careSchedules)
      .set(changes)
      .where(eq(careSchedules.id, id));
    // The turns that entries were done ahead of belong to the old calendar.
    if (TIMING.some((key) => (changes[key] ?? before[key]) !== before[key])) {
      await this.changeEntries(scope, id, { earlyFor: null });
    }
    return this.get(scope, equipmentId, id);
  }

  /** Its entries stay in the history. */
  async remove(scope: Scope, equipmentId: string, id: string): Promise<void> {
    await this.get(scope, equipmentId, id);
    await this.changeEntries(scope, id, { scheduleId: null, earlyFor: null });
    await scope.tx.delete(careSchedules).where(eq(careSchedules.id, id));
  }

  private async changeEntries(
    { tx }: Scope,
    scheduleId: string,
    changes: Partial<typeof maintenanceLogs.$inferInsert>,
  ): Promise<void> {
    await tx
      .update(maintenanceLogs)
      .set(changes)
      .where(eq(maintenanceLogs.scheduleId, scheduleId));
  }
}
