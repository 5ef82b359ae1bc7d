import { sql, type SQL } from 'drizzle-orm';

/** The rows of a select as one JSON value, which the driver reads far faster than many rows. */
export function jsonRows<Row>(select: SQL): SQL<Row[]> {
  return sql`(select coalesce(json_agg(shown), '[]') from (${select}) shown)`;
}

/** A timestamp as `toISOString` would write it. */
export function isoMoment(column: SQL): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
