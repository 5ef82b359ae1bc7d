import { ownerStore } from '../account/state';
import { readTopic } from '../topic';
import type { NoteDraft } from './types';

/** Each entry has its own draft, and so has the next new note. */
const keyOf = (id: string | undefined): string => `journal-draft-${id ?? 'new'}`;

/** The fields that had been changed, and not saved, when the app last closed. */
export function readDraft(id: string | undefined): Partial<NoteDraft> {
  return readTopic(ownerStore(), keyOf(id), () => ({}));
}

export function writeDraft(id: string | undefined, changed: Partial<NoteDraft>): void {
  ownerStore().set(keyOf(id), JSON.stringify(changed));
}

export function dropDraft(id: string | undefined): void {
  ownerStore().remove(keyOf(id));
}
