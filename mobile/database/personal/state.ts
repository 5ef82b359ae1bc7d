import { onOwnerChange, ownerStore } from '../account/state';
import { persistedTopic, readTopic } from '../topic';
import type { Draft, PersonalState } from './types';

export const emptyDraft = (): Draft => ({ text: '', mood: null });

const defaults = (): PersonalState => ({
  draft: emptyDraft(),
  plazaDraft: '',
  unanswered: null,
  lastAnswer: null,
  visits: [],
  practisedOn: null,
  reminderOffered: false,
  unsentSettings: {},
});

/** What one person keeps on this device, apart from their journal. */
export const personal$ = persistedTopic(ownerStore, 'personal', defaults);

onOwnerChange(() => personal$.set(readTopic(ownerStore(), 'personal', defaults)));
