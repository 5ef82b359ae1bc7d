import { sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';

export interface Preparable<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

/**
 * A query that is built and planned once. Drizzle takes longer to build a query than PostgreSQL
 * takes to run it, so every frequent one is declared this way. `build` gets a placeholder for
 * each of the named values, and the result is called with the values themselves.
 */
export function prepared<const Name extends string, Result>(
  name: string,
  valueNames: readonly Name[],
  build: (db: Database, value: Record<Name, SQL>) => Preparable<Result>,
): (db: Database, values: Record<Name, unknown>) => Promise<Result> {
  const placeholders = Object.fromEntries(
    valueNames.map((valueName) => [valueName, sql`${sql.placeholder(valueName)}`]),
  ) as Record<Name, SQL>;
  const queries = new WeakMap<Database, ReturnType<Preparable<Result>['prepare']>>();
  return (db, values) => {
    const query = queries.get(db) ?? build(db, placeholders).prepare(name);
    queries.set(db, query);
    return query.execute(values);
  };
}
