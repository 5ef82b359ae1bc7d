import { and, between, eq, sql } from 'drizzle-orm';
import type { Quota } from '@daily-wisdom/core/contracts/account';
import { ANSWERS_PER_DAY, ANSWERS_PER_MONTH } from '@daily-wisdom/core/limits';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { answers } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import type { Member } from './account';
import { countedDay, endOfDay, monthOf } from './calendar';
import { hasPremium } from './entitlement';

const countDone = prepared('count_done', ['userId', 'day', 'first', 'last'], (db, value) =>
  db
    .select({
      onDay: sql<number>`count(*) filter (where ${answers.day} = ${value.day})::int`,
      inMonth: sql<number>`count(*)::int`,
    })
    .from(answers)
    .where(
      and(
        eq(answers.userId, value.userId),
        between(answers.day, value.first, value.last),
        eq(answers.status, 'done'),
      ),
    ),
);

/** What a member has left. Only finished answers count. */
export async function quotaOf(db: Database, member: Member, now: Date): Promise<Quota> {
  const { user, entitlement } = member;
  if (!hasPremium(entitlement, now)) return { kind: 'free', left: user.freeAnswerUsed ? 0 : 1 };

  const day = countedDay(user, now);
  const month = monthOf(day);
  const [done] = await countDone(db, { userId: user.id, day, ...month });
  return {
    kind: 'premium',
    day: {
      left: Math.max(0, ANSWERS_PER_DAY - (done?.onDay ?? 0)),
      resetsAt: endOfDay(user, day).toISOString(),
    },
    month: {
      left: Math.max(0, ANSWERS_PER_MONTH - (done?.inMonth ?? 0)),
      resetsAt: endOfDay(user, month.last).toISOString(),
    },
  };
}

/** Why one more answer cannot start while `reserved` others are being written, if it cannot. */
export function quotaRefusal(quota: Quota, reserved: number): Refusal | null {
  if (quota.kind === 'free') return quota.left > reserved ? null : new Refusal('premium_required');
  // When both caps are reached, the month's is the one that lifts last.
  const { month, day } = quota;
  if (month.left <= reserved) return new Refusal('monthly_limit', { resetsAt: month.resetsAt });
  return day.left > reserved ? null : new Refusal('daily_limit', { resetsAt: day.resetsAt });
}
