import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { promptProvider } from '@/shared/providers/provider-prompt';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name, text) => createHash(name).update(text).digest('hex'),
    randomUUID,
  };
});

const setupOf = (provider) => ({
  provider,
  clientId: 'wisdom',
  authorizationEndpoint: 'https://id.example.com/authorize',
  redirectUri: 'https://wisdom.example.com/auth/return',
});

/** Has the browser come back with this result. Returns what the provider was asked, once it is. */
function comeBackWith(result) {
  const asked = {};
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    Object.assign(asked, Object.fromEntries(new URL(url).searchParams));
    const fragment = new URLSearchParams({ state: asked.state, ...result });
    return { type: 'success', url: `${returnUrl}#${fragment}` };
  });
  return asked;
}

test.each([
  ['apple', { response_type: 'code id_token', scope: 'email' }, 'a-code'],
  [
    'google',
    { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
    undefined,
  ],
])(
  '%s is sent only the hash of the nonce, and returns by way of the server',
  async (provider, own, code) => {
    const asked = comeBackWith({ id_token: 'a.b.c', ...(code && { code }) });
    const proof = await promptProvider(setupOf(provider));

    expect(proof).toEqual({ idToken: 'a.b.c', nonce: expect.any(String), authorizationCode: code });
    expect(asked).toEqual({
      ...own,
      client_id: 'wisdom',
      redirect_uri: 'https://wisdom.example.com/auth/return',
      response_mode: 'form_post',
      state: expect.stringMatching(/^app\.[\w-]+$/),
      nonce: createHash('sha256').update(proof.nonce).digest('hex'),
    });
    expect(asked.state).not.toContain(proof.nonce);
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      'dailywisdom://signed-in',
    );
  },
);

test.each(['cancel', 'dismiss'])('closing the browser (%s) is no failure', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await promptProvider(setupOf('apple'))).toBeNull();
});

test.each(['user_cancelled_authorize', 'access_denied'])(
  'declining (%s) is no failure',
  async (error) => {
    comeBackWith({ error });
    expect(await promptProvider(setupOf('google'))).toBeNull();
  },
);

test.each([
  ['an error', { error: 'server_error' }],
  ['no token', {}],
  ['the result of another request', { id_token: 'a.b.c', state: 'app.other' }],
])('%s fails the sign-in', async (_name, result) => {
  comeBackWith(result);
  await expect(promptProvider(setupOf('google'))).rejects.toMatchObject({ code: 'sign_in_failed' });
});

test('a browser that will not open fails the sign-in', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No browser'));
  await expect(promptProvider(setupOf('apple'))).rejects.toMatchObject({ code: 'sign_in_failed' });
});
