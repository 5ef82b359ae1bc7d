import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../src/durations';
import { tally, times } from './support/client';
import { newEmail, testApps, type TestApp } from './support/test-app';

const start = testApps();

describe('rates', () => {
  async function from(world: TestApp, remoteAddress: string, forwarded = ''): Promise<number> {
    const headers = { 'x-forwarded-for': forwarded };
    return (await world.app.inject({ url: '/me', remoteAddress, headers })).statusCode;
  }

  test('are shared by servers, and start again after a minute', async () => {
    const env = { RATE_LIMIT_PER_MINUTE: '2' };
    const [one, two] = [start({ env }), start({ env })];
    await from(one, '192.0.2.1');
    await from(two, '192.0.2.1');
    one.pass(15_000);
    const refused = await one.app.inject({ url: '/me', remoteAddress: '192.0.2.1' });

    expect(refused.json()).toEqual({
      reason: 'rate_limited',
      resetsAt: '2027-03-10T12:01:00.000Z',
    });
    expect(refused.headers['retry-after']).toBe('45');
    expect(await from(one, '192.0.2.2')).toBe(401);
    two.pass(MINUTE_MS);
    expect(await from(two, '192.0.2.1')).toBe(401);
  });

  test('and senders are told apart among requests that arrive together', async () => {
    const world = start();
    const members = await times(5, () => world.signIn());
    const clients = [...members, world.guest, ...members.toReversed()];
    const oneByOne = [];
    for (const client of clients) oneByOne.push(await client.call('GET', '/me'));

    expect(await Promise.all(clients.map((client) => client.call('GET', '/me')))).toEqual(oneByOne);
    expect(new Set(oneByOne.map(({ body }) => JSON.stringify(body))).size).toBe(6);
  });

  test('are tighter for signing in, which leaves the rest alone', async () => {
    const world = start({ env: { RATE_LIMIT_PER_MINUTE: '' } });
    world.pass(10 * MINUTE_MS);
    const ana = await world.signIn();
    const asks = await times(30, () =>
      world.guest.call('POST', '/auth/email/start', { email: newEmail() }),
    );

    expect(tally(asks)).toEqual({ 204: 28, 429: 2 });
    expect((await ana.call('GET', '/me')).status).toBe(200);
  });

  test('count the real client behind a trusted proxy, whatever the client claims', async () => {
    const world = start({ env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '10.0.0.0/8, ::1' } });
    expect(await from(world, '10.0.0.1', '198.51.100.1')).toBe(401);
    expect(await from(world, '10.0.0.1', '198.51.100.2')).toBe(401);
    expect(await from(world, '10.0.0.2', '203.0.113.9, 198.51.100.1')).toBe(429);
    expect(await from(world, '198.51.100.2', '203.0.113.10')).toBe(429);
  });

  test('ignore a forwarded address by default, and count an IPv6 network as one', async () => {
    const world = start({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
    expect(await from(world, '2001:db8::1', '203.0.113.1')).toBe(401);
    expect(await from(world, '2001:db8::2', '203.0.113.2')).toBe(429);
  });

  test('are counted without a disk write', async () => {
    const unlogged = sql`relname = 'request_counts' and relpersistence = 'u'`;
    expect(await start().context.db.$count(sql`pg_class`, unlogged)).toBe(1);
  });
});

test.each([
  ['broken JSON', '/plaza', 'application/json', '{"text":', 400, 'invalid_request'],
  [
    'a poisoned prototype',
    '/plaza',
    'application/json',
    '{"__proto__":{}}',
    400,
    'invalid_request',
  ],
  ['no body', '/plaza', 'application/json', '', 400, 'invalid_request'],
  ['a form', '/plaza', 'application/x-www-form-urlencoded', 'text=a', 415, 'invalid_request'],
  ['too large a body', '/plaza', 'application/json', `"${'a'.repeat(131_072)}"`, 413, 'too_long'],
  ['a broken escape', '/plaza/%E0%A4/warmth', 'application/json', '', 400, 'invalid_request'],
  ['an unknown path', '/nowhere', 'application/json', '{}', 404, 'not_found'],
])('%s gets a reason', async (_name, url, type, payload, status, reason) => {
  const world = start();
  const headers = { 'content-type': type, authorization: `Bearer ${(await world.signIn()).token}` };
  const reply = await world.app.inject({ method: 'POST', url, headers, payload });
  expect([reply.statusCode, reply.json()]).toEqual([status, { reason }]);
});

test('logs hold no text, address, code or token, even when a query fails', async () => {
  const world = start();
  const { db } = world.context;
  const email = newEmail();
  const ana = await world.signIn(email);
  const text = 'My pomegranate secret\n    at home';
  await ana.ask({ input: text });
  await ana.post(text);
  await ana.call('GET', '/pomegranate?q=pomegranate');
  await db.execute(sql`alter table journal_entries add constraint broken check (false) not valid`);
  const failed = await ana.save(randomUUID(), { text });
  await db.execute(sql`alter table journal_entries drop constraint broken`);
  const log = world.logLines.map((line) =>
    JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 }),
  );

  expect(failed).toEqual({ status: 500, body: { reason: 'unavailable' } });
  expect(log.join()).toMatch(/POST \/answers.*23514.*PUT \/journal\/:id/);
  for (const secret of ['pomegranate', 'at home', email, world.codes.get(email), ana.token]) {
    expect(log.join()).not.toContain(secret);
  }
});

test('health waits for the model, while the rest of the service answers', async () => {
  const { guest, sage } = start();
  sage.ready = false;
  expect((await guest.call('GET', '/health')).body).toEqual({
    reason: 'unavailable',
    detail: 'preparing',
  });
  expect((await guest.call('GET', '/service')).body).toMatchObject({
    demo: true,
    printsCodes: true,
  });
  sage.ready = true;
  expect(await guest.call('GET', '/health')).toEqual({ status: 200, body: { sage: 'stand-in' } });
});

describe('browsers', () => {
  async function allowedMethods(world: TestApp, origin: string): Promise<unknown> {
    const asking = { origin, 'access-control-request-method': 'PUT' };
    const { headers } = await world.app.inject({
      method: 'OPTIONS',
      url: '/journal/1',
      headers: asking,
    });
    return headers['access-control-allow-origin'] && headers['access-control-allow-methods'];
  }

  test('may call demo mode from a loopback origin only', async () => {
    const world = start();
    expect(await allowedMethods(world, 'http://localhost:8081')).toMatch(/PUT, PATCH, DELETE/);
    expect(await allowedMethods(world, 'http://localhost.example.com')).toBeUndefined();
  });

  test('get no demo routes and no cross-origin calls in production', async () => {
    const env = {
      DATABASE_URL: 'postgres://unused',
      SMTP_URL: 'smtp://unused',
      MAIL_FROM: 'a@example.com',
      SECRET: 's'.repeat(32),
    };
    const world = start({ demo: false, env });
    const ana = await world.subscriber();

    expect((await ana.account()).quota.kind).toBe('free');
    expect((await ana.call('POST', '/demo/role', { role: 'moderator' })).status).toBe(404);
    expect(await allowedMethods(world, 'http://localhost:8081')).toBeUndefined();
  });

  test('get the app on any page load, and keep its hashed files', async () => {
    const webDir = await mkdtemp(join(tmpdir(), 'daily-wisdom-web-'));
    onTestFinished(() => rm(webDir, { recursive: true }));
    const script = `index-${'0f'.repeat(16)}.js`;
    await writeFile(join(webDir, 'index.html'), 'the app');
    await writeFile(join(webDir, script), '');
    const { app } = start({ webDir });

    for (const url of ['/', '/reminder', '/signed-in?x=1']) {
      const { statusCode, body, headers } = await app.inject({
        url,
        headers: { accept: 'text/html' },
      });
      expect([statusCode, body, headers['cache-control']]).toEqual([200, 'the app', 'no-cache']);
      expect(headers['content-security-policy']).toContain("img-src 'self' data: blob:");
      expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
      expect(headers['cross-origin-opener-policy']).toBeUndefined();
    }
    expect((await app.inject(`/${script}`)).headers['cache-control']).toContain('immutable');
    expect((await app.inject('/missing.js')).json()).toEqual({ reason: 'not_found' });
    expect((await app.inject('/%00')).statusCode).toBeLessThan(500);
    expect((await app.inject(`/${'a'.repeat(300)}`)).statusCode).toBeLessThan(500);
    expect((await app.inject('/me')).headers['cache-control']).toBe('no-store');
  });
});
