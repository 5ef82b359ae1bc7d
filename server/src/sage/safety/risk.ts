import { similarity, unitSum } from '../vectors';

/** A support vector machine. Its two matrices are signed bytes in base64, row after row. */
export interface RiskModel {
  /** The mean embedding, negated. What all embeddings share says nothing. */
  offset: number[];
  /** The directions in which embeddings differ most. */
  axes: string;
  /** The training texts that lie near the border, as points on those axes. */
  points: string;
  /** Each point's vote: above zero for a crisis. */
  votes: number[];
}

export const BYTE_SCALE = 127;
/** How fast a point's vote fades with distance. */
const SHARPNESS = 3;

function rowsOf(matrix: string, columns: number): Int8Array[] {
  const bytes = new Int8Array(Buffer.from(matrix, 'base64'));
  return Array.from({ length: bytes.length / columns }, (_, row) =>
    bytes.subarray(row * columns, (row + 1) * columns),
  );
}

export function pointOf(
  embedding: Float32Array,
  offset: readonly number[],
  axes: readonly Int8Array[],
): Int8Array {
  const centred = unitSum([embedding, offset]);
  const direction = unitSum([axes.map((axis) => similarity(axis, centred))]);
  return Int8Array.from(direction, (value) => Math.round(value * BYTE_SCALE));
}

/** One for the same point, and nearly zero for unrelated ones. */
export function likeness(a: Int8Array, b: Int8Array): number {
  // Not `similarity`: a loop that only ever sees bytes runs several times as fast.
  let product = 0;
  for (let at = 0; at < a.length; at += 1) product += (a[at] ?? 0) * (b[at] ?? 0);
  return Math.exp(SHARPNESS * (product / BYTE_SCALE ** 2 - 1));
}

/** About 1 for the embedding of a plain crisis, and about -1 for that of an ordinary text. */
export type Risk = (embedding: Float32Array) => number;

export function riskFrom({ offset, votes, ...matrices }: RiskModel): Risk {
  const axes = rowsOf(matrices.axes, offset.length);
  const points = rowsOf(matrices.points, axes.length);
  return (embedding) => {
    const own = pointOf(embedding, offset, axes);
    return points.reduce((sum, point, at) => sum + (votes[at] ?? 0) * likeness(point, own), 0);
  };
}
