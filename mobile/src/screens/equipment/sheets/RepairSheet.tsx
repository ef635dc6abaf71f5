import { formatDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { recordRepair } from '../../../api/equipment';
import { useToday } from '../../../auth/account';
import { CheckRow } from '../../../components/CheckRow';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSaveForm } from '../../../components/form/use-save-form';
import { Labelled } from '../../../components/inputs/Labelled';
import { toast } from '../../../components/overlays/toast';
import { attachPhotos } from '../../../photos';
import type { MachineSheetProps } from '../editing';
import { EntryFields, entryValues } from './EntryFields';

export function RepairSheet({
  machine,
  onClose,
}: MachineSheetProps): ReactElement {
  const today = useToday();
  const open = machine.faults.filter(({ resolvedAt }) => !resolvedAt);
  const form = useSaveForm({
    defaultValues: {
      ...entryValues(today),
      faultIds: open.map(({ id }) => id),
    },
    save: ({ images, ...repair }) => recordRepair(machine.id, repair),
    onSaved: ({ id }, { images }) => {
      attachPhotos({ ownerType: 'maintenance', ownerId: id }, images);
      toast('Repair logged', { tone: 'success' });
      onClose();
    },
  });
  const { field: fixed } = useController({
    control: form.control,
    name: 'faultIds',
  });
  const toggle = (id: string, isFixed: boolean): void =>
    fixed.onChange(
      isFixed
        ? [...fixed.value, id]
        : fixed.value.filter((other) => other !== id),
    );
  const fixesAll = open.every(({ id }) => fixed.value.includes(id));
  return (
    <FormSheet
      form={form}
      title="Log repair"
      saveLabel={fixesAll ? 'Save and mark as working' : 'Save'}
      onClose={onClose}
    >
      {open.length > 1 && (
        <Labelled label="Faults fixed">
          {open.map(({ id, note, date }) => (
            <CheckRow
              key={id}
              label={note || 'No note'}
              detail={formatDate(date)}
              checked={fixed.value.includes(id)}
              onChange={(isFixed) => toggle(id, isFixed)}
            />
          ))}
        </Labelled>
      )}
      <FormProvider {...form}>
        <EntryFields />
      </FormProvider>
    </FormSheet>
  );
}
