import { GUIDES } from '@daily-wisdom/core/guides';
import { LANGUAGE_DETAILS } from '@daily-wisdom/core/languages';
import { passageText } from '@daily-wisdom/core/passages';
import type { Brief } from './writers/writer';

export const MAX_DRAFT_TOKENS = 500;
export const SAMPLING = { temperature: 0.6, topP: 0.9 };

export function conversationFor(brief: Brief): { role: 'system' | 'user'; content: string }[] {
  const { guideId, language, ownWords, mood, passage } = brief;
  const rules = `Write a short reflection and one practice in ${LANGUAGE_DETAILS[language].name}, as JSON. ${GUIDES[guideId].promptStyle}`;
  const note = { passage: passageText(passage, language).text, mood, note: ownWords };
  return [
    { role: 'system', content: rules },
    { role: 'user', content: JSON.stringify(note) },
  ];
}
