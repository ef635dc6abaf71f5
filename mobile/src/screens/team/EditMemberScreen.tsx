import type { LinkedMember, Member } from '@coffee-cart/core/contracts/members';
import type { ReactElement } from 'react';
import { updateMember, useTeamMember } from '../../api/members';
import { useMember } from '../../auth/account';
import { QueryScreen } from '../../components/QueryScreen';
import { FormScreen } from '../../components/form/FormScreen';
import {
  SaveCancelled,
  useSaveForm,
} from '../../components/form/use-save-form';
import { confirm } from '../../components/overlays/dialog';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { MemberFields, type MemberValues } from './MemberFields';
import { announceLink } from './announce-link';

const confirmSteppingDown = (): Promise<boolean> =>
  confirm({
    tone: 'warning',
    title: 'Stop being an owner?',
    message: 'Only another owner can make you one again.',
    confirmLabel: 'Become an employee',
  });

function EditMemberForm({ member }: { member: Member }): ReactElement {
  const { id, name, email, role, phone, payRate, status } = member;
  const isMe = useMember().id === id;
  const { back } = useNav();
  const form = useSaveForm<MemberValues, LinkedMember>({
    defaultValues: { name, email, role, phone, payRate },
    save: async (_, changes) => {
      if (isMe && changes.role && !(await confirmSteppingDown()))
        throw new SaveCancelled();
      return updateMember(id, changes);
    },
    onSaved: (saved) => {
      if (saved.email !== email) announceLink(saved);
      back();
    },
  });
  return (
    <FormScreen form={form} title="Edit member">
      <MemberFields control={form.control} withEmail={status === 'invited'} />
    </FormScreen>
  );
}

export default function EditMemberScreen({
  route,
}: RouteProps<'EditMember'>): ReactElement {
  return (
    <QueryScreen title="Edit member" query={useTeamMember(route.params.id)}>
      {(member) => <EditMemberForm member={member} />}
    </QueryScreen>
  );
}
