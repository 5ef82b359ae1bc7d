import { resolve } from 'node:path';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/;
/** Expo puts a hash of the content in the name of every script, style, font and picture. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\w+)?\.\w+$/;

async function addPageHeaders(app: FastifyInstance): Promise<void> {
  const embedded = ["'self'", 'data:', 'blob:'];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: embedded,
        fontSrc: embedded,
        connectSrc: embedded,
        // A phone on the same network reaches demo mode over plain http.
        upgradeInsecureRequests: null,
      },
    },
    // Any opener policy cuts a sign-in popup off from the app when it returns from the provider.
    crossOriginOpenerPolicy: false,
  });
}

/** For demo mode, where Metro serves the web app from another port. */
export async function allowLoopbackOrigins(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
}

/** Serves the web build, if there is one. A page load of any unknown path gets the app. */
export async function addWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  await addPageHeaders(app);
  if (webDir) {
    await app.register(serveFiles, {
      root: resolve(webDir),
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPageLoad = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && isPageLoad) return reply.sendFile('index.html');
    return reply.code(404).send({ reason: 'not_found' });
  });
}
