import type { MaintenanceLog } from '@coffee-cart/core/contracts/maintenance';
import type { CalendarDate } from '@coffee-cart/core/dates';
import type { Decimal } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useIsOwner, useToday } from '../../../auth/account';
import { Columns } from '../../../components/Columns';
import { DateField } from '../../../components/form/DateField';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import type { PickedImage } from '../../../photos';
import { VendorField } from '../../vendors/VendorField';
import { PhotosField } from '../../../photos';

export interface EntryValues {
  description: string;
  date: CalendarDate;
  cost: Decimal | null;
  vendorId: string | null;
  images: PickedImage[];
}

export function entryValues(
  today: CalendarDate,
  log?: MaintenanceLog,
): EntryValues {
  return {
    description: log?.description ?? '',
    date: log?.date ?? today,
    cost: log?.cost ?? null,
    vendorId: log?.vendorId ?? null,
    images: [],
  };
}

/** The fields that a repair shares with any other maintenance entry. */
export function EntryFields({ savedId }: { savedId?: string }): ReactElement {
  const { control } = useFormContext<EntryValues>();
  const today = useToday();
  const isOwner = useIsOwner();
  return (
    <>
      <TextField
        control={control}
        name="description"
        label="What was done"
        multiline
        required
      />
      <Columns>
        <DateField
          control={control}
          name="date"
          label="Date"
          required
          max={today}
        />
        {isOwner && <MoneyField control={control} name="cost" label="Cost" />}
      </Columns>
      {isOwner && <VendorField control={control} name="vendorId" />}
      <PhotosField
        control={control}
        name="images"
        saved={
          savedId ? { ownerType: 'maintenance', ownerId: savedId } : undefined
        }
      />
    </>
  );
}
