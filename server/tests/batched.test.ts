import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { Session } from '@daily-wisdom/core/contracts/auth';
import { batched, place } from '../src/db/batched';
import { times } from './support/client';
import { newEmail, testApps } from './support/test-app';

const start = testApps();

test('a call that breaks its batch fails alone', async () => {
  const { db } = start().context;
  const divide = batched({
    name: 'divide',
    fields: { divisor: 'int' },
    query: (after) =>
      after()
        .select({ place, share: sql<number>`12 / divisor` })
        .from(sql`asked`),
  });

  expect(
    await Promise.allSettled([3, 0, 6].map((divisor) => divide(db, { divisor }))),
  ).toMatchObject([{ value: { share: 4 } }, { status: 'rejected' }, { value: { share: 2 } }]);
});

test('people who sign in together get their own accounts, and a wrong code gets none', async () => {
  const { guest, codes } = start();
  const emails = [newEmail(), newEmail(), newEmail()];
  await times(3, (at) => guest.call('POST', '/auth/email/start', { email: emails[at] }));
  const replies = await Promise.all(
    emails.map((email, at) => {
      const code = String((Number(codes.get(email)) + (at % 2)) % 1e6).padStart(6, '0');
      return guest.call<Session>('POST', '/auth/email/verify', { email, code });
    }),
  );

  expect(replies).toMatchObject([
    { body: { user: { email: emails[0] } } },
    { body: { reason: 'invalid_code' } },
    { body: { user: { email: emails[2] } } },
  ]);
  const account = await start().as(replies[2]?.body.token).account();
  expect(account.user.email).toBe(emails[2]);
});

test('people who write together, even under one id, each keep their own', async () => {
  const world = start();
  const people = await times(6, () => world.signIn());
  const id = randomUUID();
  const hours = people.map((_, at) => `0${at}:00`);
  const saved = await Promise.all(people.map((one, at) => one.save(id, { text: `note ${at}` })));
  await Promise.all(people.map((one, at) => one.call('PATCH', '/me', { reminderTime: hours[at] })));
  const pages = await Promise.all(people.map((one) => one.sync()));
  const accounts = await Promise.all(people.map((one) => one.account()));

  expect(saved.map(({ body }) => body.text)).toEqual(people.map((_, at) => `note ${at}`));
  expect(pages.map(({ entries }) => entries)).toEqual(saved.map(({ body }) => [body]));
  expect(accounts.map(({ user }) => user.reminderTime)).toEqual(hours);
});

test('people who read the Plaza together each see their own warmth, and not what they reported', async () => {
  const world = start();
  const [ana, ben, eva] = [await world.signIn(), await world.signIn(), await world.signIn()];
  const { body: message } = await eva.post();
  await ana.call('POST', `/plaza/${message.id}/warmth`);
  await ben.call('POST', `/plaza/${message.id}/report`, { reason: 'spam' });

  expect(await Promise.all([ana.feed(), ben.feed(), eva.feed()])).toMatchObject([
    { messages: [{ warmed: true, warmthCount: 1 }], postsLeft: 5 },
    { messages: [] },
    { messages: [{ warmed: false, warmthCount: 1 }], postsLeft: 4 },
  ]);
});
