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

interface Destination {
  item: MeasureValues;
  /** The sizes go to a form that is saved later, not to the server. */
  isDraft?: boolean;
  onSave: (unitSizes: MeasureValues['unitSizes']) => unknown;
}

/** Says how much one of an item's own units holds. */
export function SizeSheet({
  item,
  initial,
  replacing,
  isDraft = false,
  onSave,
  onClose,
}: Props & Destination): ReactElement {
  const others = item.unitSizes.filter((_, index) => index !== replacing);
  const form = useSaveForm({
    defaultValues: { quantity: null as Decimal | null, ...initial },
    save: async ({ name, quantity, unit }) => {
      const unitSizes = [...others, { name, quantity: quantity ?? '1', unit }];
      const redundant = findRedundantSize({ ...item, unitSizes });
      if (redundant) throw new Error(redundant.message);
      await onSave(unitSizes);
    },
    onSaved: onClose,
    worksOffline: isDraft,
  });
  const { control } = form;
  const own = ownUnits(item);

  return (
    <FormSheet
      form={form}
      title={isDraft ? 'Unit size' : item.name}
      saveLabel={isDraft ? 'Done' : 'Save'}
      onClose={onClose}
    >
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

/** The same for the item in the enclosing form. */
export function DraftSizeSheet(props: Props): ReactElement {
  const { getValues, setValue } = useFormContext<MeasureValues>();
  return (
    <SizeSheet
      {...props}
      isDraft
      item={getValues()}
      onSave={(sizes) => setValue('unitSizes', sizes, { shouldDirty: true })}
    />
  );
}
