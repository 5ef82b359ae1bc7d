import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface LengthRule {
  min: number;
  max: number;
}

/**
 * One visible character can hold any number of combining marks, so size has a cap of its own.
 * Sixteen UTF-16 units (at most 48 bytes) a character leaves room for the longest emoji.
 */
const UNITS_PER_CHARACTER = 16;

/** Characters as a person counts them, without the space around the text. */
export function textLength(text: string): number {
  return countGraphemes(text.trim());
}

export function lengthProblem(text: string, rule: LengthRule): 'too_short' | 'too_long' | null {
  if (text.trim().length > rule.max * UNITS_PER_CHARACTER) return 'too_long';
  const length = textLength(text);
  if (length < rule.min) return 'too_short';
  return length > rule.max ? 'too_long' : null;
}

/** At most `count` characters from the start, never splitting one. */
export function firstCharacters(text: string, count: number): string {
  return [...splitGraphemes(text)].slice(0, count).join('');
}
