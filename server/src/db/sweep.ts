import { and, inArray, isNull, lt } from 'drizzle-orm';
import { after, DAY_MS } from '../durations';
import type { Database } from './database';
import { purchases, requestCounts, sessions, signInCodes, usedNonces } from './schema';

/** Longer than any plan, so that a refund is remembered for as long as its period would have run. */
const KEEP_UNOWNED_MS = 400 * DAY_MS;

/** Removes rows whose time has passed. No rule depends on it: each checks the time itself. */
export async function sweepExpired(db: Database, now: Date): Promise<void> {
  // Requests lock many counts at once, so waiting for one of them could deadlock.
  const idleClients = db
    .select({ clientDigest: requestCounts.clientDigest })
    .from(requestCounts)
    .where(lt(requestCounts.windowEndsAt, now))
    .for('update', { skipLocked: true });
  await db.delete(requestCounts).where(inArray(requestCounts.clientDigest, idleClients));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(usedNonces).where(lt(usedNonces.expiresAt, now));
  await db
    .delete(purchases)
    .where(and(isNull(purchases.userId), lt(purchases.expiresAt, after(now, -KEEP_UNOWNED_MS))));
  await db
    .delete(signInCodes)
    .where(and(lt(signInCodes.windowEndsAt, now), lt(signInCodes.expiresAt, now)));
}
