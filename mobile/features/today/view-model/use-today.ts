import { dailyPassage } from '@daily-wisdom/core/daily-word';
import type { GuideId } from '@daily-wisdom/core/guides';
import type { Passage } from '@daily-wisdom/core/passages';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { device$ } from '@/database/device/state';
import { keepPassage, useKept } from '@/database/journal/state';
import { personal$ } from '@/database/personal/state';
import { useAccount } from '@/shared/account/session';
import { todayKey, useTodayKey } from '@/shared/day/date';
import { guestDaysLeft } from '@/shared/day/guest-days';
import { useLanguage } from '@/shared/i18n/i18n';
import { tryToKeep } from '@/shared/keep';
import { goTo } from '@/shared/navigation/navigator';
import { askToSignIn, withAccount } from '@/shared/navigation/with-account';
import { notify } from '@/shared/notice';
import { usePassages } from '@/shared/passages/library';
import type { WeekDay } from '../components/week-marks';
import { dayHeading, weekdayName } from '../model/day-names';
import { firstWeekday } from '../model/first-weekday';
import { weekOf } from '../model/week';

export interface Word {
  passage: Passage;
  kept: boolean;
  save(): void;
  breathe(): void;
  share(): void;
}

interface Today {
  date: string;
  guideId: GuideId;
  week: WeekDay[];
  walled: boolean;
  word: Word | null;
  /** Null for a member. */
  guestDaysLeft: number | null;
  practised: boolean;
  readAnswer: (() => void) | null;
  write(): void;
  signIn(): void;
  getHelp(): void;
}

/** A day counts once its word is really in front of the person, not when midnight passes unseen. */
function useVisit(dateKey: string, showing: boolean, guest: boolean): void {
  useEffect(() => {
    if (!showing) return undefined;
    const count = (): void => {
      if (AppState.currentState === 'background' || dateKey !== todayKey()) return;
      const withToday = (dates: string[]): string[] => [...new Set([...dates, dateKey])];
      personal$.visits.set((dates) => withToday(dates).slice(-7));
      if (guest) device$.guestDaysUsed.set(withToday);
    };
    count();
    const returning = AppState.addEventListener('change', count);
    return () => returning.remove();
  }, [dateKey, showing, guest]);
}

export function useToday(focused: boolean): Today {
  const { t } = useTranslation();
  const language = useLanguage();
  const dateKey = useTodayKey();
  const guest = useAccount() === null;
  const guideId = useValue(device$.guideId);
  const daysLeft = guestDaysLeft(useValue(device$.guestDaysUsed), dateKey);
  const walled = guest && daysLeft === null;
  const passages = usePassages(guideId);
  const passage = passages && !walled ? dailyPassage(passages, dateKey) : undefined;
  const kept = useKept(passage?.id);
  const visits = useValue(personal$.visits);
  const answered = useValue(() => personal$.lastAnswer.get()?.receivedOn === dateKey);
  useVisit(dateKey, focused && passage !== undefined, guest);

  return {
    date: dayHeading(dateKey, language),
    guideId,
    week: weekOf(dateKey, firstWeekday() ?? 2).map((day) => ({
      name: weekdayName(day, language),
      came: visits.includes(day),
    })),
    walled,
    word: passage
      ? {
          passage,
          kept,
          save: () =>
            kept
              ? notify(t('today.alreadySaved'))
              : withAccount(() => tryToKeep(() => keepPassage(passage.id))),
          breathe: () => goTo('Breathe', { passageId: passage.id }),
          share: () => goTo('ShareCard', { passageId: passage.id }),
        }
      : null,
    guestDaysLeft: guest ? daysLeft : null,
    practised: useValue(personal$.practisedOn) === dateKey,
    readAnswer: answered ? () => goTo('Answer', { asking: false }) : null,
    write: () => goTo('Write'),
    signIn: askToSignIn,
    getHelp: () => goTo('Support', { heard: false }),
  };
}
