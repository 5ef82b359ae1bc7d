import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, sql } from 'drizzle-orm';
import { reflectionSchema, type Answer } from '@daily-wisdom/core/contracts/answers';
import type { Language } from '@daily-wisdom/core/languages';
import { SUPPORT_TEXT } from '@daily-wisdom/core/support';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { prepared } from '../../db/prepared';
import { answers, type AnswerRow } from '../../db/schema';
import { Refusal } from '../../http/refusal';
import { isBeingWritten } from './reservation';

const POLL_MS = 250;

const selectEach = prepared('select_answers', ['userIds', 'ids'], (db, { userIds, ids }) =>
  db
    .select({ answer: answers })
    .from(
      sql`unnest((select ${userIds}::uuid[]), (select ${ids}::uuid[])) with ordinality as asked (member, wanted, place)`,
    )
    .leftJoin(answers, and(eq(answers.userId, sql`member`), eq(answers.id, sql`wanted`)))
    .orderBy(sql`place`),
);

const selectAnswer = batched((db, asked: readonly { userId: string; id: string }[]) =>
  selectEach(db, { userIds: asked.map(({ userId }) => userId), ids: asked.map(({ id }) => id) }),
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
  const { db, now } = context;
  const read = async (): Promise<AnswerRow | undefined> =>
    (await selectAnswer(db, { userId, id })).answer ?? undefined;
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
