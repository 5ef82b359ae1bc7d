import {
  emailStartSchema,
  emailVerifySchema,
  sessionSchema,
} from '@daily-wisdom/core/contracts/auth';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../http/api';
import { tokenDigestOf } from '../../http/gate';
import { Refusal } from '../../http/refusal';
import { issueCode, withdrawCode } from './codes';
import { signInByCode } from './email-session';
import { endSession } from './sessions';

export function signInRoutes(api: Api, context: Context): void {
  const config = { access: 'open', rate: 'sign-in' } as const;

  api.post(
    '/auth/email/start',
    {
      config,
      schema: { summary: 'Mail a sign-in code', body: emailStartSchema, response: NO_CONTENT },
    },
    async ({ body: { email, language }, log }, reply) => {
      const code = await issueCode(context, email);
      try {
        await context.mailer.sendCode(email, code, language);
      } catch (err) {
        log.error({ err }, 'the relay in SMTP_URL did not take a sign-in code');
        await withdrawCode(context, email, code);
        throw new Refusal('mail_unavailable');
      }
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/email/verify',
    {
      config,
      schema: {
        summary: 'Exchange a code for a session',
        body: emailVerifySchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInByCode(context, body),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: NO_CONTENT } },
    async (request, reply) => {
      await endSession(context, tokenDigestOf(request));
      return reply.code(204).send(null);
    },
  );
}
