import { ownerStore } from '../account/state';
import { readTopic } from '../topic';
import type { NoteDraft } from './types';

/** Each entry has its own draft, and so has the next new note. */
const keyOf = (id: string | undefined): string => `journal-draft-${id ?? 'new'}`;

/** What was being typed when the app last closed, or else the saved fields. */
export function readDraft(id: string | undefined, saved: NoteDraft): NoteDraft {
  return readTopic(ownerStore(), keyOf(id), () => saved);
}

export function writeDraft(id: string | undefined, draft: NoteDraft): void {
  ownerStore().set(keyOf(id), JSON.stringify(draft));
}

export function dropDraft(id: string | undefined): void {
  ownerStore().remove(keyOf(id));
}
