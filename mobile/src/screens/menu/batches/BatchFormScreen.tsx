import type { Batch } from '@coffee-cart/core/contracts/menu';
import type { Coster } from '@coffee-cart/core/costing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { Disclosure } from '../../../components/Disclosure';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { DensityField } from '../../stock/fields/DensityField';
import { UnitField } from '../../stock/fields/UnitField';
import { UnitSizesField } from '../../stock/fields/UnitSizesField';
import { LinesEditor } from '../editor/LinesEditor';
import { useCostsNow } from '../editor/LiveCosts';
import { MethodField } from '../editor/MethodField';
import { recipeScreen } from '../editor/recipe-screen';
import { RecipeForm } from '../editor/RecipeForm';
import { columnKey } from '../editor/rows';
import type { Editor } from '../editor/use-recipe-form';
import { batchKind, type BatchValues } from './batch-form';
import { BatchFigures } from './BatchFigures';

export default recipeScreen(batchKind, BatchForm);

function BatchForm(editor: Editor<BatchValues, Batch>): ReactElement {
  const { book, record } = editor;
  const { control } = editor.form;
  return (
    <RecipeForm
      {...editor}

      figures={<LiveBatchFigures coster={book.coster} />}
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
          hint="As measured."
          positive
          required="Enter the yield"
        />
        <UnitField control={control} name="unit" label="Unit" />
      </Columns>
      <LinesEditor book={book} within={record?.id} />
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

function LiveBatchFigures({ coster }: { coster: Coster }): ReactElement {
  const [yieldQuantity, unit] = useWatch<
    BatchValues,
    ['yieldQuantity', 'unit']
  >({ name: ['yieldQuantity', 'unit'] });
  const { total } = useCostsNow(coster)(columnKey(0));
  return (
    <BatchFigures cost={total} yieldQuantity={yieldQuantity} yieldUnit={unit} />
  );
}
