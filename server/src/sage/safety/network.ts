import { similarity, unitSum } from '../vectors';

/** One hidden layer of rectified units over a sentence embedding. */
export interface Network {
  /** The mean embedding, negated. Embeddings share most of their direction, which says nothing. */
  offset: ArrayLike<number>;
  units: { weights: ArrayLike<number>; bias: number; output: number }[];
  bias: number;
}

export function centred(embedding: ArrayLike<number>, offset: ArrayLike<number>): Float32Array {
  return unitSum([embedding, offset]);
}

/** The log-odds of a crisis. */
export function riskOf(network: Network, embedding: ArrayLike<number>): number {
  const input = centred(embedding, network.offset);
  return network.units.reduce(
    (sum, { weights, bias, output }) =>
      sum + output * Math.max(0, similarity(weights, input) + bias),
    network.bias,
  );
}
