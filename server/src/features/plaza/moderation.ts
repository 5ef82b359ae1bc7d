import { sql } from 'drizzle-orm';
import type { ModerationQueue, ReportReason } from '@daily-wisdom/core/contracts/plaza';
import { REPORTS_TO_HIDE } from '@daily-wisdom/core/limits';
import { batched, place, together } from '../../db/batched';
import type { Database } from '../../db/database';
import { jsonRows } from '../../db/json';
import { prepared } from '../../db/prepared';
import { reports } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isVisible, PAGE_LENGTH, PUBLIC_COLUMNS } from './feed';

const reportCount = sql`report_count + (id in (table filed))::int`;

const addReport = batched({
  name: 'add_report',
  fields: { reporterId: 'uuid', messageId: 'uuid', reason: 'text' },
  locks: 'messageId',
  query: (after) =>
    after({
      // The lock makes a report wait for a ruling in progress, and see its result.
      filed: sql`
        insert into ${reports} (message_id, reporter_id, reason)
        select id, reporter_id, reason from asked join plaza_messages on id = message_id
        where ${isVisible} for no key update of plaza_messages
        on conflict do nothing returning message_id`,
      counted: sql`
        update plaza_messages set report_count = ${reportCount},
          status = case when ${reportCount} >= ${REPORTS_TO_HIDE} then 'hidden' else status end
        from asked where id = message_id returning place`,
    })
      .select({ place })
      .from(sql`counted as asked`),
});

/** A second report from one person, or one on a message already hidden, changes nothing. */
export async function report(
  db: Database,
  reporterId: string,
  id: string,
  reason: ReportReason,
): Promise<void> {
  const message = await addReport(db, { reporterId, messageId: id, reason });
  if (!message) throw new Refusal('not_found');
}

const selectQueue = prepared('select_queue', [], (db) =>
  db
    .select({
      page: jsonRows<ModerationQueue['messages'][number]>(sql`
        select ${PUBLIC_COLUMNS}, status, report_count as "reportCount",
          array(select distinct reason from reports
                where message_id = plaza_messages.id and reports.status = 'open'
                order by reason) as reasons
        from plaza_messages where report_count > 0 order by status, position limit ${PAGE_LENGTH}`),
    })
    .from(sql`(select) as once`),
);

const sharedQueue = together(async (db, calls: readonly 'queue'[]) => {
  const [queue] = await selectQueue(db, {});
  const reply = Object.freeze({ messages: queue?.page ?? [] });
  return calls.map(() => reply);
});

/** Messages that reports have hidden come first, and the oldest first within each kind. */
export function moderationQueue(db: Database): Promise<ModerationQueue> {
  return sharedQueue(db, 'queue');
}

const RULINGS = {
  hide: { messageStatus: 'hidden', reportStatus: 'hidden' },
  dismiss: { messageStatus: 'visible', reportStatus: 'dismissed' },
} as const;

const applyRuling = batched({
  name: 'apply_ruling',
  fields: { messageId: 'uuid', messageStatus: 'text', reportStatus: 'text' },
  locks: 'messageId',
  query: (after) =>
    after({
      ruled: sql`
        update plaza_messages set status = message_status, report_count = 0
        from asked where id = message_id returning asked.*`,
      closed: sql`
        update reports set status = report_status
        from ruled where reports.message_id = ruled.message_id and status = 'open'`,
    })
      .select({ place })
      .from(sql`ruled as asked`),
});

/** Closes the open reports. After a dismissal it takes three new reporters to hide the message. */
export async function rule(db: Database, id: string, ruling: keyof typeof RULINGS): Promise<void> {
  const message = await applyRuling(db, { messageId: id, ...RULINGS[ruling] });
  if (!message) throw new Refusal('not_found');
}
