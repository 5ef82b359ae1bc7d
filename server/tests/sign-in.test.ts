import { describe, expect, onTestFinished, test } from 'vitest';
import type { Session } from '@daily-wisdom/core/contracts/auth';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { requestCounts, sessions, signInCodes } from '../src/db/schema';
import { sweepExpired } from '../src/db/sweep';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/durations';
import { createMailer } from '../src/mailer';
import { readSettings } from '../src/settings';
import { tally, times, type Reply } from './support/client';
import { lastCode, startMailRelay, type MailRelay } from './support/mail-relay';
import { newEmail, testApps, type TestApp } from './support/test-app';

const start = testApps();

function askForCode(world: TestApp, email: string, language?: string): Promise<Reply> {
  return world.guest.call('POST', '/auth/email/start', { email, language });
}

function verify(
  world: TestApp,
  email: string,
  code = world.codes.get(email),
): Promise<Reply<Session>> {
  return world.guest.call('POST', '/auth/email/verify', { email, code });
}

function wrongCode(world: TestApp, email: string): string {
  return world.codes.get(email) === '000000' ? '000001' : '000000';
}

describe('a code', () => {
  test('opens the same account however the address and the digits are typed', async () => {
    const world = start();
    const first = await world.signIn('ana@example.com', { language: 'th', guideId: 'jesus' });
    await askForCode(world, ' Ana@Example.com ');
    const wide = [...(world.codes.get('ana@example.com') ?? '')].map(
      (digit) => '０１２３４５６７８９'[Number(digit)],
    );
    const { body } = await verify(world, 'ＡＮＡ＠example.com', ` ${wide.join(' ')}\n`);

    expect(body.user).toEqual((await first.account()).user);
    expect(body.user).toMatchObject({ email: 'ana@example.com', language: 'th', guideId: 'jesus' });
  });

  test('works once, even when sent ten times at once', async () => {
    const world = start();
    const email = newEmail();
    await askForCode(world, email);
    expect(tally(await times(10, () => verify(world, email)))).toEqual({ 200: 1, 400: 9 });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries gets %i', async (tries, status) => {
    const world = start();
    const email = newEmail();
    await askForCode(world, email);
    await times(tries, () => verify(world, email, wrongCode(world, email)));
    expect((await verify(world, email)).status).toBe(status);
  });

  test('lasts ten minutes, and only for its own address', async () => {
    const world = start();
    const [email, other] = [newEmail(), newEmail()];
    await askForCode(world, email);
    expect((await verify(world, other, world.codes.get(email))).status).toBe(400);
    world.pass(10 * MINUTE_MS);
    expect((await verify(world, email)).body).toEqual({ reason: 'invalid_code', field: 'code' });
  });

  test('is mailed five times an hour at most, and the last one still works', async () => {
    const world = start();
    const [email, other] = [newEmail(), newEmail()];
    for (let count = 0; count < 5; count += 1) await askForCode(world, email);
    expect((await askForCode(world, email)).body).toEqual({
      reason: 'rate_limited',
      resetsAt: '2027-03-10T13:00:00.000Z',
    });
    expect((await verify(world, email)).status).toBe(200);

    expect(tally(await times(8, () => askForCode(world, other)))).toEqual({ 204: 5, 429: 3 });
    world.pass(HOUR_MS);
    expect((await askForCode(world, other)).status).toBe(204);
  });

  test('leaves no address, code or token readable in the database', async () => {
    const world = start();
    const email = newEmail();
    await askForCode(world, email);
    expect(await world.tablesHolding(email)).toEqual([]);
    expect(await world.tablesHolding(world.codes.get(email) ?? '')).not.toContain('sign_in_codes');
    expect(await world.tablesHolding((await verify(world, email)).body.token)).toEqual([]);
  });

  test.each(['ana', 'a@example.com\r\nBcc: b@example.com', 'a@example.com,b@example.com'])(
    'is not sent to %j',
    async (email) => {
      expect(await askForCode(start(), email)).toEqual({
        status: 400,
        body: { reason: 'invalid_email', field: 'email' },
      });
    },
  );
});

describe('a session', () => {
  test('ends at sign-out, on that device only', async () => {
    const world = start();
    const email = newEmail();
    const [phone, tablet] = [await world.signIn(email), await world.signIn(email)];
    await phone.call('POST', '/auth/sign-out');

    expect(await phone.call('GET', '/me')).toEqual({
      status: 401,
      body: { reason: 'unauthorized' },
    });
    expect((await tablet.call('GET', '/me')).status).toBe(200);
  });

  test('lasts while it is used, and is swept after 180 days of silence', async () => {
    const world = start();
    const { db } = world.context;
    const [used, idle] = [await world.signIn(), await world.signIn()];
    world.pass(100 * DAY_MS);
    await used.account();
    world.pass(80 * DAY_MS + HOUR_MS);

    expect((await idle.call('GET', '/me')).status).toBe(401);
    await sweepExpired(db, world.now);
    expect([await db.$count(sessions), await db.$count(signInCodes)]).toEqual([1, 0]);
    expect(await db.$count(requestCounts)).toBe(1);
    expect((await used.call('GET', '/me')).status).toBe(200);
  });
});

describe('mail', () => {
  async function startWithRelay(): Promise<{ world: TestApp; relay: MailRelay }> {
    const relay = await startMailRelay();
    onTestFinished(relay.close);
    const settings = readSettings(
      { SMTP_URL: relay.url, MAIL_FROM: 'Sage <sage@example.org>' },
      true,
    );
    return { relay, world: start({ context: { mailer: createMailer(settings, expect.fail) } }) };
  }

  test('goes over SMTP in each of the nine languages', async () => {
    const { world, relay } = await startWithRelay();
    for (const language of LANGUAGES) {
      const email = `${language}@example.com`;
      await askForCode(world, email, language);
      expect((await verify(world, email, lastCode(relay, email))).status).toBe(200);
    }

    expect(new Set(relay.inbox.map(({ body }) => body.replace(/\d/g, ''))).size).toBe(9);
    expect(relay.inbox[0]?.headers).toContain('From: Sage <sage@example.org>');
    expect(relay.inbox[0]?.body).toContain('코드');
  });

  test('that is refused says so, uses up no codes, and logs no address', async () => {
    const { world, relay } = await startWithRelay();
    const email = newEmail();
    relay.refusing = true;
    for (let count = 0; count < 6; count += 1) {
      expect(await askForCode(world, email)).toEqual({
        status: 503,
        body: { reason: 'mail_unavailable' },
      });
    }
    relay.refusing = false;

    expect((await askForCode(world, email)).status).toBe(204);
    expect(world.logLines.join()).toContain('SMTP_URL');
    expect(world.logLines.join()).not.toContain(email);
  });

  test('that has no relay to go to says so', async () => {
    const { world, relay } = await startWithRelay();
    await relay.close();
    expect((await askForCode(world, newEmail())).body).toEqual({ reason: 'mail_unavailable' });
  });

  test('is printed in demo mode without a relay', async () => {
    const lines: string[] = [];
    const mailer = createMailer(readSettings({}, true), (line) => lines.push(line));
    await askForCode(start({ context: { mailer } }), 'Ben@example.com');
    expect(lines).toEqual([expect.stringMatching(/^sign-in code for ben@example\.com: \d{6}$/)]);
  });
});
