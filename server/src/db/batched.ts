import DataLoader from 'dataloader';
import type { Database } from './database';

const OPTIONS = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };

/**
 * Lets all calls made in one turn of the event loop share a round trip, so the busier a server is,
 * the less each costs. `load` gives one result for each key, in order. Nothing is remembered.
 *
 * In its query, wrap each array in a select: PostgreSQL would plan afresh for each size it can see.
 */
export function batched<Key, Result>(
  load: (db: Database, keys: readonly Key[]) => Promise<Result[]>,
): (db: Database, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Database, DataLoader<Key, Result>>();
  return (db, key) => {
    const loader = loaders.get(db) ?? new DataLoader((keys) => load(db, keys), OPTIONS);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
