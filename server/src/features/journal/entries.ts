import {
  and,
  asc,
  eq,
  getTableColumns,
  gt,
  not,
  notExists,
  sql,
  type SQL,
  type WithSubquery,
} from 'drizzle-orm';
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
import { digest, keyedDigest } from '../../digest';
import { Refusal } from '../../http/refusal';

const PAGE_SIZE = 200;
const EARLY_WRITES_KEPT = 100;
const NOW_IN_MS = sql`(extract(epoch from now()) * 1000)::bigint`;

type EntryRow = typeof entries.$inferSelect;
type StoredEntry = Omit<EntryRow, 'userId' | 'digest' | 'earlyWrites'> & Pick<Entry, 'answer'>;

/** The linked answer, if it is the entry's owner's and still has its text. */
function linkedAnswer(): SQL<Entry['answer']> {
  return sql`(
    select json_build_object('input', input, 'reflection', reflection, 'practice', practice,
                             'language', language, 'sample', sample)
    from answers
    where answers.user_id = journal_entries.user_id and answers.id = journal_entries.answer_id
      and reflection is not null and not journal_entries.deleted)`;
}

const {
  userId: _userId,
  digest: _digest,
  earlyWrites: _earlyWrites,
  ...ownColumns
} = getTableColumns(entries);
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
 * Taking the next revision locks the owner's row until the commit. One person's revisions
 * therefore commit in order, and a cursor can never pass a row that is yet to appear. Revisions keep
 * up with the clock, so that after a restore from backup they still exceed every cursor given out.
 */
function nextRevision(db: Database, userId: SQL): WithSubquery {
  return db.$with('turn').as(
    db
      .update(users)
      .set({ journalRevision: sql`greatest(${users.journalRevision} + 1, ${NOW_IN_MS})` })
      .where(eq(users.id, userId))
      .returning({ revision: users.journalRevision }),
  );
}

/** Without an owner there is no revision, and the foreign key refuses the row. */
const revision = sql`coalesce((select journal_revision from turn), 0)`;

/** Writes a version of an entry, unless the stored one is newer or this is a repeat. */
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
    'earlyWrites',
    'mark',
  ],
  (db, { userId, id, mark, ...version }) =>
    db
      .with(nextRevision(db, userId))
      .insert(entries)
      .values({ userId, id, revision, ...version })
      .onConflictDoUpdate({
        target: [entries.userId, entries.id],
        set: {
          ...version,
          revision,
          earlyWrites: sql`(excluded.early_writes || ${entries.earlyWrites})[:${EARLY_WRITES_KEPT}]`,
          // A tombstone remembers its answer, so that a repeated deletion can finish erasing it.
          answerId: sql`case when excluded.deleted then coalesce(${entries.answerId}, excluded.answer_id) else excluded.answer_id end`,
        },
        setWhere: sql`(excluded.updated_at, excluded.deleted, excluded.digest collate "C")
          > (${entries.updatedAt}, ${entries.deleted}, ${entries.digest})
          and ${mark} <> all(${entries.earlyWrites})`,
      })
      .returning(ENTRY_COLUMNS),
);

/** If an entry has already had this write, has the next sync hand it out again. */
const reissueIfRepeat = prepared(
  'reissue_entry',
  ['userId', 'id', 'mark'],
  (db, { userId, id, mark }) =>
    db
      .with(nextRevision(db, userId))
      .update(entries)
      .set({ revision })
      .where(
        and(
          eq(entries.userId, userId),
          eq(entries.id, id),
          sql`${mark} = any(${entries.earlyWrites})`,
        ),
      )
      .returning(ENTRY_COLUMNS),
);

/** A phone's clock may be far off. A time in the future would outrank every later edit. */
function clamped(moment: string | undefined, now: Date): Date {
  const time = moment ? Date.parse(moment) : Infinity;
  return new Date(Math.max(0, Math.min(time, now.getTime())));
}

/** `dated` is the time that the phone gave, of which the version has the clamped form. */
async function lastWrite(
  { db, settings }: Context,
  version: Omit<EntryRow, 'revision' | 'digest' | 'earlyWrites'>,
  dated: string | undefined,
): Promise<StoredEntry> {
  const { kind, answerId, passageId, text, mood, tags, deleted } = version;
  const content = digest(JSON.stringify([kind, answerId, passageId, text, mood, tags]));
  const claimed = dated ? new Date(dated) : version.updatedAt;
  // A clamped write would be dated later each time it was sent, so it leaves a mark.
  const mark = keyedDigest(settings.SECRET, 'write', `${+claimed} ${deleted}`, content).slice(
    0,
    12,
  );
  const earlyWrites = claimed > version.updatedAt ? [mark] : [];
  const write = { ...version, digest: content, mark, earlyWrites };
  const [written] = await writeIfNewer(db, write);
  if (written) return written;

  const [held] = await reissueIfRepeat(db, write);
  // An earlier date would tell the phone that its write has yet to count, and it would send it for ever.
  if (held) return { ...held, updatedAt: held.updatedAt > claimed ? held.updatedAt : claimed };
  const [winner] = await selectEntry(db, version);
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
  return entryOf(
    await lastWrite(context, { ...input, ...times, userId, id, deleted: false }, input.updatedAt),
  );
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
  const winner = await lastWrite(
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
