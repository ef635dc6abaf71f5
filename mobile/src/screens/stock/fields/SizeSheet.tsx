import type { Decimal } from '@coffee-cart/core/numbers';
import {
  findRedundantSize,
  ownUnits,
  type Unit,
} from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { useSaveForm } from '../../../components/form/use-save-form';
import { UnitField } from './UnitField';
import type { MeasureValues } from './values';

interface Props {
  initial: { name: Unit; quantity?: Decimal; unit: Unit };
  /** The position of the size that is being changed. */
  replacing?: number;
  onClose: () => void;
}

/** Says how much one of an item's own units holds, in the enclosing form. */
export function SizeSheet({
  initial,
  replacing,
  onClose,
}: Props): ReactElement {
  const { getValues, setValue } = useFormContext<MeasureValues>();
  const item = getValues();
  const others = item.unitSizes.filter((_, index) => index !== replacing);
  const form = useSaveForm({
    defaultValues: { quantity: null as Decimal | null, ...initial },
    save: async ({ name, quantity, unit }) => {
      const unitSizes = [...others, { name, quantity: quantity ?? '1', unit }];
      const redundant = findRedundantSize({ ...item, unitSizes });
      if (redundant) throw new Error(redundant.message);
      setValue('unitSizes', unitSizes, { shouldDirty: true });
    },
    onSaved: onClose,
    worksOffline: true,
  });
  const { control } = form;
  const own = ownUnits(item);

  return (
    <FormSheet form={form} title="Unit size" saveLabel="Done" onClose={onClose}>
      <UnitField
        control={control}
        name="name"
        label="One"
        own={own}
        hint="Choose a unit or type your own, such as scoop."
      />
      <Columns>
        <NumberField
          control={control}
          name="quantity"
          label="Holds"
          required
          positive
        />
        <UnitField
          control={control}
          name="unit"
          label="Measured in"
          own={own}
        />
      </Columns>
    </FormSheet>
  );
}
