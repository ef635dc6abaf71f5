import { formatTime } from '@coffee-cart/core/dates';
import { REMINDER_TIME } from '@coffee-cart/core/reminders';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { Pill } from '../components/Pill';
import { notifier } from '../device/notifier';
import { ensurePermission } from '../device/permissions';
import {
  askForReminders,
  useRemindersAllowed,
} from './use-reminder-permission';

/** For the Account screen: whether reminders are on, and the way back if not. */
export function RemindersRow(): ReactElement | null {
  const allowed = useRemindersAllowed();
  if (!notifier.available) return null;
  return (
    <ListRow
      icon={Bell}
      title="Reminders"
      subtitle={`Due care and coming expiries, at ${formatTime(REMINDER_TIME)}`}
      trailing={allowed && <Pill label="On" tone="success" />}
      actions={
        allowed === false && (
          <Button
            label="Turn on"
            variant="tinted"
            compact
            onPress={() => ensurePermission('notifications', askForReminders)}
          />
        )
      }
    />
  );
}
