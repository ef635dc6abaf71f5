import type { ReminderTarget } from '@coffee-cart/core/reminders';
import * as Notifications from 'expo-notifications';
import type { Notifier } from './notifier-types';

const CHANNEL = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Raises reminders on this device. Nothing passes through a push service. */
export const notifier: Notifier = {
  available: true,

  permission: () => Notifications.getPermissionsAsync(),

  async requestPermission() {
    // Android shows its prompt only once the app has a channel.
    await createChannel();
    return Notifications.requestPermissionsAsync();
  },

  async schedule({ id, at, title, body, target }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map(({ identifier }) => identifier);
  },

  onOpen(listener) {
    const open = (
      response: Notifications.NotificationResponse | null,
    ): void => {
      const target = response?.notification.request.content.data?.target;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      listener(target as ReminderTarget);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
