import type { ByLanguage, Language } from '@daily-wisdom/core/languages';
import { passageText, type Passage } from '@daily-wisdom/core/passages';
import en from './points/en.json';
import es from './points/es.json';
import hi from './points/hi.json';
import ja from './points/ja.json';
import ko from './points/ko.json';
import pt from './points/pt.json';
import th from './points/th.json';
import vi from './points/vi.json';
import zh from './points/zh.json';

/** What each passage offers, in one plain sentence, by its id. */
export const POINTS: ByLanguage<Partial<Record<string, string>>> = {
  ko,
  en,
  ja,
  zh,
  es,
  pt,
  hi,
  th,
  vi,
};

/**
 * What a small model is shown in place of a passage. It takes an image literally or turns it
 * round, and invents words when it has to translate.
 */
export function pointOf(passage: Passage, language: Language): string {
  return POINTS[language][passage.id] ?? passageText(passage, language).text;
}
