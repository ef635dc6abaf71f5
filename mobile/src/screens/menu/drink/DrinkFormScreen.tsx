import { MENU_LIMITS } from '@coffee-cart/core/contracts/menu';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Disclosure } from '../../../components/Disclosure';
import { NumberField } from '../../../components/form/NumberField';
import { PickerField } from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { categoriesOf } from '../board/board';
import { LinesEditor } from '../editor/LinesEditor';
import { MethodField } from '../editor/MethodField';
import { recipeScreen } from '../editor/recipe-screen';
import { RecipeForm } from '../editor/RecipeForm';
import type { Editor } from '../editor/use-recipe-form';
import { drinkKind, type DrinkValues } from './drink-form';
import { LiveFigures } from './LiveFigures';
import { OptionChoices } from './OptionChoices';
import { SizeFields } from './SizeFields';

export default recipeScreen(drinkKind, DrinkForm);

function DrinkForm(editor: Editor<DrinkValues>): ReactElement {
  const { book } = editor;
  const { control } = editor.form;
  const columns = useWatch({
    control,
    name: 'sizes',
    compute: (sizes) =>
      sizes.map(({ key, name }, index) => ({
        key,
        name: sizes.length > 1 ? name || `Size ${index + 1}` : '',
      })),
  });
  const categories = useMemo(() => categoriesOf(book.drinks), [book.drinks]);

  return (
    <RecipeForm
      {...editor}
      figures={<LiveFigures coster={book.coster} columns={columns} />}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        required="Enter a name"
      />
      <PickerField
        control={control}
        name="category"
        label="Category"
        placeholder="None"
        options={categories}
        freeText
      />
      <SizeFields columns={columns} />
      <LinesEditor book={book} columns={columns} />
      <Disclosure title="Method, options and target">
        <MethodField />
        <OptionChoices options={book.options} />
        <NumberField
          control={control}
          name="targetMarginPercent"
          label="Target margin"
          suffix="%"
          placeholder={book.pricing.targetMarginPercent}
          hint="Leave it empty to follow the business’s target."
          max={MENU_LIMITS.targetPercent}
        />
      </Disclosure>
    </RecipeForm>
  );
}
