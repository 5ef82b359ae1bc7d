import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { hasContactDetails } from '@daily-wisdom/core/contact-details';
import type { Message, PostResult } from '@daily-wisdom/core/contracts/plaza';
import { PLAZA_LENGTH, POSTS_PER_DAY } from '@daily-wisdom/core/limits';
import type { Context } from '../../context';
import { batched, place } from '../../db/batched';
import type { Database } from '../../db/database';
import { warmth, type UserRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { countedDay, endOfDay } from '../account/calendar';
import { needsSupportFirst } from '../answers/screening';
import { authorHashOf } from './author-hash';
import { isVisible, PUBLIC_COLUMNS } from './feed';

const postedToday = sql`case when post_day = day then posts_on_day else 0 end`;

/** Spends one of the day's posts and stores the message, or does neither. */
const insertWithinLimit = batched({
  name: 'insert_message',
  fields: {
    id: 'uuid',
    userId: 'uuid',
    day: 'date',
    authorHash: 'text',
    text: 'text',
    now: 'timestamptz',
  },
  locks: 'userId',
  query: (after) =>
    after({
      spent: sql`
        update users set post_day = day, posts_on_day = ${postedToday} + 1
        from asked where users.id = user_id and ${postedToday} < ${POSTS_PER_DAY} returning asked.*`,
      posted: sql`
        insert into plaza_messages (id, author_hash, text, created_at)
        select id, author_hash, text, now from spent`,
    })
      .select({ place })
      .from(sql`spent as asked`),
});

export async function post(context: Context, author: UserRow, text: string): Promise<PostResult> {
  const writing = { field: 'text', text, rule: PLAZA_LENGTH, ownWords: text };
  if (await needsSupportFirst(context.sage, writing)) return { kind: 'support' };
  if (hasContactDetails(text)) throw new Refusal('contact_details', { field: 'text' });

  const now = context.now();
  const day = countedDay(author, now);
  const authorHash = authorHashOf(context.settings, author.id);
  const id = randomUUID();
  const posted = await insertWithinLimit(context.db, {
    id,
    userId: author.id,
    day,
    authorHash,
    text,
    now,
  });
  if (!posted) throw new Refusal('post_limit', { resetsAt: endOfDay(author, day).toISOString() });
  return {
    kind: 'posted',
    id,
    text,
    createdAt: now.toISOString(),
    warmthCount: 0,
    warmed: false,
  };
}

const addWarmth = batched({
  name: 'add_warmth',
  fields: { userId: 'uuid', messageId: 'uuid' },
  locks: 'messageId',
  query: (after) =>
    after({
      added: sql`
        insert into ${warmth} (user_id, message_id)
        select user_id, id from asked join plaza_messages on id = message_id and ${isVisible}
        on conflict do nothing returning message_id`,
      warmed: sql`
        update plaza_messages set warmth_count = warmth_count + (id in (table added))::int
        from asked where id = message_id and ${isVisible}
        returning place, ${PUBLIC_COLUMNS}, warmth_count as "warmthCount", true as warmed`,
    })
      .select({ place, message: sql<Message>`row_to_json(asked)` })
      .from(sql`warmed as asked`),
});

/** Sending it again changes nothing. */
export async function sendWarmth(db: Database, userId: string, id: string): Promise<Message> {
  const warmed = await addWarmth(db, { userId, messageId: id });
  if (!warmed) throw new Refusal('not_found');
  return warmed.message;
}
