import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { KEYS, readDirectory, readFiled, readPage } from './pages';
import { queue$ } from './queue';
import type { Term } from './types';
import { indexWords, matchingSlots } from './word-index';

function descending(a: string, b: string): number {
  return a === b ? 0 : a < b ? 1 : -1;
}

function byNewest(a: Entry, b: Entry): number {
  return descending(a.createdAt, b.createdAt) || descending(a.id, b.id);
}

function matching(terms: Term[], index: () => string, read: () => Entry[]): Entry[] {
  if (terms.length === 0) return read();
  const slots = matchingSlots(index(), terms);
  const entries = slots.length > 0 ? read() : [];
  return slots.flatMap((slot) => entries[slot] ?? []);
}

/** The journal, or the entries with every term. A page is read only when its turn may have come. */
function* newestFirst(terms: Term[]): Generator<Entry> {
  const queue = queue$.get();
  const unsent = Object.values(queue).map((change) => change.entry);
  const pages = readDirectory()
    .map((newest, page) => ({ newest, page }))
    .sort((a, b) => descending(a.newest, b.newest));
  const waiting: Entry[] = [];
  const add = (entries: Entry[]): void => {
    if (entries.length === 0) return;
    waiting.push(...entries.filter((entry) => !entry.deleted));
    waiting.sort(byNewest);
  };

  add(
    matching(
      terms,
      () => indexWords(unsent),
      () => unsent,
    ),
  );
  for (const { newest, page } of pages) {
    const firstUnsure = waiting.findIndex((entry) => entry.createdAt <= newest);
    yield* waiting.splice(0, firstUnsure < 0 ? waiting.length : firstUnsure);
    const index = (): string => readFiled(KEYS.words(page)) ?? '';
    add(matching(terms, index, () => readPage(page)).filter((entry) => !queue[entry.id]));
  }
  yield* waiting;
}

/** Entries from the newest on, for as long as they are wanted. */
export function newestWhile(
  wanted: (entry: Entry, count: number) => boolean,
  terms: Term[] = [],
): Entry[] {
  const taken: Entry[] = [];
  for (const entry of newestFirst(terms)) {
    if (!wanted(entry, taken.length)) break;
    taken.push(entry);
  }
  return taken;
}
