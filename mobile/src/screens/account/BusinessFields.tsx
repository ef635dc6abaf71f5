import type { CreateBusiness } from '@coffee-cart/core/contracts/account';
import { useMemo, type ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { currencyOptions, timeZoneOptions } from './places';

interface Props<Form extends CreateBusiness> {
  control: Control<Form>;
  initial: Pick<CreateBusiness, 'timeZone' | 'currency'>;
  currencyHint?: string;
}

export function BusinessFields<Form extends CreateBusiness>({
  control,
  initial,
  currencyHint,
}: Props<Form>): ReactElement {
  const zones = useMemo(
    () => timeZoneOptions(initial.timeZone),
    [initial.timeZone],
  );
  const currencies = useMemo(
    () => currencyOptions(initial.currency),
    [initial.currency],
  );
  const bind = (name: keyof CreateBusiness) => ({
    control,
    name: name as FieldPath<Form>,
  });
  return (
    <>
      <TextField
        {...bind('name')}
        label="Business name"
        kind="name"
        required="Enter the name of the business"
      />
      <PickerField
        {...bind('timeZone')}
        label="Time zone"
        hint="Checklists and logs turn over at midnight here."
        options={zones}
        required
      />
      <PickerField
        {...bind('currency')}
        label="Currency"
        hint={currencyHint}
        options={currencies}
        required
      />
    </>
  );
}
