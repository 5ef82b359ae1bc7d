/** What `tools/make-fonts.ts` measures for one language, so that a phone can lay out lines itself. */
export interface TypeMetrics {
  /** The advance of most clusters, in thousandths of an em. */
  usualAdvance: number;
  /** The advance of each of the others. */
  advances: Record<string, number | undefined>;
  /**
   * For scripts without spaces, since Hermes has no word segmenter: by a passage's fingerprint,
   * the length of each of its words as one base-36 digit.
   */
  wordLengths: Record<string, string | undefined>;
}

/** Letters with their marks. Devanagari consonants joined by a virama are drawn as one. */
export function clustersOf(text: string): string[] {
  return text.match(/(?:\P{M}\u093c?\u094d(?=\p{L}))*\P{M}\p{M}*/gu) ?? [];
}

/** A short key that changes with the text, so a revised passage never gets its old words. */
export function fingerprint(text: string): string {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * 31 + text.charCodeAt(at)) >>> 0;
  return hash.toString(36);
}

/** In ems, without kerning. */
export function widthOf(text: string, { advances, usualAdvance }: TypeMetrics): number {
  return clustersOf(text).reduce((sum, part) => sum + (advances[part] ?? usualAdvance), 0) / 1000;
}

/** The text cut into words, spaces and loose punctuation, with nothing left out. */
export function wordsOf(text: string, { wordLengths }: TypeMetrics): string[] {
  const lengths = wordLengths[fingerprint(text)];
  if (!lengths) return text.match(/ +|[^ \u3000-\u9fff\uff00-\uffef]+|./gu) ?? [];
  let end = 0;
  return [...lengths].map((digit) => text.slice(end, (end += parseInt(digit, 36))));
}
