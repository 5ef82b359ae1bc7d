import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { times, type Client, type Reply } from './support/client';
import { testApps } from './support/test-app';

const start = testApps();
const march = (day: number): string => `2027-03-0${day}T00:00:00.000Z`;

function remove(client: Client, id: string, query = ''): Promise<Reply<Entry>> {
  return client.call('DELETE', `/journal/${id}?${query}`);
}

describe('sync', () => {
  test('brings a note to a second device, once', async () => {
    const world = start();
    const [phone, tablet] = [
      await world.signIn('a@example.com'),
      await world.signIn('a@example.com'),
    ];
    const id = randomUUID();
    const note = { text: ' 오늘은 괜찮았다 ', mood: 4, tags: ['쉼', 'a,"b}', 'NULL'] };
    const { body: saved } = await phone.save(id, note);
    const first = await tablet.sync();
    await phone.save(id, note);

    expect(saved).toMatchObject({ ...note, id, text: '오늘은 괜찮았다', deleted: false });
    expect(first.entries).toEqual([saved]);
    expect((await tablet.sync(first.cursor)).entries).toEqual([]);
  });

  test('delivers a week-old offline edit to a device that has synced since', async () => {
    const ana = await start().signIn();
    await ana.save(randomUUID(), { updatedAt: march(9) });
    const { cursor } = await ana.sync();
    const { body: late } = await ana.save(randomUUID(), { updatedAt: march(2) });

    expect((await ana.sync(cursor)).entries).toEqual([late]);
  });

  test('comes in pages, and misses nothing that is written meanwhile', async () => {
    const ana = await start().signIn();
    const seen = new Set<string>();
    let cursor = '';
    let writing = true;
    const writes = times(230, () => ana.save(randomUUID())).finally(() => (writing = false));
    for (let last = false; !last;) {
      last = !writing;
      const page = await ana.sync(cursor);
      for (const { id } of page.entries) seen.add(id);
      cursor = page.cursor;
      // PGlite answers without ever yielding to the event loop, which the writes need.
      await setImmediate();
    }

    expect(seen).toEqual(new Set((await writes).map(({ body }) => body.id)));
    expect((await ana.call('GET', '/journal')).body).toMatchObject({
      entries: { length: 200 },
      more: true,
    });
    expect((await ana.sync()).entries).toHaveLength(230);
  });

  test('starts afresh from a cursor that this database never gave', async () => {
    const ana = await start().signIn();
    await ana.save(randomUUID());
    expect((await ana.sync('999999999999999')).entries).toHaveLength(1);
  });
});

describe('the last write', () => {
  test('wins, and an older one gets it back', async () => {
    const ana = await start().signIn();
    const id = randomUUID();
    const newer = await ana.save(id, { text: 'newer', updatedAt: march(5) });

    expect(await ana.save(id, { text: 'older', updatedAt: march(4) })).toEqual(newer);
    expect(await remove(ana, id, `updatedAt=${march(4)}`)).toEqual(newer);
  });

  test('is the same in any order, with ties and replays', async () => {
    const ana = await start().signIn();
    const change = fc.record({
      text: fc.constantFrom('a', 'B', 'ข', null),
      updatedAt: fc.constantFrom(march(1), march(2)),
    });
    const twoOrders = fc
      .array(change, { minLength: 2, maxLength: 4 })
      .chain((changes) =>
        fc.tuple(
          fc.constant(changes),
          fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 }),
        ),
      );
    const sameWinner = fc.asyncProperty(twoOrders, async (orders) => {
      const winners = [];
      for (const order of orders) {
        const id = randomUUID();
        let winner;
        for (const { text, updatedAt } of order) {
          winner = await (text
            ? ana.save(id, { text, updatedAt })
            : remove(ana, id, `updatedAt=${updatedAt}`));
        }
        winners.push({ ...winner?.body, id: null });
      }
      expect(winners[0]).toEqual(winners[1]);
    });
    await fc.assert(sameWinner, { seed: 7, numRuns: 20 });
  });

  test('is not a phone whose clock is a year fast', async () => {
    const world = start();
    const ana = await world.signIn();
    const id = randomUUID();
    const future = '2028-03-10T12:00:00+09:00';
    const fast = await ana.save(id, { text: 'fast', createdAt: future, updatedAt: future });
    expect(fast.body).toMatchObject({
      createdAt: world.now.toISOString(),
      updatedAt: world.now.toISOString(),
    });

    world.pass(1000);
    const later = await ana.save(id, { text: 'later', updatedAt: world.now.toISOString() });
    expect(later.body.text).toBe('later');
  });
});

describe('a fast phone that repeats a write after a lost reply', () => {
  const SOON = '2027-03-10T12:00:05.000Z';
  const NEXT_YEAR = '2028-03-10T12:00:00.000Z';

  test.each([
    ['an edit', 'fast', NEXT_YEAR],
    ['an edit whose time has come since', 'fast', SOON],
    ['a deletion', null, NEXT_YEAR],
    ['an edit at the end of time', 'fast', '9999-12-31T23:59:59-23:59'],
  ])('does not undo what was written in between: %s', async (_name, text, updatedAt) => {
    const world = start();
    const ana = await world.signIn();
    const id = randomUUID();
    const send = (): Promise<Reply<Entry>> =>
      text ? ana.save(id, { text, updatedAt }) : remove(ana, id, `updatedAt=${updatedAt}`);
    await send();
    world.pass(1000);
    // The other device's clock is fast too.
    const other = await ana.save(id, { text: 'in between', updatedAt: '2029-01-01T00:00:00Z' });
    const { cursor } = await ana.sync();
    world.pass(9000);

    expect((await send()).body).toEqual({ ...other.body, updatedAt });
    expect((await ana.sync(cursor)).entries).toEqual([other.body]);
  });

  test('is told apart from one that sends other words with the same time', async () => {
    const world = start();
    const ana = await world.signIn();
    const id = randomUUID();
    await ana.save(id, { text: 'first', updatedAt: NEXT_YEAR });
    world.pass(1000);

    expect((await ana.save(id, { text: 'second', updatedAt: NEXT_YEAR })).body.text).toBe('second');
  });
});

describe('deletion', () => {
  test("outlasts an older copy, and erases the text and the answer's, but not its count", async () => {
    const world = start();
    const ana = await world.subscriber();
    const { body: answer } = await ana.ask({ input: 'My quarrel about the lighthouse' });
    const id = randomUUID();
    const entry = {
      kind: 'answer',
      answerId: answer.id,
      text: 'lighthouse',
      tags: ['lighthouse'] as string[],
    } as const;
    expect((await ana.save(id, entry)).body.answer).toEqual({
      input: 'My quarrel about the lighthouse',
      reflection: answer.reflection,
      practice: answer.practice,
      language: 'en',
      sample: false,
    });
    const { cursor } = await ana.sync();
    await remove(ana, id);

    const tombstone = { id, deleted: true, text: '', tags: [], mood: null, answer: null };
    expect((await ana.save(id, entry)).body).toMatchObject(tombstone);
    expect((await ana.sync(cursor)).entries).toMatchObject([tombstone]);
    expect(await world.tablesHolding('lighthouse')).toEqual([]);
    expect((await ana.ask({ id: answer.id })).status).toBe(404);
    expect((await ana.account()).quota).toMatchObject({ day: { left: 29 } });
  });

  test('of an entry that never arrived leaves a tombstone, and erases its answer', async () => {
    const world = start();
    const ana = await world.signIn();
    const { body: answer } = await ana.ask({ input: 'My worry about the orchard' });
    const id = randomUUID();
    await remove(ana, id, `updatedAt=${march(2)}&answerId=${answer.id}`);

    expect((await ana.save(id, { updatedAt: march(1) })).body.deleted).toBe(true);
    expect(await world.tablesHolding('orchard')).toEqual([]);
  });

  test('keeps an answer that another entry still shows', async () => {
    const ana = await start().signIn();
    const entry = { kind: 'answer', answerId: (await ana.ask()).body.id } as const;
    const { body: kept } = await ana.save(randomUUID(), entry);
    await remove(ana, (await ana.save(randomUUID(), entry)).body.id);

    expect(kept.answer).not.toBeNull();
    expect((await ana.sync()).entries).toContainEqual(kept);
  });
});

test("no id reaches another person's entry or answer", async () => {
  const world = start();
  const [ana, ben] = [await world.signIn(), await world.signIn()];
  const id = randomUUID();
  const { body: answer } = await ana.ask();
  const { body: hers } = await ana.save(id, { kind: 'answer', answerId: answer.id, text: 'hers' });
  const his = await ben.save(id, { kind: 'answer', answerId: answer.id, text: 'his' });

  expect(his.body).toMatchObject({ text: 'his', answer: null });
  expect((await ben.sync()).entries).toEqual([his.body]);
  await remove(ben, id);
  expect((await ana.sync()).entries).toEqual([hers]);
});

test('an expired subscriber still reads and writes everything', async () => {
  const ana = await start().subscriber();
  await ana.save(randomUUID(), { tags: ['work'] });
  await ana.call('POST', '/demo/entitlement', { plan: 'yearly', status: 'expired' });
  await ana.save(randomUUID(), { tags: ['written offline'] });

  expect((await ana.sync()).entries).toMatchObject([
    { tags: ['work'] },
    { tags: ['written offline'] },
  ]);
});

test('a note of 2,000 of the widest characters fits, and one more is refused', async () => {
  const ana = await start().signIn();
  expect((await ana.save(randomUUID(), { text: '👨‍👩‍👧‍👦'.repeat(2000) })).status).toBe(200);
  expect(await ana.save(randomUUID(), { text: 'a'.repeat(2001) })).toEqual({
    status: 400,
    body: { reason: 'too_long', field: 'text' },
  });
});
