import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { personal$ } from '../personal/state';
import { dropDraft } from './drafts';
import { keptId } from './lookup';
import { enqueue, justAfter } from './queue';

/** Now, unless this device's clock is behind the one that wrote the version being changed. */
function laterThan({ createdAt, updatedAt }: Entry): string {
  const earliest = justAfter(createdAt > updatedAt ? createdAt : updatedAt);
  const now = new Date().toISOString();
  return now > earliest ? now : earliest;
}

export function editEntry(
  entry: Entry,
  fields: Partial<Pick<Entry, 'text' | 'mood' | 'tags'>>,
): void {
  enqueue({ ...entry, ...fields, updatedAt: laterThan(entry) });
}

/** Erases what the device holds of a deleted entry outside the journal. */
export function forgetCopies(id: string): void {
  const answer = personal$.lastAnswer.peek();
  if (answer && keptId(answer.id) === id) personal$.lastAnswer.set(null);
  dropDraft(id);
}

export function removeEntry(entry: Entry): void {
  forgetCopies(entry.id);
  const erased = { text: '', mood: null, tags: [], passageId: null, answer: null };
  enqueue({ ...entry, ...erased, deleted: true, updatedAt: laterThan(entry) });
}
