import { z } from 'zod';
import { guideIdSchema, languageSchema, momentSchema } from './fields';

export const settingsSchema = z.object({
  language: languageSchema,
  guideId: guideIdSchema,
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** An IANA zone name. */
  timezone: z.string().regex(/^[\w+\-/:]{1,64}$/),
});
export type Settings = z.infer<typeof settingsSchema>;

export const userSchema = settingsSchema.extend({
  id: z.uuid(),
  email: z.string().nullable(),
  role: z.enum(['member', 'moderator']),
  freeAnswerUsed: z.boolean(),
  createdAt: momentSchema,
});
export type User = z.infer<typeof userSchema>;

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'monthly', 'yearly']),
  status: z.enum(['active', 'grace', 'expired']),
  /** When access ends unless the store says more; in grace, the end of grace. */
  expiresAt: momentSchema.nullable(),
  store: z.enum(['apple', 'google']).nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const allowanceSchema = z.object({ left: z.int(), resetsAt: momentSchema });

const quotaSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('free'), left: z.int() }),
  z.object({ kind: z.literal('premium'), day: allowanceSchema, month: allowanceSchema }),
]);
export type Quota = z.infer<typeof quotaSchema>;

/** The reply of `GET /me`, `PATCH /me` and every call that changes the entitlement. */
export const accountSchema = z.object({
  user: userSchema,
  entitlement: entitlementSchema,
  quota: quotaSchema,
});
export type Account = z.infer<typeof accountSchema>;
