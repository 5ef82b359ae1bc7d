import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, sql } from 'drizzle-orm';
import { reflectionSchema, type Answer } from '@daily-wisdom/core/contracts/answers';
import type { Language } from '@daily-wisdom/core/languages';
import { SUPPORT_TEXT } from '@daily-wisdom/core/support';
import type { Context } from '../../context';
import { batched, place } from '../../db/batched';
import { answers, type AnswerRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isBeingWritten } from './reservation';

const POLL_MS = 250;

const selectAnswer = batched({
  name: 'select_answer',
  fields: { userId: 'uuid', id: 'uuid' },
  query: (after) =>
    after()
      .select({ place, answer: answers })
      .from(sql`asked`)
      .innerJoin(
        answers,
        and(eq(answers.userId, sql`asked.user_id`), eq(answers.id, sql`asked.id`)),
      ),
});

/**
 * An answer once nobody is writing it, on this server or another. It is still `pending` if its
 * writer died.
 */
export async function awaitAnswer(
  context: Context,
  userId: string,
  id: string,
): Promise<AnswerRow | undefined> {
  const { db, now } = context;
  const read = async (): Promise<AnswerRow | undefined> =>
    (await selectAnswer(db, { userId, id }))?.answer;
  const row = await read();
  if (row?.status !== 'pending') return row;
  const own = and(eq(answers.userId, userId), eq(answers.id, id));
  while (await db.$count(answers, and(own, isBeingWritten(now())))) await sleep(POLL_MS);
  return read();
}

export function supportAnswer(id: string, language: Language): Answer {
  return {
    id,
    kind: 'support',
    reflection: SUPPORT_TEXT.message[language],
    practice: SUPPORT_TEXT.nextStep[language],
    passage: null,
    passageId: null,
    passageRef: null,
  };
}

/** The reply for a row, or null if the attempt came to nothing. */
export function answerOf(row: AnswerRow | undefined): Answer | null {
  if (row?.status === 'support') return supportAnswer(row.id, row.language ?? 'en');
  if (row?.status !== 'done') return null;
  // Its journal entry was deleted, and only the count remains.
  if (row.reflection === null) throw new Refusal('not_found');
  return reflectionSchema.parse({ ...row, kind: 'reflection', passage: row.passageText });
}
