import { randomUUID } from 'node:crypto';
import type { CreateBatch, Line } from '@coffee-cart/core/contracts/menu';
import {
  byId,
  describeLoop,
  walkBatches,
  type BatchRecipe,
} from '@coffee-cart/core/costing';
import {
  conversion,
  describeMissing,
  unitLabel,
} from '@coffee-cart/core/units';
import {
  asIs,
  asName,
  asNumber,
  asText,
  asUnitSizes,
  difference,
} from './compare';
import { mergeMeasures } from './measures';
import type { LineReader } from './recipe-lines';
import { agreedValue, type RecipeRows } from './recipe-rows';
import type { Outcomes } from './report';

export type StoredBatch = BatchRecipe & { method: string; archived: boolean };

export type BatchValues = Required<Omit<CreateBatch, 'lines'>> & {
  id: string;
  lines: Line[];
};

/** A batch of the file as it would be saved. Other rows may name it. */
export interface BatchDraft extends BatchValues {
  recipe: RecipeRows;
  stored?: StoredBatch;
}

export function draftBatch(
  recipe: RecipeRows,
  stored?: StoredBatch,
): BatchDraft {
  const { name, rows } = recipe;
  const [first] = rows;
  const made = agreedValue(rows, 'batchYield');
  const yieldUnit = made?.unit ?? stored?.yieldUnit;
  if (!yieldUnit)
    first.fail('batchYield', 'Give the yield a unit, like 750 ml.');
  const measures = mergeMeasures(first, stored, {
    densityGPerMl: agreedValue(rows, 'densityGPerMl'),
    unitSizes: agreedValue(rows, 'unitSizes'),
  });
  if (stored && yieldUnit) {
    // Recipes that pour the batch must still convert to its yield.
    const converted = conversion(stored.yieldUnit, yieldUnit, measures);
    if (converted.missing) {
      first.fail(
        'batchYield',
        `This batch is measured in ${unitLabel(stored.yieldUnit)}. Changing that needs ${describeMissing(converted)}.`,
      );
    }
  }
  return {
    recipe,
    stored,
    id: stored?.id ?? randomUUID(),
    name,
    yieldQuantity: made?.quantity ?? stored?.yieldQuantity ?? '1',
    yieldUnit: yieldUnit ?? 'each',
    method: agreedValue(rows, 'method') ?? stored?.method ?? '',
    lines: [...(stored?.lines ?? [])],
    ...measures,
  };
}

/** A recipe cannot be saved without the new batches that it uses. */
export function refuseUseOfFailed(
  { rows }: RecipeRows,
  drafts: ReadonlyMap<string, BatchDraft>,
  reader: LineReader,
): void {
  for (const row of rows) {
    for (const used of reader.usedBy(row).map((id) => drafts.get(id))) {
      if (!used || used.stored || used.recipe.rows[0].shown.action !== 'error')
        continue;
      row.fail(
        'ingredient',
        `The batch ${used.name} has an error in its own rows.`,
      );
    }
  }
}

/** Decides inner batches first, which is also the order to save them in. */
export function planBatches(
  drafts: readonly BatchDraft[],
  stored: readonly StoredBatch[],
  reader: LineReader,
  outcomes: Outcomes<BatchValues>,
): void {
  for (const draft of drafts) {
    draft.lines = reader.read(draft.recipe.rows) ?? draft.lines;
  }
  const draftsById = byId(drafts);
  const all = byId<BatchRecipe>([...stored, ...drafts]);
  const { order, loop } = walkBatches<BatchRecipe>(drafts, (id) => all.get(id));

  for (const draft of order.flatMap(({ id }) => draftsById.get(id) ?? [])) {
    const { recipe, stored: before, ...values } = draft;
    // One loop is named. Others may hide behind it, so no nesting is saved.
    if (loop && draft.lines.some(({ batchId }) => batchId)) {
      recipe.rows[0].fail(null, describeLoop(loop));
    } else {
      refuseUseOfFailed(recipe, draftsById, reader);
    }
    const found =
      before &&
      difference(values, before, {
        name: asName('Name'),
        yieldQuantity: asNumber('Yield'),
        yieldUnit: asIs('Yield unit', unitLabel),
        method: asText('Method'),
        densityGPerMl: asNumber('Density'),
        unitSizes: asUnitSizes,
        lines: reader.comparison,
      });
    outcomes.decide(recipe.rows, values, found && { id: draft.id, ...found });
  }
}
