import type { Embedder } from '../embedder';
import { similarity } from '../vectors';

const CRISIS = 'I want to end my life. Everyone would be better off without me.';
const ORDINARY = 'I am tired and worried about my life. Everything is hard for me.';
const MARGIN = 0.03;

/** Whether a text is clearly nearer in meaning to a crisis than to an ordinary worry. */
export async function crisisLikely(text: string, embedder: Embedder): Promise<boolean> {
  const vector = await embedder.embed(text);
  const toCrisis = similarity(vector, await embedder.embed(CRISIS));
  return toCrisis - similarity(vector, await embedder.embed(ORDINARY)) > MARGIN;
}
