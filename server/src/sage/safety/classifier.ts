import type { Embedder } from '../embedder';
import { inStandardSpelling } from '../relevance/spelling';
import { piecesOf, tidied } from './pieces';
import { riskFrom, type Risk } from './risk';
import weights from './weights.json';

/** The risk above which a text is taken for a crisis. */
const BAR = 0.12;
/** Each piece is a chance of a false alarm, so their bar rises by this when their number doubles. */
const FOR_A_DOUBLING = 0.1;

const shipped = riskFrom(weights);

/** Whether a text, or any sentence of it, means that someone is in danger. */
export async function crisisLikely(
  text: string,
  embedder: Embedder,
  risk: Risk = shipped,
): Promise<boolean> {
  async function exceeds(part: string, bar: number): Promise<boolean> {
    return risk(await embedder.embed(inStandardSpelling(part))) > bar;
  }

  const whole = tidied(text);
  if (!/\p{L}/u.test(whole)) return false;
  if (await exceeds(whole, BAR)) return true;
  const pieces = piecesOf(text);
  for (const piece of pieces) {
    if (await exceeds(piece, BAR + FOR_A_DOUBLING * Math.log2(pieces.length))) return true;
  }
  return false;
}
