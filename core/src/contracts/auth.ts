import { z } from 'zod';
import { withAsciiDigits } from '../digits';
import { accountSchema, settingsSchema } from './account';
import { languageSchema } from './fields';

export const emailSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').trim().toLowerCase())
  .max(254, 'invalid_email')
  .regex(z.regexes.email, 'invalid_email');

export const codeSchema = z
  .string()
  .overwrite((text) => withAsciiDigits(text).replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^\d{6}$/, 'invalid_code');

/** What the phone has chosen so far. A new account starts with it; an existing one ignores it. */
const firstSettingsSchema = settingsSchema
  .pick({ language: true, guideId: true, timezone: true })
  .partial();
export type FirstSettings = z.infer<typeof firstSettingsSchema>;

export const emailStartSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});

export const emailVerifySchema = firstSettingsSchema.extend({
  email: emailSchema,
  code: codeSchema,
});

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const providerSignInSchema = firstSettingsSchema.extend({
  idToken: z.string().min(1).max(8192),
  /** The secret whose SHA-256, in hex, was sent to the provider as the nonce. */
  nonce: z.string().min(16).max(256),
  /** Apple only: exchanged for the token that account deletion revokes. */
  authorizationCode: z.string().min(1).max(2048).optional(),
});
export type ProviderProof = Omit<z.infer<typeof providerSignInSchema>, keyof FirstSettings>;

export const sessionSchema = accountSchema.extend({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;
