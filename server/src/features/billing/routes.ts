import { z } from 'zod';
import { accountSchema } from '@daily-wisdom/core/contracts/account';
import { purchaseSchema } from '@daily-wisdom/core/contracts/billing';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { accountOf, loadMember } from '../account/account';
import { appStore } from './app-store';
import { googlePlay, PLAY_NOTICE_PATH } from './google-play';

export function billingRoutes(api: Api, context: Context): void {
  const { vendors } = context.settings;
  const stores = {
    apple: vendors.appStore && appStore(context, vendors.appStore),
    google: vendors.googlePlay && googlePlay(context, vendors.googlePlay),
  };
  const config = { access: 'open' } as const;

  api.post(
    '/billing/purchase',
    {
      schema: {
        summary: 'Verify a purchase and grant what it is worth',
        body: purchaseSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ member: { user }, body, log }) => {
      const store = stores[body.store];
      if (!store) throw new Refusal('unavailable');
      const ownerId = await store.redeem(body.proof, user.id, log);
      if (ownerId !== user.id) throw new Refusal('purchase_taken');
      return accountOf(context, await loadMember(context.db, user.id));
    },
  );

  api.post(
    '/billing/apple',
    {
      config,
      schema: {
        summary: 'App Store Server Notifications, version 2',
        body: z.object({ signedPayload: z.string() }),
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      if (!stores.apple) throw new Refusal('not_found');
      await stores.apple.hear(body.signedPayload);
      return reply.code(204).send(null);
    },
  );

  api.post(
    PLAY_NOTICE_PATH,
    {
      config,
      schema: {
        summary: "Google Play's real-time developer notifications, pushed by Pub/Sub",
        body: z.object({ message: z.object({ data: z.string().default('') }) }),
        response: NO_CONTENT,
      },
    },
    async ({ body, headers }, reply) => {
      if (!stores.google) throw new Refusal('not_found');
      await stores.google.hear(headers.authorization, body.message.data);
      return reply.code(204).send(null);
    },
  );
}
