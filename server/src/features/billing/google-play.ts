import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { PRODUCT_IDS } from '@daily-wisdom/core/contracts/billing';
import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { idTokenReader } from '../../vendors/id-tokens';
import { playApi, type PlaySetup, type PlaySubscription } from './play-api';
import { planOf, recordPurchase, type StoreReport } from './purchases';

export const PLAY_NOTICE_PATH = '/billing/google';

/** Any other state is a purchase that has not been paid for yet. */
const STATUS: Record<string, StoreReport['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // It will not renew, but the period is paid for.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

const concernSchema = z.object({ purchaseToken: z.string() }).optional();
const noticeSchema = z.object({
  subscriptionNotification: concernSchema,
  voidedPurchaseNotification: concernSchema,
});

/** The purchase that a notice is about. Google's test notices are about none. */
function purchaseTokenIn(data: string): string | undefined {
  try {
    const notice = noticeSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
    return (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    // Pub/Sub would send a refused message again for days.
    return undefined;
  }
}

function reportOf(id: string, subscription: PlaySubscription, eventAt: Date): StoreReport | null {
  const status = STATUS[subscription.subscriptionState];
  const [item] = subscription.lineItems
    .flatMap(({ productId, expiryTime }) => {
      const plan = planOf(productId);
      return plan && expiryTime ? [{ plan, expiryTime }] : [];
    })
    .sort((a, b) => b.expiryTime.getTime() - a.expiryTime.getTime());
  if (!status || !item) return null;
  const buyer =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    store: 'google',
    id,
    originalTransactionId: subscription.linkedPurchaseToken ?? id,
    buyerId: buyer?.obfuscatedExternalAccountId,
    plan: item.plan,
    status,
    // In grace, Google moves the expiry to the end of grace.
    expiresAt: status === 'grace' ? null : item.expiryTime,
    graceEndsAt: status === 'grace' ? item.expiryTime : null,
    eventAt,
  };
}

interface GooglePlay {
  /** Resolves to the account that owns the purchase. */
  redeem(purchaseToken: string, claimantId: string, log: FastifyBaseLogger): Promise<string | null>;
  hear(authorization: string | undefined, data: string): Promise<void>;
}

interface Recorded {
  report: StoreReport;
  subscription: PlaySubscription;
  ownerId: string | null;
}

export function googlePlay(context: Context, setup: PlaySetup): GooglePlay {
  const play = playApi(context, setup);
  const readToken = idTokenReader(context, 'google');

  /** Asks Google how a purchase stands, and records that. Null if it is no purchase of Premium. */
  async function record(token: string, claimantId?: string): Promise<Recorded | null> {
    // Taken before asking, so that a slow reply cannot overwrite a later one.
    const askedAt = context.now();
    const subscription = await play.subscription(token);
    const report = subscription && reportOf(token, subscription, askedAt);
    if (!report) return null;
    return { report, subscription, ownerId: await recordPurchase(context, report, claimantId) };
  }

  async function followUp({ report, subscription, ownerId }: Recorded): Promise<void> {
    // A change of plan ends the purchase before it, which may get no notice of its own.
    if (subscription.linkedPurchaseToken) await record(subscription.linkedPurchaseToken);
    // Google refunds what is not acknowledged in three days, which is right if no one received it.
    const awaited = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    if (awaited && ownerId && report.status !== 'expired') {
      await play.acknowledge(PRODUCT_IDS[report.plan], report.id);
    }
  }

  return {
    redeem: async (purchaseToken, claimantId, log) => {
      const recorded = await record(purchaseToken, claimantId);
      if (!recorded) throw new Refusal('purchase_invalid');
      // Premium is granted by now. Google's notice, which may be racing this call, tries again.
      await followUp(recorded).catch((err) =>
        log.warn({ err }, 'a purchase is not acknowledged yet'),
      );
      return recorded.ownerId;
    },

    hear: async (authorization, data) => {
      const pushToken = authorization?.replace(/^bearer\s+/i, '') ?? '';
      const sender = await readToken(pushToken, setup.PUBLIC_URL + PLAY_NOTICE_PATH);
      if (!sender?.email_verified || sender.email !== setup.PLAY_PUSH_ACCOUNT) {
        throw new Refusal('unauthorized');
      }
      const purchaseToken = purchaseTokenIn(data);
      const recorded = purchaseToken && (await record(purchaseToken));
      if (recorded) await followUp(recorded);
    },
  };
}
