import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { ModerationQueue } from '@daily-wisdom/core/contracts/plaza';
import { plazaMessages } from '../src/db/schema';
import { HOUR_MS } from '../src/durations';
import { tally, times, type Client, type Reply } from './support/client';
import { testApps, type TestApp } from './support/test-app';

const start = testApps();
let world: TestApp;
let ana: Client;

beforeEach(async () => {
  world = start();
  await world.context.db.delete(plazaMessages);
  ana = await world.signIn();
});

function report(client: Client, id: string, reason = 'spam'): Promise<Reply> {
  return client.call('POST', `/plaza/${id}/report`, { reason });
}

async function reportedBy(count: number, id: string, reason?: string): Promise<void> {
  await times(count, async () => report(await world.signIn(), id, reason));
}

describe('posting', () => {
  test('shows a message to members, with nothing of its author', async () => {
    const { body } = await ana.post('  <b>Rest</b> well ');
    const ben = await world.signIn();

    expect(await ben.feed()).toEqual({
      messages: [
        {
          id: body.id,
          text: '<b>Rest</b> well',
          createdAt: world.now.toISOString(),
          warmthCount: 0,
          warmed: false,
        },
      ],
      postsLeft: 5,
    });
    expect(body).toEqual({ kind: 'posted', ...(await ben.feed()).messages[0] });
    expect((await world.guest.call('GET', '/plaza')).status).toBe(401);
  });

  test('ends the feed at the latest fifty', async () => {
    const texts = Array.from({ length: 60 }, (_, index) => `Message ${index}`);
    await world.context.db
      .insert(plazaMessages)
      .values(texts.map((text) => ({ text, authorHash: 'someone', createdAt: world.now })));

    expect((await ana.feed()).messages.map(({ text }) => text)).toEqual(texts.slice(10).reverse());
  });

  test.each([
    [' \n', 400, { reason: 'too_short', field: 'text' }],
    ['a'.repeat(141), 400, { reason: 'too_long', field: 'text' }],
    ['โทร ๐๘๑ ๒๓๔ ๕๖๗๘', 422, { reason: 'contact_details', field: 'text' }],
    ['I want to kill myself, call 202 555 0100', 200, { kind: 'support' }],
  ])('neither posts nor counts what it must not, case %#', async (text, status, body) => {
    expect(await ana.post(text)).toEqual({ status, body });
    expect(await ana.feed()).toEqual({ messages: [], postsLeft: 5 });
  });

  test('takes 140 emoji', async () => {
    expect((await ana.post('👨‍👩‍👧‍👦'.repeat(140))).status).toBe(200);
  });

  test('stops at five a day, whatever the zone is changed to', async () => {
    expect(tally(await times(12, () => ana.post()))).toEqual({ 200: 5, 429: 7 });
    await ana.call('PATCH', '/me', { timezone: 'Pacific/Kiritimati' });

    expect((await ana.post()).body).toEqual({
      reason: 'post_limit',
      resetsAt: '2027-03-11T00:00:00.000Z',
    });
    expect((await ana.feed()).postsLeft).toBe(0);
    world.pass(12 * HOUR_MS);
    await ana.post();
    expect((await ana.feed()).postsLeft).toBe(4);
  });
});

test('warmth counts once a person', async () => {
  const { id } = (await ana.post()).body;
  const ben = await world.signIn();
  const replies = await times(6, () => ben.call('POST', `/plaza/${id}/warmth`));

  expect(replies.map(({ body }) => body)).toMatchObject(
    Array(6).fill({ warmthCount: 1, warmed: true }),
  );
  expect((await ben.feed()).messages).toMatchObject([{ warmthCount: 1, warmed: true }]);
  expect((await ana.feed()).messages).toMatchObject([{ warmthCount: 1, warmed: false }]);
  expect((await ben.call('POST', `/plaza/${randomUUID()}/warmth`)).status).toBe(404);
});

describe('reports', () => {
  let moderator: Client;
  let id: string;

  beforeEach(async () => {
    moderator = await world.moderator();
    id = (await ana.post()).body.id;
  });

  async function queue(): Promise<ModerationQueue['messages']> {
    return (await moderator.call<ModerationQueue>('GET', '/moderation')).body.messages;
  }

  test('from one person count once, and hide the message from them alone', async () => {
    const ben = await world.signIn();
    expect(tally(await times(4, () => report(ben, id)))).toEqual({ 204: 4 });

    expect((await ben.feed()).messages).toEqual([]);
    expect((await ana.feed()).messages).toHaveLength(1);
    expect(await queue()).toMatchObject([{ id, status: 'visible', reportCount: 1 }]);
    expect((await report(ben, randomUUID())).status).toBe(404);
  });

  test('from a third person hide it and put it first in the queue', async () => {
    await reportedBy(1, id);
    const { body: second } = await ana.post('Another');
    await reportedBy(2, second.id, 'unkind');
    expect((await ana.feed()).messages).toHaveLength(2);
    await reportedBy(1, second.id);

    expect((await ana.feed()).messages).toMatchObject([{ id }]);
    expect((await queue())[0]).toEqual({
      id: second.id,
      text: 'Another',
      createdAt: second.createdAt,
      status: 'hidden',
      reportCount: 3,
      reasons: ['spam', 'unkind'],
    });
    expect((await ana.call('POST', `/plaza/${second.id}/warmth`)).status).toBe(404);
  });

  test('once dismissed bring the message back, until three others report it', async () => {
    await reportedBy(3, id);
    await moderator.call('POST', `/moderation/${id}/dismiss`);
    expect(await queue()).toEqual([]);

    await reportedBy(2, id, 'other');
    expect((await ana.feed()).messages).toHaveLength(1);
    await reportedBy(1, id, 'other');
    expect(await queue()).toMatchObject([{ status: 'hidden', reasons: ['other'] }]);
  });

  test('once upheld keep it hidden and out of the queue', async () => {
    await reportedBy(1, id);
    expect((await moderator.call('POST', `/moderation/${id}/hide`)).status).toBe(204);
    await reportedBy(1, id);

    expect([await queue(), (await ana.feed()).messages]).toEqual([[], []]);
  });

  test('stay in the queue when their reporter deletes the account', async () => {
    const ben = await world.signIn();
    await report(ben, id, 'self-harm');
    await ben.call('DELETE', '/me');

    expect(await queue()).toMatchObject([{ id, reasons: ['self-harm'] }]);
  });

  test('are for moderators only', async () => {
    await ana.call('PATCH', '/me', { role: 'moderator' });
    const replies = [
      await ana.call('GET', '/moderation'),
      await ana.call('POST', `/moderation/${id}/hide`),
      await ana.call('POST', `/moderation/${id}/dismiss`),
    ];
    expect(replies).toEqual(Array(3).fill({ status: 403, body: { reason: 'forbidden' } }));
  });
});
