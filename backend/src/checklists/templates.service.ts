import { findRepeatedStep } from '@coffee-cart/core/checklists';
import type {
  ChecklistTemplate,
  SaveChecklistTemplate,
} from '@coffee-cart/core/contracts/checklists';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, not } from 'drizzle-orm';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { deleteOrArchive, one, updateRecord } from '../database/records';
import { checklistTemplates as templates } from './checklists.schema';

const { businessId, archived, ...columns } = getTableColumns(templates);

function checkSteps(steps: readonly string[]): void {
  if (steps.length === 0) throw new InvalidError({ steps: 'Add a step.' });
  const repeated = findRepeatedStep(steps);
  if (repeated >= 0) {
    throw new InvalidError({
      [`steps.${repeated}`]: 'This step is already in the list.',
    });
  }
}

@Injectable()
export class TemplatesService {
  list({ tx }: Scope): Promise<ChecklistTemplate[]> {
    return tx
      .select(columns)
      .from(templates)
      .where(not(archived))
      .orderBy(templates.kind, templates.name);
  }

  get({ tx }: Scope, id: string): Promise<ChecklistTemplate> {
    const inUse = and(eq(templates.id, id), not(archived));
    return one(tx.select(columns).from(templates).where(inUse), 'checklist');
  }

  create(
    { tx }: Scope,
    input: SaveChecklistTemplate,
  ): Promise<ChecklistTemplate> {
    checkSteps(input.steps);
    return one(
      tx.insert(templates).values(input).returning(columns),
      'checklist',
    );
  }

  async update(
    scope: Scope,
    id: string,
    changes: Partial<SaveChecklistTemplate>,
  ): Promise<ChecklistTemplate> {
    if (changes.steps) checkSteps(changes.steps);
    await updateRecord(scope.tx, templates, id, changes);
    return this.get(scope, id);
  }

  remove({ tx }: Scope, id: string): Promise<void> {
    return deleteOrArchive(tx, templates, id, 'checklist');
  }
}
