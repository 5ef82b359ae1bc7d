import type { GuideId } from '@daily-wisdom/core/guides';
import type { Passage } from '@daily-wisdom/core/passages';
import { useValue } from '@legendapp/state/react';
import { useServices } from '@/context/services';
import { device$ } from '@/database/device/state';
import { keepAnswer, useKept } from '@/database/journal/state';
import { personal$ } from '@/database/personal/state';
import type { ReceivedAnswer } from '@/database/personal/types';
import { useOnline } from '@/shared/api/query-client';
import { failureText } from '@/shared/i18n/failure-text';
import { tryToKeep } from '@/shared/keep';
import { goBack, goTo, goToTab } from '@/shared/navigation/navigator';
import { notify } from '@/shared/notice';
import { usePassage } from '@/shared/passages/library';
import { asking$ } from '../model/asking';
import { submitDraft } from '../model/submit';

export interface Answered {
  stage: 'answered';
  answer: ReceivedAnswer;
  passage: Passage;
  kept: boolean;
  save(): void;
  share(): void;
  breathe(): void;
}

type Stage =
  | { stage: 'waiting'; input: string; guideId: GuideId }
  | { stage: 'failed'; input: string; message: string; retry(): void }
  | Answered
  | { stage: 'none' };

export function useAnswer(asking: boolean): Stage & { online: boolean; back(): void } {
  const { api } = useServices();
  const online = useOnline();
  const now = useValue(asking$.now);
  const guideId = useValue(device$.guideId);
  const input = useValue(personal$.draft.text).trim();
  const answer = useValue(personal$.lastAnswer);
  const passage = usePassage(answer?.passageId);
  const kept = useKept(answer?.id);
  const frame = { online, back: goBack };

  if (asking && now.stage === 'failed') {
    const retry = (): void => void submitDraft(api, notify);
    return { ...frame, stage: 'failed', input, message: failureText(now.failure), retry };
  }
  if (asking && now.stage !== 'answered') return { ...frame, stage: 'waiting', input, guideId };
  if (!answer || !passage) return { ...frame, stage: 'none' };
  return {
    stage: 'answered',
    online,
    // Once it is answered there is nothing on Write to go back to.
    back: asking ? () => goToTab('Today') : goBack,
    answer,
    passage,
    kept,
    save: () => tryToKeep(() => keepAnswer(answer)),
    share: () => goTo('ShareCard', { passageId: passage.id }),
    breathe: () => goTo('Breathe', { passageId: passage.id }),
  };
}
