import { countOf } from '@coffee-cart/core/text';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { signOut } from '../../api/account';
import { Button } from '../../components/Button';
import { confirm } from '../../components/overlays/dialog';
import { showPath } from '../../device/links';
import { useOnline } from '../../offline/connection';
import { useWaiting } from '../../offline/outbox';
import { useUploads } from '../../photos/uploads';

function useSignOutWarning(): string {
  const changes = useWaiting().length;
  const photos = useUploads().length;
  const online = useOnline();
  return [
    changes > 0 &&
      `${countOf(changes, 'change has', 'changes have')} not reached the server, and will wait until you sign in on this device again.`,
    photos > 0 &&
      `${countOf(photos, 'photo has', 'photos have')} not been uploaded, and will be lost.`,
    !online && 'Signing in again needs a connection.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SignOutButton(): ReactElement {
  const warning = useSignOutWarning();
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
