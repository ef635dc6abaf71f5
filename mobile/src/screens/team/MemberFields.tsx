import type { InviteMember } from '@coffee-cart/core/contracts/members';
import type { Role } from '@coffee-cart/core/permissions';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';
import { ROLE_NAMES } from './member-labels';

export type MemberValues = Required<InviteMember>;

const ROLE_OPTIONS = (['employee', 'owner'] as const).map((value) => ({
  value,
  label: ROLE_NAMES[value],
}));

const ROLE_HINTS: Record<Role, string> = {
  employee: 'Works the day. Sees no costs, pay, receipts or documents.',
  owner: 'Sees and changes everything, including pay and who is on the team.',
};

interface Props {
  control: Control<MemberValues>;
  /** The address is fixed once the invitation has been accepted. */
  withEmail: boolean;
}

export function MemberFields({ control, withEmail }: Props): ReactElement {
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        required
      />
      {withEmail && (
        <TextField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          hint="Their sign-in link goes here."
          required
        />
      )}
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
        segmented
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        nullable
      />
      <MoneyField
        control={control}
        name="payRate"
        label="Pay per hour"
        hint="Only owners see this."
      />
    </>
  );
}
