import { keyedDigest } from '../../digest';
import type { ServerSettings } from '../../settings';

/** Lets an account's messages be deleted with it, though no message holds the account's id. */
export function authorHashOf(settings: ServerSettings, userId: string): string {
  return keyedDigest(settings.SECRET, 'author', userId);
}
