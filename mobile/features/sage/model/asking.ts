import type { Quota } from '@daily-wisdom/core/contracts/account';
import type { Answer, AnswerRequest } from '@daily-wisdom/core/contracts/answers';
import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { batch, observable } from '@legendapp/state';
import { currentUserId } from '@/database/account/state';
import { emptyDraft, personal$ } from '@/database/personal/state';
import { newId } from '@/lib/ids';
import type { Api } from '@/shared/api/api';
import { failureOf, type Failure } from '@/shared/api/failure';
import { queryClient } from '@/shared/api/query-client';
import { serviceQuery } from '@/shared/api/service';
import { todayKey } from '@/shared/day/date';

export type Question = Omit<AnswerRequest, 'id'>;

export type Asking =
  { stage: 'waiting' | 'answered' | 'support' } | { stage: 'failed'; failure: Failure };

/** How the latest question stands. It outlives the screens, so leaving them loses nothing. */
export const asking$ = observable<{ now: Asking }>({ now: { stage: 'answered' } });

/** Added to the server's own limit, so that its verdict arrives before we give up. */
const TRAVEL_MS = 5000;

export function hasAnswersLeft(quota: Quota): boolean {
  return quota.kind === 'free' ? quota.left > 0 : quota.day.left > 0 && quota.month.left > 0;
}

function receive(request: AnswerRequest, answer: Answer): void {
  batch(() => {
    if (personal$.unanswered.peek()?.id === request.id) personal$.unanswered.set(null);
    if (answer.kind === 'support') return;
    const { input, mood } = request;
    personal$.lastAnswer.set({ ...answer, input, mood, receivedOn: todayKey() });
    personal$.practisedOn.set(todayKey());
    if (personal$.draft.text.peek().trim() === input) personal$.draft.set(emptyDraft());
  });
  void queryClient.invalidateQueries({ queryKey: ['account'] });
}

/** Fetches, by its id, an answer whose reply never arrived. It never starts a new one. */
export async function recoverAnswer(api: Api): Promise<null> {
  const request = personal$.unanswered.peek();
  if (!request) return null;
  const userId = currentUserId();
  const answer = await api.answer(request.id).catch((error: unknown) => {
    if (failureOf(error).code === 'not_found') return null;
    throw error;
  });
  if (!answer || userId !== currentUserId()) return null;
  receive(request, answer);
  // An Answer screen that is offering Retry for this very request can show it now.
  if (asking$.now.stage.peek() === 'failed') asking$.now.set({ stage: 'answered' });
  return null;
}

function sameQuestion(a: Question, b: Question): boolean {
  return (['input', 'mood', 'guideId', 'language'] as const).every((key) => a[key] === b[key]);
}

async function send(api: Api, question: Question): Promise<Asking> {
  const userId = currentUserId();
  const earlier = personal$.unanswered.peek();
  const again = earlier && sameQuestion(earlier, question);
  // New words must not bury an answer that was written, and counted, for the earlier ones.
  if (!again) await recoverAnswer(api);
  const request = again ? { ...earlier } : { ...question, id: newId() };
  if (userId === currentUserId()) personal$.unanswered.set(request);
  const service = await queryClient
    .fetchQuery({ ...serviceQuery(api), networkMode: 'always', retry: false, staleTime: 10_000 })
    .catch(() => undefined);
  const timeLimit = (service?.answerTimeLimitMs ?? ANSWER_TIME_LIMIT_MS) + TRAVEL_MS;
  const answer = await api.ask(request, timeLimit);
  if (userId === currentUserId()) receive(request, answer);
  return { stage: answer.kind === 'support' ? 'support' : 'answered' };
}

/** Asks the sage. Asking the same thing again uses the same id, so it is answered only once. */
export async function ask(api: Api, question: Question): Promise<Asking> {
  asking$.now.set({ stage: 'waiting' });
  const outcome = await send(api, question).catch((error: unknown): Asking => ({
    stage: 'failed',
    failure: failureOf(error),
  }));
  asking$.now.set(outcome);
  return outcome;
}
