import { observable, type Observable } from '@legendapp/state';
import type { MMKV } from 'react-native-mmkv';
import { openStorage } from './vault';

/** The stored format. A change that old data does not fit raises it and migrates in `openStore`. */
const FORMAT = 1;

export function openStore(id: string): MMKV {
  const store = openStorage(id);
  if (!store.contains('format')) store.set('format', FORMAT);
  return store;
}

export const deviceStore = openStore('device');

/** A topic's stored fields over its defaults, so that a field added later needs no migration. */
export function readTopic<T extends object>(store: MMKV, name: string, defaults: () => T): T {
  return { ...defaults(), ...(JSON.parse(store.getString(name) ?? '{}') as Partial<T>) };
}

/** An observable that is loaded at once, and written before each change returns. */
export function persistedTopic<T extends object>(
  store: () => MMKV,
  name: string,
  defaults: () => T,
): Observable<T> {
  const topic$ = observable<object>(readTopic(store(), name, defaults));
  topic$.onChange(({ value }) => store().set(name, JSON.stringify(value)));
  return topic$ as unknown as Observable<T>;
}
