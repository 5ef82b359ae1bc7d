import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { NOTE_LENGTH, TAG_LENGTH, TAGS_PER_ENTRY } from '@daily-wisdom/core/limits';
import { lengthProblem } from '@daily-wisdom/core/text-length';
import type { TFunction } from 'i18next';
import type { NoteDraft } from '@/database/journal/types';
import { parseTags, tagsFit } from './tags';

type Note = Pick<Entry, 'text' | 'mood' | 'tags'>;

export interface NoteProblems {
  text?: string;
  tags?: string;
}

export function draftOf({ text, mood, tags }: Note): NoteDraft {
  return { text, mood, tags: tags.join(', ') };
}

export function changedFields(draft: NoteDraft, saved: NoteDraft): Partial<NoteDraft> {
  return Object.fromEntries(
    Object.entries(draft).filter(([name, value]) => value !== saved[name as keyof NoteDraft]),
  );
}

export function noteWith(note: Note, changed: Partial<NoteDraft>): Note {
  const { text = note.text, mood = note.mood, tags } = changed;
  return { text: text.trim(), mood, tags: tags === undefined ? note.tags : parseTags(tags) };
}

/** An entry that has a passage needs no words or mood of its own. */
export function problemsWith(note: Note, hasPassage: boolean, t: TFunction): NoteProblems {
  const problems: NoteProblems = {};
  if (lengthProblem(note.text, NOTE_LENGTH)) problems.text = t('write.tooLong', NOTE_LENGTH);
  if (!note.text && note.mood === null && !hasPassage) problems.text = t('journal.noteEmpty');
  if (!tagsFit(note.tags)) {
    problems.tags = t('journal.tagsProblem', { most: TAGS_PER_ENTRY, length: TAG_LENGTH.max });
  }
  return problems;
}
