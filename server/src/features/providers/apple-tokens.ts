import type { FastifyBaseLogger } from 'fastify';
import { compactDecrypt, CompactEncrypt, decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context';
import { keyedDigest } from '../../digest';
import { after, MINUTE_MS } from '../../durations';
import { Refusal } from '../../http/refusal';
import { callVendor, VendorError } from '../../vendors/endpoints';

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

function sealingKey({ settings }: Context): Buffer {
  return Buffer.from(keyedDigest(settings.SECRET, 'apple refresh tokens'), 'base64url');
}

async function postToApple(
  { settings: { vendors }, now }: Context,
  endpoint: 'appleToken' | 'appleRevoke',
  fields: Record<string, string>,
): Promise<unknown> {
  const apple = vendors.appleSignIn;
  if (!apple) throw new Error('Sign in with Apple is not set up');
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.APPLE_KEY_ID })
    .setIssuer(apple.APPLE_TEAM_ID)
    .setSubject(apple.APPLE_SERVICES_ID)
    .setAudience('https://appleid.apple.com')
    .setIssuedAt(now())
    .setExpirationTime(after(now(), 5 * MINUTE_MS))
    .sign(apple.APPLE_PRIVATE_KEY);
  const client = { client_id: apple.APPLE_SERVICES_ID, client_secret: secret };
  const body = new URLSearchParams({ ...client, ...fields });
  return callVendor(vendors, endpoint, { method: 'POST', body });
}

/** Exchanges the code of a sign-in for that person's refresh token, encrypted for keeping. */
export async function sealedRefreshToken(
  context: Context,
  signIn: { sub: string; code: string | undefined; redirectUri: string },
): Promise<string> {
  const { sub, code, redirectUri } = signIn;
  if (!code) throw new Refusal('sign_in_failed');
  const fields = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
  const grant = await postToApple(context, 'appleToken', fields).then(
    grantSchema.parse,
    (error) => {
      const badCode = error instanceof VendorError && error.fault === 'invalid_grant';
      throw badCode ? new Refusal('sign_in_failed') : error;
    },
  );
  if (decodeJwt(grant.id_token).sub !== sub) throw new Refusal('sign_in_failed');
  return new CompactEncrypt(Buffer.from(grant.refresh_token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(context));
}

/** Tells Apple that an account has ended. Its deletion stands whatever Apple says. */
export async function revokeAppleTokens(
  context: Context,
  sealedTokens: string[],
  log: FastifyBaseLogger,
): Promise<void> {
  for (const refreshToken of sealedTokens) {
    try {
      const { plaintext } = await compactDecrypt(refreshToken, sealingKey(context));
      const token = Buffer.from(plaintext).toString();
      await postToApple(context, 'appleRevoke', { token, token_type_hint: 'refresh_token' });
    } catch (err) {
      log.error({ err }, "a deleted account's Apple token was not revoked");
    }
  }
}
