import type { Batch, CreateBatch } from '@coffee-cart/core/contracts/menu';
import { methodSteps } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import { formatAmount } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { batchWrites } from '../../../api/menu';
import { Columns } from '../../../components/Columns';
import { Disclosure } from '../../../components/Disclosure';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { DensityField } from '../../stock/fields/DensityField';
import { UnitField } from '../../stock/fields/UnitField';
import { UnitSizesField } from '../../stock/fields/UnitSizesField';
import type { MeasureValues } from '../../stock/fields/values';
import { LinesEditor } from '../editor/LinesEditor';
import { useLiveCosts } from '../editor/LiveCosts';
import { MethodField } from '../editor/MethodField';
import { RecipeForm } from '../editor/RecipeForm';
import { RecipeLoader, type Editing } from '../editor/RecipeLoader';
import {
  columnKey,
  describeRows,
  linesIn,
  ONLY_COLUMN,
  toRows,
  type RowsValues,
} from '../editor/rows';
import { useRecipeForm, type RecipeKind } from '../editor/use-recipe-form';
import { BatchFigures } from './BatchFigures';

/** The yield's unit is `unit`, where the stock item's measure fields look for it. */
interface BatchValues extends RowsValues, MeasureValues {
  yieldQuantity: Decimal | null;
  method: string;
}

const batchKind: RecipeKind<Batch, BatchValues, CreateBatch> = {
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

export default function BatchFormScreen({
  route,
}: RouteProps<'BatchForm'>): ReactElement {
  return (
    <RecipeLoader
      noun="batch"
      listOf={(book) => book.batches}
      {...route.params}
    >
      {(editing) => <BatchForm {...editing} />}
    </RecipeLoader>
  );
}

function BatchForm({
  book,
  title,
  record,
  template,
}: Editing<Batch>): ReactElement {
  const { back, replace } = useNav();
  const editor = useRecipeForm(batchKind, {
    record,
    template,
    onSaved: ({ id }) => (record ? back() : replace('Batch', { id })),
  });
  const { control } = editor.form;
  return (
    <RecipeForm
      {...editor}
      title={title}
      book={book}
      columns={ONLY_COLUMN}
      figures={<LiveBatchFigures />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        required="Enter a name"
      />
      <Columns>
        <NumberField
          control={control}
          name="yieldQuantity"
          label="Makes"
          hint="Measured, once it is made."
          positive
          required="Enter the yield"
        />
        <UnitField control={control} name="unit" label="Unit" />
      </Columns>
      <LinesEditor book={book} columns={ONLY_COLUMN} within={record?.id} />
      <MethodField />
      <Disclosure
        title="Pumps, shots and density"
        initiallyOpen={Boolean(record?.unitSizes.length)}
      >
        <UnitSizesField />
        <DensityField />
      </Disclosure>
    </RecipeForm>
  );
}

function LiveBatchFigures(): ReactElement {
  const [yieldQuantity, unit] = useWatch<
    BatchValues,
    ['yieldQuantity', 'unit']
  >({ name: ['yieldQuantity', 'unit'] });
  const { total } = useLiveCosts()(columnKey(0));
  return (
    <BatchFigures cost={total} yieldQuantity={yieldQuantity} yieldUnit={unit} />
  );
}
