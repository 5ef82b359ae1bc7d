import { lengthProblem, type LengthRule } from '@daily-wisdom/core/text-length';
import { Refusal } from '../../http/refusal';
import type { Sage } from '../../sage/sage';

/** Screening takes time by the character, so of an overlong text only this much of each end. */
const SCREENED_END = 1500;

interface Writing {
  field: string;
  text: string;
  rule: LengthRule;
  /** The text without any passage that it quotes. */
  ownWords: string;
}

/**
 * Whether to reply with support. Only a text that needs none is then held to its length rule, so
 * that a cry for help is heard however short or long it is.
 */
export async function needsSupportFirst(sage: Sage, writing: Writing): Promise<boolean> {
  const { field, text, rule, ownWords } = writing;
  const problem = lengthProblem(text, rule);
  const screened =
    problem && ownWords.length > 2 * SCREENED_END
      ? `${ownWords.slice(0, SCREENED_END)}\n${ownWords.slice(-SCREENED_END)}`
      : ownWords;
  if (screened && (await sage.needsSupport(screened))) return true;
  if (problem) throw new Refusal(problem, { field });
  return false;
}
