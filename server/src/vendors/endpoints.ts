import type { VendorSettings } from './settings';

/** Every address of Apple's and Google's that the server calls, or sends people to. */
export const ENDPOINTS = {
  appleAuthorize: 'https://appleid.apple.com/auth/authorize',
  appleKeys: 'https://appleid.apple.com/auth/keys',
  appleToken: 'https://appleid.apple.com/auth/token',
  appleRevoke: 'https://appleid.apple.com/auth/revoke',
  googleAuthorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
  googleToken: 'https://oauth2.googleapis.com/token',
  googlePlay: 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications',
};
type Endpoint = keyof typeof ENDPOINTS;

/** Two calls in a row still end before the app stops waiting. */
export const VENDOR_TIME_LIMIT_MS = 5000;

export function addressOf({ standInUrl }: VendorSettings, endpoint: Endpoint): string {
  return standInUrl ? standInUrl + new URL(ENDPOINTS[endpoint]).pathname : ENDPOINTS[endpoint];
}

export class VendorError extends Error {
  /** What the log shows of it. */
  readonly code: string;

  constructor(
    endpoint: Endpoint,
    readonly httpStatus: number,
    /** OAuth's name for the fault, such as `invalid_client`. */
    readonly fault: string | undefined,
  ) {
    super(`${endpoint} replied ${httpStatus} ${fault ?? ''}`.trim());
    this.code = this.message;
  }
}

/** Resolves to the reply's JSON, if it has any. */
export async function callVendor(
  vendors: VendorSettings,
  endpoint: Endpoint,
  { path = '', ...request }: RequestInit & { path?: string },
): Promise<unknown> {
  const signal = AbortSignal.timeout(VENDOR_TIME_LIMIT_MS);
  const reply = await fetch(addressOf(vendors, endpoint) + path, { ...request, signal });
  const text = await reply.text();
  if (reply.ok) return text ? JSON.parse(text) : null;
  throw new VendorError(endpoint, reply.status, /"error":\s*"(\w+)"/.exec(text)?.[1]);
}
