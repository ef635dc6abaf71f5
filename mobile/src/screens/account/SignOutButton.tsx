import { countOf } from '@coffee-cart/core/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { signOut } from '../../api/account';
import { Button } from '../../components/Button';
import { confirm } from '../../components/overlays/dialog';
import { showPath } from '../../device/links';
import { useOnline } from '../../offline/connection';
import { useWaiting } from '../../offline/outbox';

function warningFor(waiting: number, online: boolean): string | null {
  if (waiting > 0)
    return `${countOf(waiting, 'change has', 'changes have')} not reached the server. Nobody will see ${waiting === 1 ? 'it' : 'them'} until you sign in on this device again.`;
  return online
    ? null
    : 'You are offline, and signing in again needs a connection.';
}

export function SignOutButton(): ReactElement {
  const warning = warningFor(useWaiting().length, useOnline());
  const [leaving, setLeaving] = useState(false);
  async function leave(): Promise<void> {
    if (
      warning &&
      !(await confirm({
        tone: 'warning',
        title: 'Sign out now?',
        message: warning,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      }))
    )
      return;
    setLeaving(true);
    await signOut();
    showPath('/app/');
  }
  return (
    <Button
      label="Sign out"
      icon={LogOut}
      variant="dangerTinted"
      busy={leaving}
      onPress={leave}
    />
  );
}
