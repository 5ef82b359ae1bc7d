import { accountSchema, settingsSchema } from '@daily-wisdom/core/contracts/account';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../http/api';
import { revokeAppleTokens } from '../providers/apple-tokens';
import { accountOf } from './account';
import { deleteAccount } from './deletion';
import { changeSettings } from './users';

export function accountRoutes(api: Api, context: Context): void {
  api.get(
    '/me',
    {
      schema: {
        summary: 'The account, its subscription and its quota',
        response: { 200: accountSchema },
      },
    },
    ({ member }) => accountOf(context, member),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change some settings',
        body: settingsSchema.partial(),
        response: { 200: accountSchema },
      },
    },
    async ({ member, body }) =>
      accountOf(context, { ...member, user: await changeSettings(context, member.user, body) }),
  );

  api.delete(
    '/me',
    { schema: { summary: 'Erase the account and all its data', response: NO_CONTENT } },
    async ({ member, log }, reply) => {
      await revokeAppleTokens(context, await deleteAccount(context, member.user), log);
      return reply.code(204).send(null);
    },
  );
}
