import { and, eq, not, notExists, sql } from 'drizzle-orm';
import type {
  Entry,
  EntryDeletion,
  EntryInput,
  JournalPage,
} from '@daily-wisdom/core/contracts/journal';
import type { Context } from '../../context';
import { batched, place } from '../../db/batched';
import type { Database } from '../../db/database';
import { jsonRows } from '../../db/json';
import { answers, journalEntries as entries, type UserRow } from '../../db/schema';
import { ENTRY_COLUMNS, lastWrite } from './versions';

const PAGE_SIZE = 200;

const selectPage = batched({
  name: 'select_journal_page',
  fields: { userId: 'uuid', since: 'bigint' },
  query: (after) =>
    after()
      .select({
        place,
        rows: jsonRows<Entry & { revision: number }>(sql`
          select ${ENTRY_COLUMNS}, revision from journal_entries entry
          where user_id = asked.user_id and revision > since
          order by revision limit ${sql.raw(String(PAGE_SIZE + 1))}`),
      })
      .from(sql`asked`),
});

/** A phone's clock may be far off. A time in the future would outrank every later edit. */
function clamped(moment: string | undefined, now: Date): Date {
  const time = moment ? Date.parse(moment) : Infinity;
  return new Date(Math.max(0, Math.min(time, now.getTime())));
}

export async function saveEntry(
  context: Context,
  userId: string,
  id: string,
  input: EntryInput,
): Promise<Entry> {
  const now = context.now();
  const createdAt = clamped(input.createdAt, now);
  const updatedAt = clamped(input.updatedAt, now);
  const version = { userId, id, deleted: false, ...input, createdAt, updatedAt };
  return (await lastWrite(context, version, input.updatedAt)).entry;
}

/** Leaves the answer's place in the quota. An answer that another entry still shows is kept. */
async function eraseAnswer(db: Database, userId: string, answerId: string): Promise<void> {
  const stillShown = db
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.userId, userId), eq(entries.answerId, answerId), not(entries.deleted)));
  await db
    .update(answers)
    .set({
      input: null,
      mood: null,
      reflection: null,
      practice: null,
      passageId: null,
      passageText: null,
      passageRef: null,
    })
    .where(and(eq(answers.userId, userId), eq(answers.id, answerId), notExists(stillShown)));
}

/** Replaces an entry, known or not, with a tombstone that holds nothing of it. */
export async function deleteEntry(
  context: Context,
  userId: string,
  id: string,
  deletion: EntryDeletion,
): Promise<Entry> {
  const updatedAt = clamped(deletion.updatedAt, context.now());
  const { entry, answerToErase } = await lastWrite(
    context,
    {
      userId,
      id,
      kind: 'note',
      answerId: deletion.answerId ?? null,
      passageId: null,
      text: '',
      mood: null,
      tags: [],
      deleted: true,
      createdAt: updatedAt,
      updatedAt,
    },
    deletion.updatedAt,
  );
  if (answerToErase) await eraseAnswer(context.db, userId, answerToErase);
  return entry;
}

/** The entries that changed after a cursor, oldest change first. */
export async function changesSince(
  db: Database,
  user: UserRow,
  cursor: number,
): Promise<JournalPage> {
  // Most syncs find nothing new, which the member's own row already shows.
  if (cursor === user.journalRevision) return { entries: [], cursor: String(cursor), more: false };
  // A cursor from the future was given before the database was restored from a backup.
  const since = cursor > user.journalRevision ? 0 : cursor;
  const rows = (await selectPage(db, { userId: user.id, since }))?.rows ?? [];
  const page = rows.slice(0, PAGE_SIZE);
  const more = rows.length > PAGE_SIZE;
  const last = page.at(-1)?.revision ?? 0;
  return {
    entries: page,
    cursor: String(more ? last : Math.max(last, user.journalRevision)),
    more,
  };
}
