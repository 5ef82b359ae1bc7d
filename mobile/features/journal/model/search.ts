import { GUIDE_IDS, GUIDES } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { passageText } from '@daily-wisdom/core/passages';
import { referenceText } from '@daily-wisdom/core/reference';
import type { Term } from '@/database/journal/types';
import { searchWords } from '@/database/journal/word-index';
import { openGuide } from '@/shared/passages/library';

type PassageWords = { id: string; words: string }[];

/** Every passage as it is shown in a language, with its guide and reference, spelt for search. */
export async function passageWords(language: Language): Promise<PassageWords> {
  const passages = (await Promise.all(GUIDE_IDS.map(openGuide))).flat();
  return passages.map((passage) => {
    const { id, guideId, sourceRef } = passage;
    const shown = [
      passageText(passage, language).text,
      GUIDES[guideId].nameByLocale[language],
      referenceText(guideId, sourceRef, language),
    ];
    return { id, words: searchWords(shown.join(' ')).join(' ') };
  });
}

export function termsOf(query: string, passages: PassageWords): Term[] {
  return [...new Set(searchWords(query))].map((word) => ({
    word,
    passageIds: new Set(passages.filter(({ words }) => words.includes(word)).map(({ id }) => id)),
  }));
}
