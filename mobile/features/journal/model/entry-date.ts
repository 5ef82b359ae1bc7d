import type { Entry } from '@daily-wisdom/core/contracts/journal';
import type { Language } from '@daily-wisdom/core/languages';
import { formatDate } from '@/shared/i18n/dates';

/** This year's entries show their time of day, and older ones their year. */
export function entryDate(entry: Entry, language: Language): string {
  const created = new Date(entry.createdAt);
  const thisYear = created.getFullYear() === new Date().getFullYear();
  return formatDate(created, thisYear ? 'moment' : 'date', language);
}
