import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, type MMKV } from 'react-native-mmkv';

export function readSecret(name: string): string | null {
  return SecureStore.getItem(name) || null;
}

export function writeSecret(name: string, value: string | null): void {
  // Deleting is asynchronous only, and could overtake the next sign-in's write.
  SecureStore.setItem(name, value ?? '');
}

function storageKey(): string {
  const held = readSecret('storage-key');
  if (held) return held;
  // 24 random bytes make the 32 characters that MMKV takes for AES-256.
  const key = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));
  writeSecret('storage-key', key);
  return key;
}

let encryptionKey: string | undefined;

/** A store on disk, encrypted with a key that the system's keychain holds. */
export function openStorage(id: string): MMKV {
  encryptionKey ??= storageKey();
  return createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });
}
