import type { ReactElement } from 'react';
import { updateBusiness } from '../../api/account';
import { useBusiness } from '../../auth/account';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { useSaveForm } from '../../components/form/use-save-form';
import { useNav } from '../../navigation/use-nav';
import { BusinessFields } from './BusinessFields';

export default function BusinessProfileScreen(): ReactElement {
  const business = useBusiness();
  const { name, timeZone, currency } = business;
  const { back } = useNav();
  const form = useSaveForm({
    defaultValues: {
      name,
      timeZone,
      currency,
      expiryWarnDays: String(business.expiryWarnDays),
    },
    save: (_values, { expiryWarnDays, ...changes }) =>
      updateBusiness({
        ...changes,
        ...(expiryWarnDays && { expiryWarnDays: Number(expiryWarnDays) }),
      }),
    onSaved: back,
  });
  return (
    <FormScreen form={form} title="Business profile">
      <BusinessFields
        control={form.control}
        initial={business}
        currencyHint="Changing it relabels amounts; it does not convert them."
      />
      <NumberField
        control={form.control}
        name="expiryWarnDays"
        label="Warning days"
        hint="How long before a document or warranty ends it is flagged."
        suffix="days"
        max="365"
        whole
        required
      />
    </FormScreen>
  );
}
