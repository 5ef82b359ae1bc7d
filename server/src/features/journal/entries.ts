import { and, asc, eq, getTableColumns, gt, not, notExists, sql, type SQL } from 'drizzle-orm';
import type {
  Entry,
  EntryDeletion,
  EntryInput,
  JournalPage,
} from '@daily-wisdom/core/contracts/journal';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { prepared } from '../../db/prepared';
import { answers, journalEntries as entries, users, type UserRow } from '../../db/schema';
import { digest } from '../../digest';
import { Refusal } from '../../http/refusal';

const PAGE_SIZE = 200;
const NOW_IN_MS = sql`(extract(epoch from now()) * 1000)::bigint`;

type EntryRow = typeof entries.$inferSelect;
type StoredEntry = Omit<EntryRow, 'userId' | 'digest'> & Pick<Entry, 'answer'>;

/** The linked answer, if it is the entry's owner's and still has its text. */
function linkedAnswer(): SQL<Entry['answer']> {
  return sql`(
    select json_build_object('input', input, 'reflection', reflection, 'practice', practice,
                             'language', language, 'sample', sample)
    from answers
    where answers.user_id = journal_entries.user_id and answers.id = journal_entries.answer_id
      and reflection is not null and not journal_entries.deleted)`;
}

const { userId: _userId, digest: _digest, ...ownColumns } = getTableColumns(entries);
const ENTRY_COLUMNS = { ...ownColumns, answer: linkedAnswer() };

function entryOf({ revision: _revision, ...row }: StoredEntry): Entry {
  return {
    ...row,
    answerId: row.deleted ? null : row.answerId,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

const selectPage = prepared('select_journal_page', ['userId', 'since'], (db, value) =>
  db
    .select(ENTRY_COLUMNS)
    .from(entries)
    .where(and(eq(entries.userId, value.userId), gt(entries.revision, value.since)))
    .orderBy(asc(entries.revision))
    .limit(PAGE_SIZE + 1),
);

const selectEntry = prepared('select_entry', ['userId', 'id'], (db, value) =>
  db
    .select(ENTRY_COLUMNS)
    .from(entries)
    .where(and(eq(entries.userId, value.userId), eq(entries.id, value.id))),
);

/**
 * Writes a version of an entry unless the stored one is newer, and returns it if it won.
 *
 * Taking the next revision locks the owner's row until the commit. One person's revisions
 * therefore commit in order, and a cursor can never pass a row that is yet to appear. Revisions keep
 * up with the clock, so that after a restore from backup they still exceed every cursor given out.
 */
const writeIfNewer = prepared(
  'write_entry',
  [
    'userId',
    'id',
    'kind',
    'answerId',
    'passageId',
    'text',
    'mood',
    'tags',
    'deleted',
    'digest',
    'createdAt',
    'updatedAt',
  ],
  (db, { userId, id, ...version }) => {
    const turn = db.$with('turn').as(
      db
        .update(users)
        .set({ journalRevision: sql`greatest(${users.journalRevision} + 1, ${NOW_IN_MS})` })
        .where(eq(users.id, userId))
        .returning({ revision: users.journalRevision }),
    );
    // Without an owner there is no revision, and the foreign key refuses the row.
    const revision = sql`coalesce((select journal_revision from turn), 0)`;
    return db
      .with(turn)
      .insert(entries)
      .values({ userId, id, revision, ...version })
      .onConflictDoUpdate({
        target: [entries.userId, entries.id],
        set: {
          ...version,
          revision,
          // A tombstone remembers its answer, so that a repeated deletion can finish erasing it.
          answerId: sql`case when excluded.deleted then coalesce(${entries.answerId}, excluded.answer_id) else excluded.answer_id end`,
        },
        setWhere: sql`(excluded.updated_at, excluded.deleted, excluded.digest collate "C")
          > (${entries.updatedAt}, ${entries.deleted}, ${entries.digest})`,
      })
      .returning(ENTRY_COLUMNS);
  },
);

/** A phone's clock may be far off. A time in the future would outrank every later edit. */
function clamped(moment: string | undefined, now: Date): Date {
  const time = moment ? Date.parse(moment) : Infinity;
  return new Date(Math.max(0, Math.min(time, now.getTime())));
}

async function lastWrite(
  db: Database,
  version: Omit<EntryRow, 'revision' | 'digest'>,
): Promise<StoredEntry> {
  const { kind, answerId, passageId, text, mood, tags } = version;
  const content = JSON.stringify([kind, answerId, passageId, text, mood, tags]);
  const [written] = await writeIfNewer(db, { ...version, digest: digest(content) });
  const winner = written ?? (await selectEntry(db, version))[0];
  if (!winner) throw new Refusal('not_found');
  return winner;
}

export async function saveEntry(
  context: Context,
  userId: string,
  id: string,
  input: EntryInput,
): Promise<Entry> {
  const now = context.now();
  const times = {
    createdAt: clamped(input.createdAt, now),
    updatedAt: clamped(input.updatedAt, now),
  };
  return entryOf(await lastWrite(context.db, { ...input, ...times, userId, id, deleted: false }));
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
  const winner = await lastWrite(context.db, {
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
  });
  if (winner.deleted && winner.answerId) await eraseAnswer(context.db, userId, winner.answerId);
  return entryOf(winner);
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
  const rows = await selectPage(db, { userId: user.id, since });
  const page = rows.slice(0, PAGE_SIZE);
  const more = rows.length > PAGE_SIZE;
  const last = page.at(-1)?.revision ?? 0;
  return {
    entries: page.map(entryOf),
    cursor: String(more ? last : Math.max(last, user.journalRevision)),
    more,
  };
}
