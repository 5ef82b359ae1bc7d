import { sql } from 'drizzle-orm';
import { healthSchema, serviceSchema } from '@daily-wisdom/core/contracts/service';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { providerSetups } from '../providers/setups';

export function serviceRoutes(api: Api, context: Context): void {
  const { db, sage, settings } = context;
  const config = { access: 'open', rate: 'none' } as const;

  api.get(
    '/health',
    {
      config,
      schema: { summary: 'Whether answers can be served', response: { 200: healthSchema } },
    },
    async () => {
      const { ready, writer } = sage.status();
      if (!ready) throw new Refusal('unavailable', { detail: 'preparing' });
      await db.execute(sql`select 1`);
      return { sage: writer };
    },
  );

  api.get(
    '/service',
    { config, schema: { summary: 'How this server is set up', response: { 200: serviceSchema } } },
    async () => ({
      demo: settings.demo,
      printsCodes: !settings.SMTP_URL,
      answerTimeLimitMs: sage.status().timeLimitMs,
      providers: providerSetups(settings.vendors),
    }),
  );
}
