/** The dot product, which is the cosine for vectors of unit length. */
export function similarity(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < a.length; index += 1) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}

/** The sum of some vectors, scaled to unit length. */
export function unitSum(vectors: readonly ArrayLike<number>[]): Float32Array {
  const sum = Float32Array.from({ length: vectors[0]?.length ?? 0 }, (_, index) =>
    vectors.reduce((total, vector) => total + (vector[index] ?? 0), 0),
  );
  const length = Math.sqrt(similarity(sum, sum)) || 1;
  return sum.map((value) => value / length);
}
