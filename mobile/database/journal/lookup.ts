import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { v5 } from 'uuid';
import { currentUserId } from '../account/state';
import { filedEntry } from './pages';
import { queue$ } from './queue';

/** The same on every device, so that keeping something twice makes one entry. */
export function keptId(passageOrAnswerId: string): string {
  return v5(`${currentUserId()} ${passageOrAnswerId}`, v5.URL);
}

/** The newest version that this device knows of, which may be a deletion. */
export function latestVersion(id: string): Entry | undefined {
  return queue$.get()[id]?.entry ?? filedEntry(id);
}

export function liveEntry(id: string): Entry | undefined {
  const entry = latestVersion(id);
  return entry?.deleted ? undefined : entry;
}
