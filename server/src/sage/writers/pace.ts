import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';

/** A long note in Hindi takes up to this many times as long as the warm-up's short English one. */
const LONG_ANSWER = 2.5;
/** Room for a long note, its retry, and a machine that is doing other things. */
const PATIENCE = 5;
const LONGEST_WAIT_MS = 180_000;
const LONGEST_LINE = 16;

/** From the time of one answer: the time limit, and how many can wait and still be answered in it. */
export function paceFor(
  answerMs: number,
  demo: boolean,
): { timeLimitMs: number; waiting: number; slow: boolean } {
  const slow = answerMs * LONG_ANSWER > ANSWER_TIME_LIMIT_MS;
  const patient = Math.min(LONGEST_WAIT_MS, Math.ceil(answerMs / 1000) * 1000 * PATIENCE);
  const timeLimitMs = slow && demo ? patient : ANSWER_TIME_LIMIT_MS;
  const waiting = Math.min(LONGEST_LINE, Math.max(0, Math.floor(timeLimitMs / answerMs) - 1));
  return { timeLimitMs, waiting, slow };
}
