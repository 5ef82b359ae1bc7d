import { withoutAccents } from '@daily-wisdom/core/crisis/normalise';
import { wordPairs } from './word-pairs';

const CHAT_SPELLINGS = wordPairs(
  'ko:khong k:khong hok:khong dc:duoc e:em mk:minh vk:vo ck:chong j:gi vs:voi ng:nguoi r:roi',
);
/** English, Spanish and Portuguese share many short words with Vietnamese, but not this many. */
const KNOWN_SHARE = 0.75;

/**
 * Gives unaccented Vietnamese its accents back. `entries` holds syllables and pairs of syllables,
 * commonest first; each syllable is read as in the commonest pair that it forms with a neighbour.
 */
export function vietnameseSpeller(entries: readonly string[]): (text: string) => string | null {
  const known = new Map(
    entries
      .map((entry, rank) => [withoutAccents(entry), { rank, parts: entry.split(' ') }] as const)
      .toReversed(),
  );

  return (text) => {
    if (withoutAccents(text) !== text) return null;
    const syllables = (text.match(/\p{L}+/gu) ?? []).map((raw) => CHAT_SPELLINGS.get(raw) ?? raw);
    const recognised = syllables.filter((syllable) => known.has(syllable)).length;
    if (recognised <= syllables.length * KNOWN_SHARE) return null;

    let at = -1;
    return text.replace(/\p{L}+/gu, (raw) => {
      at += 1;
      const syllable = syllables[at] ?? raw;
      const before = known.get(`${syllables[at - 1]} ${syllable}`);
      const after = known.get(`${syllable} ${syllables[at + 1]}`);
      const paired =
        before && before.rank < (after?.rank ?? Infinity) ? before.parts[1] : undefined;
      return paired ?? (after ?? known.get(syllable))?.parts[0] ?? raw;
    });
  };
}
