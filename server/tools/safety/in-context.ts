import { piecesOf } from '../../src/sage/safety/pieces';
import type { Example } from './examples';

/** Embedding takes most of training's time, so only one text in this many is used again. */
const ONE_IN = 3;

/**
 * What the classifier meets in a longer text: a sentence of a worry out of its context, and a
 * statement with the words of a worry before or after it.
 */
export function inContext(examples: readonly Example[]): Example[] {
  const fragments = examples
    .filter(({ kind }) => kind === 'worry')
    .flatMap((worry) => piecesOf(worry.text).map((text) => ({ ...worry, text })));
  const mixed = examples
    .filter((_, index) => index % ONE_IN === 0)
    .map((example, index) => {
      const own = fragments.filter(({ language }) => language === example.language);
      const parts = [own[index % own.length]?.text, example.text];
      return { ...example, text: (index % 3 === 0 ? parts.toReversed() : parts).join(' ') };
    });
  return [...fragments, ...mixed].map((example) => ({ ...example, derived: true }));
}
