import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWrite } from '../../api/use-write';
import { createVendor, useVendors } from '../../api/vendors';
import { useField, type Binding } from '../../components/form/use-field';
import { PickerBox } from '../../components/inputs/PickerBox';

type Props<Form extends FieldValues> = Binding<Form, string> & {
  label?: string;
  hint?: string;
};

/** Holds a vendor's id or null. A name that is not in the list can be added. */
export function VendorField<Form extends FieldValues>({
  label = 'Vendor',
  hint,
  ...binding
}: Props<Form>): ReactElement {
  const { box } = useField<Form, string, object>(binding);
  const { data: vendors = [] } = useVendors();
  const add = useWrite(createVendor, {
    awaitRefresh: true,
    onSuccess: ({ id }) => box.onChange(id),
  });
  const options = vendors
    .filter(({ id, archived }) => !archived || id === box.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <PickerBox
      {...box}
      label={label}
      hint={hint}
      options={options}
      placeholder={add.isPending ? 'Adding…' : 'None'}
      onCreate={(name) => add.mutate({ name })}
    />
  );
}
