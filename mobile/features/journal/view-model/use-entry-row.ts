import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { passageText } from '@daily-wisdom/core/passages';
import { referenceText } from '@daily-wisdom/core/reference';
import { useValue } from '@legendapp/state/react';
import { queue$ } from '@/database/journal/queue';
import { useLanguage } from '@/shared/i18n/i18n';
import { goTo } from '@/shared/navigation/navigator';
import { PASSAGE_FONTS } from '@/shared/passages/fonts';
import { usePassage } from '@/shared/passages/library';
import { entryDate } from '../model/entry-date';

interface EntryRow {
  date: string;
  /** What the person wrote to the sage, or else their note. */
  words: string;
  /** Their note on an answer. */
  afterword: string;
  /** Shown where the passage is what was kept. */
  quote: { text: string; fontFamily: string } | null;
  reference: string | null;
  refused: boolean;
  open(): void;
}

export function useEntryRow(entry: Entry): EntryRow {
  const language = useLanguage();
  const passage = usePassage(entry.passageId);
  const words = entry.answer?.input ?? entry.text;
  const quoted = passage && (entry.kind === 'passage' || !words);
  return {
    date: entryDate(entry, language),
    words,
    afterword: entry.answer ? entry.text : '',
    quote: quoted
      ? { text: passageText(passage, language).text, fontFamily: PASSAGE_FONTS[language].family }
      : null,
    reference: passage ? referenceText(passage.guideId, passage.sourceRef, language) : null,
    refused: useValue(() => queue$.get()[entry.id]?.refused === true),
    open: () => goTo('Entry', { id: entry.id }),
  };
}
