import { answerRequestSchema, answerSchema } from '@daily-wisdom/core/contracts/answers';
import { idParamsSchema } from '@daily-wisdom/core/contracts/fields';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { ask } from './ask';
import { answerOf, awaitAnswer } from './stored-answers';

export function answerRoutes(api: Api, context: Context): void {
  api.post(
    '/answers',
    {
      schema: {
        summary: 'Write to a sage',
        body: answerRequestSchema,
        response: { 200: answerSchema },
      },
    },
    ({ member, body }) => ask(context, member.user, body),
  );

  api.get(
    '/answers/:id',
    {
      schema: {
        summary: 'An earlier answer, waiting for it if it is still being written',
        params: idParamsSchema,
        response: { 200: answerSchema },
      },
    },
    async ({ member, params }) => {
      const answer = answerOf(await awaitAnswer(context, member.user.id, params.id));
      if (!answer) throw new Refusal('not_found');
      return answer;
    },
  );
}
