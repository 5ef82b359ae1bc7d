import { eq, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Settings, User } from '@daily-wisdom/core/contracts/account';
import type { FirstSettings } from '@daily-wisdom/core/contracts/auth';
import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { DEFAULT_REMINDER_TIME } from '@daily-wisdom/core/limits';
import type { Context } from '../../context';
import { batched, place, type Call } from '../../db/batched';
import type { Database } from '../../db/database';
import { jsonRow } from '../../db/json';
import { users, type UserRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isKnownZone, movedTo } from './calendar';

export const NEWCOMER_FIELDS = {
  email: 'text',
  language: 'text',
  guideId: 'text',
  timezone: 'text',
  now: 'timestamptz',
};

/** What an account starts with, if it turns out to be new. */
export function newcomer(
  email: string | null,
  { language = 'en', guideId = GUIDE_IDS[0], timezone = 'UTC' }: FirstSettings,
  now: Date,
): Call<keyof typeof NEWCOMER_FIELDS> {
  // A zone that this server has not heard of must not keep anyone from signing in.
  return { email, language, guideId, timezone: isKnownZone(timezone) ? timezone : 'UTC', now };
}

/** The update changes nothing, but returns the existing row even to the loser of a race. */
export function upsertUsers(newcomers: SQL): SQL {
  return sql`
    insert into users (email, language, guide_id, timezone, created_at, reminder_time)
    select email, language, guide_id, timezone, now, ${DEFAULT_REMINDER_TIME} from ${newcomers}
    on conflict (email) do update set role = users.role returning *`;
}

const upsertUser = batched({
  name: 'upsert_user',
  fields: NEWCOMER_FIELDS,
  locks: 'email',
  query: (after) =>
    after({ found: upsertUsers(sql`asked`) })
      .select({ place, id: sql<string>`id` })
      .from(sql`asked join found on found.email is not distinct from asked.email`),
});

/** The id of the account with this verified address. Without one, or with null, a new account's. */
export async function findOrCreateUser(
  db: Database,
  email: string | null,
  firstSettings: FirstSettings,
  now: Date,
): Promise<string> {
  const user = await upsertUser(db, newcomer(email, firstSettings, now));
  if (!user) throw new Error('An upsert returned no row');
  return user.id;
}

const CHANGEABLE = {
  language: 'text',
  guideId: 'text',
  reminderOn: 'boolean',
  reminderTime: 'text',
  timezone: 'text',
  heldDay: 'date',
  heldUntil: 'timestamptz',
};

/** A field that a call leaves out keeps its value. */
const updateUser = batched<string, { place: number; user: UserRow }>({
  name: 'update_user',
  fields: { userId: 'uuid', ...CHANGEABLE },
  locks: 'userId',
  query(after) {
    const changes = Object.keys(CHANGEABLE)
      .map(toSnakeCase)
      .map((column) => `${column} = coalesce(asked.${column}, users.${column})`);
    return after({
      users: sql`update users set ${sql.raw(changes.join())} from asked where id = user_id returning users.*`,
    })
      .select({ place, user: jsonRow(users) })
      .from(sql`asked`)
      .innerJoin(users, eq(users.id, sql`user_id`));
  },
});

export async function changeSettings(
  context: Context,
  user: UserRow,
  { timezone = user.timezone, ...others }: Partial<Settings>,
): Promise<UserRow> {
  if (!isKnownZone(timezone)) throw new Refusal('invalid_request', { field: 'timezone' });
  const calendar = timezone === user.timezone ? {} : movedTo(timezone, user, context.now());
  const changed = await updateUser(context.db, { userId: user.id, ...others, ...calendar });
  if (!changed) throw new Refusal('unauthorized');
  return changed.user;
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
