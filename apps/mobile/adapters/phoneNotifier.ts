import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, Reminder, SystemAlert } from '@/services/alerts/Notifier';

// Without a handler nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const contentOf = ({ title, body, path }: SystemAlert): Notifications.NotificationContentInput => ({
  title,
  body,
  sound: true,
  data: { path },
});

/** Differs whenever a reminder has to be scheduled anew. */
const identify = ({ id, at, title, body }: Reminder): string =>
  [id, at.getTime(), title, body].join('|');

export const phoneNotifier: Notifier = {
  readPermission: () => Notifications.getPermissionsAsync(),
  requestPermission: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  async nameChannels(channels) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.DEFAULT;
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, { name, importance });
    }
  },

  async show(alert) {
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: contentOf(alert),
      trigger: { channelId: alert.channel },
    });
  },

  // Only the difference is touched, so being stopped halfway loses no reminder.
  async schedule(reminders) {
    const missing = new Map(reminders.map((reminder) => [identify(reminder), reminder]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (missing.delete(identifier)) continue;
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const [identifier, reminder] of missing) {
      if (reminder.at <= new Date()) continue;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.at,
          channelId: reminder.channel,
        },
      });
    }
  },

  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    // The tap that started the app came before any listener.
    report(Notifications.getLastNotificationResponse());
    const listening = Notifications.addNotificationResponseReceivedListener(report);
    return () => listening.remove();
  },
};
