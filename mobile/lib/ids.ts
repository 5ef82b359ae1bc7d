import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random uuid. Hermes has no global `crypto`, so the bytes come from the platform. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
