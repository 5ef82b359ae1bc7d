import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { batched, batchNow, place } from '../db/batched';
import { jsonRow } from '../db/json';
import {
  entitlements,
  requestCounts,
  sessions,
  users,
  type EntitlementRow,
  type UserRow,
} from '../db/schema';

/** Counts a request against its client and finds its sender. */
export const announce = batched({
  name: 'count_and_identify',
  fields: { client: 'text', token: 'text', now: 'timestamptz' },
  query: (after) =>
    after({
      // Rows are locked in one order, so that two batches cannot deadlock.
      counted: sql`
        insert into ${requestCounts} as stored (client_digest, count, window_ends_at)
        select client, count(*), ${batchNow} + interval '1 minute' from asked group by client order by client
        on conflict (client_digest) do update set
          count = excluded.count + case when stored.window_ends_at > ${batchNow} then stored.count else 0 end,
          window_ends_at = case when stored.window_ends_at > ${batchNow}
            then stored.window_ends_at else excluded.window_ends_at end
        returning *`,
    })
      .select({
        place,
        /** This client's requests in the current minute, up to and including this one. */
        count: sql<number>`(counted.count + 1 - row_number() over (partition by client order by place desc))::int`,
        windowEndsAt: sql`counted.window_ends_at`.mapWith(requestCounts.windowEndsAt),
        sessionEndsAt: sessions.expiresAt,
        user: jsonRow(users) as SQL<UserRow | null>,
        entitlement: jsonRow(entitlements) as SQL<EntitlementRow | null>,
      })
      .from(sql`asked join counted on client_digest = client`)
      .leftJoin(
        sessions,
        and(eq(sessions.tokenDigest, sql`token`), gt(sessions.expiresAt, sql`now`)),
      )
      .leftJoin(users, eq(users.id, sessions.userId))
      .leftJoin(entitlements, eq(entitlements.userId, users.id)),
});
