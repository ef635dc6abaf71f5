import type { MenuOption, NamedSource } from '@coffee-cart/core/contracts/menu';
import { sourceId } from '@coffee-cart/core/costing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { optionWrites } from '../../../api/menu';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { useField } from '../../../components/form/use-field';
import { ChoiceButton } from '../../../components/inputs/ChoiceButton';
import { useNav } from '../../../navigation/use-nav';
import { LinesEditor } from '../editor/LinesEditor';
import { recipeScreen } from '../editor/recipe-screen';
import { RecipeForm } from '../editor/RecipeForm';
import { SourcePicker } from '../editor/SourcePicker';
import type { Editor } from '../editor/use-recipe-form';
import type { Book } from '../use-recipe-book';
import { optionKind, type OptionValues } from './option-form';

const KINDS = [
  { value: 'swap', label: 'Swap' },
  { value: 'add_on', label: 'Add-on' },
] as const;

export default recipeScreen(optionKind, OptionForm);

function OptionForm(editor: Editor<OptionValues, MenuOption>): ReactElement {
  const { book, record } = editor;
  const { back } = useNav();
  const { control, allowLeaving } = editor.form;
  const isSwap = useWatch({ control, name: 'kind' }) === 'swap';
  return (
    <RecipeForm {...editor}>
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        segmented
        options={KINDS}
        hint={
          isSwap
            ? 'Replaces an ingredient, at each size’s own quantity.'
            : 'Adds the same to any size.'
        }
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder={isSwap ? 'Oat milk' : 'Extra shot'}
        required="Enter a name"
      />
      <MoneyField control={control} name="upcharge" label="Upcharge" />
      {isSwap ? (
        <>
          <SourceField book={book} name="from" label="Instead of" />
          <SourceField book={book} name="to" label="Use" />
        </>
      ) : (
        <LinesEditor book={book} />
      )}
      {record && (
        <DeleteButton
          label="Delete"
          question={`Delete ${record.name}?`}
          message="It comes off every drink that offers it."
          remove={() => optionWrites.remove(record.id)}
          onDeleted={() => {
            allowLeaving();
            back();
          }}
        />
      )}
    </RecipeForm>
  );
}

function SourceField({
  book,
  name,
  label,
}: {
  book: Book;
  name: 'from' | 'to';
  label: string;
}): ReactElement {
  const { control } = useFormContext<OptionValues>();
  const { value, onChange, error } = useField<
    OptionValues,
    NamedSource,
    object
  >({
    control,
    name,
    required: 'Choose an ingredient',
    validate: (source, { from }) =>
      name === 'to' && from && sourceId(from) === sourceId(source)
        ? 'Choose something other than what it replaces'
        : undefined,
  }).box;
  return (
    <SourcePicker book={book} onPick={onChange}>
      {(open) => (
        <ChoiceButton
          label={label}
          error={error}
          icon={ChevronDown}
          text={value?.name}
          placeholder="Choose"
          onPress={open}
        />
      )}
    </SourcePicker>
  );
}
