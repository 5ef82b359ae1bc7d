import { LANGUAGE_DETAILS, type Language } from '@daily-wisdom/core/languages';
import { getCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';

const STYLES = {
  day: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  moment: { month: 'long', day: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one, and a list formats a date for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: Date, style: keyof typeof STYLES, language: Language): string {
  const key = `${language} ${style} ${date.getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LANGUAGE_DETAILS[language].tag, {
      ...STYLES[style],
      ...('hour' in STYLES[style] && { hourCycle: uses24HourClock() ? 'h23' : 'h12' }),
    });
  formatters.set(key, formatter);
  return formatter.format(date);
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** Local noon of a YYYY-MM-DD date, which is that date on either side of a clock change. */
export function noonOf(dateKey: string): Date {
  return new Date(`${dateKey}T12:00:00`);
}

/** "5 minutes ago", from our own strings: Hermes has no Intl.RelativeTimeFormat. */
export function timeAgo(moment: string, t: TFunction): string {
  const minutes = Math.floor((Date.now() - Date.parse(moment)) / 60_000);
  if (minutes < 1) return t('time.now');
  if (minutes < 60) return t('time.minutesAgo', { count: minutes });
  const hours = Math.floor(minutes / 60);
  if (hours < 24) return t('time.hoursAgo', { count: hours });
  return t('time.daysAgo', { count: Math.floor(hours / 24) });
}
