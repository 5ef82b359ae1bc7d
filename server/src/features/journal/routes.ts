import { idParamsSchema } from '@daily-wisdom/core/contracts/fields';
import {
  entryDeletionSchema,
  entryInputSchema,
  entrySchema,
  journalPageSchema,
  journalQuerySchema,
} from '@daily-wisdom/core/contracts/journal';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { changesSince, deleteEntry, saveEntry } from './entries';

export function journalRoutes(api: Api, context: Context): void {
  api.get(
    '/journal',
    {
      schema: {
        summary: 'The entries that changed since a cursor',
        querystring: journalQuerySchema,
        response: { 200: journalPageSchema },
      },
    },
    ({ member, query }) => changesSince(context.db, member.user, Number(query.since ?? 0)),
  );

  api.put(
    '/journal/:id',
    {
      schema: {
        summary: 'Save an entry, and get the version that won',
        params: idParamsSchema,
        body: entryInputSchema,
        response: { 200: entrySchema },
      },
    },
    ({ member, params, body }) => saveEntry(context, member.user.id, params.id, body),
  );

  api.delete(
    '/journal/:id',
    {
      schema: {
        summary: 'Delete an entry, and get the version that won',
        params: idParamsSchema,
        querystring: entryDeletionSchema,
        response: { 200: entrySchema },
      },
    },
    ({ member, params, query }) => deleteEntry(context, member.user.id, params.id, query),
  );
}
