import type { ReactElement } from 'react';
import { createBusiness, signOut } from '../../api/account';
import { refreshQueries } from '../../api/query-client';
import { Button } from '../../components/Button';
import { SaveButton } from '../../components/form/SaveButton';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { deviceLocale } from '../../device/locale';
import { BusinessFields } from '../account/BusinessFields';
import { deviceCurrency } from '../account/places';
import { WelcomeFrame } from './WelcomeFrame';

const BLANK = {
  name: '',
  ownerName: '',
  timeZone: deviceLocale.timeZone,
  currency: deviceCurrency,
};

export default function CreateBusinessScreen(): ReactElement {
  const form = useSaveForm({
    defaultValues: BLANK,
    save: async ({ ownerName, ...business }) => {
      await createBusiness({
        ...business,
        ownerName: ownerName.trim() || undefined,
      });
      await refreshQueries();
    },
  });
  return (
    <WelcomeFrame
      title="Set up your business"
      message="You will be its owner, and can invite your team next."
    >
      <TextField
        control={form.control}
        name="ownerName"
        label="Your name"
        kind="name"
        autoComplete="name"
      />
      <BusinessFields control={form.control} initial={BLANK} />
      <SaveButton form={form} label="Create business" />
      <Button label="Sign out" variant="text" onPress={signOut} />
    </WelcomeFrame>
  );
}
