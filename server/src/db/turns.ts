import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Makes transactions on one subject run one by one, on any server, before it has a row to lock. */
export async function takeTurn(transaction: Database, subject: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
}
