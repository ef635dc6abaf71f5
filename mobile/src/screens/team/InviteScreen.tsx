import type { LinkedMember } from '@coffee-cart/core/contracts/members';
import type { ReactElement } from 'react';
import { inviteMember } from '../../api/members';
import { FormScreen } from '../../components/form/FormScreen';
import { useSaveForm } from '../../components/form/use-save-form';
import { useNav } from '../../navigation/use-nav';
import { MemberFields, type MemberValues } from './MemberFields';
import { announceLink } from './announce-link';

export default function InviteScreen(): ReactElement {
  const { backTo } = useNav();
  const form = useSaveForm<MemberValues, LinkedMember>({
    defaultValues: {
      name: '',
      email: '',
      role: 'employee',
      phone: null,
      payRate: null,
    },
    save: (values) => inviteMember(values),
    onSaved: (member) => {
      announceLink(member);
      backTo('Team');
    },
  });
  return (
    <FormScreen form={form} title="Invite someone" saveLabel="Send invite">
      <MemberFields control={form.control} withEmail />
    </FormScreen>
  );
}
