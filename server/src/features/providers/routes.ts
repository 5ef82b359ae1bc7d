import formBody from '@fastify/formbody';
import { z } from 'zod';
import {
  PROVIDERS,
  providerSignInSchema,
  sessionSchema,
  type Provider,
} from '@daily-wisdom/core/contracts/auth';
import { RETURN_ADDRESSES } from '@daily-wisdom/core/contracts/hand-off';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { idTokenReader } from '../../vendors/id-tokens';
import { openSession } from '../sign-in/sessions';
import { sealedRefreshToken } from './apple-tokens';
import { spendNonce, userOfIdentity } from './identities';
import { providerSetups, RETURN_PATH } from './setups';

const resultSchema = z.object({
  state: z.string().regex(/^(app|web)\.[\w-]{1,128}$/),
  id_token: providerSignInSchema.shape.idToken.optional(),
  code: providerSignInSchema.shape.authorizationCode,
  error: z.string().max(128).optional(),
});

function addSignIn(api: Api, context: Context, provider: Provider): void {
  const setup = providerSetups(context.settings.vendors).find((one) => one.provider === provider);
  const readToken = idTokenReader(context, provider);

  api.post(
    `/auth/${provider}`,
    {
      config: { access: 'open', rate: 'sign-in' },
      schema: {
        summary: "Exchange the provider's ID token for a session",
        body: providerSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { idToken, nonce, authorizationCode: code, ...firstSettings } }) => {
      if (!setup) throw new Refusal('not_found');
      const claims = await readToken(idToken, setup.clientId);
      if (!claims || !(await spendNonce(context, claims, nonce)))
        throw new Refusal('sign_in_failed');
      const signIn = { sub: claims.sub, code, redirectUri: setup.redirectUri };
      const refreshToken = provider === 'apple' ? await sealedRefreshToken(context, signIn) : null;
      const userId = await userOfIdentity(
        context,
        { provider, claims, refreshToken },
        firstSettings,
      );
      return openSession(context, userId);
    },
  );
}

export function providerRoutes(api: Api, context: Context): void {
  for (const provider of PROVIDERS) addSignIn(api, context, provider);

  // In a scope of its own, so that no other route takes a form from another site.
  api.register(async (forms: Api) => {
    await forms.register(formBody);
    forms.post(
      RETURN_PATH,
      {
        config: { access: 'open' },
        schema: {
          summary: "Hand a provider's result on to the app",
          consumes: ['application/x-www-form-urlencoded'],
          body: resultSchema,
          response: { 303: z.null().describe('To the app, with the result in the fragment') },
        },
      },
      async ({ body }, reply) => {
        const address = RETURN_ADDRESSES[body.state.startsWith('web.') ? 'web' : 'app'];
        // A fragment is never sent to a server, so no proxy logs the token.
        return reply.redirect(`${address}#${new URLSearchParams(body)}`, 303);
      },
    );
  });
}
