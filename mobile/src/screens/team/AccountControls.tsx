import type { Member } from '@coffee-cart/core/contracts/members';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import {
  deactivateMember,
  reactivateMember,
  resetSignIn,
} from '../../api/members';
import { useWrite } from '../../api/use-write';
import { useMember } from '../../auth/account';
import { Button } from '../../components/Button';
import { confirm } from '../../components/overlays/dialog';
import { announceLink } from './announce-link';

export function AccountControls({ member }: { member: Member }): ReactElement {
  const { id, name, status } = member;
  const isMe = useMember().id === id;
  const sendsLink = { onSuccess: announceLink, awaitRefresh: true };
  const reactivate = useWrite(reactivateMember, sendsLink);
  const reset = useWrite(resetSignIn, sendsLink);
  const deactivate = useWrite(deactivateMember, { awaitRefresh: true });
  const who = isMe ? 'You' : 'They';

  async function askToReset(): Promise<void> {
    const agreed = await confirm({
      tone: 'warning',
      title: `Reset sign-in for ${name}?`,
      message: `${who} will be signed out on every device and sent a new link.`,
      confirmLabel: 'Reset sign-in',
    });
    if (agreed) reset.mutate(id);
  }

  async function askToDeactivate(): Promise<void> {
    const agreed = await confirm({
      tone: 'danger',
      title: `Deactivate ${name}?`,
      message: `${who} will be signed out at once, until an owner reactivates the account. The history stays.`,
      confirmLabel: 'Deactivate',
    });
    if (agreed) deactivate.mutate(id);
  }

  if (status === 'deactivated') {
    return (
      <Button
        label="Reactivate"
        icon={UserCheck}
        needsConnection
        busy={reactivate.isPending}
        onPress={() => reactivate.mutate(id)}
      />
    );
  }
  const newLink =
    status === 'invited'
      ? { label: 'Resend invite', icon: Send, onPress: () => reset.mutate(id) }
      : { label: 'Reset sign-in', icon: KeyRound, onPress: askToReset };
  return (
    <>
      <Button
        {...newLink}
        variant="tinted"
        needsConnection
        busy={reset.isPending}
      />
      <Button
        label="Deactivate"
        icon={UserX}
        variant="dangerTinted"
        needsConnection
        busy={deactivate.isPending}
        onPress={askToDeactivate}
      />
    </>
  );
}
