import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { addPrice, updateItem } from '../../api/inventory';
import { useToday } from '../../auth/account';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import {
  SaveCancelled,
  useSaveForm,
} from '../../components/form/use-save-form';
import { VendorField } from '../vendors/VendorField';
import { PriceFields } from './fields/PriceFields';
import { packFrom, pricedValues } from './fields/values';
import { noteChange } from './last-change';

interface Props {
  item: InventoryItem;
  title?: string;
  onClose: () => void;
}

export function PriceSheet({
  item,
  title = 'New price',
  onClose,
}: Props): ReactElement {
  const today = useToday();
  const [before] = useState(item);
  const form = useSaveForm({
    defaultValues: {
      ...pricedValues(item),
      date: today,
      vendorId: item.vendorId ?? null,
    },
    save: async (values, { densityGPerMl, unitSizes }) => {
      const pack = packFrom(values);
      if (!pack) throw new SaveCancelled();
      if (densityGPerMl || unitSizes)
        await updateItem(item.id, { densityGPerMl, unitSizes });
      return addPrice(item.id, {
        pack,
        date: values.date,
        vendorId: values.vendorId,
      });
    },
    onSaved: (after) => {
      noteChange({ before, after });
      onClose();
    },
  });
  return (
    <FormProvider {...form}>
      <FormSheet
        form={form}
        title={title}
        saveLabel="Save price"
        onClose={onClose}
      >
        <PriceFields required />
        <DateField
          control={form.control}
          name="date"
          label="Date paid"
          max={today}
          required
        />
        <VendorField control={form.control} name="vendorId" />
      </FormSheet>
    </FormProvider>
  );
}
