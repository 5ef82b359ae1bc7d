import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { useValue } from '@legendapp/state/react';
import { newId } from '@/lib/ids';
import type { ReceivedAnswer } from '../personal/types';
import { keptId, latestVersion, liveEntry } from './lookup';
import { enqueue, justAfter, queue$ } from './queue';

type Fields = Partial<Entry> & Pick<Entry, 'kind'>;

function add(id: string, fields: Fields): void {
  const now = new Date().toISOString();
  const blank = { answerId: null, passageId: null, text: '', mood: null, tags: [], answer: null };
  enqueue({ ...blank, id, createdAt: now, updatedAt: now, deleted: false, ...fields });
}

/**
 * Another device may have kept the same thing, and written a note on it, without this one knowing.
 * So keeping is dated as early as it can be, and loses to any such version.
 */
function keep(passageOrAnswerId: string, fields: Fields): void {
  const id = keptId(passageOrAnswerId);
  const held = latestVersion(id);
  if (held && !held.deleted) return;
  add(id, { ...fields, updatedAt: justAfter(held?.updatedAt ?? new Date(0).toISOString()) });
}

export function keepPassage(passageId: string): void {
  keep(passageId, { kind: 'passage', passageId });
}

export function keepAnswer(received: ReceivedAnswer): void {
  const { id, passageId, mood, input, reflection, practice, language, sample } = received;
  const answer = { input, reflection, practice, language, sample };
  keep(id, { kind: 'answer', answerId: id, passageId, mood, answer });
}

export function addNote(
  note: Pick<Entry, 'text'> & Partial<Pick<Entry, 'mood' | 'passageId' | 'tags'>>,
): void {
  add(newId(), { kind: 'note', ...note });
}

export function useKept(passageOrAnswerId: string | undefined): boolean {
  return useValue(
    () => passageOrAnswerId !== undefined && liveEntry(keptId(passageOrAnswerId)) !== undefined,
  );
}

export function useUnsentCount(): number {
  return useValue(() => Object.keys(queue$.get()).length);
}
