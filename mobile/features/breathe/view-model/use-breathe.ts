import type { Passage } from '@daily-wisdom/core/passages';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { addNote } from '@/database/journal/state';
import { personal$ } from '@/database/personal/state';
import { todayKey } from '@/shared/day/date';
import { tryToKeep } from '@/shared/keep';
import { goBack } from '@/shared/navigation/navigator';
import { withAccount } from '@/shared/navigation/with-account';
import { notify } from '@/shared/notice';
import { usePassage } from '@/shared/passages/library';
import { breathsIn, momentAt, sessionMs, type Minutes } from '../model/rhythm';
import { useSessionClock } from './use-session-clock';

interface Breathe {
  passage: Passage | undefined;
  stage: 'ready' | 'running' | 'paused' | 'finished';
  minutes: Minutes;
  /** The words under the circle, and the smaller line below them. */
  cue: string;
  detail: string;
  secondsLeft: number | null;
  circle: { running: boolean; fromMs: number; totalMs: number };
  setMinutes(minutes: Minutes): void;
  run(): void;
  pause(): void;
  saveNote(): void;
  back(): void;
}

/** A phone without haptics, or a browser without a wake lock, breathes just as well. */
const ignore = (): void => undefined;

export function useBreathe(passageId: string): Breathe {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState<Minutes>(1);
  const totalMs = sessionMs(minutes);
  const { running, fromMs, elapsedMs, run, pause } = useSessionClock(totalMs);
  const { phase, breath, secondsLeft } = momentAt(elapsedMs);
  const finished = elapsedMs >= totalMs;
  const stage = finished ? 'finished' : running ? 'running' : fromMs > 0 ? 'paused' : 'ready';
  const progress = t('breathe.progress', { breath, breaths: breathsIn(minutes) });
  const words: Record<typeof stage, [string, string]> = {
    ready: [t('breathe.title'), t('breathe.pattern')],
    running: [t(`breathe.${phase}`), progress],
    paused: [t('breathe.paused'), progress],
    finished: [t('breathe.finished'), t('today.enough')],
  };
  const [cue, detail] = words[stage];

  useEffect(() => {
    if (!running && !finished) return;
    impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
    AccessibilityInfo.announceForAccessibility(cue);
  }, [cue, running, finished]);

  useEffect(() => {
    if (!running) return undefined;
    activateKeepAwakeAsync('breathe').catch(ignore);
    return () => void deactivateKeepAwake('breathe').catch(ignore);
  }, [running]);

  useEffect(() => {
    if (finished) personal$.practisedOn.set(todayKey());
  }, [finished]);

  return {
    passage: usePassage(passageId),
    stage,
    minutes,
    cue,
    detail,
    secondsLeft: running ? secondsLeft : null,
    circle: { running, fromMs: finished ? totalMs : fromMs, totalMs },
    setMinutes,
    run,
    pause,
    saveNote: () =>
      withAccount(() => {
        const text = t('breathe.note', { count: minutes });
        if (!tryToKeep(() => addNote({ text, passageId }))) return;
        notify(t('write.keptAsNote'));
        goBack();
      }),
    back: goBack,
  };
}
