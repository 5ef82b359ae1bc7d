import { createURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { device$ } from '@/database/device/state';
import { REMINDER_PATH, type Permission, type Reminders } from './reminders';

/** Names the channel and the one request. Scheduling under the same name replaces the last. */
const DAILY_WORD = 'daily-word';

function permissionOf(status: Notifications.NotificationPermissionsStatus): Permission {
  if (status.granted) return 'granted';
  // Android 13 reports "denied, can ask again" both before it has asked and after one refusal.
  return status.canAskAgain && !device$.notificationsAsked.peek() ? 'unasked' : 'denied';
}

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(DAILY_WORD, {
    name: t('reminder.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

function listenForTaps(handler: (url: string) => void): () => void {
  const handle = (response: Notifications.NotificationResponse | null): void => {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    const { date, request } = response.notification;
    // Every day's reminder has the same identifier, so a tap is known by its delivery time.
    if (request.identifier !== DAILY_WORD || date === device$.lastReminderTap.peek()) return;
    device$.lastReminderTap.set(date);
    Notifications.clearLastNotificationResponse();
    handler(createURL(REMINDER_PATH));
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  handle(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** One repeating local notification. It needs no server, and no launch to keep it coming. */
export function platformReminders(): Reminders {
  return {
    delivers: true,
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows no prompt until the app has a channel.
      await ensureChannel();
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      const status = await Notifications.requestPermissionsAsync({ ios });
      device$.notificationsAsked.set(true);
      return permissionOf(status);
    },
    // A daily trigger reads the phone's own clock, so the zone needs no converting.
    schedule: async (time, _timezone, wording) => {
      const [hour = 0, minute = 0] = time.split(':').map(Number);
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: DAILY_WORD,
        content: wording,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: DAILY_WORD,
          hour,
          minute,
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(DAILY_WORD),
    onTap: listenForTaps,
  };
}
