import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Session } from '@daily-wisdom/core/contracts/auth';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { sessions } from '../../db/schema';
import { digest } from '../../digest';
import { after, DAY_MS } from '../../durations';
import { Refusal } from '../../http/refusal';
import { accountOf, memberQuery } from '../account/account';

const LIFE_MS = 180 * DAY_MS;
/** A session in use is renewed this often, and not on every request. */
const RENEW_EVERY_MS = 7 * DAY_MS;

const insertSession = prepared(
  'insert_session',
  ['tokenDigest', 'userId', 'expiresAt'],
  (db, value) =>
    memberQuery(db.with(db.$with('opened').as(db.insert(sessions).values(value))), value.userId),
);

const deleteSession = prepared('delete_session', ['tokenDigest'], (db, { tokenDigest }) =>
  db.delete(sessions).where(eq(sessions.tokenDigest, tokenDigest)),
);

/** The reply to every kind of sign-in. */
export async function openSession(context: Context, userId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = after(context.now(), LIFE_MS);
  const [member] = await insertSession(context.db, {
    tokenDigest: digest(token),
    userId,
    expiresAt,
  });
  if (!member) throw new Refusal('sign_in_failed');
  return { token, ...(await accountOf(context, member)) };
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
  await deleteSession(db, { tokenDigest });
}
