import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { guardPage } from '../../device/page';
import { confirm } from '../overlays/dialog';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    tone: 'warning',
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}

/** Asks before a screen with unsaved changes is left, unless `mayLeave`. */
export function useLeaveGuard(
  changed: boolean,
  mayLeave?: () => boolean,
): void {
  const navigation = useNavigation();
  usePreventRemove(changed, ({ data }) => {
    if (mayLeave?.()) navigation.dispatch(data.action);
    else
      void confirmDiscard().then(
        (sure) => sure && navigation.dispatch(data.action),
      );
  });
  useEffect(() => (changed ? guardPage() : undefined), [changed]);
}
