import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { openEmbedded, openPostgres, type OpenDatabase } from '../../src/db/database';

/** Makes an empty database beside the one that `url` names, and returns its URL. */
export async function createDatabase(url: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(url, `create database ${name}`);
  const created = new URL(url);
  created.pathname = name;
  return created.href;
}

export async function query<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/**
 * A database for one test file: on PostgreSQL if TEST_DATABASE_URL is set, else PGlite. It is
 * filled from `dump` before the migrations run.
 */
export async function openTestDatabase(dump = ''): Promise<OpenDatabase> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) {
    const client = new PGlite();
    await client.exec(dump);
    return openEmbedded(client);
  }
  const url = await createDatabase(cluster);
  await query(url, dump);
  const { close, ...connections } = await openPostgres(url);
  return {
    ...connections,
    async close() {
      await close();
      await query(cluster, `drop database ${new URL(url).pathname.slice(1)} with (force)`);
    },
  };
}
