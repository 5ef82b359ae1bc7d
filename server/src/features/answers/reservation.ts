import { and, desc, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { answers, users, type AnswerRow } from '../../db/schema';
import { inLine, isAttended } from '../../db/turns';
import { after, MINUTE_MS } from '../../durations';
import type { Refusal } from '../../http/refusal';
import { loadMember, lockUser } from '../account/account';
import { countedDay } from '../account/calendar';
import { quotaOf, quotaRefusal } from '../account/quota';

/** Past the time limit by this much, an attempt is given up though its process seems to be there. */
const PATIENCE_MS = MINUTE_MS;
const SETTLE_TRIES = 3;
const RECENT_ANSWERS = 10;

interface Attempt {
  userId: string;
  id: string;
  attempt: string;
}

export interface Reservation extends Attempt {
  usesFreeAnswer: boolean;
  recentPassageIds: string[];
}

/**
 * A pending row holds one answer of the quota while a process attends to its attempt. The lease is
 * for a machine that vanishes without closing its connection.
 */
export function isBeingWritten(now: Date): SQL<boolean> {
  return sql`(${answers.status} = 'pending' and ${answers.leaseEndsAt} > ${now} and ${isAttended(answers.attempt)})`;
}

/** A transaction that has a member's quota to itself. */
function withQuota<T>(
  db: Database,
  userId: string,
  work: (transaction: Database) => Promise<T>,
): Promise<T> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    return work(transaction);
  });
}

/** Reserves one answer of the quota, unless another request has this id in hand or finished it. */
export function reserve(
  context: Context,
  attempt: Attempt,
): Promise<Reservation | Refusal | 'taken'> {
  return inLine(attempt.userId, () => claimQuota(context, attempt));
}

function claimQuota(
  context: Context,
  { userId, id, attempt }: Attempt,
): ReturnType<typeof reserve> {
  return withQuota(context.db, userId, async (transaction) => {
    const member = await loadMember(transaction, userId);
    const now = context.now();
    const own = eq(answers.userId, userId);
    const pending = and(own, eq(answers.status, 'pending'));
    await transaction
      .update(answers)
      .set({ status: 'failed' })
      .where(and(pending, not(isBeingWritten(now))));

    const [earlier] = await transaction
      .select({ status: answers.status })
      .from(answers)
      .where(and(own, eq(answers.id, id)));
    if (earlier && earlier.status !== 'failed') return 'taken';

    const quota = await quotaOf(transaction, member, now);
    const refusal = quotaRefusal(quota, await transaction.$count(answers, pending));
    if (refusal) return refusal;

    const claim = {
      status: 'pending' as const,
      day: countedDay(member.user, now),
      attempt,
      leaseEndsAt: after(now, context.sage.status().timeLimitMs + PATIENCE_MS),
      createdAt: now,
    };
    await transaction
      .insert(answers)
      .values({ userId, id, ...claim })
      .onConflictDoUpdate({ target: [answers.userId, answers.id], set: claim });
    const recent = await transaction
      .select({ passageId: answers.passageId })
      .from(answers)
      .where(and(own, eq(answers.status, 'done')))
      .orderBy(desc(answers.day), desc(answers.createdAt))
      .limit(RECENT_ANSWERS);
    return {
      userId,
      id,
      attempt,
      usesFreeAnswer: quota.kind === 'free',
      recentPassageIds: recent.flatMap(({ passageId }) => passageId ?? []),
    };
  });
}

/**
 * Records how the attempt ended. Undefined if it was given up and the quota went elsewhere. An
 * answer is costly to write, so a database that is slow to take it is asked again.
 */
export async function settle(
  context: Context,
  reservation: Reservation,
  outcome: Partial<AnswerRow> & Pick<AnswerRow, 'status'>,
  triesLeft = SETTLE_TRIES,
): Promise<AnswerRow | undefined> {
  const { userId, id, attempt } = reservation;
  const own = and(eq(answers.userId, userId), eq(answers.id, id), eq(answers.attempt, attempt));
  try {
    return await withQuota(context.db, userId, async (transaction) => {
      const [row] = await transaction
        .update(answers)
        .set(outcome)
        .where(and(own, ne(answers.status, 'failed')))
        .returning();
      if (row?.status === 'done' && reservation.usesFreeAnswer) {
        await transaction.update(users).set({ freeAnswerUsed: true }).where(eq(users.id, userId));
      }
      return row;
    });
  } catch (error) {
    if (triesLeft === 1) throw error;
    return settle(context, reservation, outcome, triesLeft - 1);
  }
}
