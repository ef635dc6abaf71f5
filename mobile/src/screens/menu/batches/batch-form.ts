import type { Batch, CreateBatch } from '@coffee-cart/core/contracts/menu';
import { methodSteps } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import { formatAmount } from '@coffee-cart/core/units';
import { batchWrites } from '../../../api/menu';
import type { MeasureValues } from '../../stock/fields/values';
import { describeRows, linesIn, toRows, type RowsValues } from '../editor/rows';
import type { RecipeKind } from '../editor/use-recipe-form';

/** The yield's unit is `unit`, where the stock item's measure fields look for it. */
export interface BatchValues extends RowsValues, MeasureValues {
  yieldQuantity: Decimal | null;
  method: string;
}

export const batchKind: RecipeKind<Batch, BatchValues, CreateBatch> = {
  noun: 'batch',
  listOf: (book) => book.batches,
  page: 'Batch',
  writes: batchWrites,
  toValues: (batch) => ({
    name: batch?.name ?? '',
    yieldQuantity: batch?.yieldQuantity ?? null,
    unit: batch?.yieldUnit ?? 'ml',
    densityGPerMl: batch?.densityGPerMl ?? null,
    unitSizes: batch?.unitSizes ?? [],
    method: batch?.method ?? '',
    rows: toRows(batch ? [batch] : []),
  }),
  toInput: ({ rows, unit, yieldQuantity, ...fields }) => ({
    ...fields,
    yieldQuantity: yieldQuantity ?? undefined,
    yieldUnit: unit,
    lines: linesIn(rows),
  }),
  describe: (batch) => [
    batch.name,
    `Makes ${formatAmount(batch.yieldQuantity ?? '0', batch.unit)}`,
    ...describeRows(batch.rows),
    ...batch.unitSizes.map(
      ({ name, quantity, unit }) =>
        `${formatAmount('1', name)} is ${formatAmount(quantity, unit)}`,
    ),
    ...(batch.densityGPerMl ? [`Density ${batch.densityGPerMl} g/ml`] : []),
    ...methodSteps(batch.method),
  ],
};
