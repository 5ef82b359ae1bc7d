const LONGEST_PIECE = 100;
/** Half of a window over a sentence that is longer. */
const HALF_WINDOW = 32;
/** A sentence shorter than this, such as "I'm ready.", means little without its neighbour. */
const SHORTEST_PIECE = 20;
const MOST_PIECES = 32;

/** Length in Latin letters: a Chinese character or Korean syllable says as much as about three. */
function sizeOf(text: string): number {
  return text.length + 2 * (text.match(/[一-鿿가-힣]/g)?.length ?? 0);
}

/** Case and a last full stop are habits of typing, which the classifier should not learn from. */
export function tidied(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[.。। ]{1,8}$/, '')
    .trim();
}

function joinedUpTo(parts: readonly string[], size: number): string[] {
  const joined: string[] = [];
  for (const part of parts) {
    const last = joined.at(-1);
    if (last !== undefined && sizeOf(last) < size) joined[joined.length - 1] = last + part;
    else joined.push(part);
  }
  const [before, last] = joined.slice(-2);
  // A scrap at the end has no later part to join.
  if (last !== undefined && sizeOf(last) < size / 2) joined.splice(-2, 2, `${before}${last}`);
  return joined;
}

/** A run-on sentence is cut at commas and spaces into halves that overlap. */
function windowsOf(sentence: string): string[] {
  if (sizeOf(sentence) <= LONGEST_PIECE) return [sentence];
  const words = sentence.match(/[^\s,，、]{1,20}[\s,，、]*/g) ?? [];
  const halves = joinedUpTo(words, HALF_WINDOW);
  if (halves.length < 2) return [sentence];
  return halves.slice(1).map((half, index) => `${halves[index]}${half}`);
}

/** The parts of a text that has several, since one sentence hardly moves the meaning of the whole. */
export function piecesOf(text: string): string[] {
  // Thai ends a sentence with a space, as do Chinese, Japanese and Korean when typed in haste.
  const sentences = text.split(/(?<=[.!?。！？।\n])(?![.!?])|(?<=[ก-๎ぁ-ゖ一-鿿요죠] |니다 )/);
  const pieces = joinedUpTo(sentences, SHORTEST_PIECE).flatMap(windowsOf);
  if (pieces.length < 2) return [];
  if (pieces.length <= MOST_PIECES) return pieces.map(tidied);
  return joinedUpTo(pieces, sizeOf(pieces.join('')) / MOST_PIECES).map(tidied);
}
