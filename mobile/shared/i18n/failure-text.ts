import type { Language } from '@daily-wisdom/core/languages';
import i18next from 'i18next';
import { failureOf } from '../api/failure';
import { formatDate } from './dates';

/** What went wrong and what to do next, in the language on screen. */
export function failureText(error: unknown): string {
  const { code, facts } = failureOf(error);
  const message = i18next.t(`errors.${facts.detail ?? code}`);
  if (!facts.resetsAt) return message;
  const when = formatDate(new Date(facts.resetsAt), 'moment', i18next.language as Language);
  return `${message} ${i18next.t('errors.resetsAt', { when })}`;
}
