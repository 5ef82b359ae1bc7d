import { eq } from 'drizzle-orm';
import type { Account } from '@daily-wisdom/core/contracts/account';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { entitlements, users, type EntitlementRow, type UserRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { currentEntitlement } from './entitlement';
import { quotaOf } from './quota';

export interface Member {
  user: UserRow;
  entitlement: EntitlementRow | null;
}

const selectMember = prepared('select_member', ['userId'], (db, { userId }) =>
  db
    .select({ user: users, entitlement: entitlements })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(eq(users.id, userId)),
);

/** A member as they are now, for use after a change. */
export async function loadMember(db: Database, userId: string): Promise<Member> {
  const [member] = await selectMember(db, { userId });
  if (!member) throw new Refusal('unauthorized');
  return member;
}

/** Makes a transaction wait its turn among all that change this member's data, on any server. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

export async function accountOf(context: Context, member: Member): Promise<Account> {
  const now = context.now();
  const { user } = member;
  return {
    // The reply's schema leaves out the columns that are not the app's business.
    user: { ...user, createdAt: user.createdAt.toISOString() },
    entitlement: currentEntitlement(member.entitlement, now),
    quota: await quotaOf(context.db, member, now),
  };
}
