import { randomBytes } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Session } from '@daily-wisdom/core/contracts/auth';
import type { Context } from '../../context';
import { batched, place, type After, type Call } from '../../db/batched';
import { jsonRow } from '../../db/json';
import type { Preparable } from '../../db/prepared';
import { entitlements, sessions, users } from '../../db/schema';
import { digest } from '../../digest';
import { after, DAY_MS } from '../../durations';
import { Refusal } from '../../http/refusal';
import { accountOf, type Member } from '../account/account';

const LIFE_MS = 180 * DAY_MS;
/** A session in use is renewed this often, and not on every request. */
const RENEW_EVERY_MS = 7 * DAY_MS;

export const SESSION_FIELDS = { tokenDigest: 'text', sessionEndsAt: 'timestamptz' };

/** After the `steps`, stores a session for each call whose user `isTheirs` finds, and selects them. */
export function sessionsFor(
  after: After,
  isTheirs: SQL,
  steps: Record<string, SQL> = {},
): Preparable<(Member & { place: number })[]> {
  const opened = sql`
    insert into sessions (token_digest, user_id, expires_at)
    select token_digest, users.id, session_ends_at from asked join users on ${isTheirs}`;
  return after({ ...steps, opened })
    .select({ place, user: jsonRow(users), entitlement: jsonRow(entitlements) })
    .from(sql`asked`)
    .innerJoin(users, isTheirs)
    .leftJoin(entitlements, eq(entitlements.userId, users.id));
}

/** The reply to every kind of sign-in, or null if `store` finds nobody to give the session to. */
export async function startSession(
  context: Context,
  store: (fresh: Call<keyof typeof SESSION_FIELDS>) => Promise<Member | undefined>,
): Promise<Session | null> {
  const token = randomBytes(32).toString('base64url');
  const member = await store({
    tokenDigest: digest(token),
    sessionEndsAt: after(context.now(), LIFE_MS),
  });
  return member ? { token, ...(await accountOf(context, member)) } : null;
}

const insertSession = batched({
  name: 'insert_session',
  fields: { userId: 'uuid', ...SESSION_FIELDS },
  query: (after) => sessionsFor(after, sql`users.id = asked.user_id`),
});

const deleteSession = batched({
  name: 'delete_session',
  fields: { token: 'text' },
  locks: 'token',
  query: (after) =>
    after({ ended: sql`delete from sessions using asked where token_digest = token` })
      .select({ place })
      .from(sql`asked`),
});

export async function openSession(context: Context, userId: string): Promise<Session> {
  const session = await startSession(context, (fresh) =>
    insertSession(context.db, { userId, ...fresh }),
  );
  if (!session) throw new Refusal('sign_in_failed');
  return session;
}

export async function renewSession(
  { db, now }: Context,
  tokenDigest: string,
  endsAt: Date,
): Promise<void> {
  const expiresAt = after(now(), LIFE_MS);
  if (after(endsAt, RENEW_EVERY_MS) > expiresAt) return;
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenDigest, tokenDigest));
}

export async function endSession({ db }: Context, tokenDigest: string): Promise<void> {
  await deleteSession(db, { token: tokenDigest });
}
