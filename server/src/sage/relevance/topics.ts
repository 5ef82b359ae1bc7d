import { softmax } from '../softmax';
import { similarity } from '../vectors';
import { cueStrengths, TOPICS } from './cues';

export type Chances = Record<(typeof TOPICS)[number], number>;

/** A linear classifier over embeddings, with one row and one bias for each topic. */
export interface TopicModel {
  weights: readonly ArrayLike<number>[];
  biases: readonly number[];
}

/**
 * What one cue adds to a topic's log-odds. It is set, not fitted: the cues were written with the
 * training examples in view, so a fit would trust them too much.
 */
const CUE_WEIGHT = 1.75;
/** Naming today's word outweighs a theme's cue, such as "meaning" in a question about it. */
const NAMING_WEIGHT = 2 * CUE_WEIGHT;

/** How likely each topic is, from the texts' cue words and, where there is one, their embedding. */
export function topicChances(
  texts: readonly string[],
  vector: Float32Array | null,
  { weights, biases }: TopicModel,
): Chances {
  const chances = softmax(
    cueStrengths(texts).map((strength, index) => {
      const meaning = vector ? similarity(weights[index] ?? [], vector) + (biases[index] ?? 0) : 0;
      return meaning + strength * (TOPICS[index] === 'the-word' ? NAMING_WEIGHT : CUE_WEIGHT);
    }),
  );
  return Object.fromEntries(TOPICS.map((topic, index) => [topic, chances[index]])) as Chances;
}
