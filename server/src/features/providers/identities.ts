import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { emailSchema, type FirstSettings, type Provider } from '@daily-wisdom/core/contracts/auth';
import type { Context } from '../../context';
import { identities, usedNonces } from '../../db/schema';
import { takeTurn } from '../../db/turns';
import type { IdClaims } from '../../vendors/id-tokens';
import { findOrCreateUser } from '../account/users';

/** True once, and only for the app that asked for the token: it alone has what the nonce hashes. */
export async function spendNonce(
  { db }: Context,
  claims: IdClaims,
  secret: string,
): Promise<boolean> {
  const digest = createHash('sha256').update(secret).digest('hex');
  if (claims.nonce !== digest) return false;
  const spent = await db
    .insert(usedNonces)
    .values({ digest, expiresAt: new Date(claims.exp * 1000) })
    .onConflictDoNothing()
    .returning();
  return spent.length > 0;
}

/** The address, if the provider's word on it is good enough to open that address's journal. */
function provenEmail(provider: Provider, claims: IdClaims): string | null {
  const { data: email } = emailSchema.safeParse(claims.email);
  if (!email || !claims.email_verified) return null;
  // Google checks an address that it does not host only once, and it may have changed hands since.
  const current = provider === 'apple' || email.endsWith('@gmail.com') || claims.hd !== undefined;
  return current ? email : null;
}

/** The id of the account that this identity opens, made or joined on its first sign-in. */
export function userOfIdentity(
  { db, now }: Context,
  identity: { provider: Provider; claims: IdClaims; refreshToken: string | null },
  firstSettings: FirstSettings,
): Promise<string> {
  const { provider, claims, refreshToken } = identity;
  return db.transaction(async (transaction) => {
    await takeTurn(transaction, `identity ${provider} ${claims.sub}`);
    const [known] = await transaction
      .update(identities)
      .set({ refreshToken })
      .where(and(eq(identities.provider, provider), eq(identities.sub, claims.sub)))
      .returning();
    if (known) return known.userId;
    const email = provenEmail(provider, claims);
    const userId = await findOrCreateUser(transaction, email, firstSettings, now());
    await transaction
      .insert(identities)
      .values({ provider, sub: claims.sub, userId, refreshToken });
    return userId;
  });
}
