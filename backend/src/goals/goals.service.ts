import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateGoal,
  Goal,
  UpdateGoal,
} from '@coffee-cart/core/contracts/goals';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import type { Scope } from '../common/scope';
import { readRows } from '../database/json';
import { alphabetically } from '../database/paging';
import { deleteRecord, one, updateRecord } from '../database/records';
import { goals } from './goals.schema';

const { businessId, ...columns } = getTableColumns(goals);

@Injectable()
export class GoalsService {
  async list({ tx }: Scope, query: PageQuery): Promise<Page<Goal>> {
    const page = alphabetically(goals.title, goals.id, query);
    const rows = await readRows(tx, columns, sql`${goals} ${page.clauses()}`);
    return page.of(rows, (goal) => goal.title);
  }

  get({ tx }: Scope, id: string): Promise<Goal> {
    return one(tx.select(columns).from(goals).where(eq(goals.id, id)), 'goal');
  }

  create({ tx }: Scope, input: CreateGoal): Promise<Goal> {
    return one(tx.insert(goals).values(input).returning(columns), 'goal');
  }

  async update(scope: Scope, id: string, changes: UpdateGoal): Promise<Goal> {
    await updateRecord(scope.tx, goals, id, changes);
    return this.get(scope, id);
  }

  async remove({ tx }: Scope, id: string): Promise<void> {
    await deleteRecord(tx, goals, id, 'goal');
  }
}
