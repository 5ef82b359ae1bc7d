import { normalizeIP } from '@fastify/rate-limit';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { entitlements, requestCounts, sessions, users } from '../db/schema';
import { digest, keyedDigest } from '../digest';
import { after, MINUTE_MS } from '../durations';
import type { Member } from '../features/account/account';
import { renewSession } from '../features/sign-in/sessions';
import type { Api } from './api';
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

/** Counts the request and finds its sender, in one round trip. */
const countAndIdentify = prepared(
  'count_and_identify',
  ['clientDigest', 'tokenDigest', 'now', 'windowEndsAt'],
  (db, { clientDigest, tokenDigest, now, windowEndsAt }) => {
    const isOver = sql`${requestCounts.windowEndsAt} <= ${now}`;
    const counted = db.$with('counted').as(
      db
        .insert(requestCounts)
        .values({ clientDigest, count: 1, windowEndsAt })
        .onConflictDoUpdate({
          target: requestCounts.clientDigest,
          set: {
            count: sql`case when ${isOver} then 1 else ${requestCounts.count} + 1 end`,
            windowEndsAt: sql`case when ${isOver} then excluded.window_ends_at else ${requestCounts.windowEndsAt} end`,
          },
        })
        .returning(),
    );
    return db
      .with(counted)
      .select({
        count: counted.count,
        windowEndsAt: counted.windowEndsAt,
        sessionEndsAt: sessions.expiresAt,
        user: users,
        entitlement: entitlements,
      })
      .from(counted)
      .leftJoin(sessions, and(eq(sessions.tokenDigest, tokenDigest), gt(sessions.expiresAt, now)))
      .leftJoin(users, eq(users.id, sessions.userId))
      .leftJoin(entitlements, eq(entitlements.userId, users.id));
  },
);

export function tokenDigestOf(request: FastifyRequest): string {
  return digest(request.headers.authorization?.replace(/^bearer\s+/i, '') ?? '');
}

/** Limits the rate of every route added to `api`, and closes those that were not opened. */
export function addGate(api: Api, context: Context): void {
  const { db, settings } = context;
  api.decorateRequest('member');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access, rate = 'general' } = request.routeOptions.config;
    if (rate === 'none' && access === 'open') return;

    const now = context.now();
    const tokenDigest = tokenDigestOf(request);
    const [found] = await countAndIdentify(db, {
      // A socket that has already closed has no address.
      clientDigest: keyedDigest(settings.SECRET, rate, normalizeIP(request.ip ?? '')),
      tokenDigest,
      now,
      windowEndsAt: after(now, MINUTE_MS),
    });
    const limit = settings.RATE_LIMIT_PER_MINUTE ?? RATES[rate === 'none' ? 'general' : rate];
    if (found && found.count > limit) {
      reply.header('retry-after', Math.ceil((found.windowEndsAt.getTime() - now.getTime()) / 1000));
      throw new Refusal('rate_limited', { resetsAt: found.windowEndsAt.toISOString() });
    }
    if (access === 'open') return;

    if (!found?.user || !found.sessionEndsAt) throw new Refusal('unauthorized');
    if (access === 'moderator' && found.user.role !== 'moderator') throw new Refusal('forbidden');
    request.member = { user: found.user, entitlement: found.entitlement };
    await renewSession(context, tokenDigest, found.sessionEndsAt);
  });
}
