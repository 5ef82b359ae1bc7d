import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { WORRY_LENGTH } from '@daily-wisdom/core/limits';
import { splitQuote } from '@daily-wisdom/core/quote';
import { lengthProblem } from '@daily-wisdom/core/text-length';
import { t } from 'i18next';
import { session$ } from '@/database/account/state';
import { device$ } from '@/database/device/state';
import { personal$ } from '@/database/personal/state';
import type { Api } from '@/shared/api/api';
import type { FailureCode } from '@/shared/api/failure';
import { queryClient } from '@/shared/api/query-client';
import { failureText } from '@/shared/i18n/failure-text';
import { goBack, goTo, isShowing } from '@/shared/navigation/navigator';
import { withAccount } from '@/shared/navigation/with-account';
import { openGuide } from '@/shared/passages/library';
import { ask, asking$, hasAnswersLeft } from './asking';

/** Refusals that Retry cannot mend. They are shown on Write, beside the draft. */
const FINAL: readonly FailureCode[] = ['daily_limit', 'monthly_limit', 'too_short', 'too_long'];

/** Whether the person's own words in the draft, without a quoted passage, ask for help. */
export async function draftSignalsCrisis(): Promise<boolean> {
  const passages = await openGuide(device$.guideId.peek());
  return signalsCrisis(splitQuote(personal$.draft.text.peek(), passages).ownWords);
}

async function askAndShow(api: Api, refuse: (message: string) => void): Promise<void> {
  const { guideId, language } = device$.peek();
  const { text, mood } = personal$.draft.peek();
  const quota = session$.account.peek()?.quota;
  // With no answers left the text is still sent: the server screens it before it looks at quota.
  const asked = ask(api, { guideId, language, mood, input: text.trim() });
  if (quota && hasAnswersLeft(quota)) goTo('Answer', { asking: true });
  const outcome = await asked;

  const backToWrite = (): void => (isShowing('Answer') ? goBack() : undefined);
  if (outcome.stage === 'support') {
    backToWrite();
    goTo('Support', { heard: true });
  } else if (outcome.stage !== 'failed') {
    if (isShowing('Write')) goTo('Answer', { asking: true });
  } else if (outcome.failure.code === 'premium_required') {
    void queryClient.invalidateQueries({ queryKey: ['account'] });
    backToWrite();
    if (isShowing('Write')) goTo('Paywall');
  } else if (outcome.failure.code === 'unauthorized') {
    backToWrite();
    refuse(failureText(outcome.failure));
    withAccount(() => void askAndShow(api, refuse));
  } else if (FINAL.includes(outcome.failure.code) || isShowing('Write')) {
    backToWrite();
    refuse(failureText(outcome.failure));
  }
}

/** Takes the draft through the gates, in order: safety, length, an account, and then quota. */
export async function submitDraft(api: Api, refuse: (message: string) => void): Promise<void> {
  if (await draftSignalsCrisis()) return goTo('Support', { heard: true });
  const problem = lengthProblem(personal$.draft.text.peek(), WORRY_LENGTH);
  if (problem)
    return refuse(t(problem === 'too_short' ? 'write.tooShort' : 'write.tooLong', WORRY_LENGTH));
  if (asking$.now.stage.peek() === 'waiting') return goTo('Answer', { asking: true });
  withAccount(() => void askAndShow(api, refuse));
}
