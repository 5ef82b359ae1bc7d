import type { FastifyInstance } from 'fastify';
import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { buildApp } from './app';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { sweepExpired } from './db/sweep';
import { MINUTE_MS } from './durations';
import { createMailer } from './mailer';
import { startSage } from './sage/start-sage';
import type { ServerSettings } from './settings';
import { blaming } from './setup-error';

const SWEEP_EVERY_MS = 10 * MINUTE_MS;

/**
 * The crisis phrases compile over their first two uses in each script, which holds up the whole
 * process for a second or more. That must be over before any request is waiting.
 */
function compileCrisisPhrases(): void {
  for (const text of ['a', 'a 가 あ 一 ก क']) [text, text].forEach(signalsCrisis);
}

/** Stops listening and waits for the requests in hand, but not for their kept-alive sockets. */
async function drain(app: FastifyInstance): Promise<void> {
  const closer = setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close();
  clearInterval(closer);
}

/** Starts everything and listens. Resolves to the function that stops it all. */
export async function startServer(
  settings: ServerSettings,
  webDir: string | undefined,
  say: (line: string) => void,
): Promise<() => Promise<void>> {
  const database = await openDatabase(settings);
  const sage = await blaming('SAGE, SAGE_MODEL or EMBEDDING_MODEL', () =>
    startSage({
      writer: settings.SAGE,
      model: settings.SAGE_MODEL,
      embedding: settings.EMBEDDING_MODEL,
      demo: settings.demo,
      say,
    }),
  );
  const context: Context = {
    settings,
    db: database.db,
    lasting: database.lasting,
    now: () => new Date(),
    mailer: createMailer(settings, say),
    sage,
  };
  const app = buildApp(context, { webDir });
  await app.ready();
  compileCrisisPhrases();
  const address = await blaming('PORT or HOST', () =>
    app.listen({ port: settings.PORT, host: settings.HOST }),
  );
  say(`Daily Wisdom is at ${address}${settings.demo ? ' (demo mode)' : ''}`);

  const sweeper = setInterval(() => {
    sweepExpired(context.db, context.now()).catch((err) => app.log.error({ err }, 'sweep failed'));
  }, SWEEP_EVERY_MS);

  return async () => {
    clearInterval(sweeper);
    await drain(app);
    await sage.close();
    await database.close();
  };
}
