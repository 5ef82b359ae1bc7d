import { eq, sql } from 'drizzle-orm';
import type { Settings, User } from '@daily-wisdom/core/contracts/account';
import type { FirstSettings } from '@daily-wisdom/core/contracts/auth';
import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { DEFAULT_REMINDER_TIME } from '@daily-wisdom/core/limits';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { users, type UserRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isKnownZone, movedTo } from './calendar';

const upsertUser = prepared(
  'upsert_user',
  ['email', 'language', 'guideId', 'timezone', 'createdAt'],
  (db, value) =>
    db
      .insert(users)
      .values({ ...value, reminderTime: DEFAULT_REMINDER_TIME })
      // Changes nothing, but returns the existing row even to the loser of a race.
      .onConflictDoUpdate({ target: users.email, set: { role: sql`${users.role}` } })
      .returning({ id: users.id }),
);

/** The id of the account with this verified address. Without one, or with null, a new account's. */
export async function findOrCreateUser(
  db: Database,
  email: string | null,
  { language = 'en', guideId = GUIDE_IDS[0], timezone = 'UTC' }: FirstSettings,
  now: Date,
): Promise<string> {
  const [user] = await upsertUser(db, {
    email,
    language,
    guideId,
    // A zone that this server has not heard of must not keep anyone from signing in.
    timezone: isKnownZone(timezone) ? timezone : 'UTC',
    createdAt: now,
  });
  if (!user) throw new Error('An upsert returned no row');
  return user.id;
}

const KEEP_ALL = {
  language: null,
  guideId: null,
  reminderOn: null,
  reminderTime: null,
  timezone: null,
  heldDay: null,
  heldUntil: null,
};
const CHANGEABLE = Object.keys(KEEP_ALL) as (keyof typeof KEEP_ALL)[];

const updateUser = prepared('update_user', ['id', ...CHANGEABLE], (db, value) =>
  db
    .update(users)
    .set(
      Object.fromEntries(
        CHANGEABLE.map((name) => [name, sql`coalesce(${value[name]}, ${users[name]})`]),
      ),
    )
    .where(eq(users.id, value.id))
    .returning(),
);

export async function changeSettings(
  context: Context,
  user: UserRow,
  { timezone = user.timezone, ...others }: Partial<Settings>,
): Promise<UserRow> {
  if (!isKnownZone(timezone)) throw new Refusal('invalid_request', { field: 'timezone' });
  const calendar = timezone === user.timezone ? {} : movedTo(timezone, user, context.now());
  const [changed] = await updateUser(context.db, {
    id: user.id,
    ...KEEP_ALL,
    ...others,
    ...calendar,
  });
  if (!changed) throw new Refusal('unauthorized');
  return changed;
}

/** False when no account has the address. */
export async function setRoleByEmail(
  db: Database,
  email: string,
  role: User['role'],
): Promise<boolean> {
  const changed = await db.update(users).set({ role }).where(eq(users.email, email)).returning();
  return changed.length > 0;
}
