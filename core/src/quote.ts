import type { Language } from './languages';
import type { Passage } from './passages';
import { firstCharacters } from './text-length';

const EXCERPT_LENGTH = 120;
/** How much of a passage's start must appear in a text for it to count as a quote. */
const OPENING_LENGTH = 16;

/** A passage as it is placed in the composer: in quotation marks, and short enough to leave room. */
export function quoteOf(text: string, language: Language): string {
  const start = firstCharacters(text, EXCERPT_LENGTH);
  const excerpt = start === text ? text : `${start.replace(/[,;:]?\s\S{0,20}$/u, '')}…`;
  return language === 'ja' ? `「${excerpt}」` : `“${excerpt}”`;
}

function sharedLength(input: string, start: number, text: string): number {
  let length = 0;
  while (length < text.length && input[start + length] === text[length]) length += 1;
  return length;
}

/**
 * Separates a quoted passage, whole or its start, from the person's own words. Only those words
 * are screened for a crisis, and an answer stays with the passage that was quoted.
 */
export function splitQuote(
  input: string,
  passages: readonly Passage[],
): { ownWords: string; quoted: Passage | null } {
  let best: { passage: Passage; start: number; length: number } | null = null;
  for (const passage of passages) {
    for (const text of Object.values(passage.textByLocale)) {
      const start = input.indexOf(text.slice(0, OPENING_LENGTH));
      if (start < 0) continue;
      const length = sharedLength(input, start, text);
      // A few opening words can be anyone's; a quote is whole, or ends in the excerpt's ellipsis.
      const isQuote = length === text.length || input[start + length] === '…';
      if (isQuote && length > (best?.length ?? 0)) best = { passage, start, length };
    }
  }
  if (!best) return { ownWords: input.trim(), quoted: null };
  const before = input.slice(0, best.start).replace(/[“「"]$/, '');
  const after = input.slice(best.start + best.length).replace(/^…?[”」"]?/, '');
  return { ownWords: `${before.trim()}\n${after.trim()}`.trim(), quoted: best.passage };
}
