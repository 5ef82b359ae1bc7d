import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { causeOf } from '../cause';
import type { Database } from './database';
import { prepared, type Preparable } from './prepared';

/** Larger batches make all requests move as one, so that this process and PostgreSQL take turns idling. */
const BATCH_SIZE = 8;
const OPTIONS = { cache: false, maxBatchSize: BATCH_SIZE, batchScheduleFn: setImmediate };
/** SQL states that one call can bring on all (bad data, a constraint, a deadlock), writing nothing. */
const ONE_CALLS_FAULT = /^(22|23|40)/;

/** Every batched statement selects this, to say which call a row answers. */
export const place: SQL<number> = sql`asked.place::int`;
/** One moment for the whole batch, from its field `now`, where a call's own row is out of reach. */
export const batchNow: SQL = sql`(select max(now) from asked)`;

export type Call<Field extends string> = Record<Field, unknown>;

/**
 * Starts a select after some named steps. All can read `asked`, which has a row for each call. A step
 * that is named after a table stands for it from there on, with the rows as it left them.
 */
export type After = (steps?: Record<string, SQL>) => Pick<Database, 'select'>;

interface Batch<Field extends string, Row> {
  name: string;
  /** The SQL type of each field of a call. */
  fields: Record<Field, string>;
  /**
   * For a write, the field that says which row it locks. A statement can change a row only once, so
   * calls that agree in it go apart, and all go in its order, so that batches do not deadlock.
   */
  locks?: NoInfer<Field>;
  query(after: After): Preparable<Row[]>;
}

/** Lets the calls made in one turn of the event loop share a `load`. Nothing is remembered. */
export function together<Key, Result>(
  load: (db: Database, keys: readonly Key[]) => Promise<(Result | Error)[]>,
): (db: Database, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Database, DataLoader<Key, Result>>();
  return (db, key) => {
    const loader = loaders.get(db) ?? new DataLoader((keys) => load(db, keys), OPTIONS);
    loaders.set(db, loader);
    return loader.load(key);
  };
}

/** The last condition is always true. It makes the planner expect one row, and so use indexes. */
function askedRows(fields: Record<string, string>, calls: SQL): SQL {
  const types = Object.entries(fields).map(([field, type]) => `"${field}" ${type}`);
  const columns = Object.keys(fields).map(toSnakeCase);
  return sql`
    select * from rows from (json_to_recordset((select ${calls}::json)) as (${sql.raw(types.join())}))
    with ordinality as calls (${sql.raw(columns.join())}, place) where sign(place) = 1`;
}

/** Groups in each of which no two calls lock the same row, as positions in `subjects`. */
function apart(subjects: string[]): number[][] {
  const groups: number[][] = [];
  const counts = new Map<string, number>();
  const sorted = [...subjects.entries()].sort(([, a], [, b]) => Number(a > b) - Number(a < b));
  for (const [position, subject] of sorted) {
    const earlier = counts.get(subject) ?? 0;
    counts.set(subject, earlier + 1);
    (groups[earlier] ??= []).push(position);
  }
  return groups;
}

/**
 * A statement that serves many calls in one round trip and one commit, so the busier a server is,
 * the less each costs. A call gets its own row, if there is one, and never another call's error.
 */
export function batched<Field extends string, Row extends { place: number }>({
  name,
  fields,
  locks,
  query,
}: Batch<Field, Row>): (db: Database, call: Call<Field>) => Promise<Row | undefined> {
  const execute = prepared(name, ['calls'], (db, { calls }) =>
    query((steps) => {
      const named = Object.entries({ asked: askedRows(fields, calls), ...steps });
      return db.with(...named.map(([step, body]) => db.$with(step, {}).as(body)));
    }),
  );

  return together(async (db, calls: readonly Call<Field>[]) => {
    const results = new Array<Row | Error | undefined>(calls.length).fill(undefined);
    async function run(group: number[]): Promise<void> {
      try {
        const rows = await execute(db, { calls: JSON.stringify(group.map((at) => calls[at])) });
        for (const row of rows) results[group[row.place - 1] ?? -1] = row;
      } catch (error) {
        if (group.length > 1 && ONE_CALLS_FAULT.test(causeOf(error as Error).code ?? '')) {
          for (const at of group) await run([at]);
        } else for (const at of group) results[at] = error as Error;
      }
    }
    const groups = locks ? apart(calls.map((call) => String(call[locks]))) : [[...calls.keys()]];
    await Promise.all(groups.map(run));
    return results;
  });
}
