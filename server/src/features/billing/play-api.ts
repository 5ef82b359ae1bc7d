import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context';
import { after, MINUTE_MS } from '../../durations';
import { callVendor, ENDPOINTS, VendorError } from '../../vendors/endpoints';
import type { VendorSettings } from '../../vendors/settings';

export type PlaySetup = NonNullable<VendorSettings['googlePlay']>;

/** A token that is malformed, unknown, or more than 60 days past its end. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: buyerSchema,
  /** Present when the person subscribed again in the Play Store itself. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: buyerSchema }).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});
export type PlaySubscription = z.infer<typeof subscriptionSchema>;

interface PlayApi {
  subscription(purchaseToken: string): Promise<PlaySubscription | null>;
  acknowledge(productId: string, purchaseToken: string): Promise<unknown>;
}

/** The two calls of the Google Play Developer API that Premium needs. */
export function playApi({ settings: { vendors }, now }: Context, setup: PlaySetup): PlayApi {
  let access: { token: string; renewAt: Date } | undefined;

  async function accessToken(): Promise<string> {
    if (access && now() < access.renewAt) return access.token;
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(setup.PLAY_SERVICE_ACCOUNT.email)
      .setAudience(ENDPOINTS.googleToken)
      .setIssuedAt(now())
      .setExpirationTime(after(now(), 5 * MINUTE_MS))
      .sign(setup.PLAY_SERVICE_ACCOUNT.key);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const grant = grantSchema.parse(
      await callVendor(vendors, 'googleToken', { method: 'POST', body }),
    );
    access = { token: grant.access_token, renewAt: after(now(), (grant.expires_in * 1000) / 2) };
    return access.token;
  }

  function call(token: string, path: string, request: RequestInit = {}): Promise<unknown> {
    return callVendor(vendors, 'googlePlay', {
      ...request,
      path: `/${setup.PLAY_PACKAGE_NAME}/purchases/${path}`,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    });
  }

  return {
    subscription: async (purchaseToken) => {
      // A token goes into the path, where a slash or dots alone would lead to another call.
      if (!/^[\w-][\w.-]*$/.test(purchaseToken)) return null;
      const reply = call(await accessToken(), `subscriptionsv2/tokens/${purchaseToken}`);
      return reply.then(subscriptionSchema.parse, (error) => {
        if (error instanceof VendorError && NO_SUCH_PURCHASE.includes(error.httpStatus))
          return null;
        throw error;
      });
    },
    acknowledge: async (productId, purchaseToken) => {
      const path = `subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`;
      return call(await accessToken(), path, { method: 'POST', body: '{}' });
    },
  };
}
