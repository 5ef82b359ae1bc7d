/** A seeded shuffle, so that the same examples always give the same weights. */
export function shuffled<T>(items: readonly T[], seed: number): T[] {
  let state = seed * 7919;
  return items
    .map((item) => ({ item, rank: (state = (state * 48_271) % 2_147_483_647) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
