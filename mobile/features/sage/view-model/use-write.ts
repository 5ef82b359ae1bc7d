import type { Quota } from '@daily-wisdom/core/contracts/account';
import type { GuideId } from '@daily-wisdom/core/guides';
import { NOTE_LENGTH } from '@daily-wisdom/core/limits';
import { splitQuote } from '@daily-wisdom/core/quote';
import { lengthProblem } from '@daily-wisdom/core/text-length';
import { useValue } from '@legendapp/state/react';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/services';
import { device$ } from '@/database/device/state';
import { addNote } from '@/database/journal/state';
import { emptyDraft, personal$ } from '@/database/personal/state';
import { useAccount } from '@/shared/account/session';
import { todayKey } from '@/shared/day/date';
import { tryToKeep } from '@/shared/keep';
import { goBack, goTo } from '@/shared/navigation/navigator';
import { notify } from '@/shared/notice';
import { usePassages } from '@/shared/passages/library';
import { asking$, hasAnswersLeft } from '../model/asking';
import { draftSignalsCrisis, submitDraft } from '../model/submit';

interface Write {
  guideId: GuideId;
  text: string;
  mood: number | null;
  problem: string | null;
  quotaLine: string;
  sending: boolean;
  setText(text: string): void;
  setMood(mood: number | null): void;
  submit(): void;
  removeQuote: (() => void) | null;
  keepAsNote: (() => Promise<void>) | null;
  readLastAnswer: (() => void) | null;
  getHelp(): void;
  back(): void;
}

function quotaLine(quota: Quota | undefined, t: TFunction): string {
  if (!quota) return t('write.guest');
  if (quota.kind === 'free') return t(quota.left > 0 ? 'write.free' : 'write.none');
  return t('write.premium', { day: quota.day.left, month: quota.month.left });
}

export function useWrite(): Write {
  const { t } = useTranslation();
  const { api } = useServices();
  const quota = useAccount()?.quota;
  const guideId = useValue(device$.guideId);
  const text = useValue(personal$.draft.text);
  const mood = useValue(personal$.draft.mood);
  const hasLastAnswer = useValue(() => personal$.lastAnswer.get() !== null);
  const [problem, setProblem] = useState<string | null>(null);
  const { ownWords, quoted } = splitQuote(text, usePassages(guideId) ?? []);

  const keepAsNote = async (): Promise<void> => {
    const crisis = await draftSignalsCrisis();
    const note = { text: personal$.draft.text.peek().trim(), mood };
    if (!note.text) return setProblem(t('errors.too_short'));
    if (lengthProblem(note.text, NOTE_LENGTH)) {
      setProblem(t('write.tooLong', NOTE_LENGTH));
    } else if (tryToKeep(() => addNote(note))) {
      personal$.assign({ draft: emptyDraft(), practisedOn: todayKey() });
      notify(t('write.keptAsNote'));
      if (!crisis) goBack();
    }
    if (crisis) goTo('Support', { heard: true });
  };

  return {
    guideId,
    text,
    mood,
    problem,
    quotaLine: quotaLine(quota, t),
    sending: useValue(asking$.now.stage) === 'waiting',
    setText: (next) => {
      setProblem(null);
      personal$.draft.text.set(next);
    },
    setMood: (next) => personal$.draft.mood.set(next),
    submit: () => {
      setProblem(null);
      void submitDraft(api, setProblem);
    },
    removeQuote: quoted ? () => personal$.draft.text.set(ownWords) : null,
    keepAsNote: quota && !hasAnswersLeft(quota) ? keepAsNote : null,
    readLastAnswer: hasLastAnswer ? () => goTo('Answer', { asking: false }) : null,
    getHelp: () => goTo('Support', { heard: false }),
    back: goBack,
  };
}
