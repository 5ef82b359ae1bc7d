/** A table written as rows of `typed:meant` pairs, with spaces between them. */
export function wordPairs(...rows: string[]): Map<string, string> {
  const pairs = rows.flatMap((row) => row.split(' '));
  return new Map(pairs.map((pair) => pair.split(':') as [string, string]));
}
