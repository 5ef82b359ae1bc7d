import { and, eq, sql, type SQL } from 'drizzle-orm';
import { hasContactDetails } from '@daily-wisdom/core/contact-details';
import type { Feed, Message, PostResult } from '@daily-wisdom/core/contracts/plaza';
import { PLAZA_LENGTH, POSTS_PER_DAY } from '@daily-wisdom/core/limits';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { plazaMessages as messages, users, warmth, type UserRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { countedDay, endOfDay } from '../account/calendar';
import { needsSupportFirst } from '../answers/screening';
import { authorHashOf } from './author-hash';

const PAGE_LENGTH = 50;

/** A literal, so that a plan made once can use the feed's partial index. */
export const isVisible: SQL = sql`plaza_messages.status = 'visible'`;

const postedAt = sql<string>`to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * A page of messages as one JSON value, which is far quicker to read than fifty rows. `rest` adds
 * columns to those that every reader may see, and chooses and orders the rows.
 */
export function pageOf<Row>(rest: SQL): SQL<Row[]> {
  return sql`(
    select coalesce(json_agg(shown), '[]') from (
      select id, text, ${postedAt} as "createdAt", ${rest} limit ${sql.raw(String(PAGE_LENGTH))}
    ) shown)`;
}

const selectFeed = prepared('select_feed', ['readerId'], (db, { readerId }) =>
  db
    .select({
      page: pageOf<Message>(sql`
        warmth_count as "warmthCount",
        exists (select from warmth where user_id = ${readerId} and message_id = id) as warmed
        from plaza_messages
        where ${isVisible} and not exists (
          select from reports where reporter_id = ${readerId} and message_id = plaza_messages.id)
        order by position desc`),
    })
    .from(sql`(select) as once`),
);

export async function feedFor(context: Context, reader: UserRow): Promise<Feed> {
  const posted = reader.postDay === countedDay(reader, context.now()) ? reader.postsOnDay : 0;
  const [feed] = await selectFeed(context.db, { readerId: reader.id });
  return { messages: feed?.page ?? [], postsLeft: POSTS_PER_DAY - posted };
}

/** Spends one of the day's posts and stores the message, or does neither. */
const insertWithinLimit = prepared(
  'insert_message',
  ['userId', 'day', 'authorHash', 'text', 'now'],
  (db, { userId, day, authorHash, text, now }) => {
    const postedToday = sql`case when ${users.postDay} = ${day} then ${users.postsOnDay} else 0 end`;
    const spent = db.$with('spent').as(
      db
        .update(users)
        .set({ postDay: day, postsOnDay: sql`${postedToday} + 1` })
        .where(and(eq(users.id, userId), sql`${postedToday} < ${POSTS_PER_DAY}`))
        .returning({ id: users.id }),
    );
    const posted = db.$with('posted', { id: sql<string>`id`.as('id') }).as(sql`
      insert into plaza_messages (author_hash, text, created_at)
      select ${authorHash}, ${text}, ${now} from spent returning id`);
    return db.with(spent, posted).select().from(posted);
  },
);

export async function post(context: Context, author: UserRow, text: string): Promise<PostResult> {
  const writing = { field: 'text', text, rule: PLAZA_LENGTH, ownWords: text };
  if (await needsSupportFirst(context.sage, writing)) return { kind: 'support' };
  if (hasContactDetails(text)) throw new Refusal('contact_details', { field: 'text' });

  const now = context.now();
  const day = countedDay(author, now);
  const authorHash = authorHashOf(context.settings, author.id);
  const [posted] = await insertWithinLimit(context.db, {
    userId: author.id,
    day,
    authorHash,
    text,
    now,
  });
  if (!posted) throw new Refusal('post_limit', { resetsAt: endOfDay(author, day).toISOString() });
  return {
    kind: 'posted',
    id: posted.id,
    text,
    createdAt: now.toISOString(),
    warmthCount: 0,
    warmed: false,
  };
}

const addWarmth = prepared('add_warmth', ['userId', 'id'], (db, { userId, id }) => {
  const added = db.$with('added', {}).as(sql`
    insert into ${warmth} (user_id, message_id)
    select ${userId}, id from plaza_messages where id = ${id} and ${isVisible}
    on conflict do nothing returning 1`);
  return db
    .with(added)
    .update(messages)
    .set({ warmthCount: sql`${messages.warmthCount} + (select count(*) from added)` })
    .where(and(eq(messages.id, id), isVisible))
    .returning({
      id: messages.id,
      text: messages.text,
      createdAt: postedAt,
      warmthCount: messages.warmthCount,
    });
});

/** Sending it again changes nothing. */
export async function sendWarmth(db: Database, userId: string, id: string): Promise<Message> {
  const [message] = await addWarmth(db, { userId, id });
  if (!message) throw new Refusal('not_found');
  return { ...message, warmed: true };
}
