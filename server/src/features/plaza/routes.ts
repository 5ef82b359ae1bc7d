import { idParamsSchema } from '@daily-wisdom/core/contracts/fields';
import {
  feedSchema,
  messageSchema,
  moderationQueueSchema,
  postResultSchema,
  postSchema,
  reportSchema,
} from '@daily-wisdom/core/contracts/plaza';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../http/api';
import { feedFor } from './feed';
import { post, sendWarmth } from './messages';
import { moderationQueue, report, rule } from './moderation';

export function plazaRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/plaza',
    { schema: { summary: 'The latest messages', response: { 200: feedSchema } } },
    ({ member }) => feedFor(context, member.user),
  );

  api.post(
    '/plaza',
    {
      schema: { summary: 'Post a message', body: postSchema, response: { 200: postResultSchema } },
    },
    ({ member, body }) => post(context, member.user, body.text),
  );

  api.post(
    '/plaza/:id/warmth',
    {
      schema: {
        summary: 'Send warmth, once',
        params: idParamsSchema,
        response: { 200: messageSchema },
      },
    },
    ({ member, params }) => sendWarmth(db, member.user.id, params.id),
  );

  api.post(
    '/plaza/:id/report',
    {
      schema: {
        summary: 'Report a message',
        params: idParamsSchema,
        body: reportSchema,
        response: NO_CONTENT,
      },
    },
    async ({ member, params, body }, reply) => {
      await report(db, member.user.id, params.id, body.reason);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/moderation',
    {
      config: { access: 'moderator' },
      schema: { summary: 'Messages with open reports', response: { 200: moderationQueueSchema } },
    },
    () => moderationQueue(db),
  );

  for (const [ruling, summary] of [
    ['hide', 'Hide a message for good'],
    ['dismiss', 'Dismiss the reports, and show the message'],
  ] as const) {
    api.post(
      `/moderation/:id/${ruling}`,
      {
        config: { access: 'moderator' },
        schema: { summary, params: idParamsSchema, response: NO_CONTENT },
      },
      async ({ params }, reply) => {
        await rule(db, params.id, ruling);
        return reply.code(204).send(null);
      },
    );
  }
}
