// The first use of Intl loads its locale tables, which was an eighth of a launch. So Today's few
// date words are listed, and a test holds them to Intl's.
import type { Language } from '@daily-wisdom/core/languages';
import { noonOf } from '@/shared/i18n/dates';
import NAMES from './day-names.json';

export function weekdayName(dateKey: string, language: Language): string {
  return NAMES[language].weekdays.split(',')[noonOf(dateKey).getDay()] ?? '';
}

/** Such as "Wednesday, January 6". */
export function dayHeading(dateKey: string, language: Language): string {
  const { pattern, months } = NAMES[language];
  const date = noonOf(dateKey);
  return pattern
    .replace('{weekday}', weekdayName(dateKey, language))
    .replace('{month}', months.split(',')[date.getMonth()] ?? '')
    .replace('{day}', String(date.getDate()))
    .replace(/^./, (first) => first.toUpperCase());
}
