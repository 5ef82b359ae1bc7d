import { z } from 'zod';
import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import type { VendorSettings } from '../../vendors/settings';
import { readSigned } from './apple-signature';
import { planOf, recordPurchase, type StoreReport } from './purchases';

const ACTIVE = 1;
const IN_GRACE = 4;
/** A transaction from a phone knows nothing of grace or of a later refund: any notice outranks it. */
const BEFORE_ANY_NOTICE = new Date(0);

const momentSchema = z.number().transform((milliseconds) => new Date(milliseconds));
const signedSchema = z.object({ signedDate: momentSchema });
/** App Review buys in Sandbox. Xcode and LocalTesting are signed by no one. */
const environmentSchema = z.enum(['Production', 'Sandbox']);

const transactionSchema = signedSchema.extend({
  environment: environmentSchema,
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  expiresDate: momentSchema.optional(),
  revocationDate: momentSchema.optional(),
  isUpgraded: z.boolean().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalSchema = signedSchema.extend({ gracePeriodExpiresDate: momentSchema.optional() });

const noticeSchema = signedSchema.extend({
  data: z
    .object({
      status: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

interface Standing {
  status: StoreReport['status'];
  graceEndsAt: Date | null;
  eventAt: Date;
}

function isWithdrawn({ revocationDate, isUpgraded }: Transaction): boolean {
  return revocationDate !== undefined || isUpgraded === true;
}

/** Each period is a purchase of its own, so the refund of an old one leaves the current one be. */
function reportOf(transaction: Transaction, standing: Standing): StoreReport | null {
  const { environment, expiresDate } = transaction;
  const plan = planOf(transaction.productId);
  if (!plan || !expiresDate) return null;
  const status = isWithdrawn(transaction) ? 'expired' : standing.status;
  const cutShort = status === 'expired' && standing.eventAt < expiresDate;
  // Each environment counts its own ids.
  const prefix = environment === 'Sandbox' ? 'sandbox-' : '';
  return {
    ...standing,
    store: 'apple',
    id: prefix + transaction.transactionId,
    originalTransactionId: prefix + transaction.originalTransactionId,
    buyerId: transaction.appAccountToken,
    plan,
    status,
    expiresAt: cutShort ? standing.eventAt : expiresDate,
  };
}

interface AppStore {
  /** Resolves to the account that owns the purchase. */
  redeem(signedTransaction: string, claimantId: string): Promise<string | null>;
  hear(signedNotice: string): Promise<void>;
}

export function appStore(
  context: Context,
  setup: NonNullable<VendorSettings['appStore']>,
): AppStore {
  const root = setup.APPLE_ROOT_SHA256;
  const ourTransactionSchema = transactionSchema.extend({
    bundleId: z.literal(setup.APPLE_BUNDLE_ID),
  });

  return {
    redeem: async (signedTransaction, claimantId) => {
      const transaction = await readSigned(signedTransaction, ourTransactionSchema, root);
      const eventAt = isWithdrawn(transaction) ? transaction.signedDate : BEFORE_ANY_NOTICE;
      const report = reportOf(transaction, { status: 'active', graceEndsAt: null, eventAt });
      if (!report) throw new Refusal('purchase_invalid');
      return recordPurchase(context, report, claimantId);
    },

    hear: async (signedNotice) => {
      const { signedDate, data } = await readSigned(signedNotice, noticeSchema, root);
      // Tests and summaries concern no one subscription.
      if (!data?.signedTransactionInfo) return;
      const transaction = await readSigned(data.signedTransactionInfo, ourTransactionSchema, root);
      const renewal = data.signedRenewalInfo
        ? await readSigned(data.signedRenewalInfo, renewalSchema, root)
        : null;
      const { status = ACTIVE } = data;
      const report = reportOf(transaction, {
        status: status === ACTIVE ? 'active' : status === IN_GRACE ? 'grace' : 'expired',
        graceEndsAt: renewal?.gracePeriodExpiresDate ?? null,
        eventAt: signedDate,
      });
      if (report) await recordPurchase(context, report);
    },
  };
}
