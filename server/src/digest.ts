import { createHmac, hash } from 'node:crypto';

export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}

/** For values that could be guessed: without the secret, a stolen table cannot be tried against. */
export function keyedDigest(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');
}
