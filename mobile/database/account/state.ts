import type { Account } from '@daily-wisdom/core/contracts/account';
import type { MMKV } from 'react-native-mmkv';
import { deviceStore, openStore, persistedTopic } from '../topic';

/** Who is signed in, as the server last described them. Null for a guest. */
export const session$ = persistedTopic<{ account: Account | null }>(
  () => deviceStore,
  'session',
  () => ({ account: null }),
);

export function currentUserId(): string | null {
  return session$.account.peek()?.user.id ?? null;
}

const stores = new Map<string, MMKV>();

/** The store of whoever is using the app. Each account has its own, and guests share one. */
export function ownerStore(): MMKV {
  const id = `owner-${currentUserId() ?? 'guest'}`;
  const store = stores.get(id) ?? openStore(id);
  stores.set(id, store);
  return store;
}

/** Removes all that the current owner has on this device. */
export function eraseOwnerStore(): void {
  ownerStore().clearAll();
  // Overwrites the file, where the cleared values would otherwise linger.
  ownerStore().trim();
  stores.clear();
}

/** Calls back when someone signs in or out, so that a topic can load the new owner's data. */
export function onOwnerChange(listener: () => void): void {
  let owner = currentUserId();
  session$.account.onChange(() => {
    if (owner === currentUserId()) return;
    owner = currentUserId();
    listener();
  });
}
