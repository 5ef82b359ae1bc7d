import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from './database';

function lockKey(subject: string | SQLWrapper): SQL {
  return sql`hashtextextended(${subject}::text, 0)`;
}

/** Makes transactions on one subject run one by one, on any server, before it has a row to lock. */
export async function takeTurn(transaction: Database, subject: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${lockKey(subject)})`);
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Lets work that would queue for one lock in the database wait here, where it holds no connection. */
export function inLine<T>(subject: string, work: () => Promise<T>): Promise<T> {
  const mine = (lastInLine.get(subject) ?? Promise.resolve()).then(work, work);
  lastInLine.set(subject, mine);
  return mine.finally(() => {
    if (lastInLine.get(subject) === mine) lastInLine.delete(subject);
  });
}

/**
 * Shows every server that this process is at work on a subject. PostgreSQL keeps the sign up however
 * little time the process gets, and takes it down when the process dies.
 */
export async function attending<T>(
  lasting: Database,
  subject: string,
  work: () => Promise<T>,
): Promise<T> {
  await lasting.execute(sql`select pg_advisory_lock(${lockKey(subject)})`);
  try {
    return await work();
  } finally {
    // This fails only with its connection, and the lock goes with that.
    await lasting.execute(sql`select pg_advisory_unlock(${lockKey(subject)})`).catch(() => null);
  }
}

export function isAttended(subject: SQLWrapper): SQL {
  return sql`exists (select from pg_locks where locktype = 'advisory'
    and (classid::bigint << 32 | objid::bigint) = ${lockKey(subject)})`;
}
