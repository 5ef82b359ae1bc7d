import { dailyPassage } from '@daily-wisdom/core/daily-word';
import { loadPassages, type Passage } from '@daily-wisdom/core/passages';
import { splitQuote } from '@daily-wisdom/core/quote';
import type { Embedder } from '../embedder';
import type { Worry } from '../sage';
import { similarity } from '../vectors';

const vectors = new Map<string, Float32Array>();

/** The quoted passage, or else the nearest in meaning; today's word when meaning cannot be read. */
export async function choosePassage(worry: Worry, embedder: Embedder | null): Promise<Passage> {
  const passages = await loadPassages(worry.guideId);
  const { ownWords, quoted } = splitQuote(worry.input, passages);
  if (quoted) return quoted;
  let best = { passage: dailyPassage(passages, worry.dateKey), score: -Infinity };
  if (!embedder) return best.passage;

  const wanted = await embedder.embed(ownWords);
  for (const passage of passages.filter(({ id }) => !worry.recentPassageIds.includes(id))) {
    const vector = vectors.get(passage.id) ?? (await embedder.embed(passage.textByLocale.en));
    vectors.set(passage.id, vector);
    const score = similarity(wanted, vector);
    if (score > best.score) best = { passage, score };
  }
  return best.passage;
}
