import { localDateKey } from '@daily-wisdom/core/daily-word';
import { noonOf } from '@/shared/i18n/dates';

/** The seven dates of the week around a date. `firstWeekday` counts from Sunday as 1. */
export function weekOf(dateKey: string, firstWeekday: number): string[] {
  const sinceStart = (noonOf(dateKey).getDay() - (firstWeekday - 1) + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => {
    const day = noonOf(dateKey);
    day.setDate(day.getDate() - sinceStart + index);
    return localDateKey(day);
  });
}
