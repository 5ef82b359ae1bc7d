// The real adapter over expo-notifications' own JavaScript. Only its native modules are replaced.
import * as Notifications from 'expo-notifications';
import channels from 'expo-notifications/build/NotificationChannelManager';
import permissions from 'expo-notifications/build/NotificationPermissionsModule';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { Platform } from 'react-native';
import { device$ } from '@/database/device/state';
import { showLanguage } from '@/shared/i18n/i18n';
import { platformReminders } from '@/shared/reminders/platform-reminders';

jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/warnOfExpoGoPushUsage', () => ({ warnOfExpoGoPushUsage() {} }));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn(), cancelScheduledNotificationAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  __esModule: true,
  default: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  __esModule: true,
  default: { setNotificationChannelAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  __esModule: true,
  default: {
    addListener: jest.fn(() => ({ remove() {} })),
    removeListeners() {},
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  },
}));

const reminders = platformReminders();
const wording = { title: 'Today’s word', body: 'A few words are waiting.' };
const tapAt = (date) => ({
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: { date, request: { identifier: 'daily-word', content: {} } },
});

beforeAll(() => showLanguage('en'));
beforeEach(() => {
  jest.clearAllMocks();
  device$.assign({ notificationsAsked: false, lastReminderTap: null });
});

test('it is one repeating trigger on the local clock, replaced and cancelled by name', async () => {
  await reminders.schedule('07:00', 'America/New_York', wording);
  await reminders.schedule('21:05', 'Asia/Tokyo', wording);
  await reminders.cancel();

  const [[firstId], [id, content, trigger]] = scheduler.scheduleNotificationAsync.mock.calls;
  expect(id).toBe(firstId);
  expect(content).toEqual(wording);
  // No date and no zone: nothing can run out, or drift at a clock change.
  expect(trigger).toEqual({ type: 'daily', hour: 21, minute: 5, channelId: id });
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(id);
});

test('on Android the channel exists before permission is asked', async () => {
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    const made = channels.setNotificationChannelAsync.mock.calls.length;
    return { granted: made === (Platform.OS === 'android' ? 1 : 0), canAskAgain: true };
  });
  expect(await reminders.requestPermission()).toBe('granted');
});

test('"denied, can ask again" means unasked only until we have asked', async () => {
  const status = { status: 'denied', granted: false, canAskAgain: true };
  permissions.getPermissionsAsync.mockResolvedValue(status);
  permissions.requestPermissionsAsync.mockResolvedValue(status);
  expect(await reminders.permission()).toBe('unasked');
  expect(await reminders.requestPermission()).toBe('denied');
  expect(await reminders.permission()).toBe('denied');
});

test('the tap that launched the app is handled once, and the next day’s is handled too', () => {
  const handler = jest.fn();
  const listenWith = (response) => {
    emitter.getLastNotificationResponse.mockReturnValue(response);
    reminders.onTap(handler)();
  };
  listenWith(null);
  listenWith(tapAt(1000));
  listenWith(tapAt(1000));
  expect(handler.mock.calls).toEqual([['dailywisdom://reminder']]);
  listenWith(tapAt(87_400));
  expect(handler).toHaveBeenCalledTimes(2);
});
