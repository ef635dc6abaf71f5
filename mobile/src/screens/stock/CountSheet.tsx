import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { exact, type Decimal } from '@coffee-cart/core/numbers';
import { formatAmount, formatChange, unitLabel } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { countStock } from '../../api/inventory';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { useSaveForm } from '../../components/form/use-save-form';

interface Props {
  item: InventoryItem;
  onClose: () => void;
}

export function CountSheet({ item, onClose }: Props): ReactElement {
  const form = useSaveForm({
    defaultValues: { quantity: null as Decimal | null },
    save: ({ quantity }) => countStock(item, quantity ?? item.quantity),
    onSaved: onClose,
  });
  const counted = useWatch({ control: form.control, name: 'quantity' });
  const difference = exact(counted ?? item.quantity).sub(item.quantity);
  const expected = `Expected ${formatAmount(item.quantity, item.unit)}`;
  return (
    <FormSheet
      form={form}
      title={`Count ${item.name}`}
      saveLabel="Save count"
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="quantity"
        label="How much is there?"
        suffix={unitLabel(item.unit)}
        hint={
          difference.equals(0)
            ? expected
            : `${expected}: a change of ${formatChange(difference, item.unit)}`
        }
        required
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
