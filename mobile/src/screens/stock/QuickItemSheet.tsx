import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { createItem } from '../../api/inventory';
import { refreshQueries } from '../../api/query-client';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { PriceFields } from './fields/PriceFields';
import { UnitField } from './fields/UnitField';
import { packFrom, pricedValues } from './fields/values';

interface Props {
  name: string;
  /** Runs once the lists hold the new item. */
  onCreated: (item: InventoryItem) => void;
  onClose: () => void;
}

/** Adds an item without leaving a recipe or a receipt. */
export function QuickItemSheet({
  name,
  onCreated,
  onClose,
}: Props): ReactElement {
  const form = useSaveForm({
    defaultValues: {
      ...pricedValues({ name, unit: 'g', densityGPerMl: null, unitSizes: [] }),
      isPackaging: false,
    },
    save: async (values) => {
      const { name, unit, densityGPerMl, unitSizes, isPackaging } = values;
      const item = await createItem({
        name,
        unit,
        densityGPerMl,
        unitSizes,
        isPackaging,
        pack: packFrom(values),
      });
      await refreshQueries();
      return item;
    },
    onSaved: (item) => {
      onClose();
      onCreated(item);
    },
  });
  const { control } = form;
  return (
    <FormProvider {...form}>
      <FormSheet
        form={form}
        title="New item"
        saveLabel="Add item"
        onClose={onClose}
      >
        <TextField control={control} name="name" label="Name" required />
        <UnitField
          control={control}
          name="unit"
          label="Unit"
          hint="What you count it in."
        />
        <PriceFields />
        <SwitchField control={control} name="isPackaging" label="Packaging" />
      </FormSheet>
    </FormProvider>
  );
}
