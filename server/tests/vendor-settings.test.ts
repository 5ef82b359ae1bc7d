import { expect, test } from 'vitest';
import { providerSetups } from '../src/features/providers/setups';
import { readSettings } from '../src/settings';
import { LocalPlay } from './support/vendors/local-play';
import { LocalSignIn } from './support/vendors/local-sign-in';

const now = () => new Date();
const complete = {
  PUBLIC_URL: 'https://wisdom.example.com/',
  ...new LocalSignIn('', now).env,
  ...new LocalPlay(now).env,
};

test('every provider and store is off until it is set', () => {
  expect(readSettings({}, true).vendors).toEqual({
    appleSignIn: null,
    googleSignIn: null,
    appStore: null,
    googlePlay: null,
  });
});

test('people are sent to Apple and Google themselves', () => {
  const redirectUri = 'https://wisdom.example.com/auth/return';
  expect(providerSetups(readSettings(complete, true).vendors)).toMatchObject([
    { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize', redirectUri },
    { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth', redirectUri },
  ]);
});

test.each(Object.keys(complete).filter((name) => name !== 'GOOGLE_CLIENT_ID'))(
  'a set-up without %s is refused by name',
  (name) => {
    expect(() => readSettings({ ...complete, [name]: ' ' }, true)).toThrow(
      `${name} must be set, since`,
    );
  },
);

test.each([
  'PUBLIC_URL',
  'APPLE_PRIVATE_KEY',
  'APPLE_ROOT_SHA256',
  'PLAY_SERVICE_ACCOUNT',
  'PLAY_PUSH_ACCOUNT',
])('an unreadable %s is refused by name, without its value', (name) => {
  const read = () => readSettings({ ...complete, [name]: 'hush' }, true);
  expect(read).toThrow(new RegExp(`^${name} must [^\\n]+$`));
  expect(read).not.toThrow('hush');
});

test('a key may be written on one line', () => {
  const APPLE_PRIVATE_KEY = complete.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
  const { appleSignIn } = readSettings({ ...complete, APPLE_PRIVATE_KEY }, true).vendors;
  expect(appleSignIn?.APPLE_PRIVATE_KEY.asymmetricKeyType).toBe('ec');
});

test('production takes no stand-in', () => {
  const production = {
    DATABASE_URL: 'postgres://127.0.0.1/wisdom',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'wisdom@example.com',
    SECRET: 's'.repeat(32),
    VENDOR_STAND_IN_URL: 'http://127.0.0.1:9',
  };
  expect(() => readSettings(production, false)).toThrow('VENDOR_STAND_IN_URL is for --demo only');
});
