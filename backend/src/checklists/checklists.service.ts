import {
  blankRun,
  isBegun,
  runsOn,
  summarizeRuns,
  withTick,
} from '@coffee-cart/core/checklists';
import type {
  ChecklistRun,
  ChecklistSummary,
  TickStep,
} from '@coffee-cart/core/contracts/checklists';
import { addDays, dateAt, type CalendarDate } from '@coffee-cart/core/dates';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { InvalidError } from '../common/errors';
import { madeAt, type Scope } from '../common/scope';
import { lock } from '../database/database';
import { StepRemovedError } from './checklists.errors';
import { checklistRuns as runs } from './checklists.schema';
import { TemplatesService } from './templates.service';

@Injectable()
export class ChecklistsService {
  constructor(private readonly templates: TemplatesService) {}

  /** A past day has only the runs that were begun. */
  async runs(
    scope: Scope,
    date: CalendarDate = scope.today,
  ): Promise<ChecklistRun[]> {
    const templates =
      date < scope.today ? [] : await this.templates.list(scope);
    const saved = await scope.tx.select().from(runs).where(eq(runs.date, date));
    return runsOn(date, templates, saved);
  }

  async summary(scope: Scope): Promise<ChecklistSummary> {
    return summarizeRuns(await this.runs(scope));
  }

  async tick(
    scope: Scope,
    templateId: string,
    input: TickStep,
  ): Promise<ChecklistRun> {
    const { tx, member, business, today } = scope;
    const at = madeAt(scope, input);
    const { step, checked, date = dateAt(at, business.timeZone) } = input;
    // A day's grace, for a device whose clock is ahead around midnight.
    if (date > addDays(today, 1)) {
      throw new InvalidError({ date: 'That day has not come yet.' });
    }

    await lock(tx, `checklist ${templateId} ${date}`);
    const [saved] = await tx
      .select()
      .from(runs)
      .where(and(eq(runs.templateId, templateId), eq(runs.date, date)));
    const before =
      saved && isBegun(saved)
        ? saved
        : blankRun(await this.templates.get(scope, templateId), date);
    if (!before.steps.includes(step))
      throw new StepRemovedError(step, before.name);

    const tick = { memberId: member.id, memberName: member.name, at };
    const run = withTick(before, step, checked ? tick : null);
    const { kind, name, steps, ticks } = run;
    await tx
      .insert(runs)
      .values({ templateId, date, kind, name, steps, ticks })
      .onConflictDoUpdate({
        target: [runs.templateId, runs.date],
        set: { kind, name, steps, ticks },
      });
    return run;
  }
}
