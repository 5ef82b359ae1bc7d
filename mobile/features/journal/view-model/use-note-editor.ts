import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { NOTE_LENGTH, TAG_LENGTH, TAGS_PER_ENTRY } from '@daily-wisdom/core/limits';
import { lengthProblem } from '@daily-wisdom/core/text-length';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { dropDraft, readDraft, writeDraft } from '@/database/journal/drafts';
import { editEntry } from '@/database/journal/edits';
import { liveEntry } from '@/database/journal/lookup';
import { addNote } from '@/database/journal/state';
import type { NoteDraft } from '@/database/journal/types';
import { usePremium } from '@/shared/account/session';
import { tryToKeep } from '@/shared/keep';
import { goBack, goTo } from '@/shared/navigation/navigator';
import { parseTags, tagsFit } from '../model/tags';
import { useLeaveGuard } from './use-leave-guard';

type Problems = { text?: string; tags?: string };

interface NoteEditor {
  draft: NoteDraft;
  problems: Problems;
  tagsOpen: boolean;
  askingToDiscard: boolean;
  change(fields: Partial<NoteDraft>): void;
  save(): void;
  back(): void;
  stay(): void;
  discard(): void;
  unlock(): void;
}

function fieldsOf(entry: Entry | undefined): NoteDraft {
  return { text: entry?.text ?? '', mood: entry?.mood ?? null, tags: entry?.tags.join(', ') ?? '' };
}

function problemsWith(
  note: Pick<Entry, 'text' | 'mood' | 'tags' | 'passageId'>,
  t: TFunction,
): Problems {
  const problems: Problems = {};
  if (lengthProblem(note.text, NOTE_LENGTH)) problems.text = t('write.tooLong', NOTE_LENGTH);
  if (!note.text && note.mood === null && !note.passageId) problems.text = t('journal.noteEmpty');
  if (!tagsFit(note.tags)) {
    problems.tags = t('journal.tagsProblem', { most: TAGS_PER_ENTRY, length: TAG_LENGTH.max });
  }
  return problems;
}

export function useNoteEditor(id: string | undefined): NoteEditor {
  const { t } = useTranslation();
  const premium = usePremium();
  const current = (): Entry | undefined => (id ? liveEntry(id) : undefined);
  const [saved] = useState(() => fieldsOf(current()));
  const [draft, setDraft] = useState(() => readDraft(id, saved));
  const [problems, setProblems] = useState<Problems>({});
  const finished = useRef(false);
  const edited = {
    text: draft.text.trim() !== saved.text,
    mood: draft.mood !== saved.mood,
    tags: premium && draft.tags.trim() !== saved.tags,
  };
  const guard = useLeaveGuard(edited.text || edited.mood || edited.tags);

  const finish = (): void => {
    finished.current = true;
    dropDraft(id);
    guard.leave();
  };

  const save = (): void => {
    if (finished.current) return;
    // The entry may have changed on another device meanwhile: fields not touched here follow it.
    // If it was deleted there, what is typed here becomes a new note.
    const entry = current();
    const note = {
      text: entry && !edited.text ? entry.text : draft.text.trim(),
      mood: entry && !edited.mood ? entry.mood : draft.mood,
      tags: edited.tags ? parseTags(draft.tags) : (entry?.tags ?? parseTags(saved.tags)),
    };
    const found = problemsWith({ ...note, passageId: entry?.passageId ?? null }, t);
    setProblems(found);
    if (found.text || found.tags) return;
    if (tryToKeep(() => (entry ? editEntry(entry, note) : addNote(note)))) finish();
  };

  return {
    draft: premium ? draft : { ...draft, tags: saved.tags },
    problems,
    tagsOpen: premium,
    askingToDiscard: guard.asking,
    change: (fields) => {
      const next = { ...draft, ...fields };
      setDraft(next);
      setProblems({});
      tryToKeep(() => writeDraft(id, next));
    },
    save,
    back: () => {
      Keyboard.dismiss();
      goBack();
    },
    stay: guard.stay,
    discard: finish,
    unlock: () => goTo('Paywall'),
  };
}
