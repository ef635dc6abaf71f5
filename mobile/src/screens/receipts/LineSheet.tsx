import { currencyDigits, toDecimal, toFixed } from '@coffee-cart/core/numbers';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useBusiness } from '../../auth/account';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import type { Line, OnReceipt } from './line-effect';
import { figuresOf, toLine, toValues, type LineValues } from './line-values';
import { ItemFields, MachineFields } from './LinkFields';

const LINKS = [
  { value: 'none', label: 'Nothing' },
  { value: 'item', label: 'Stock' },
  { value: 'machine', label: 'Equipment' },
] as const;

interface Props {
  /** None for a new line. */
  line?: Line;
  receipt: OnReceipt;
  onDone: (line: Line) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineSheet({
  line,
  receipt,
  onDone,
  onRemove,
  onClose,
}: Props): ReactElement {
  const digits = currencyDigits(useBusiness().currency);
  const form = useSaveForm<LineValues, Line>({
    defaultValues: toValues(line),
    save: async (values) => toLine(values),
    onSaved: onDone,
    worksOffline: true,
  });
  const { control, getValues, setValue } = form;
  const [link, isDiscount] = useWatch({
    control,
    name: ['link', 'isDiscount'],
  });

  function deriveTotal(): void {
    const values = getValues();
    if (values.qty === null || values.unitPrice === null) return;
    const { lineTotal } = figuresOf({ ...values, lineTotal: null });
    setValue('lineTotal', toDecimal(toFixed(lineTotal, digits)), {
      shouldValidate: true,
    });
  }
  function deriveUnitPrice(): void {
    const values = getValues();
    if (values.lineTotal !== null)
      setValue(
        'unitPrice',
        figuresOf({ ...values, unitPrice: null }).unitPrice,
      );
  }

  return (
    <FormSheet
      form={form}
      title={line ? 'Edit line' : 'New line'}
      saveLabel="Done"
      onClose={onClose}
    >
      <TextField control={control} name="description" label="Description" />
      <Columns>
        <NumberField
          control={control}
          name="qty"
          label="Quantity"
          required
          positive
          onChanged={deriveTotal}
        />
        <MoneyField
          control={control}
          name="unitPrice"
          label="Unit price"
          onChanged={deriveTotal}
        />
      </Columns>
      <MoneyField
        control={control}
        name="lineTotal"
        label="Line total"
        required
        onChanged={deriveUnitPrice}
      />
      {link === 'none' && (
        <SwitchField
          control={control}
          name="isDiscount"
          label="This is a discount or refund"
        />
      )}
      {!isDiscount && (
        <>
          <ChoiceField
            control={control}
            name="link"
            label="Link to"
            segmented
            options={LINKS}
          />
          {link === 'item' && <ItemFields form={form} receipt={receipt} />}
          {link === 'machine' && <MachineFields form={form} />}
        </>
      )}
      {line && (
        <Button
          label="Remove line"
          icon={Trash}
          variant="dangerText"
          onPress={onRemove}
        />
      )}
    </FormSheet>
  );
}
