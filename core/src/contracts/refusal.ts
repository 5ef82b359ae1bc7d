import { z } from 'zod';

/** Every reason for which the server says no. The app has a message for each. */
export const REASONS = [
  'invalid_request',
  'too_short',
  'too_long',
  'invalid_email',
  'invalid_code',
  'mail_unavailable',
  'sign_in_failed',
  'unauthorized',
  'forbidden',
  'not_found',
  'rate_limited',
  'premium_required',
  'daily_limit',
  'monthly_limit',
  'answer_failed',
  'contact_details',
  'post_limit',
  'purchase_invalid',
  'purchase_taken',
  'unavailable',
] as const;
export type Reason = (typeof REASONS)[number];

export const refusalSchema = z.object({
  reason: z.enum(REASONS),
  /** With a cap: when it lifts. */
  resetsAt: z.iso.datetime().optional(),
  /** With `answer_failed`: the queue is full, or the model is still being set up. */
  detail: z.enum(['busy', 'preparing']).optional(),
  /** With bad input: the field at fault. */
  field: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
