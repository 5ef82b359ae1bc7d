import DataLoader from 'dataloader';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { entitlements, requestCounts, sessions, users } from '../db/schema';
import { after, MINUTE_MS } from '../durations';

interface Arrival {
  clientDigest: string;
  tokenDigest: string;
}

const countAndIdentify = prepared(
  'count_and_identify',
  ['clients', 'tokens', 'now', 'windowEndsAt'],
  (db, { clients, tokens, now, windowEndsAt }) => {
    // The inner selects hide the arrays' sizes, for which PostgreSQL would plan afresh each time.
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

type Standing = Awaited<ReturnType<typeof countAndIdentify>>[number];

/**
 * Counts a request against its client and finds its sender. All that arrive in one turn of the
 * event loop share one round trip, so the busier a server is, the less each costs.
 */
export function arrivalDesk(context: Context): (arrival: Arrival) => Promise<Standing> {
  const loader = new DataLoader<Arrival, Standing>(
    (arrivals) =>
      countAndIdentify(context.db, {
        clients: arrivals.map(({ clientDigest }) => clientDigest),
        tokens: arrivals.map(({ tokenDigest }) => tokenDigest),
        now: context.now(),
        windowEndsAt: after(context.now(), MINUTE_MS),
      }),
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
  return (arrival) => loader.load(arrival);
}
