import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { reflectionSchema, type Answer } from '@daily-wisdom/core/contracts/answers';
import type { Language } from '@daily-wisdom/core/languages';
import { SUPPORT_TEXT } from '@daily-wisdom/core/support';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { answers, type AnswerRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';

const POLL_MS = 250;

const selectAnswer = prepared('select_answer', ['userId', 'id'], (db, { userId, id }) =>
  db
    .select()
    .from(answers)
    .where(and(eq(answers.userId, userId), eq(answers.id, id))),
);

/**
 * An answer once nobody is writing it, on this server or another. It is still `pending` if its
 * writer died.
 */
export async function awaitAnswer(
  context: Context,
  userId: string,
  id: string,
): Promise<AnswerRow | undefined> {
  for (;;) {
    const [row] = await selectAnswer(context.db, { userId, id });
    if (row?.status !== 'pending' || row.leaseEndsAt <= context.now()) return row;
    await sleep(POLL_MS);
  }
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
