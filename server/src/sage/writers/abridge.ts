const GAP = ' … ';
/** People say what happened at the start of a note, and what they feel at its end. */
const START_SHARE = 0.6;
const SHRINK = 0.95;
const WORD_LONG = /.{1,24}/gsu;
const WORDS = new Intl.Segmenter(undefined, { granularity: 'word' });

/** A note of at most `most` tokens: all of it, or its first and last words. */
export function abridged(
  note: string,
  most: number,
  countTokens: (text: string) => number,
): string {
  const words = [...WORDS.segment(note)].flatMap(({ segment }) => segment.match(WORD_LONG) ?? []);
  let [text, kept] = [note, words.length];
  for (let tokens = countTokens(text); tokens > most && kept > 2; tokens = countTokens(text)) {
    kept = Math.max(2, Math.floor(kept * Math.min(SHRINK, most / tokens)));
    const start = Math.floor(kept * START_SHARE);
    text =
      words.slice(0, start).join('').trimEnd() +
      GAP +
      words
        .slice(start - kept)
        .join('')
        .trimStart();
  }
  return text;
}
