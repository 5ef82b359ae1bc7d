// Expo's runtime, which `import()` needs in a browser, would otherwise wait for its first use.
import 'expo';
import { device$ } from '@/database/device/state';
import { showLanguage } from '@/shared/i18n/i18n';
import { openGuide } from '@/shared/passages/library';

device$.language.onChange(({ value }) => void showLanguage(value));

/** Loads all that the first screen waits for: one guide, one language and its serif. */
export function loadFirstSight(): Promise<unknown> {
  const { language, guideId } = device$.peek();
  return Promise.all([openGuide(guideId), showLanguage(language)]);
}
