import type { Entry } from '@daily-wisdom/core/contracts/journal';
import type { Passage } from '@daily-wisdom/core/passages';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeEntry } from '@/database/journal/edits';
import { liveEntry } from '@/database/journal/lookup';
import { queue$ } from '@/database/journal/queue';
import { useLanguage } from '@/shared/i18n/i18n';
import { tryToKeep } from '@/shared/keep';
import { goBack, goTo } from '@/shared/navigation/navigator';
import { notify } from '@/shared/notice';
import { usePassage } from '@/shared/passages/library';
import { shareText } from '@/shared/sharing/share-text';
import { entryDate } from '../model/entry-date';

interface EntryDetail {
  entry: Entry;
  passage: Passage | undefined;
  date: string;
  refused: boolean;
  confirming: boolean;
  edit(): void;
  /** Null for a mood alone, which has nothing to send. */
  share: (() => void) | null;
  askToDelete(): void;
  cancelDelete(): void;
  confirmDelete(): void;
}

/** Null once the entry has been deleted, here or on another device. */
export function useEntry(id: string): EntryDetail | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const entry = useValue(() => liveEntry(id));
  const refused = useValue(() => queue$.get()[id]?.refused === true);
  const passage = usePassage(entry?.passageId);
  const [confirming, setConfirming] = useState(false);
  if (!entry) return null;

  const shareNote = (): void =>
    void shareText(entry.text).then(
      (outcome) => outcome === 'copied' && notify(t('journal.copied')),
      () => notify(t('errors.unexpected')),
    );
  const shareCard = passage && ((): void => goTo('ShareCard', { passageId: passage.id }));

  return {
    entry,
    passage,
    date: entryDate(entry, language),
    refused,
    confirming,
    edit: () => goTo('NoteEditor', { id }),
    share: shareCard ?? (entry.text && !entry.passageId ? shareNote : null),
    askToDelete: () => setConfirming(true),
    cancelDelete: () => setConfirming(false),
    confirmDelete: () => {
      setConfirming(false);
      if (tryToKeep(() => removeEntry(entry))) goBack();
    },
  };
}
