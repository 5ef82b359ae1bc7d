import type { Embedder } from '../embedder';
import { riskOf, type Network } from './network';
import { piecesOf, tidied } from './pieces';
import weights from './weights.json';

/** The log-odds above which a text is taken for a crisis. */
const BAR = 0.25;
/** A long text has many pieces, each a chance of a false alarm and each read out of context. */
const FOR_A_PIECE = 2;

/** Whether a text, or any sentence of a long one, means that someone is in danger. */
export async function crisisLikely(
  text: string,
  embedder: Embedder,
  network: Network = weights,
): Promise<boolean> {
  async function exceeds(part: string, bar: number): Promise<boolean> {
    return riskOf(network, await embedder.embed(part)) > bar;
  }

  const whole = tidied(text);
  if (!/\p{L}/u.test(whole)) return false;
  if (await exceeds(whole, BAR)) return true;
  for (const piece of piecesOf(text)) {
    if (await exceeds(piece, BAR + FOR_A_PIECE)) return true;
  }
  return false;
}
