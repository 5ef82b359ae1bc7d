import { sql } from 'drizzle-orm';
import type { Quota } from '@daily-wisdom/core/contracts/account';
import { ANSWERS_PER_DAY, ANSWERS_PER_MONTH } from '@daily-wisdom/core/limits';
import { batched, place } from '../../db/batched';
import type { Database } from '../../db/database';
import { Refusal } from '../../http/refusal';
import type { Member } from './account';
import { countedDay, endOfDay, lastOfMonth } from './calendar';
import { hasPremium } from './entitlement';

const countDone = batched({
  name: 'count_done',
  fields: { member: 'uuid', today: 'date' },
  query: (after) =>
    after()
      .select({ place, onDay: sql<number>`on_day`, inMonth: sql<number>`in_month` })
      .from(
        sql`asked, lateral (
          select count(*) filter (where day = today)::int as on_day, count(*)::int as in_month
          from answers
          where user_id = member and status = 'done'
            and day >= date_trunc('month', today::timestamp)::date
            and day < (date_trunc('month', today::timestamp) + interval '1 month')::date
        ) done`,
      ),
});

/** What a member has left. Only finished answers count. */
export async function quotaOf(db: Database, member: Member, now: Date): Promise<Quota> {
  const { user, entitlement } = member;
  if (!hasPremium(entitlement, now)) return { kind: 'free', left: user.freeAnswerUsed ? 0 : 1 };

  const day = countedDay(user, now);
  const done = await countDone(db, { member: user.id, today: day });
  if (!done) throw new Error('A count returned no row');
  return {
    kind: 'premium',
    day: {
      left: Math.max(0, ANSWERS_PER_DAY - done.onDay),
      resetsAt: endOfDay(user, day).toISOString(),
    },
    month: {
      left: Math.max(0, ANSWERS_PER_MONTH - done.inMonth),
      resetsAt: endOfDay(user, lastOfMonth(day)).toISOString(),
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
