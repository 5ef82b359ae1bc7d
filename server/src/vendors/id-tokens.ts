import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Provider } from '@daily-wisdom/core/contracts/auth';
import type { Context } from '../context';
import { addressOf, VENDOR_TIME_LIMIT_MS } from './endpoints';

const ISSUERS: Record<Provider, string[]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

/** With these, the provider's keys could not be had, which says nothing about the token. */
const OUTAGES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  /** Apple sends either a boolean or a string. */
  email_verified: z
    .unknown()
    .optional()
    .transform((value) => value === true || value === 'true'),
  /** Google only: the Workspace domain that manages the account. */
  hd: z.string().optional(),
});
export type IdClaims = z.infer<typeof claimsSchema>;

/** Gives a token's claims, or null unless the provider signed it for the audience, and it is live. */
export function idTokenReader(
  { settings, now }: Context,
  provider: Provider,
): (token: string, audience: string) => Promise<IdClaims | null> {
  const keys = createRemoteJWKSet(new URL(addressOf(settings.vendors, `${provider}Keys`)), {
    timeoutDuration: VENDOR_TIME_LIMIT_MS,
  });
  return async (token, audience) => {
    const rules = {
      algorithms: ['RS256'],
      issuer: ISSUERS[provider],
      audience,
      currentDate: now(),
    };
    try {
      return claimsSchema.safeParse((await jwtVerify(token, keys, rules)).payload).data ?? null;
    } catch (error) {
      if (error instanceof errors.JOSEError && !OUTAGES.includes(error.code)) return null;
      throw error;
    }
  };
}
