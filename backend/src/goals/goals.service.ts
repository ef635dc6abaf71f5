import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateGoal,
  Goal,
  UpdateGoal,
} from '@coffee-cart/core/contracts/goals';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import type { Scope } from '../common/scope';
import { alphabetically } from '../database/paging';
import { hasChanges, one } from '../database/records';
import { goals } from './goals.schema';

const { businessId, ...columns } = getTableColumns(goals);

@Injectable()
export class GoalsService {
  async list({ tx }: Scope, query: PageQuery): Promise<Page<Goal>> {
    const page = alphabetically(goals.title, goals.id, query);
    const rows = await tx
      .select(columns)
      .from(goals)
      .where(page.after)
      .orderBy(...page.order)
      .limit(page.limit);
    return page.of(rows, (goal) => goal.title);
  }

  get({ tx }: Scope, id: string): Promise<Goal> {
    return one(tx.select(columns).from(goals).where(eq(goals.id, id)), 'goal');
  }

  create({ tx }: Scope, input: CreateGoal): Promise<Goal> {
    return one(tx.insert(goals).values(input).returning(columns), 'goal');
  }

  async update(scope: Scope, id: string, changes: UpdateGoal): Promise<Goal> {
    if (hasChanges(changes)) {
      await scope.tx.update(goals).set(changes).where(eq(goals.id, id));
    }
    return this.get(scope, id);
  }

  async remove({ tx }: Scope, id: string): Promise<void> {
    await one(tx.delete(goals).where(eq(goals.id, id)).returning(), 'goal');
  }
}
