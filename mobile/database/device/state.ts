import { preferredLanguage } from '@daily-wisdom/core/languages';
import { getLocales } from 'expo-localization';
import { deviceStore, persistedTopic } from '../topic';
import type { DeviceState } from './types';

export const device$ = persistedTopic<DeviceState>(
  () => deviceStore,
  'device',
  () => ({
    welcomed: false,
    language: preferredLanguage(getLocales().map((locale) => locale.languageTag)),
    guideId: 'buddha',
    guestDaysUsed: [],
    helpRegion: null,
    notificationsAsked: false,
    lastReminderTap: null,
  }),
);
