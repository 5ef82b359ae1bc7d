import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dropDraft, readDraft, writeDraft } from '@/database/journal/drafts';
import { editEntry } from '@/database/journal/edits';
import { liveEntry } from '@/database/journal/lookup';
import { addNote } from '@/database/journal/state';
import type { NoteDraft } from '@/database/journal/types';
import { usePremium } from '@/shared/account/session';
import { tryToKeep } from '@/shared/keep';
import { goBack, goTo } from '@/shared/navigation/navigator';
import { changedFields, draftOf, noteWith, problemsWith, type NoteProblems } from '../model/note';
import { useLeaveGuard } from './use-leave-guard';

interface NoteEditor {
  draft: NoteDraft;
  problems: NoteProblems;
  tagsOpen: boolean;
  askingToDiscard: boolean;
  change(fields: Partial<NoteDraft>): void;
  save(): void;
  back(): void;
  stay(): void;
  discard(): void;
  unlock(): void;
}

export function useNoteEditor(id: string | undefined): NoteEditor {
  const { t } = useTranslation();
  const premium = usePremium();
  const current = (): Entry | undefined => (id ? liveEntry(id) : undefined);
  const [opened] = useState(() => current() ?? { text: '', mood: null, tags: [] });
  const [typed, setTyped] = useState(() => readDraft(id));
  const [problems, setProblems] = useState<NoteProblems>({});
  const finished = useRef(false);
  const saved = draftOf(opened);
  // Without Premium the tags cannot be changed, and stay as they are.
  const draft = { ...saved, ...typed, ...(!premium && { tags: saved.tags }) };
  const changed = changedFields(draft, saved);
  const guard = useLeaveGuard(Object.keys(changed).length > 0);

  const finish = (): void => {
    finished.current = true;
    dropDraft(id);
    guard.leave();
  };

  const save = (): void => {
    if (finished.current) return;
    // Another device may have edited the entry meanwhile: fields not touched here follow it.
    // If it was deleted there, what is typed here becomes a new note.
    const entry = current();
    if (id && Object.keys(changed).length === 0) return finish();
    const note = noteWith(entry ?? opened, changed);
    const found = problemsWith(note, Boolean(entry?.passageId), t);
    setProblems(found);
    if (found.text || found.tags) return;
    if (tryToKeep(() => (entry ? editEntry(entry, note) : addNote(note)))) finish();
  };

  const change = (fields: Partial<NoteDraft>): void => {
    const next = changedFields({ ...draft, ...fields }, saved);
    setTyped(next);
    try {
      writeDraft(id, next);
      setProblems({});
    } catch {
      setProblems({ text: t('journal.saveFailed') });
    }
  };

  return {
    draft,
    problems,
    tagsOpen: premium,
    askingToDiscard: guard.asking,
    change,
    save,
    back: goBack,
    stay: guard.stay,
    discard: finish,
    unlock: () => goTo('Paywall'),
  };
}
