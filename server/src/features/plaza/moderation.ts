import { and, eq, sql } from 'drizzle-orm';
import type { ModerationQueue, ReportReason } from '@daily-wisdom/core/contracts/plaza';
import { REPORTS_TO_HIDE } from '@daily-wisdom/core/limits';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { plazaMessages as messages, reports } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isVisible, pageOf } from './messages';

const addReport = prepared('add_report', ['reporterId', 'id', 'reason'], (db, value) => {
  // The lock makes a report wait for a ruling in progress, and see its result.
  const filed = db.$with('filed', {}).as(sql`
    insert into reports (message_id, reporter_id, reason)
    select id, ${value.reporterId}, ${value.reason} from plaza_messages
    where id = ${value.id} and ${isVisible} for no key update
    on conflict do nothing returning 1`);
  const reportCount = sql`${messages.reportCount} + (select count(*) from filed)`;
  return db
    .with(filed)
    .update(messages)
    .set({
      reportCount,
      status: sql`case when ${reportCount} >= ${REPORTS_TO_HIDE} then 'hidden' else ${messages.status} end`,
    })
    .where(eq(messages.id, value.id))
    .returning({ id: messages.id });
});

/** A second report from one person, or one on a message already hidden, changes nothing. */
export async function report(
  db: Database,
  reporterId: string,
  id: string,
  reason: ReportReason,
): Promise<void> {
  const [message] = await addReport(db, { reporterId, id, reason });
  if (!message) throw new Refusal('not_found');
}

const selectQueue = prepared('select_queue', [], (db) =>
  db
    .select({
      page: pageOf<ModerationQueue['messages'][number]>(sql`
        status, report_count as "reportCount",
        array(select distinct reason from reports
              where message_id = plaza_messages.id and reports.status = 'open'
              order by reason) as reasons
        from plaza_messages where report_count > 0 order by status, position`),
    })
    .from(sql`(select) as once`),
);

/** Messages that reports have hidden come first, and the oldest first within each kind. */
export async function moderationQueue(db: Database): Promise<ModerationQueue> {
  const [queue] = await selectQueue(db, {});
  return { messages: queue?.page ?? [] };
}

const RULINGS = {
  hide: { message: 'hidden', reports: 'hidden' },
  dismiss: { message: 'visible', reports: 'dismissed' },
} as const;

const applyRuling = prepared('apply_ruling', ['id', 'message', 'reports'], (db, value) => {
  const ruled = db
    .$with('ruled')
    .as(
      db
        .update(messages)
        .set({ status: value.message, reportCount: 0 })
        .where(eq(messages.id, value.id))
        .returning({ id: messages.id }),
    );
  const closed = db.$with('closed').as(
    db
      .update(reports)
      .set({ status: value.reports })
      .where(and(eq(reports.messageId, sql`(select id from ruled)`), eq(reports.status, 'open'))),
  );
  return db.with(ruled, closed).select().from(ruled);
});

/** Closes the open reports. After a dismissal it takes three new reporters to hide the message. */
export async function rule(db: Database, id: string, ruling: keyof typeof RULINGS): Promise<void> {
  const [message] = await applyRuling(db, { id, ...RULINGS[ruling] });
  if (!message) throw new Refusal('not_found');
}
