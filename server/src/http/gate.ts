import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { digest } from '../digest';
import type { Member } from '../features/account/account';
import { renewSession } from '../features/sign-in/sessions';
import type { Api } from './api';
import { announce } from './arrivals';
import { Refusal } from './refusal';

/** Requests a minute from one client address. Many phones can share a carrier's address. */
const RATES = { general: 1200, 'sign-in': 30 };

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. A route that does not say is for members. */
    access?: 'open' | 'moderator';
    /** Which limit it counts towards, by default `general`. Only an open route can have none. */
    rate?: keyof typeof RATES | 'none';
  }
  interface FastifyRequest {
    /** Set on every route that is not open. */
    member: Member;
  }
}

export function tokenDigestOf(request: FastifyRequest): string {
  return digest(request.headers.authorization?.replace(/^bearer\s+/i, '') ?? '');
}

/** Limits the rate of every route added to `api`, and closes those that were not opened. */
export function addGate(api: Api, context: Context): void {
  const { settings } = context;
  api.decorateRequest('member');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const { access, rate = 'general' } = request.routeOptions.config;
    if (rate === 'none' && access === 'open') return;

    const now = context.now();
    const tokenDigest = tokenDigestOf(request);
    const found = await announce(context.db, {
      // A socket that has already closed has no address. This key lasts a minute and is made for
      // every request, so it takes one hash in place of the slower `keyedDigest`.
      client: digest(`${rate} ${normalizeIP(request.ip ?? '')} ${settings.SECRET}`),
      token: tokenDigest,
      now,
    });
    if (!found) throw new Error('A request was not counted');
    const limit = settings.RATE_LIMIT_PER_MINUTE ?? RATES[rate === 'none' ? 'general' : rate];
    if (found.count > limit) {
      reply.header('retry-after', Math.ceil((found.windowEndsAt.getTime() - now.getTime()) / 1000));
      throw new Refusal('rate_limited', { resetsAt: found.windowEndsAt.toISOString() });
    }
    if (access === 'open') return;

    if (!found.user || !found.sessionEndsAt) throw new Refusal('unauthorized');
    if (access === 'moderator' && found.user.role !== 'moderator') throw new Refusal('forbidden');
    request.member = { user: found.user, entitlement: found.entitlement };
    await renewSession(context, tokenDigest, found.sessionEndsAt);
  });
}
