import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { observable } from '@legendapp/state';
import { onOwnerChange, ownerStore } from '../account/state';

/**
 * What the server has confirmed is filed in pages, in the order of its arrival. An entry keeps its
 * page and slot for good, so no write moves anything, and a screen reads only the pages it shows.
 */
export const KEYS = {
  /** For each page, a time that none of its entries is newer than. */
  directory: 'journal-directory',
  /** The page of each entry whose id starts like this one. */
  places: (id: string): string => `journal-places-${id.slice(0, 2)}`,
  page: (page: number): string => `journal-page-${page}`,
  words: (page: number): string => `journal-words-${page}`,
  cursor: 'journal-cursor',
};

/** Field names would be a third of a page, and a browser gives a site only 5 MB. */
const COLUMNS = [
  'id',
  'kind',
  'createdAt',
  'updatedAt',
  'deleted',
  'text',
  'mood',
  'tags',
  'passageId',
  'answerId',
  'answer',
] as const satisfies (keyof Entry)[];

/** Goes up when what is filed changes. Each read below looks at it, so that screens follow. */
export const filings$ = observable(0);
onOwnerChange(() => filings$.set((count) => count + 1));

export function readFiled(key: string): string | undefined {
  filings$.get();
  return ownerStore().getString(key);
}

export function readDirectory(): string[] {
  return JSON.parse(readFiled(KEYS.directory) ?? '[]') as string[];
}

export function readPlaces(id: string): Record<string, number> {
  return JSON.parse(readFiled(KEYS.places(id)) ?? '{}') as Record<string, number>;
}

export function pageText(entries: Entry[]): string {
  return JSON.stringify(entries.map((entry) => COLUMNS.map((column) => entry[column])));
}

export function readPage(page: number): Entry[] {
  const rows = JSON.parse(readFiled(KEYS.page(page)) ?? '[]') as unknown[][];
  return rows.map(
    (row) => Object.fromEntries(COLUMNS.map((column, at) => [column, row[at]])) as Entry,
  );
}

export function filedEntry(id: string): Entry | undefined {
  const page = readPlaces(id)[id];
  return page === undefined ? undefined : readPage(page).find((entry) => entry.id === id);
}

/** How far the server's changes have been filed. Null before the first reply. */
export function readCursor(): string | null {
  return readFiled(KEYS.cursor) ?? null;
}
