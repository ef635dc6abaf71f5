import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { confirm, inform } from '../components/overlays/dialog';

const EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message:
      'The camera takes photos and scans equipment labels. Without it you can still choose a saved photo, or pick a machine from the list.',
  },
  photos: {
    title: 'Photo access is off',
    message:
      'It lets you attach a photo that you already have. You can still take a new one, or save without any.',
  },
  calendar: {
    title: 'Calendar access is off',
    message:
      'It lets the app add this event to your calendar. The event itself stays here either way.',
  },
  notifications: {
    title: 'Notifications are off',
    message:
      'They remind you of due care and of what is about to expire. Home shows the same things without them.',
  },
};

type Permission = keyof typeof EXPLANATIONS;

/** Null on the web, where no page may open the browser's settings. */
export const openSettings =
  Platform.OS === 'web' ? null : (): Promise<void> => Linking.openSettings();

export function explanationOf(permission: Permission): {
  title: string;
  message: string;
} {
  const { title, message } = EXPLANATIONS[permission];
  const how = 'To turn it on, use the site settings beside the address bar.';
  return { title, message: openSettings ? message : `${message} ${how}` };
}

/** When denied, says what the permission is for and offers the settings. */
export async function ensurePermission(
  permission: Permission,
  request: () => Promise<{ granted: boolean }>,
): Promise<boolean> {
  if ((await request()).granted) return true;
  const question = { ...explanationOf(permission), tone: 'warning' } as const;
  if (!openSettings) {
    await inform(question);
  } else if (
    await confirm({
      ...question,
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    })
  ) {
    await openSettings();
  }
  return false;
}
