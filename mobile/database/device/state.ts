import { preferredLanguage, type Language } from '@daily-wisdom/core/languages';
import { getLocales } from 'expo-localization';
import { deviceStore, persistedTopic } from '../topic';
import type { DeviceState } from './types';

/** Slow to ask for, so it is asked only while no language is stored. */
function phoneLanguage(): Language {
  return preferredLanguage(getLocales().map((locale) => locale.languageTag));
}

export const device$ = persistedTopic<DeviceState>(
  () => deviceStore,
  'device',
  () => ({
    welcomed: false,
    language: deviceStore.contains('device') ? 'en' : phoneLanguage(),
    guideId: 'buddha',
    guestDaysUsed: [],
    helpRegion: null,
    notificationsAsked: false,
    lastReminderTap: null,
  }),
);
