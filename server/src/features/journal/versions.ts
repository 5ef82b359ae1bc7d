import { sql, type SQL } from 'drizzle-orm';
import type { Entry } from '@daily-wisdom/core/contracts/journal';
import type { Context } from '../../context';
import { batched, place } from '../../db/batched';
import { isoMoment } from '../../db/json';
import type { journalEntries } from '../../db/schema';
import { digest, keyedDigest } from '../../digest';
import { Refusal } from '../../http/refusal';

const EARLY_WRITES_KEPT = 100;
const MARK_LENGTH = 12;

type Version = Omit<typeof journalEntries.$inferSelect, 'revision' | 'digest' | 'earlyWrites'>;

/** A row named `entry` as the app gets it. It shows an answer that is its owner's and has its text. */
export const ENTRY_COLUMNS: SQL = sql`
  entry.id, entry.kind, entry.passage_id as "passageId", entry.text, entry.mood, entry.tags, entry.deleted,
  case when not entry.deleted then entry.answer_id end as "answerId",
  ${isoMoment(sql`entry.created_at`)} as "createdAt", ${isoMoment(sql`entry.updated_at`)} as "updatedAt",
  case when entry.answer_id is not null and not entry.deleted then (
    select row_to_json(linked) from (
      select input, reflection, practice, language, sample from answers
      where answers.user_id = entry.user_id and answers.id = entry.answer_id and reflection is not null
    ) linked) end as answer`;

const WINNER = {
  place,
  entry: sql<Entry>`(select row_to_json(shown) from (select ${ENTRY_COLUMNS}) shown)`,
  /** A tombstone remembers its answer, so that a repeated deletion can finish erasing it. */
  answerToErase: sql<string | null>`case when entry.deleted then entry.answer_id end`,
};
interface Winner {
  entry: Entry;
  answerToErase: string | null;
}

/**
 * Taking the next revision locks the owner's row until the commit. One person's revisions
 * therefore commit in order, and a cursor can never pass a row that is yet to appear. Revisions keep
 * up with the clock, so that after a restore from backup they still exceed every cursor given out.
 */
const turn = sql`
  update users set journal_revision = greatest(journal_revision + 1, (extract(epoch from now()) * 1000)::bigint)
  from asked where users.id = user_id returning asked.*, journal_revision as revision`;

const KEY_FIELDS = { userId: 'uuid', id: 'uuid', mark: 'text' };

/** Writes a version of an entry, unless the stored one is newer or this is a repeat. */
const writeIfNewer = batched({
  name: 'write_entry',
  fields: {
    ...KEY_FIELDS,
    kind: 'text',
    answerId: 'uuid',
    passageId: 'text',
    text: 'text',
    mood: 'smallint',
    tags: 'text[]',
    deleted: 'boolean',
    digest: 'text',
    earlyWrites: 'text[]',
    createdAt: 'timestamptz',
    updatedAt: 'timestamptz',
  },
  locks: 'userId',
  query(after) {
    const replaced =
      'revision, kind, passage_id, text, mood, tags, deleted, digest, created_at, updated_at';
    const columns = sql.raw(`user_id, id, answer_id, early_writes, ${replaced}`);
    const entry = sql`
      insert into journal_entries as stored (${columns}) select ${columns} from turn
      on conflict (user_id, id) do update set
        (${sql.raw(replaced)}) = (${sql.raw(replaced.replace(/\w+/g, 'excluded.$&'))}),
        answer_id = case when excluded.deleted
          then coalesce(stored.answer_id, excluded.answer_id) else excluded.answer_id end,
        early_writes = (excluded.early_writes || stored.early_writes)[:${EARLY_WRITES_KEPT}]
      where (excluded.updated_at, excluded.deleted, excluded.digest collate "C")
          > (stored.updated_at, stored.deleted, stored.digest)
        and (select mark from asked where user_id = stored.user_id) <> all(stored.early_writes)
      returning *`;
    return after({ turn, entry })
      .select(WINNER)
      .from(sql`asked join entry using (user_id)`);
  },
});

/** The version that a write did not replace. After a repeat, the next sync hands it out again. */
const selectHeld = batched({
  name: 'select_held_entry',
  fields: KEY_FIELDS,
  locks: 'userId',
  query: (after) =>
    after({
      turn,
      reissued: sql`
        update journal_entries entry set revision = turn.revision from turn
        where (entry.user_id, entry.id) = (turn.user_id, turn.id) and mark = any(early_writes)`,
    })
      .select({ ...WINNER, isRepeat: sql<boolean>`mark = any(early_writes)` })
      .from(sql`asked join journal_entries entry using (user_id, id)`),
});

/** `dated` is the time that the phone gave, of which the version has the clamped form. */
export async function lastWrite(
  { db, settings }: Context,
  version: Version,
  dated: string | undefined,
): Promise<Winner> {
  const { kind, answerId, passageId, text, mood, tags, deleted } = version;
  const content = digest(JSON.stringify([kind, answerId, passageId, text, mood, tags]));
  const claimed = dated ? new Date(dated) : version.updatedAt;
  // A clamped write would be dated later each time it was sent, so it leaves a mark.
  const mark = keyedDigest(settings.SECRET, 'write', `${+claimed} ${deleted}`, content).slice(
    0,
    MARK_LENGTH,
  );
  const earlyWrites = claimed > version.updatedAt ? [mark] : [];
  const write = { digest: content, mark, earlyWrites, ...version };
  const written = await writeIfNewer(db, write);
  if (written) return written;

  const held = await selectHeld(db, write);
  if (!held) throw new Refusal('not_found');
  // An earlier date would tell the phone that its write has yet to count, and it would never stop.
  if (dated && held.isRepeat && claimed > new Date(held.entry.updatedAt)) {
    held.entry.updatedAt = dated;
  }
  return held;
}
