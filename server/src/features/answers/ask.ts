import { randomUUID } from 'node:crypto';
import type { Answer, AnswerRequest } from '@daily-wisdom/core/contracts/answers';
import { writtenTextSchema } from '@daily-wisdom/core/contracts/fields';
import { WORRY_LENGTH } from '@daily-wisdom/core/limits';
import { loadPassages, passageText } from '@daily-wisdom/core/passages';
import { splitQuote } from '@daily-wisdom/core/quote';
import type { Context } from '../../context';
import type { UserRow } from '../../db/schema';
import { attending } from '../../db/turns';
import { Refusal } from '../../http/refusal';
import type { Counsel } from '../../sage/sage';
import { dateIn } from '../account/calendar';
import { reserve, settle, type Reservation } from './reservation';
import { needsSupportFirst } from './screening';
import { answerOf, awaitAnswer, supportAnswer } from './stored-answers';

/** What a person wrote is stored only beside a finished reflection. */
function outcomeOf(counsel: Counsel, request: AnswerRequest): Parameters<typeof settle>[2] {
  const { guideId, language, input, mood } = request;
  if (counsel.kind === 'failed') return { status: 'failed' };
  if (counsel.kind === 'support') return { status: 'support', language };
  return {
    status: 'done',
    guideId,
    language,
    input,
    mood,
    reflection: writtenTextSchema.parse(counsel.reflection),
    practice: writtenTextSchema.parse(counsel.practice),
    passageId: counsel.passage.id,
    passageText: passageText(counsel.passage, language).text,
    passageRef: counsel.passage.sourceRef,
    sample: counsel.sample,
  };
}

async function generate(
  context: Context,
  user: UserRow,
  request: AnswerRequest,
  reservation: Reservation,
): Promise<Answer> {
  const { id, ...worry } = request;
  const counsel = await context.sage.counsel({
    ...worry,
    dateKey: dateIn(user.timezone, context.now()),
    recentPassageIds: reservation.recentPassageIds,
  });
  const answer = answerOf(await settle(context, reservation, outcomeOf(counsel, request)));
  if (counsel.kind === 'support') return supportAnswer(id, request.language);
  if (answer) return answer;
  throw new Refusal('answer_failed', counsel.kind === 'failed' ? { detail: counsel.detail } : {});
}

async function generateOnce(
  context: Context,
  user: UserRow,
  request: AnswerRequest,
): Promise<Answer> {
  const attempt = randomUUID();
  const written = await attending(context.lasting, attempt, async () => {
    const reservation = await reserve(context, { userId: user.id, id: request.id, attempt });
    if (reservation instanceof Refusal) throw reservation;
    return reservation === 'taken' ? null : generate(context, user, request, reservation);
  });
  if (written) return written;

  const row = await awaitAnswer(context, user.id, request.id);
  if (row?.status === 'pending') return generateOnce(context, user, request);
  // Those who waited share the attempt's failure, and do not each start another.
  const answer = answerOf(row);
  if (!answer) throw new Refusal('answer_failed');
  return answer;
}

/** Support comes before every other rule: no length, quota or paywall stands in its way. */
export async function ask(
  context: Context,
  user: UserRow,
  request: AnswerRequest,
): Promise<Answer> {
  const { ownWords } = splitQuote(request.input, await loadPassages(request.guideId));
  const writing = { field: 'input', text: request.input, rule: WORRY_LENGTH, ownWords };
  if (await needsSupportFirst(context.sage, writing)) {
    return supportAnswer(request.id, request.language);
  }
  return generateOnce(context, user, request);
}
