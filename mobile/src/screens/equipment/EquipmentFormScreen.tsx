import type { EquipmentDetail } from '@coffee-cart/core/contracts/equipment';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import {
  createEquipment,
  deleteEquipment,
  updateEquipment,
  useEquipment,
  useEquipmentList,
  useLogPages,
} from '../../api/equipment';
import { Columns } from '../../components/Columns';
import { DeleteButton } from '../../components/DeleteButton';
import { Disclosure } from '../../components/Disclosure';
import { Divider } from '../../components/Divider';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { MoneyField } from '../../components/form/MoneyField';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryScreen } from '../../components/QueryScreen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { attachPhotos, PhotosField } from '../../photos';
import { VendorField } from '../vendors/VendorField';
import { wordsInUse } from './looks';
import { machineInput, machineValues } from './machine-values';

import { SameSerial } from './SameSerial';
import { TermFields } from './TermFields';
import { ValueFields } from './ValueFields';

function Removal({
  machine,
  onRemoved,
}: {
  machine: EquipmentDetail;
  onRemoved: () => void;
}): ReactElement {
  const logs = useLogPages(machine.id).data?.pages[0]?.items;
  if (machine.faults.length > 0 || logs?.length !== 0) {
    return (
      <Text variant="small" tone="muted" align="center">
        A machine with a history is kept. To put it away, change its status to
        Retired.
      </Text>
    );
  }
  return (
    <DeleteButton
      label="Delete machine"
      question="Delete this machine?"
      message="Its photos, warranty and schedules go with it."
      remove={() => deleteEquipment(machine.id)}
      onDeleted={onRemoved}
    />
  );
}

function MachineForm({ machine }: { machine?: EquipmentDetail }): ReactElement {
  const nav = useNav();
  const fleet = useEquipmentList().data ?? [];
  const form = useSaveForm({
    defaultValues: machineValues(machine),
    save: (values, changes) =>
      machine
        ? updateEquipment(machine.id, machineInput(changes, values))
        : createEquipment({
            ...machineInput(changes, values),
            name: values.name,
          }),
    onSaved: ({ id }, { images }) => {
      attachPhotos({ ownerType: 'equipment', ownerId: id }, images);
      if (machine) nav.back();
      else nav.replace('EquipmentDetail', { id });
    },
  });
  const { control } = form;
  const [purchaseDate, serial] = useWatch({
    control,
    name: ['purchaseDate', 'serial'],
  });
  const mainCover = machine?.covers.find(({ isMain }) => isMain);
  const hasOnlyOtherCovers = !mainCover && Boolean(machine?.covers.length);

  return (
    <FormScreen form={form} title={machine ? 'Edit machine' : 'New machine'}>
      <TextField control={control} name="name" label="Name" required />
      <PhotosField
        control={control}
        name="images"
        saved={machine && { ownerType: 'equipment', ownerId: machine.id }}
      />
      <TextField
        control={control}
        name="serial"
        label="Serial number"
        kind="code"
        nullable
      />
      <SameSerial id={machine?.id} serial={serial} />
      <Columns>
        <DateField
          control={control}
          name="purchaseDate"
          label="Purchase date"
        />
        <MoneyField
          control={control}
          name="purchasePrice"
          label="Purchase price"
        />
      </Columns>
      {!hasOnlyOtherCovers && (
        <FormProvider {...form}>
          <TermFields
            label="Warranty"
            optional
            startDate={mainCover?.startDate}
            purchaseDate={purchaseDate}
          />
        </FormProvider>
      )}
      <Stack gap="sm">
        <Disclosure title="Make, model and place">
          <Columns>
            <TextField control={control} name="make" label="Make" nullable />
            <TextField control={control} name="model" label="Model" nullable />
          </Columns>
          <PickerField
            control={control}
            name="category"
            label="Category"
            freeText
            options={wordsInUse(fleet, 'category')}
          />
          <PickerField
            control={control}
            name="location"
            label="Location"
            freeText
            options={wordsInUse(fleet, 'location')}
            placeholder="Which cart or store room"
          />
          <VendorField control={control} name="vendorId" />
          <TextField
            control={control}
            name="notes"
            label="Notes"
            multiline
            nullable
            hint="Everyone on the team can read these."
          />
        </Disclosure>
        <Divider />
        <Disclosure title="Value and depreciation">
          <ValueFields control={control} />
        </Disclosure>
      </Stack>
      {machine && (
        <Removal
          machine={machine}
          onRemoved={() => {
            form.allowLeaving();
            nav.backTo('Equipment');
          }}
        />
      )}
    </FormScreen>
  );
}

function EditMachine({ id }: { id: string }): ReactElement {
  return (
    <QueryScreen title="Edit machine" query={useEquipment(id)}>
      {(machine) => <MachineForm machine={machine} />}
    </QueryScreen>
  );
}

export default function EquipmentFormScreen({
  route,
}: RouteProps<'EquipmentForm'>): ReactElement {
  const id = route.params?.id;
  return id ? <EditMachine id={id} /> : <MachineForm />;
}
