import { and, lt } from 'drizzle-orm';
import type { Database } from './database';
import { requestCounts, sessions, signInCodes, usedNonces } from './schema';

/** Removes rows whose time has passed. No rule depends on it: each checks the time itself. */
export async function sweepExpired(db: Database, now: Date): Promise<void> {
  await db.delete(requestCounts).where(lt(requestCounts.windowEndsAt, now));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(usedNonces).where(lt(usedNonces.expiresAt, now));
  await db
    .delete(signInCodes)
    .where(and(lt(signInCodes.windowEndsAt, now), lt(signInCodes.expiresAt, now)));
}
