import { randomUUID } from 'node:crypto';
import { and, desc, eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { answers, users, type AnswerRow } from '../../db/schema';
import { after } from '../../durations';
import type { Refusal } from '../../http/refusal';
import { loadMember, lockUser } from '../account/account';
import { countedDay } from '../account/calendar';
import { quotaOf, quotaRefusal } from '../account/quota';

/**
 * A pending row holds one answer of the quota for as long as its lease is renewed. When a server
 * dies in mid-answer, the renewals stop and the quota is free again within this time.
 */
const LEASE_MS = 6000;
const RENEW_EVERY_MS = 1500;
const RECENT_ANSWERS = 10;

export interface Reservation {
  userId: string;
  id: string;
  attempt: string;
  usesFreeAnswer: boolean;
  recentPassageIds: string[];
}

function heldBy({ userId, id, attempt }: Reservation): SQL | undefined {
  return and(
    eq(answers.userId, userId),
    eq(answers.id, id),
    eq(answers.attempt, attempt),
    eq(answers.status, 'pending'),
  );
}

/** Reserves one answer of the quota, unless another request has this id in hand or finished it. */
export function reserve(
  context: Context,
  userId: string,
  id: string,
): Promise<Reservation | Refusal | 'taken'> {
  return context.db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const member = await loadMember(transaction, userId);
    const now = context.now();
    const own = eq(answers.userId, userId);
    const pending = and(own, eq(answers.status, 'pending'));
    await transaction
      .update(answers)
      .set({ status: 'failed' })
      .where(and(pending, lte(answers.leaseEndsAt, now)));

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
      attempt: randomUUID(),
      leaseEndsAt: after(now, LEASE_MS),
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
      attempt: claim.attempt,
      usesFreeAnswer: quota.kind === 'free',
      recentPassageIds: recent.flatMap(({ passageId }) => passageId ?? []),
    };
  });
}

/** Keeps a reservation alive while `work` runs. */
export async function holding<T>(
  { db, now }: Context,
  reservation: Reservation,
  work: () => Promise<T>,
): Promise<T> {
  const renewal = setInterval(() => {
    db.update(answers)
      .set({ leaseEndsAt: after(now(), LEASE_MS) })
      .where(heldBy(reservation))
      // The next renewal may get through; if none does, `settle` reports it.
      .catch(() => undefined);
  }, RENEW_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
  }
}

/** Records how the attempt ended. Undefined if its lease ran out and the quota went elsewhere. */
export function settle(
  { db }: Context,
  reservation: Reservation,
  outcome: Partial<AnswerRow> & Pick<AnswerRow, 'status'>,
): Promise<AnswerRow | undefined> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, reservation.userId);
    const [row] = await transaction
      .update(answers)
      .set(outcome)
      .where(heldBy(reservation))
      .returning();
    if (row?.status === 'done' && reservation.usesFreeAnswer) {
      await transaction.update(users).set({ freeAnswerUsed: true }).where(eq(users.id, row.userId));
    }
    return row;
  });
}
