import { sql } from 'drizzle-orm';
import type { FirstSettings, Session } from '@daily-wisdom/core/contracts/auth';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { Refusal } from '../../http/refusal';
import { NEWCOMER_FIELDS, newcomer, upsertUsers } from '../account/users';
import { CODE_FIELDS, digestsOf, tryCodes } from './codes';
import { SESSION_FIELDS, sessionsFor, startSession } from './sessions';

/** One statement, so that a code is never used up without giving a session. */
const redeem = batched({
  name: 'redeem_code',
  fields: { ...CODE_FIELDS, ...NEWCOMER_FIELDS, ...SESSION_FIELDS },
  locks: 'emailDigest',
  query: (after) =>
    sessionsFor(after, sql`users.email = asked.email`, {
      tried: tryCodes,
      users: upsertUsers(sql`tried where is_right`),
    }),
});

export async function signInByCode(
  context: Context,
  { email, code, ...firstSettings }: FirstSettings & { email: string; code: string },
): Promise<Session> {
  const digests = digestsOf(context.settings, email, code);
  const person = newcomer(email, firstSettings, context.now());
  const session = await startSession(context, (fresh) =>
    redeem(context.db, Object.assign(person, digests, fresh)),
  );
  if (!session) throw new Refusal('invalid_code', { field: 'code' });
  return session;
}
