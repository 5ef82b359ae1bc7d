import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

/** Apple Root CA - G3, to which everything that the App Store signs leads. */
const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

function readAs<T>(read: (text: string) => T, message: string): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}

function privateKey(pem: string, type: 'ec' | 'rsa'): KeyObject {
  // Many hosts take only one line for a setting.
  const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
  if (key.asymmetricKeyType !== type) throw new Error('Another kind of key');
  return key;
}

function serviceAccount(json: string): { email: string; key: KeyObject } {
  const file = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(json));
  return { email: file.client_email, key: privateKey(file.private_key, 'rsa') };
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must look like https://wisdom.example.com' })
  .transform((url) => url.replace(/\/+$/, ''));

const namesSchema = z.object({
  PUBLIC_URL: originSchema,
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: readAs((pem) => privateKey(pem, 'ec'), 'must be the text of a .p8 key file'),
  GOOGLE_CLIENT_ID: z.string(),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_ROOT_SHA256: z
    .string()
    .overwrite((text) => text.replace(/[\s:]/g, '').toLowerCase())
    .regex(/^[0-9a-f]{64}$/, 'must be 64 hexadecimal digits'),
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_SERVICE_ACCOUNT: readAs(serviceAccount, 'must be the text of a JSON key file'),
  PLAY_PUSH_ACCOUNT: z.email('must be the email address of a service account'),
  VENDOR_STAND_IN_URL: originSchema,
});
type Named = z.infer<typeof namesSchema>;

/** Each of Apple's and Google's services is on with all its settings, and off with none. */
export const vendorSettingsSchema = namesSchema.partial().transform((given, context) => {
  const values = { ...given, APPLE_ROOT_SHA256: given.APPLE_ROOT_SHA256 ?? APPLE_ROOT_SHA256 };

  function service<Name extends keyof Named>(
    own: Name[],
    shared: Name[],
  ): Pick<Named, Name> | null {
    const set = own.find((name) => values[name] !== undefined);
    if (!set) return null;
    for (const name of [...own, ...shared].filter((name) => values[name] === undefined)) {
      context.addIssue({ code: 'custom', path: [name], message: `must be set, since ${set} is` });
    }
    return values as Named;
  }

  return {
    appleSignIn: service(
      ['APPLE_SERVICES_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
      ['PUBLIC_URL'],
    ),
    googleSignIn: service(['GOOGLE_CLIENT_ID'], ['PUBLIC_URL']),
    appStore: service(['APPLE_BUNDLE_ID'], ['APPLE_ROOT_SHA256']),
    googlePlay: service(
      ['PLAY_PACKAGE_NAME', 'PLAY_SERVICE_ACCOUNT', 'PLAY_PUSH_ACCOUNT'],
      ['PUBLIC_URL'],
    ),
    standInUrl: given.VENDOR_STAND_IN_URL,
  };
});

export type VendorSettings = z.infer<typeof vendorSettingsSchema>;
