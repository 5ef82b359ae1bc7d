import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPostgres } from '../src/db/database';
import { MIGRATIONS_DIR } from '../src/paths';
import { tally, times, type Client } from '../tests/support/client';
import { createDatabase, query } from '../tests/support/test-database';
import { deploy, PATIENCE } from './support/deployment';

async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client(url);
  onTestFinished(() => client.end());
  await client.connect();
  return client;
}

test('two processes that start together share one answer, five posts and one warmth', async () => {
  const { serve, signIn, model } = await deploy();
  const [one, two] = await Promise.all([serve(), serve()]);
  const alternating = (client: Client) => (index: number) =>
    (index % 2 ? one : two).as(client.token);

  for (let round = 1; round <= 5; round += 1) {
    const ana = alternating(await signIn(one));
    expect(tally(await times(20, (index) => ana(index).ask()))).toEqual({ 200: 1, 402: 19 });
    expect(model.calls).toBe(round);

    const posts = await times(20, (index) => ana(index).post());
    expect(tally(posts)).toEqual({ 200: 5, 429: 15 });

    const id = posts.find(({ status }) => status === 200)?.body.id;
    await times(20, (index) => ana(index).call('POST', `/plaza/${id}/warmth`));
    expect((await ana(0).feed()).messages.find((message) => message.id === id)?.warmthCount).toBe(
      1,
    );
  }

  const ben = alternating(await signIn(two));
  const id = randomUUID();
  expect(tally(await times(20, (index) => ben(index).ask({ id })))).toEqual({ 200: 20 });
  expect(model.calls).toBe(6);
});

test('a process that gets no time for a while keeps the answer that it is writing', async () => {
  const { serve, signIn, model } = await deploy();
  const [starved, other] = await Promise.all([serve(), serve()]);
  const ana = await signIn(starved);
  model.behaviour = 'hang';
  const answer = ana.ask();
  await vi.waitUntil(() => model.calls === 1, PATIENCE);
  void starved.signal('SIGSTOP');
  model.recover();
  await sleep(7000);
  const second = await other.as(ana.token).ask();
  void starved.signal('SIGCONT');

  expect([(await answer).status, second.status]).toEqual([200, 402]);
});

test('a slow database loses no finished answer, and twenty submits hold up nobody else', async () => {
  const { serve, signIn, model, env } = await deploy();
  const server = await serve();
  const [ana, ben] = [await signIn(server), await signIn(server)];
  model.behaviour = 'hang';
  const answer = ana.ask();
  await vi.waitUntil(() => model.calls === 1, PATIENCE);
  const blocker = await connect(env.DATABASE_URL);
  await blocker.query('begin; select from users for update');
  model.recover();
  // The finished answer waits for longer than a query may take, and the submits for less.
  await sleep(4000);
  const submits = times(20, () => ana.ask());
  await sleep(1000);
  const bystander = ben.call('GET', '/me');
  await sleep(6500);
  await blocker.query('commit');

  expect([(await answer).status, (await bystander).status]).toEqual([200, 200]);
  expect(tally(await submits)).toEqual({ 402: 20 });
});

test('migrations that start at the same instant are applied once', async () => {
  const url = await createDatabase(process.env.TEST_DATABASE_URL ?? '');
  await times(6, async () => (await openPostgres(url)).close());

  const files = (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith('.sql'));
  expect(await query(url, 'select from drizzle.__drizzle_migrations')).toHaveLength(files.length);
});

test('a journal cursor does not pass a write that commits late', async () => {
  const { serve, signIn, env } = await deploy();
  const ana = await signIn(await serve());
  const [slow, quick] = [randomUUID(), randomUUID()];
  await ana.save(slow);
  const blocker = await connect(env.DATABASE_URL);
  const waiting = (count: number): Promise<unknown> =>
    vi.waitUntil(async () => {
      const blocked = `select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`;
      return (await query(env.DATABASE_URL, blocked)).length === count;
    }, PATIENCE);

  // The first write takes its revision and is then held up; the second must queue behind it.
  await blocker.query('begin; select from journal_entries for update');
  const first = ana.save(slow, { text: 'late', updatedAt: '2021-01-01T00:00:00Z' });
  await waiting(1);
  const second = ana.save(quick);
  await waiting(2);
  const { cursor } = await ana.sync();
  await blocker.query('commit');
  await Promise.all([first, second]);

  expect((await ana.sync(cursor)).entries).toMatchObject([
    { id: slow, text: 'late' },
    { id: quick },
  ]);
});
