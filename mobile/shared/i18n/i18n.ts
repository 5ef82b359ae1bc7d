import { LANGUAGE_DETAILS, type ByLanguage, type Language } from '@daily-wisdom/core/languages';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type english from '@/locales/en.json';
import { loadPassageFont } from '../passages/fonts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const LOCALES: ByLanguage<() => Promise<{ default: object }>> = {
  ko: () => import('@/locales/ko.json'),
  en: () => import('@/locales/en.json'),
  ja: () => import('@/locales/ja.json'),
  zh: () => import('@/locales/zh.json'),
  es: () => import('@/locales/es.json'),
  pt: () => import('@/locales/pt.json'),
  hi: () => import('@/locales/hi.json'),
  th: () => import('@/locales/th.json'),
  vi: () => import('@/locales/vi.json'),
};

void i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  interpolation: { escapeValue: false },
});

let wanted: Language | undefined;

/** Switches the interface once its words and its serif are both here, so nothing flashes. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  const [strings] = await Promise.all([LOCALES[language](), loadPassageFont(language)]);
  if (wanted !== language) return;
  i18next.addResourceBundle(language, 'translation', strings.default);
  await i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = LANGUAGE_DETAILS[language].tag;
}

/** The language on screen. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
