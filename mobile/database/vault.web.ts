import { createMMKV, type MMKV } from 'react-native-mmkv';

/** A browser has no keychain: everything is in the site's own local storage. */
export function openStorage(id: string): MMKV {
  return createMMKV({ id });
}

const secrets = openStorage('secrets');

// Another tab has signed in or out. Going on here would send one person's notes as another's.
addEventListener('storage', ({ key }) => {
  if (key?.startsWith(secrets.id)) location.reload();
});

export function readSecret(name: string): string | null {
  return secrets.getString(name) || null;
}

export function writeSecret(name: string, value: string | null): void {
  secrets.set(name, value ?? '');
}
