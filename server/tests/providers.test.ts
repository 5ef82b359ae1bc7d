import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PROVIDERS, type Provider, type Session } from '@daily-wisdom/core/contracts/auth';
import type { Service } from '@daily-wisdom/core/contracts/service';
import { MINUTE_MS } from '../src/durations';
import { tally, times } from './support/client';
import { newEmail, type TestApp } from './support/test-app';
import { CLIENT_IDS } from './support/vendors/local-sign-in';
import { PUBLIC_URL, vendorApps } from './support/vendors/vendor-apps';

const start = vendorApps();
const REFUSED = { status: 401, body: { reason: 'sign_in_failed' } };

function present(world: TestApp, provider: Provider, proof: object) {
  return world.guest.call<Session>('POST', `/auth/${provider}`, proof);
}

describe.each(PROVIDERS)('signing in with %s', (provider) => {
  test("makes an account with the phone's choices, and finds it again under a new address", async () => {
    const { world, vendors } = start();
    const [email, sub] = [newEmail(), randomUUID()];
    const proof = await vendors.signIn.proof(provider, email, { sub });
    const { body: first } = await present(world, provider, { ...proof, language: 'th' });
    const again = await present(
      world,
      provider,
      await vendors.signIn.proof(provider, newEmail(), { sub }),
    );

    expect(first.user).toMatchObject({ email, language: 'th' });
    expect((await world.as(again.body.token).account()).user).toEqual(first.user);
  });

  test('joins the account of a verified address, in any case', async () => {
    const { world, vendors } = start();
    const email = newEmail();
    const { user } = await (await world.signIn(email)).account();
    const { body } = await present(
      world,
      provider,
      await vendors.signIn.proof(provider, email.toUpperCase()),
    );
    expect(body.user.id).toBe(user.id);
  });

  test.each([false, 'false', undefined])(
    'joins none when email_verified is %j',
    async (email_verified) => {
      const { world, vendors } = start();
      const email = newEmail();
      await world.signIn(email);
      const proof = await vendors.signIn.proof(provider, email, { email_verified });
      expect((await present(world, provider, proof)).body.user.email).toBeNull();
    },
  );

  test('makes one account of first sign-ins that race', async () => {
    const { world, vendors } = start();
    const claims = { sub: randomUUID(), email: undefined };
    const replies = await times(6, async () =>
      present(world, provider, await vendors.signIn.proof(provider, '', claims)),
    );
    expect(new Set(replies.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test.each([
    ['for another app', { aud: 'com.example.other' }],
    ['from another issuer', { iss: 'https://id.example.com' }],
    ['without a nonce', { nonce: undefined }],
    ['without an end', { exp: undefined }],
  ])('refuses a token %s', async (_name, claims) => {
    const { world, vendors } = start();
    const proof = await vendors.signIn.proof(provider, newEmail(), claims);
    expect(await present(world, provider, proof)).toEqual(REFUSED);
  });

  test('refuses a token that is late, unreadable, signed by another key, or not asked for', async () => {
    const { world, vendors } = start();
    const proof = await vendors.signIn.proof(provider, newEmail());
    const other = await vendors.signIn.proof(provider === 'apple' ? 'google' : 'apple', newEmail());
    const resigned = proof.idToken.replace(/[^.]+$/, other.idToken.split('.')[2] ?? '');
    for (const change of [{ idToken: 'nonsense' }, { idToken: resigned }, { nonce: other.nonce }]) {
      expect(await present(world, provider, { ...proof, ...change })).toEqual(REFUSED);
    }
    world.pass(11 * MINUTE_MS);
    expect(await present(world, provider, proof)).toEqual(REFUSED);
  });

  test('takes a proof once', async () => {
    const { world, vendors } = start();
    const proof = await vendors.signIn.proof(provider, newEmail());
    expect(tally(await times(4, () => present(world, provider, proof)))).toEqual({
      200: 1,
      401: 3,
    });
  });

  test('tells an outage from a refusal, logs no token, and recovers', async () => {
    const { world, vendors } = start();
    const proof = await vendors.signIn.proof(provider, newEmail());
    vendors.down = true;
    expect((await present(world, provider, proof)).body).toEqual({ reason: 'unavailable' });
    vendors.down = false;
    expect((await present(world, provider, proof)).status).toBe(200);
    expect(world.logLines.join()).not.toContain(proof.idToken);
  });
});

test('Google opens an account by address only where it hosts that address', async () => {
  const { world, vendors } = start();
  const emailOf = async (email: string) => {
    const proof = await vendors.signIn.proof('google', email, { hd: undefined });
    return (await present(world, 'google', proof)).body.user.email;
  };
  const gmail = `${randomUUID()}@gmail.com`;
  expect([await emailOf(gmail), await emailOf(newEmail())]).toEqual([gmail, null]);
});

describe("Apple's refresh token", () => {
  async function signedIn() {
    const { world, vendors } = start();
    const sub = randomUUID();
    const { body } = await present(
      world,
      'apple',
      await vendors.signIn.proof('apple', newEmail(), { sub }),
    );
    const [token = ''] = [...vendors.signIn.refreshTokens].find(([, owner]) => owner === sub) ?? [];
    return { world, vendors, sub, token, phone: world.as(body.token) };
  }

  test('is kept encrypted, and revoked when the account is deleted', async () => {
    const { world, vendors, sub, token, phone } = await signedIn();
    expect(await world.tablesHolding(token)).toEqual([]);
    expect(await world.tablesHolding(sub)).toEqual(['identities']);

    await phone.call('DELETE', '/me');
    expect(vendors.signIn.refreshTokens.has(token)).toBe(false);
    expect(await world.tablesHolding(sub)).toEqual([]);
  });

  test('does not hold up deletion when Apple is down', async () => {
    const { world, vendors, sub, phone } = await signedIn();
    vendors.down = true;
    expect((await phone.call('DELETE', '/me')).status).toBe(204);
    expect(await world.tablesHolding(sub)).toEqual([]);
    expect(world.logLines.join()).toContain('appleRevoke replied 503');
  });

  test("must come of the same person's code", async () => {
    const { world, vendors } = start();
    const strangers = (await vendors.signIn.proof('apple', newEmail())).authorizationCode;
    for (const authorizationCode of [undefined, 'unknown', strangers]) {
      const proof = await vendors.signIn.proof('apple', newEmail());
      expect(await present(world, 'apple', { ...proof, authorizationCode })).toEqual(REFUSED);
    }
  });

  test("is refused for a wrong key, which the operator's log names", async () => {
    const { world, vendors } = start({ APPLE_KEY_ID: 'ANOTHERKEY' });
    const { body } = await present(world, 'apple', await vendors.signIn.proof('apple', newEmail()));
    expect(body).toEqual({ reason: 'unavailable' });
    expect(world.logLines.join()).toContain('appleToken replied 400 invalid_client');
  });
});

describe('the hand-off', () => {
  function postForm(world: TestApp, url: string, fields: Record<string, string>) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return world.app.inject({
      method: 'POST',
      url,
      headers,
      payload: String(new URLSearchParams(fields)),
    });
  }

  test.each([
    [
      { state: 'app.1', id_token: 'a.b.c', code: 'c', user: '{}' },
      'dailywisdom://signed-in#state=app.1&id_token=a.b.c&code=c',
    ],
    [{ state: 'web.1', error: 'access_denied' }, '/signed-in#state=web.1&error=access_denied'],
    [
      { state: 'web.1', error: 'a\r\nb&c', redirect_uri: '//example.com' },
      '/signed-in#state=web.1&error=a%0D%0Ab%26c',
    ],
  ])('passes %j on', async (fields, location) => {
    const reply = await postForm(start().world, '/auth/return', fields);
    expect([reply.statusCode, reply.headers.location]).toEqual([303, location]);
  });

  test.each(['', 'https://example.com', 'web.//example.com', 'other.1'])(
    'goes nowhere for the state "%s"',
    async (state) => {
      const reply = await postForm(start().world, '/auth/return', { state });
      expect([reply.statusCode, reply.headers.location]).toEqual([400, undefined]);
    },
  );

  test('is the only route that takes a form', async () => {
    const reply = await postForm(start().world, '/auth/email/start', { email: newEmail() });
    expect(reply.statusCode).toBe(415);
  });
});

test('only a provider that is set up is offered and accepted', async () => {
  const { world, vendors } = start({ GOOGLE_CLIENT_ID: '' });
  expect((await world.guest.call<Service>('GET', '/service')).body.providers).toEqual([
    {
      provider: 'apple',
      clientId: CLIENT_IDS.apple,
      authorizationEndpoint: `${vendors.env.VENDOR_STAND_IN_URL}/auth/authorize`,
      redirectUri: `${PUBLIC_URL}/auth/return`,
    },
  ]);
  const proof = await vendors.signIn.proof('google', newEmail());
  expect((await present(world, 'google', proof)).status).toBe(404);
});
