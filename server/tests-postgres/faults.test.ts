import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { times, WORRY, type Client } from '../tests/support/client';
import { startCluster } from './support/cluster';
import { Command, deploy, PATIENCE } from './support/deployment';

const FAILED = { status: 503, body: { reason: 'answer_failed' } };

/** Writes notes from several connections, lets `fault` strike, and returns the acknowledged ids. */
async function writeThrough(client: Client, fault: () => Promise<unknown>): Promise<string[]> {
  const acknowledged: string[] = [];
  const writers = times(8, async () => {
    for (;;) {
      const reply = await client.save(randomUUID()).catch(() => null);
      if (reply?.status !== 200) return reply?.status;
      acknowledged.push(reply.body.id);
    }
  });
  await vi.waitUntil(() => acknowledged.length > 100, PATIENCE);
  await fault();
  expect(await writers).not.toContain(500);
  return acknowledged;
}

async function storedIds(client: Client): Promise<string[]> {
  return (await client.sync()).entries.map(({ id }) => id);
}

describe('kill -9', () => {
  test('during writes loses none that was acknowledged', async () => {
    const { serve, signIn } = await deploy();
    const server = await serve();
    const ana = await signIn(server);
    const written = await writeThrough(ana, () => server.signal('SIGKILL'));

    expect(await storedIds((await serve()).as(ana.token))).toEqual(expect.arrayContaining(written));
  });

  test('loses none in the embedded database either, which one process opens at a time', async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'daily-wisdom-data-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    const { serve, signIn, env } = await deploy({ DATABASE_URL: '', DATA_DIR });
    const server = await serve();
    const ana = await signIn(server);
    const rival = new Command(['--demo'], env);
    expect(await rival.exitCode).toBe(1);
    expect(rival.output).toMatch(/^DATA_DIR: another daily-wisdom is using/);

    const written = await writeThrough(ana, () => server.signal('SIGKILL'));
    const restarted = await serve();
    expect(await storedIds(restarted.as(ana.token))).toEqual(expect.arrayContaining(written));
    expect(await restarted.signal('SIGTERM')).toBe(0);
  });

  test('during a generation leaves no quota stuck', async () => {
    const { serve, signIn, model } = await deploy();
    const [doomed, survivor] = await Promise.all([serve(), serve()]);
    const [ana, ben] = [await signIn(doomed), await signIn(doomed)];
    const id = randomUUID();
    model.behaviour = 'hang';
    const lost = Promise.allSettled([ana.ask({ id }), ben.ask()]);
    await vi.waitUntil(() => model.calls === 2, PATIENCE);
    await doomed.signal('SIGKILL');
    await lost;
    model.recover();

    expect((await survivor.as(ben.token).account()).quota).toEqual({ kind: 'free', left: 1 });
    expect((await survivor.as(ana.token).ask({ id })).body).toMatchObject({
      id,
      kind: 'reflection',
    });
    await vi.waitUntil(async () => (await survivor.as(ben.token).ask()).status === 200, PATIENCE);
    expect(model.calls).toBe(4);
  });
});

test('a database that crashes is refused politely, loses nothing, and is found again', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const { serve, signIn, model } = await deploy({ DATABASE_URL: cluster.url });
  const ana = await signIn(await serve());
  const id = randomUUID();
  model.behaviour = 'hang';
  const interrupted = ana.ask({ id });
  await vi.waitUntil(() => model.calls === 1, PATIENCE);
  const written = await writeThrough(ana, cluster.crash);
  model.recover();

  const unavailable = { status: 503, body: { reason: 'unavailable' } };
  expect(await interrupted).toEqual(unavailable);
  expect(await ana.call('GET', '/health')).toEqual(unavailable);
  await cluster.start();
  expect(await storedIds(ana)).toEqual(expect.arrayContaining(written));
  expect((await ana.ask({ id })).status).toBe(200);
});

test('a model that fails, crashes or hangs costs nothing, and holds up no other route', async () => {
  const { serve, signIn, model } = await deploy();
  const server = await serve();
  const ana = await signIn(server, 'ana@example.com');
  for (const behaviour of ['fail', 'crash'] as const) {
    model.behaviour = behaviour;
    expect(await ana.ask()).toEqual(FAILED);
  }

  model.behaviour = 'hang';
  const { calls } = model;
  const hung = ana.ask();
  await vi.waitUntil(() => model.calls > calls, PATIENCE);
  expect((await ana.save(randomUUID())).status).toBe(200);
  expect((await ana.ask()).status).toBe(402);
  expect(await hung).toEqual(FAILED);

  model.recover();
  expect((await ana.ask()).status).toBe(200);
  for (const secret of [WORRY, 'ana@example.com', ana.token])
    expect(server.output).not.toContain(secret);
});

test('mail that is down stops new sign-ins only', async () => {
  const { serve, signIn, relay } = await deploy();
  const ana = await signIn(await serve());
  await relay.close();

  expect(await ana.call('POST', '/auth/email/start', { email: 'ben@example.com' })).toEqual({
    status: 503,
    body: { reason: 'mail_unavailable' },
  });
  expect((await ana.ask()).status).toBe(200);
});

test('SIGTERM turns new callers away, finishes the answer in hand, and exits cleanly', async () => {
  const { serve, signIn, model } = await deploy();
  const server = await serve();
  const ana = await signIn(server);
  model.behaviour = 'hang';
  const answer = ana.ask();
  await vi.waitUntil(() => model.calls === 1, PATIENCE);
  const exitCode = server.signal('SIGTERM');
  await vi.waitFor(() => expect(ana.account()).rejects.toThrow('fetch failed'), PATIENCE);
  model.recover();

  expect((await answer).body.kind).toBe('reflection');
  expect(await exitCode).toBe(0);
});
