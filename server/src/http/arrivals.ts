import { and, eq, gt, sql } from 'drizzle-orm';
import { batched } from '../db/batched';
import { prepared } from '../db/prepared';
import { entitlements, requestCounts, sessions, users } from '../db/schema';
import { after, MINUTE_MS } from '../durations';

interface Arrival {
  clientDigest: string;
  tokenDigest: string;
  now: Date;
}

const countAndIdentify = prepared(
  'count_and_identify',
  ['clients', 'tokens', 'now', 'windowEndsAt'],
  (db, { clients, tokens, now, windowEndsAt }) => {
    const arrived = db.$with('arrived', {}).as(sql`
      select * from unnest((select ${clients}::text[]), (select ${tokens}::text[]))
      with ordinality as arrived (client, token, place)`);
    // Rows are locked in one order, so that two batches cannot deadlock.
    const counted = db.$with('counted', {}).as(sql`
      insert into ${requestCounts} as stored (client_digest, count, window_ends_at)
      select client, count(*), ${windowEndsAt} from arrived group by client order by client
      on conflict (client_digest) do update set
        count = excluded.count + case when stored.window_ends_at > ${now} then stored.count else 0 end,
        window_ends_at = case when stored.window_ends_at > ${now}
          then stored.window_ends_at else excluded.window_ends_at end
      returning *`);
    return db
      .with(arrived, counted)
      .select({
        /** This client's requests in the current minute, up to and including this one. */
        count: sql<number>`(counted.count + 1 - row_number() over (partition by client order by place desc))::int`,
        windowEndsAt: sql`counted.window_ends_at`.mapWith(requestCounts.windowEndsAt),
        sessionEndsAt: sessions.expiresAt,
        user: users,
        entitlement: entitlements,
      })
      .from(sql`arrived join counted on client_digest = client`)
      .leftJoin(sessions, and(eq(sessions.tokenDigest, sql`token`), gt(sessions.expiresAt, now)))
      .leftJoin(users, eq(users.id, sessions.userId))
      .leftJoin(entitlements, eq(entitlements.userId, users.id))
      .orderBy(sql`place`);
  },
);

/** Counts a request against its client and finds its sender. */
export const announce = batched((db, arrivals: readonly Arrival[]) => {
  const now = new Date(Math.max(...arrivals.map((arrival) => arrival.now.getTime())));
  return countAndIdentify(db, {
    clients: arrivals.map(({ clientDigest }) => clientDigest),
    tokens: arrivals.map(({ tokenDigest }) => tokenDigest),
    now,
    windowEndsAt: after(now, MINUTE_MS),
  });
});
