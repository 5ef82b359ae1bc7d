import { and, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { z } from 'zod';
import { PLAN_IDS, PRODUCT_IDS, type PlanId } from '@daily-wisdom/core/contracts/billing';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { entitlements, purchases, users, type PurchaseRow } from '../../db/schema';
import { takeTurn } from '../../db/turns';
import { lockUser } from '../account/account';
import { accessEndsAt, hasPremium } from '../account/entitlement';

/** What a store has said of one purchase, once its word is verified. */
export interface StoreReport extends Omit<PurchaseRow, 'userId' | 'plan' | 'expiresAt'> {
  plan: PlanId;
  /** Null in grace, if the store no longer says when the paid period ended. */
  expiresAt: Date | null;
  /** The account id that the app gave the store when buying. */
  buyerId: string | undefined;
}

export function planOf(productId: string): PlanId | undefined {
  return PLAN_IDS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** The buyer, if that account still exists; otherwise whoever holds the same subscription. */
async function rightfulOwner(db: Database, report: StoreReport): Promise<string | undefined> {
  const { data: buyerId } = z.guid().safeParse(report.buyerId);
  const [buyer] = buyerId ? await db.select().from(users).where(eq(users.id, buyerId)) : [];
  if (buyer) return buyer.id;
  const [related] = await db
    .select()
    .from(purchases)
    .where(
      and(
        eq(purchases.store, report.store),
        or(
          eq(purchases.originalTransactionId, report.originalTransactionId),
          eq(purchases.id, report.originalTransactionId),
        ),
        isNotNull(purchases.userId),
      ),
    )
    .orderBy(desc(purchases.expiresAt))
    .limit(1);
  return related?.userId ?? undefined;
}

/** The entitlement is that of the account's purchase whose access lasts longest. */
async function refreshEntitlement(db: Database, userId: string, now: Date): Promise<void> {
  const owned = await db.select().from(purchases).where(eq(purchases.userId, userId));
  const [best] = owned
    .map(({ id: _id, ...purchase }) => ({ ...purchase, userId }))
    .sort(
      (a, b) =>
        Number(hasPremium(b, now)) - Number(hasPremium(a, now)) ||
        accessEndsAt(b).getTime() - accessEndsAt(a).getTime(),
    );
  if (!best) return;
  await db
    .insert(entitlements)
    .values(best)
    .onConflictDoUpdate({ target: entitlements.userId, set: best });
}

/**
 * Keeps the newest word on each purchase, so that repeats and disorder change nothing. A purchase
 * with no owner goes to `claimantId`, and stays with its owner for as long as that account exists.
 * Resolves to the owner.
 */
export function recordPurchase(
  { db, now }: Context,
  report: StoreReport,
  claimantId?: string,
): Promise<string | null> {
  const { buyerId: _buyerId, ...said } = report;
  const inStore = eq(purchases.store, report.store);
  return db.transaction(async (transaction) => {
    await takeTurn(transaction, `subscription ${report.store} ${report.originalTransactionId}`);
    const [known] = await transaction
      .select()
      .from(purchases)
      .where(and(inStore, eq(purchases.id, report.id)));
    const userId =
      known?.userId ?? (await rightfulOwner(transaction, report)) ?? claimantId ?? null;
    if (userId) await lockUser(transaction, userId);

    if (!known || known.eventAt <= report.eventAt) {
      const row = { ...said, expiresAt: report.expiresAt ?? known?.expiresAt ?? now(), userId };
      await transaction
        .insert(purchases)
        .values(row)
        .onConflictDoUpdate({ target: [purchases.store, purchases.id], set: row });
    }
    if (!userId) return null;
    const sameSubscription = eq(purchases.originalTransactionId, report.originalTransactionId);
    await transaction
      .update(purchases)
      .set({ userId })
      .where(and(inStore, sameSubscription, isNull(purchases.userId)));
    await refreshEntitlement(transaction, userId, now());
    return userId;
  });
}
