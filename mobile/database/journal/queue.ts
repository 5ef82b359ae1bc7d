import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { observable } from '@legendapp/state';
import { onOwnerChange, ownerStore } from '../account/state';
import { readTopic } from '../topic';
import type { Change, Queue } from './types';

const KEY = 'journal-queue';

export function storedQueue(): Queue {
  return readTopic<Queue>(ownerStore(), KEY, () => ({}));
}

/** Changes that wait for the server. They are shown in place of the filed versions. */
export const queue$ = observable<Queue>(storedQueue());
onOwnerChange(() => queue$.set(storedQueue()));

/** Goes up whenever there is a reason to sync at once. */
export const syncRequests$ = observable(0);

export function requestSync(): void {
  syncRequests$.set((count) => count + 1);
}

/** One write, made before anything is shown: if the device refuses it, nothing has changed. */
export function setChange(id: string, change: Change | null): void {
  const queue = storedQueue();
  if (change) queue[id] = change;
  else delete queue[id];
  ownerStore().set(KEY, JSON.stringify(queue));
  queue$.set(queue);
}

export function enqueue(entry: Entry): void {
  setChange(entry.id, { entry, refused: false });
  requestSync();
}

export function justAfter(moment: string): string {
  return new Date(Date.parse(moment) + 1).toISOString();
}
