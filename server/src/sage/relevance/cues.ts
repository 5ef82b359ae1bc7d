import { foldLetters, withoutAccents } from '@daily-wisdom/core/crisis/normalise';
import { THEMES } from '@daily-wisdom/core/passages';
import cues from './cues.json';

/** What a text can be about: one of the themes, or the day's passage itself. */
export const TOPICS = [...THEMES, 'the-word'] as const;

const SPACED_SCRIPT = /^[\p{sc=Latin}\p{sc=Devanagari}]/u;

/**
 * Cues are separated by `|`. In Latin and Devanagari a cue matches the start of a word, and one
 * that ends in a space matches a whole word. Spanish and Portuguese cues carry no accents.
 */
const CUES = TOPICS.map((topic) => [
  ...new Set(
    Object.values(cues[topic])
      .flatMap((list) => foldLetters(list).split('|'))
      .map((cue) => (SPACED_SCRIPT.test(cue) ? ` ${cue}` : cue)),
  ),
]);

/** For each topic, how strongly the texts' words point to it: 0 without a cue, 1 with one. */
export function cueStrengths(texts: readonly string[]): number[] {
  const folded = foldLetters(texts.join(' '));
  const words = ` ${folded} ${withoutAccents(folded)} `.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  return CUES.map((list) => Math.sqrt(list.filter((cue) => words.includes(cue)).length));
}
