import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newestWhile } from '@/database/journal/listing';
import { readCursor } from '@/database/journal/pages';
import { queue$, requestSync } from '@/database/journal/queue';
import { usePremium } from '@/shared/account/session';
import { useOnline } from '@/shared/api/query-client';
import { useTodayKey } from '@/shared/day/date';
import { useLanguage } from '@/shared/i18n/i18n';
import { goTo, goToTab } from '@/shared/navigation/navigator';
import { syncProblem$ } from '@/shared/sync/sync-journal';
import { moodDays, type MoodDay } from '../model/mood-days';
import { passageWords, termsOf } from '../model/search';

/** A little more than a tall phone shows. */
const BATCH = 20;

export interface Journal {
  /** `loading` and `failed` are for a device that has not heard from the server yet. */
  stage: 'loading' | 'failed' | 'blank' | 'entries';
  entries: Entry[];
  /** What is holding up the sync, if anything is. */
  hitch: string | null;
  /** Null without Premium. */
  search: { query: string; setQuery(query: string): void } | null;
  /** Null without Premium, and during a search. */
  moods: MoodDay[] | null;
  showMore(): void;
  add(): void;
  retry(): void;
  openToday(): void;
  unlock(): void;
}

function useHitch(online: boolean): string | null {
  const { t } = useTranslation();
  const problem = useValue(syncProblem$);
  const count = useValue(
    () => Object.values(queue$.get()).filter(({ refused }) => !refused).length,
  );
  if (problem === 'storage') return t('journal.saveFailed');
  if (online && !problem) return null;
  if (count > 0) return t('journal.unsent', { count });
  return online && problem ? t(`errors.${problem}`) : t('common.offline');
}

export function useJournal(): Journal {
  const language = useLanguage();
  const premium = usePremium();
  const online = useOnline();
  const todayKey = useTodayKey();
  const hitch = useHitch(online);
  const [{ query, limit }, setView] = useState({ query: '', limit: BATCH });
  useFocusEffect(requestSync);

  const searching = premium && query.trim() !== '';
  const passages = useQuery({
    queryKey: ['passage-words', language],
    queryFn: () => passageWords(language),
    enabled: searching,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const terms = searching && !passages.isPending ? termsOf(query, passages.data ?? []) : [];
  const entries = useValue(() => newestWhile((_, count) => count < limit, terms));
  const moods = useValue(() => (premium && !searching ? moodDays(todayKey) : null));
  const heard = useValue(() => readCursor() !== null);
  const waiting = hitch ? 'failed' : 'loading';
  const nothing = heard || !online ? 'blank' : waiting;

  return {
    stage: searching || entries.length > 0 ? 'entries' : nothing,
    entries,
    hitch,
    search: premium ? { query, setQuery: (next) => setView({ query: next, limit: BATCH }) } : null,
    moods,
    // Growing by half keeps a long scroll from reading the first pages over and over.
    showMore: () => {
      if (entries.length === limit) setView({ query, limit: limit + Math.max(BATCH, limit >> 1) });
    },
    add: () => {
      // A search would hide the new note.
      setView({ query: '', limit });
      goTo('NoteEditor', {});
    },
    retry: requestSync,
    openToday: () => goToTab('Today'),
    unlock: () => goTo('Paywall'),
  };
}
