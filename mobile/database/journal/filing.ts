import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { ownerStore } from '../account/state';
import { forgetCopies } from './edits';
import { filings$, KEYS, pageText, readDirectory, readPage, readPlaces } from './pages';
import { indexWords } from './word-index';

const PAGE_SIZE = 100;

/** The values to store, in an order that leaves a readable journal wherever it is cut short. */
function writesFor(entries: Entry[]): [key: string, value: string][] {
  const directory = readDirectory();
  const places = new Map<string, Record<string, number>>();
  const pages = new Map<number, Entry[]>();
  const opened = (page: number): Entry[] => {
    if (!pages.has(page)) pages.set(page, readPage(page));
    return pages.get(page) ?? [];
  };
  const pageWithRoom = (): number => {
    const last = directory.length - 1;
    return last >= 0 && opened(last).length < PAGE_SIZE ? last : last + 1;
  };

  for (const entry of entries) {
    const neighbours = places.get(KEYS.places(entry.id)) ?? readPlaces(entry.id);
    places.set(KEYS.places(entry.id), neighbours);
    const page = (neighbours[entry.id] ??= pageWithRoom());
    const held = opened(page);
    const slot = held.findIndex(({ id }) => id === entry.id);
    held[slot < 0 ? held.length : slot] = entry;
    const newest = directory[page] ?? '';
    directory[page] = !entry.deleted && entry.createdAt > newest ? entry.createdAt : newest;
  }

  const writes: [string, string][] = [[KEYS.directory, JSON.stringify(directory)]];
  for (const [key, neighbours] of places) writes.push([key, JSON.stringify(neighbours)]);
  for (const [page, held] of pages) {
    writes.push([KEYS.words(page), indexWords(held)], [KEYS.page(page), pageText(held)]);
  }
  return writes;
}

/**
 * Stores the server's versions, and last the cursor that came with them. After a kill part-way the
 * same versions come again, since neither the cursor nor the queue has moved on.
 */
export function fileEntries(entries: Entry[], cursor?: string): void {
  const store = ownerStore();
  const writes = entries.length > 0 ? writesFor(entries) : [];
  if (cursor !== undefined) writes.push([KEYS.cursor, cursor]);
  for (const entry of entries) if (entry.deleted) forgetCopies(entry.id);
  const changed = writes.filter(([key, value]) => store.getString(key) !== value);
  for (const [key, value] of changed) store.set(key, value);
  if (changed.length > 0) filings$.set((count) => count + 1);
}
