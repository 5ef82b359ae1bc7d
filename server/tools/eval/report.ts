import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';

export function share<T>(items: readonly T[], counts: (item: T) => boolean): string {
  if (items.length === 0) return '–';
  const count = items.filter(counts).length;
  return `${((100 * count) / items.length).toFixed(1)}% (${count}/${items.length})`;
}

/** By nearest rank, so the result is always a time that was measured. */
export function percentile(values: readonly number[], rank: number): number {
  return values.toSorted((a, b) => a - b)[Math.ceil((rank / 100) * values.length) - 1] ?? NaN;
}

export function seconds(milliseconds: number): string {
  return Number.isNaN(milliseconds) ? '–' : `${(milliseconds / 1000).toFixed(1)} s`;
}

/** Prints a row for each language that has results, and one for all of them. */
export function printByLanguage<T extends { language: Language }>(
  title: string,
  results: readonly T[],
  columns: (group: readonly T[]) => Record<string, string>,
): void {
  const rows = LANGUAGES.flatMap((language) => {
    const group = results.filter((result) => result.language === language);
    return group.length > 0 ? [[language, columns(group)] as const] : [];
  });
  console.log(`\n${title}`);
  console.table({ ...Object.fromEntries(rows), all: columns(results) });
}
