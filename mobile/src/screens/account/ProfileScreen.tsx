import type { ReactElement } from 'react';
import { updateSelf } from '../../api/account';
import { useMember } from '../../auth/account';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import { useNav } from '../../navigation/use-nav';

export default function ProfileScreen(): ReactElement {
  const { name, phone } = useMember();
  const { back } = useNav();
  const form = useSaveForm({
    defaultValues: { name, phone },
    save: (_values, changes) => updateSelf(changes),
    onSaved: back,
  });
  return (
    <FormScreen form={form} title="My details">
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        required="Enter your name"
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        kind="phone"
        hint="Owners see it on the team list."
        nullable
      />
    </FormScreen>
  );
}
