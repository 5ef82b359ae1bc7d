import { randomInt } from 'node:crypto';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { batched, batchNow, place } from '../../db/batched';
import { signInCodes as codes } from '../../db/schema';
import { keyedDigest } from '../../digest';
import { Refusal } from '../../http/refusal';
import type { ServerSettings } from '../../settings';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

/** Anyone can ask for a code for any address, so the address itself is not stored. */
export function emailDigestOf(settings: ServerSettings, email: string): string {
  return keyedDigest(settings.SECRET, 'email', email);
}

export function digestsOf(
  settings: ServerSettings,
  email: string,
  code: string,
): { emailDigest: string; codeDigest: string } {
  return {
    emailDigest: emailDigestOf(settings, email),
    codeDigest: keyedDigest(settings.SECRET, 'code', email, code),
  };
}

export const CODE_FIELDS = { emailDigest: 'text', codeDigest: 'text', now: 'timestamptz' };

const replaceCode = batched({
  name: 'replace_code',
  fields: CODE_FIELDS,
  locks: 'emailDigest',
  query(after) {
    const isOver = sql`stored.window_ends_at <= ${batchNow}`;
    const issued = sql`
      insert into ${codes} as stored (email_digest, code_digest, tries_left, sent, expires_at, window_ends_at)
      select email_digest, code_digest, ${TRIES_PER_CODE}, 1,
        now + make_interval(mins => ${CODE_MINUTES}), now + interval '1 hour' from asked
      on conflict (email_digest) do update set
        code_digest = excluded.code_digest, tries_left = excluded.tries_left, expires_at = excluded.expires_at,
        sent = case when ${isOver} then 1 else stored.sent + 1 end,
        window_ends_at = case when ${isOver} then excluded.window_ends_at else stored.window_ends_at end
      where ${isOver} or stored.sent < ${CODES_PER_HOUR}
      returning email_digest`;
    return after({ issued })
      .select({ place })
      .from(sql`asked join issued using (email_digest)`);
  },
});

/** A new code for an address, in place of its last one. */
export async function issueCode(context: Context, email: string): Promise<string> {
  const { db, settings } = context;
  const now = context.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const digests = digestsOf(settings, email, code);
  if (await replaceCode(db, { now, ...digests })) return code;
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

const isRight = sql`stored.code_digest = asked.code_digest`;

/** A step that both spends a try and judges it, so guesses sent at once gain nothing. */
export const tryCodes: SQL = sql`
  update ${codes} stored set
    tries_left = case when ${isRight} then 0 else tries_left - 1 end,
    sent = case when ${isRight} then 0 else sent end
  from asked where stored.email_digest = asked.email_digest and tries_left > 0 and expires_at > now
  returning asked.*, ${isRight} as is_right`;
