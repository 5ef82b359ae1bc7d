import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** The rows of a select as one JSON value, which the driver reads far faster than many rows. */
export function jsonRows<Row>(select: SQL): SQL<Row[]> {
  return sql`(select coalesce(json_agg(shown), '[]') from (${select}) shown)`;
}

/** A table's row as one JSON value, for the same reason. An outer join that finds none gives null. */
export function jsonRow<T extends Table>(table: T): SQL<T['$inferSelect']> {
  const columns = Object.entries(getTableColumns(table));
  const values = sql.join(
    columns.map(([, column]) => sql`${table}.${sql.identifier(toSnakeCase(column.name))}`),
    sql`, `,
  );
  return sql`json_build_array(${values})`.mapWith((stored: unknown[]) => {
    if (stored.every((value) => value === null)) return null;
    const row: Record<string, unknown> = {};
    for (const [index, [key, column]] of columns.entries()) {
      row[key] = stored[index] === null ? null : column.mapFromDriverValue(stored[index]);
    }
    return row;
  }) as SQL<T['$inferSelect']>;
}

/** A timestamp as `toISOString` would write it. */
export function isoMoment(column: SQL): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
