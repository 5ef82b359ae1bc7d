import { withoutAccents } from '@daily-wisdom/core/crisis/normalise';
import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { loadPassages } from '@daily-wisdom/core/passages';
import cues from '../../src/sage/relevance/cues.json';
import type { Vocabulary } from '../../src/sage/relevance/spelling';

/** People's own words are a better guide to what people type than the passages are. */
const EVERYDAY_WEIGHT = 3;

function hindiWords(text: string): string[] {
  return text.match(/[\u0900-\u0963]+/g) ?? [];
}

function vietnameseSyllablesAndPairs(text: string): string[] {
  const lower = text.toLowerCase();
  if (withoutAccents(lower) === lower) return [];
  return lower.split(/[^\p{L} ]/u).flatMap((clause) => {
    const syllables = clause.match(/\p{L}+/gu) ?? [];
    return [...syllables, ...syllables.slice(1).map((next, at) => `${syllables[at]} ${next}`)];
  });
}

/** The words of the passages, the cues and the examples, for restoring standard spelling. */
export async function gatherVocabulary(
  examples: readonly { language: Language; text: string }[],
): Promise<Vocabulary> {
  const passages = (await Promise.all(GUIDE_IDS.map(loadPassages))).flat();

  function commonestFirst(language: 'hi' | 'vi', entriesOf: (text: string) => string[]): string {
    const everyday = [
      ...examples.filter((example) => example.language === language).map(({ text }) => text),
      ...Object.values(cues).map((lists) => lists[language]),
    ];
    const counts = new Map<string, number>();
    const count = (texts: string[], weight: number): void => {
      for (const entry of texts.flatMap(entriesOf)) {
        counts.set(entry, (counts.get(entry) ?? 0) + weight);
      }
    };
    count(everyday, EVERYDAY_WEIGHT);
    count(
      passages.map(({ textByLocale }) => textByLocale[language] ?? ''),
      1,
    );
    return [...counts]
      .filter(([entry, times]) => times > 1 || !entry.includes(' '))
      .sort((a, b) => b[1] - a[1])
      .map(([entry]) => entry)
      .join();
  }

  return {
    hi: commonestFirst('hi', hindiWords),
    vi: commonestFirst('vi', vietnameseSyllablesAndPairs),
  };
}
