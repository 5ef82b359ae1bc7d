import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { identities, type EntitlementRow } from '../src/db/schema';
import { after, DAY_MS } from '../src/durations';
import { currentEntitlement } from '../src/features/account/entitlement';
import { setRoleByEmail } from '../src/features/account/users';
import { authorHashOf } from '../src/features/plaza/author-hash';
import { emailDigestOf } from '../src/features/sign-in/codes';
import { times } from './support/client';
import { newEmail, testApps } from './support/test-app';

const start = testApps();

describe('settings', () => {
  test('follow the account to a new phone, whatever that phone had chosen', async () => {
    const world = start();
    const email = newEmail();
    const phone = await world.signIn(email, { language: 'ko', timezone: 'Asia/Kolkata' });
    await phone.call('PATCH', '/me', { reminderOn: true, reminderTime: '21:30' });
    await phone.call('PATCH', '/me', { guideId: 'krishna' });
    const { user } = await (
      await world.signIn(email, { language: 'es', guideId: 'laozi' })
    ).account();

    expect(user).toEqual({
      id: expect.any(String),
      email,
      role: 'member',
      freeAnswerUsed: false,
      createdAt: world.now.toISOString(),
      language: 'ko',
      guideId: 'krishna',
      reminderOn: true,
      reminderTime: '21:30',
      timezone: 'Asia/Kolkata',
    });
    expect((await phone.call('PATCH', '/me', { reminderOn: false })).body).toMatchObject({
      user: { ...user, reminderOn: false },
    });
  });

  test('refuse an unknown zone, though it keeps no one from signing in', async () => {
    const ana = await start().signIn(newEmail(), { timezone: 'Mars/Olympus' });
    expect(await ana.call('PATCH', '/me', { timezone: 'Mars/Olympus', language: 'vi' })).toEqual({
      status: 400,
      body: { reason: 'invalid_request', field: 'timezone' },
    });
    expect((await ana.account()).user).toMatchObject({ timezone: 'UTC', language: 'en' });
  });
});

test('a role takes effect on sessions that are already open', async () => {
  const world = start();
  const email = newEmail();
  const ana = await world.signIn(email);
  await setRoleByEmail(world.context.db, email, 'moderator');
  expect((await ana.call('GET', '/moderation')).status).toBe(200);
  await setRoleByEmail(world.context.db, email, 'member');
  expect((await ana.call('GET', '/moderation')).status).toBe(403);
});

describe('access', () => {
  const paidUntil = new Date('2027-03-01T00:00:00Z');
  const day = (count: number): Date => after(paidUntil, count * DAY_MS);

  test.each([
    ['active', null, -1, 'active'],
    ['active', null, 0, 'expired'],
    ['grace', null, 15, 'grace'],
    ['grace', null, 16, 'expired'],
    ['grace', 3, 2, 'grace'],
    ['grace', 3, 3, 'expired'],
    ['grace', 28, 16, 'expired'],
    ['expired', null, -5, 'expired'],
  ] as const)(
    'that was %s, with grace until day %s, is on day %i %s',
    (status, grace, today, expected) => {
      const row = {
        plan: 'monthly',
        status,
        expiresAt: paidUntil,
        graceEndsAt: grace && day(grace),
      };
      expect(currentEntitlement(row as EntitlementRow, day(today)).status).toBe(expected);
    },
  );
});

describe('deleting an account', () => {
  test('leaves nothing of it in any table, and all of everyone else', async () => {
    const world = start();
    const { db, settings } = world.context;
    const ana = await world.subscriber();
    const ben = await world.signIn();
    const { id, email } = (await ana.account()).user;
    const tablet = await world.signIn(email ?? '');
    const { body: hers } = await ana.post('Her private words');
    const { body: his } = await ben.post('His message');
    const { body: note } = await ben.save(randomUUID());
    await ana.ask({ input: 'Her private words' });
    await ana.save(randomUUID(), { text: 'Her private words' });
    await db.insert(identities).values({ provider: 'google', sub: 'her-subject', userId: id });
    for (const [client, message] of [
      [ana, his],
      [ben, hers],
    ] as const) {
      await client.call('POST', `/plaza/${message.id}/warmth`);
      await client.call('POST', `/plaza/${message.id}/report`, { reason: 'other' });
    }
    const traces = [
      id,
      email ?? '',
      'Her private words',
      'her-subject',
      authorHashOf(settings, id),
      emailDigestOf(settings, email ?? ''),
    ];
    const tablesWithTraces = async (): Promise<Set<string>> =>
      new Set((await Promise.all(traces.map((trace) => world.tablesHolding(trace)))).flat());
    expect([...(await tablesWithTraces())].sort()).toEqual([
      'answers',
      'entitlements',
      'identities',
      'journal_entries',
      'plaza_messages',
      'reports',
      'sessions',
      'sign_in_codes',
      'users',
      'warmth',
    ]);

    expect((await ana.call('DELETE', '/me')).status).toBe(204);
    expect(await tablesWithTraces()).toEqual(new Set());
    expect((await ana.call('GET', '/me')).status).toBe(401);
    expect((await tablet.call('GET', '/me')).status).toBe(401);
    expect((await ben.sync()).entries).toEqual([note]);
    expect((await ben.feed()).messages).toMatchObject([{ id: his.id }]);
  });

  test('is not undone by writes that were on their way', async () => {
    const world = start();
    const ana = await world.subscriber();
    const { id } = (await ana.account()).user;
    const release = world.sage.holdNext();
    const answer = ana.ask({ input: 'Written too late' });
    await vi.waitUntil(() => world.sage.worries.length === 1, 30_000);
    const replies = await times(21, (index) => {
      if (index === 10) return ana.call('DELETE', '/me');
      return index % 2
        ? ana.save(randomUUID(), { text: 'Written too late' })
        : ana.post('Written too late');
    });
    release();

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect((await answer).body).toEqual({ reason: 'answer_failed' });
    expect([await world.tablesHolding(id), await world.tablesHolding('too late')]).toEqual([
      [],
      [],
    ]);
  });
});
