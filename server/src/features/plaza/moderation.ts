import { and, asc, eq, sql } from 'drizzle-orm';
import type { ModerationQueue, ReportReason } from '@daily-wisdom/core/contracts/plaza';
import { REPORTS_TO_HIDE } from '@daily-wisdom/core/limits';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { plazaMessages as messages, reports } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isVisible, SHOWN } from './messages';

const QUEUE_LENGTH = 50;

const addReport = prepared('add_report', ['reporterId', 'id', 'reason'], (db, value) => {
  // The lock keeps a report from slipping between the two steps of a ruling.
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
      ...SHOWN,
      status: messages.status,
      reportCount: messages.reportCount,
      reasons: sql<ReportReason[]>`array(
        select distinct reason from reports
        where message_id = plaza_messages.id and reports.status = 'open' order by reason)`,
    })
    .from(messages)
    .where(sql`${messages.reportCount} > 0`)
    .orderBy(asc(messages.status), asc(messages.position))
    .limit(QUEUE_LENGTH),
);

/** Messages that reports have hidden come first, and the oldest first within each kind. */
export async function moderationQueue(db: Database): Promise<ModerationQueue> {
  return { messages: await selectQueue(db, {}) };
}

const RULINGS = {
  hide: { message: 'hidden', reports: 'hidden' },
  dismiss: { message: 'visible', reports: 'dismissed' },
} as const;

/** Closes the open reports. After a dismissal it takes three new reporters to hide the message. */
export function rule(db: Database, id: string, ruling: keyof typeof RULINGS): Promise<void> {
  return db.transaction(async (transaction) => {
    const [message] = await transaction
      .update(messages)
      .set({ status: RULINGS[ruling].message, reportCount: 0 })
      .where(eq(messages.id, id))
      .returning({ id: messages.id });
    if (!message) throw new Refusal('not_found');
    await transaction
      .update(reports)
      .set({ status: RULINGS[ruling].reports })
      .where(and(eq(reports.messageId, id), eq(reports.status, 'open')));
  });
}
