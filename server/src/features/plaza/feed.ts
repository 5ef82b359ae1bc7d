import { sql, type SQL } from 'drizzle-orm';
import type { Feed, Message } from '@daily-wisdom/core/contracts/plaza';
import { POSTS_PER_DAY } from '@daily-wisdom/core/limits';
import type { Context } from '../../context';
import { together } from '../../db/batched';
import type { Database } from '../../db/database';
import { isoMoment, jsonRows } from '../../db/json';
import { prepared } from '../../db/prepared';
import type { UserRow } from '../../db/schema';
import { countedDay } from '../account/calendar';

export const PAGE_LENGTH: SQL = sql.raw('50');
/** A literal, so that a plan made once can use the feed's partial index. */
export const isVisible: SQL = sql`plaza_messages.status = 'visible'`;
/** What every reader may see of a message. */
export const PUBLIC_COLUMNS: SQL = sql`id, text, ${isoMoment(sql`created_at`)} as "createdAt"`;

interface Marks {
  warmed: string[];
  hasReported: boolean;
}

/** The latest messages, but for those that `reporter` reported, and each reader's marks on them. */
const selectPage = prepared('select_feed', ['readers', 'reporter'], (db, { readers, reporter }) => {
  const page = db.$with('page', {}).as(sql`
    select ${PUBLIC_COLUMNS}, warmth_count as "warmthCount", false as warmed from plaza_messages
    where ${isVisible} and not exists (
      select from reports where reporter_id = (select ${reporter}::uuid) and message_id = plaza_messages.id)
    order by position desc limit ${PAGE_LENGTH}`);
  const isShown = sql`(message_id in (select id from page)) is true`;
  return db
    .with(page)
    .select({
      messages: jsonRows<Message>(sql`table page`),
      marks: jsonRows<Marks>(sql`
        select array(select message_id from warmth where user_id = reader and ${isShown}) as warmed,
          (select count(*) from reports where reporter_id = reader and ${isShown}) > 0 as "hasReported"
        from unnest((select ${readers}::uuid[])) with ordinality as asked (reader, place) order by place`),
    })
    .from(sql`(select) as once`);
});

interface Reader {
  id: string;
  postsLeft: number;
}

/** Each reader's feed, or null for one who has reported something in it. Equal feeds are one reply. */
async function feedsFor(
  db: Database,
  readers: readonly Reader[],
  reporter: string | null = null,
): Promise<(Feed | null)[]> {
  const [{ messages, marks } = { messages: [], marks: [] }] = await selectPage(db, {
    readers: readers.map(({ id }) => id),
    reporter,
  });
  const feeds: Record<string, Feed> = {};
  return readers.map(({ postsLeft }, index) => {
    const { warmed, hasReported } = marks[index] ?? { warmed: [], hasReported: false };
    if (hasReported) return null;
    const marked = (message: Message): Message =>
      warmed.includes(message.id) ? { ...message, warmed: true } : message;
    const key = [postsLeft, ...warmed].join();
    return (feeds[key] ??= Object.freeze({ messages: messages.map(marked), postsLeft }));
  });
}

/** Nearly everyone sees the same messages, so those who ask together share one reading of them. */
const commonFeed = together(feedsFor);

export async function feedFor({ db, now }: Context, user: UserRow): Promise<Feed> {
  const posted = user.postDay && user.postDay === countedDay(user, now()) ? user.postsOnDay : 0;
  const reader = { id: user.id, postsLeft: POSTS_PER_DAY - posted };
  const feed = (await commonFeed(db, reader)) ?? (await feedsFor(db, [reader], user.id))[0];
  return feed ?? { messages: [], postsLeft: reader.postsLeft };
}
