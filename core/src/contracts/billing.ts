import { z } from 'zod';
import { entitlementSchema } from './account';

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The product ids that the publisher creates in both stores. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'premium_monthly',
  yearly: 'premium_yearly',
};

/** The body of `POST /billing/purchase`: Apple's signed transaction, or Google's purchase token. */
export const purchaseSchema = z.object({
  store: z.enum(['apple', 'google']),
  proof: z.string().min(1).max(16_384),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const demoEntitlementSchema = entitlementSchema.pick({ plan: true, status: true });
export type DemoEntitlement = z.infer<typeof demoEntitlementSchema>;
