import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { useValue } from '@legendapp/state/react';
import { v5 } from 'uuid';
import { newId } from '@/lib/ids';
import { currentUserId, onOwnerChange, ownerStore } from '../account/state';
import type { ReceivedAnswer } from '../personal/types';
import { persistedTopic, readTopic } from '../topic';

const defaults = (): { entries: Record<string, Entry> } => ({ entries: {} });
const journal$ = persistedTopic(ownerStore, 'journal', defaults);
onOwnerChange(() => journal$.set(readTopic(ownerStore(), 'journal', defaults)));

function add(id: string, fields: Partial<Entry> & Pick<Entry, 'kind'>): void {
  const now = new Date().toISOString();
  const blank = { answerId: null, passageId: null, text: '', mood: null, tags: [], answer: null };
  journal$.entries[id]?.set({
    ...blank,
    id,
    createdAt: now,
    updatedAt: now,
    deleted: false,
    ...fields,
  });
}

/** The same on every device, so that keeping something twice makes one entry. */
function keptId(passageOrAnswerId: string): string {
  return v5(`${currentUserId()} ${passageOrAnswerId}`, v5.URL);
}

export function keepPassage(passageId: string): void {
  add(keptId(passageId), { kind: 'passage', passageId });
}

export function keepAnswer(received: ReceivedAnswer): void {
  const { id, passageId, mood, input, reflection, practice, language, sample } = received;
  const answer = { input, reflection, practice, language, sample };
  add(keptId(id), { kind: 'answer', answerId: id, passageId, mood, answer });
}

export function addNote(
  note: Pick<Entry, 'text'> & Partial<Pick<Entry, 'mood' | 'passageId'>>,
): void {
  add(newId(), { kind: 'note', ...note });
}

export function useKept(passageOrAnswerId: string | undefined): boolean {
  return useValue(() => {
    const entries = journal$.entries.get();
    return passageOrAnswerId !== undefined && entries[keptId(passageOrAnswerId)]?.deleted === false;
  });
}

export function useUnsentCount(): number {
  return useValue(() => Object.keys(journal$.entries.get()).length);
}
