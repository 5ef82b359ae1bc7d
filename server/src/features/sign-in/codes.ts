import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { signInCodes as codes } from '../../db/schema';
import { keyedDigest } from '../../digest';
import { after, HOUR_MS, MINUTE_MS } from '../../durations';
import { Refusal } from '../../http/refusal';
import type { ServerSettings } from '../../settings';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

/** Anyone can ask for a code for any address, so the address itself is not stored. */
export function emailDigestOf(settings: ServerSettings, email: string): string {
  return keyedDigest(settings.SECRET, 'email', email);
}

function digestsOf(
  settings: ServerSettings,
  email: string,
  code: string,
): { emailDigest: string; codeDigest: string } {
  return {
    emailDigest: emailDigestOf(settings, email),
    codeDigest: keyedDigest(settings.SECRET, 'code', email, code),
  };
}

const replaceCode = prepared(
  'replace_code',
  ['emailDigest', 'codeDigest', 'expiresAt', 'windowEndsAt', 'now'],
  (db, { now, emailDigest, windowEndsAt, ...code }) => {
    const fresh = { ...code, triesLeft: TRIES_PER_CODE };
    const isOver = sql`${codes.windowEndsAt} <= ${now}`;
    return db
      .insert(codes)
      .values({ ...fresh, emailDigest, sent: 1, windowEndsAt })
      .onConflictDoUpdate({
        target: codes.emailDigest,
        set: {
          ...fresh,
          sent: sql`case when ${isOver} then 1 else ${codes.sent} + 1 end`,
          windowEndsAt: sql`case when ${isOver} then excluded.window_ends_at else ${codes.windowEndsAt} end`,
        },
        setWhere: sql`${isOver} or ${codes.sent} < ${CODES_PER_HOUR}`,
      })
      .returning({ sent: codes.sent });
  },
);

/** A new code for an address, in place of its last one. */
export async function issueCode(context: Context, email: string): Promise<string> {
  const { db, settings } = context;
  const now = context.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const digests = digestsOf(settings, email, code);
  const stored = await replaceCode(db, {
    ...digests,
    now,
    expiresAt: after(now, CODE_MINUTES * MINUTE_MS),
    windowEndsAt: after(now, HOUR_MS),
  });
  if (stored.length > 0) return code;
  const [last] = await db.select().from(codes).where(eq(codes.emailDigest, digests.emailDigest));
  throw new Refusal('rate_limited', { resetsAt: last?.windowEndsAt.toISOString() });
}

/** Takes back a code that could not be mailed. Unless it was guessed at, it is not counted. */
export async function withdrawCode(context: Context, email: string, code: string): Promise<void> {
  const { emailDigest, codeDigest } = digestsOf(context.settings, email, code);
  await context.db
    .update(codes)
    .set({ triesLeft: 0, sent: sql`${codes.sent} - (${codes.triesLeft} = ${TRIES_PER_CODE})::int` })
    .where(and(eq(codes.emailDigest, emailDigest), eq(codes.codeDigest, codeDigest)));
}

/** One statement both spends a try and judges it, so guesses sent at once gain nothing. */
const tryCode = prepared('try_code', ['emailDigest', 'codeDigest', 'now'], (db, value) => {
  const isRight = sql<boolean>`${codes.codeDigest} = ${value.codeDigest}`;
  return db
    .update(codes)
    .set({
      triesLeft: sql`case when ${isRight} then 0 else ${codes.triesLeft} - 1 end`,
      sent: sql`case when ${isRight} then 0 else ${codes.sent} end`,
    })
    .where(
      and(
        eq(codes.emailDigest, value.emailDigest),
        gt(codes.triesLeft, 0),
        gt(codes.expiresAt, value.now),
      ),
    )
    .returning({ isRight });
});

export async function redeemCode(context: Context, email: string, code: string): Promise<void> {
  const digests = digestsOf(context.settings, email, code);
  const [tried] = await tryCode(context.db, { ...digests, now: context.now() });
  if (!tried?.isRight) throw new Refusal('invalid_code', { field: 'code' });
}
