import type { Vendor } from '@coffee-cart/core/contracts/vendors';
import type { ReactElement } from 'react';
import { recordIn } from '../../api/record-in';
import { useWrite } from '../../api/use-write';
import {
  createVendor,
  deleteVendor,
  updateVendor,
  useVendors,
} from '../../api/vendors';
import { DeleteButton } from '../../components/DeleteButton';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';

function VendorForm({ vendor }: { vendor?: Vendor }): ReactElement {
  const { back } = useNav();
  const form = useSaveForm({
    defaultValues: {
      name: vendor?.name ?? '',
      phone: vendor?.phone ?? null,
      email: vendor?.email ?? null,
      notes: vendor?.notes ?? null,
    },
    save: (values, changes) =>
      vendor ? updateVendor(vendor.id, changes) : createVendor(values),
    onSaved: back,
  });
  const restore = useWrite((id: string) =>
    updateVendor(id, { archived: false }),
  );
  const { control } = form;

  return (
    <FormScreen form={form} title={vendor ? 'Edit vendor' : 'New vendor'}>
      {vendor?.archived && (
        <Notice
          tone="muted"
          title="Archived"
          message="Kept because prices, equipment or receipts name this vendor."
          action={{
            label: 'Restore',
            needsConnection: true,
            onPress: () => restore.mutate(vendor.id),
          }}
        />
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        required
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        nullable
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        nullable
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Order days, account number, who to ask for"
        multiline
        nullable
      />
      {vendor && !vendor.archived && (
        <DeleteButton
          label="Delete vendor"
          question={`Delete ${vendor.name}?`}
          message="If your records name this vendor, it is archived instead."
          remove={() => deleteVendor(vendor.id)}
          onDeleted={() => {
            form.allowLeaving();
            back();
          }}
        />
      )}
    </FormScreen>
  );
}

export default function VendorFormScreen({
  route,
}: RouteProps<'VendorForm'>): ReactElement {
  const id = route.params?.id;
  const saved = recordIn(useVendors(), id);
  if (!id) return <VendorForm />;
  return (
    <QueryScreen title="Edit vendor" query={saved}>
      {(vendor) => <VendorForm vendor={vendor} />}
    </QueryScreen>
  );
}
