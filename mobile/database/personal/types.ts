import type { Settings } from '@daily-wisdom/core/contracts/account';
import type { AnswerRequest, Reflection } from '@daily-wisdom/core/contracts/answers';

export interface Draft {
  text: string;
  mood: number | null;
}

export interface ReceivedAnswer extends Reflection {
  input: string;
  mood: number | null;
  receivedOn: string;
}

export interface PersonalState {
  draft: Draft;
  plazaDraft: string;
  /** A request whose outcome is not known yet. Its id finds the answer if the reply was lost. */
  unanswered: AnswerRequest | null;
  lastAnswer: ReceivedAnswer | null;
  /** The latest dates on which the person came, for the week's marks. */
  visits: string[];
  /** The last date on which they breathed or wrote. */
  practisedOn: string | null;
  reminderOffered: boolean;
  unsentSettings: Partial<Settings>;
}
