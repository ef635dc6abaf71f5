import type {
  CreateMenuOption,
  MenuOption,
  NamedSource,
} from '@coffee-cart/core/contracts/menu';
import { sourceId, sourceOf } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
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
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { LinesEditor } from '../editor/LinesEditor';
import { RecipeForm } from '../editor/RecipeForm';
import { RecipeLoader, type Editing } from '../editor/RecipeLoader';
import {
  describeRows,
  linesIn,
  ONLY_COLUMN,
  toRows,
  type RowsValues,
} from '../editor/rows';
import { SourcePicker } from '../editor/SourcePicker';
import { useRecipeForm, type RecipeKind } from '../editor/use-recipe-form';
import type { Book } from '../use-recipe-book';

const KINDS = [
  { value: 'swap', label: 'Swap' },
  { value: 'add_on', label: 'Add-on' },
] as const;

interface OptionValues extends RowsValues {
  kind: (typeof KINDS)[number]['value'];
  name: string;
  upcharge: Decimal | null;
  from: NamedSource | null;
  to: NamedSource | null;
}

const optionKind: RecipeKind<MenuOption, OptionValues, CreateMenuOption> = {
  writes: optionWrites,
  toValues: (option) => ({
    kind: option && !option.swap ? 'add_on' : 'swap',
    name: option?.name ?? '',
    upcharge: option?.upcharge ?? null,
    from: option?.swap?.from ?? null,
    to: option?.swap?.to ?? null,
    rows: toRows(option ? [option] : []),
  }),
  toInput: ({ kind, name, upcharge, from, to, rows }) => {
    const swap =
      kind === 'swap' && from && to
        ? { from: sourceOf(from), to: sourceOf(to) }
        : null;
    return {
      name,
      upcharge: upcharge ?? '0',
      swap,
      lines: swap ? [] : linesIn(rows),
    };
  },
  describe: ({ kind, name, upcharge, from, to, rows }, { money }) => [
    name,
    `Upcharge ${money(upcharge)}`,
    ...(kind === 'swap'
      ? [`${to?.name} instead of ${from?.name}`]
      : describeRows(rows)),
  ],
};

export default function OptionFormScreen({
  route,
}: RouteProps<'MenuOptionForm'>): ReactElement {
  return (
    <RecipeLoader
      noun="option"
      listOf={(book) => book.options}
      {...route.params}
    >
      {(editing) => <OptionForm {...editing} />}
    </RecipeLoader>
  );
}

function OptionForm({
  book,
  title,
  record,
}: Editing<MenuOption>): ReactElement {
  const { back } = useNav();
  const editor = useRecipeForm(optionKind, { record, onSaved: back });
  const { control, allowLeaving } = editor.form;
  const isSwap = useWatch({ control, name: 'kind' }) === 'swap';
  return (
    <RecipeForm
      {...editor}
      title={title}
      book={book}
      columns={ONLY_COLUMN}
      figures={null}
    >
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
        <LinesEditor book={book} columns={ONLY_COLUMN} />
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
