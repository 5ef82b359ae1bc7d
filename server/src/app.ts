import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from './context';
import { accountRoutes } from './features/account/routes';
import { answerRoutes } from './features/answers/routes';
import { billingRoutes } from './features/billing/routes';
import { demoRoutes } from './features/demo/routes';
import { journalRoutes } from './features/journal/routes';
import { plazaRoutes } from './features/plaza/routes';
import { providerRoutes } from './features/providers/routes';
import { serviceRoutes } from './features/service/routes';
import { signInRoutes } from './features/sign-in/routes';
import type { Api } from './http/api';
import { addWebApp, allowLoopbackOrigins } from './http/browsers';
import { addGate } from './http/gate';
import { describeError, RouteLog } from './http/logging';
import { replyToError } from './http/refusal';
import { applySchemas } from './http/schemas';

/** Room for the longest note in the widest characters. */
const BODY_LIMIT_BYTES = 128 * 1024;
const UPLOAD_TIME_LIMIT_MS = 30_000;

interface AppOptions {
  webDir?: string;
  /** Where log lines go; by default standard output. */
  log?: { write(line: string): void };
}

export function addRoutes(api: Api, context: Context): void {
  applySchemas(api);
  addGate(api, context);
  serviceRoutes(api, context);
  signInRoutes(api, context);
  providerRoutes(api, context);
  accountRoutes(api, context);
  billingRoutes(api, context);
  answerRoutes(api, context);
  journalRoutes(api, context);
  plazaRoutes(api, context);
  if (context.settings.demo) demoRoutes(api, context);
}

/** The whole HTTP app. Its routes are added when it is made ready, or starts to listen. */
export function buildApp(context: Context, options: AppOptions = {}): FastifyInstance {
  const { settings } = context;
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIME_LIMIT_MS,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    return503OnClosing: false,
    logger: { level: settings.LOG_LEVEL, stream: options.log, serializers: { err: describeError } },
    logController: new RouteLog(),
    frameworkErrors: replyToError,
  });
  app.setErrorHandler(replyToError);
  // HTTP clients name a content type even when they send nothing, which Fastify would refuse.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'];
    if (!hasBody) delete headers['content-type'];
    done();
  });
  app.register(async (site) => {
    if (settings.demo) await allowLoopbackOrigins(site);
    await site.register(async (api: Api) => addRoutes(api, context));
    await site.register((pages) => addWebApp(pages, options.webDir));
  });
  return app;
}
