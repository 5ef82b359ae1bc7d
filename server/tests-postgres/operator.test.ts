import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../tests/support/test-database';
import { postgresProgram } from './support/cluster';
import { Command, deploy } from './support/deployment';

async function run(args: string[], env: Record<string, string> = {}): Promise<string> {
  const command = new Command(args, env);
  return `${await command.exitCode}: ${command.output}`;
}

test('the command explains itself and its mistakes, without a stack', async () => {
  const outputs = await Promise.all([
    run(['--help']),
    run([]),
    run(['--dmeo']),
    run(['moderator']),
    run(['--demo', '--web', 'server']),
  ]);
  expect(outputs).toEqual([
    expect.stringMatching(/^0: Usage/),
    expect.stringMatching(/^1: DATABASE_URL must be set/),
    expect.stringMatching(/^1: Unknown option '--dmeo'/),
    expect.stringMatching(/^1: Cannot run "moderator"/),
    expect.stringMatching(/^1: --web: there is no index.html/),
  ]);
  expect(outputs.join()).not.toContain('    at ');
});

test('a failed start names the setting at fault', async () => {
  const { serve, env } = await deploy();
  const taken = new URL((await serve()).address ?? '').port;

  expect(await run(['--demo'], { ...env, PORT: taken })).toMatch(
    /^1: .*PORT or HOST: .*EADDRINUSE/s,
  );
  expect(await run(['--demo'], { ...env, DATABASE_URL: `${env.DATABASE_URL}_not` })).toMatch(
    /^1: DATABASE_URL: database "\w+" does not exist\n$/,
  );
  const production = { ...env, MAIL_FROM: 'a@example.com', SECRET: 's'.repeat(32) };
  expect(await run([], production)).toMatch(/^1: .*EMBEDDING_MODEL/);
});

test('the moderator command grants and revokes the role', async () => {
  const { serve, signIn, env } = await deploy();
  const ana = await signIn(await serve(), 'ana@example.com');

  expect(await run(['moderator', 'Ana@Example.com'], env)).toMatch(/^0: ana@example.com is now/);
  expect((await ana.call('GET', '/moderation')).status).toBe(200);
  await run(['moderator', 'ana@example.com', '--revoke'], env);
  expect((await ana.call('GET', '/moderation')).status).toBe(403);
  expect(await run(['moderator', 'ben@example.com'], env)).toMatch(/^1: .*has no account/);
});

test('backup and restore work as docs/production.md gives them', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'daily-wisdom-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'daily-wisdom.dump');
  const postgres = async (name: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(await postgresProgram(name), args);
  const { serve, signIn, env } = await deploy();
  const ana = await signIn(await serve());
  const answer = await ana.ask();
  const { body: kept } = await ana.save(randomUUID(), { kind: 'answer', answerId: answer.body.id });
  await ana.post();
  const before = { account: await ana.account(), feed: await ana.feed() };

  await postgres('pg_dump', '--format=custom', `--file=${file}`, env.DATABASE_URL);
  await ana.save(randomUUID(), { text: 'After the backup' });
  const { cursor } = await ana.sync();
  const DATABASE_URL = await createDatabase(env.DATABASE_URL);
  await postgres(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    file,
  );
  const restored = (await new Command(['--demo'], { ...env, DATABASE_URL }).listening()).as(
    ana.token,
  );

  expect({ account: await restored.account(), feed: await restored.feed() }).toEqual(before);
  expect((await restored.sync()).entries).toEqual([kept]);
  expect((await restored.post()).status).toBe(200);
  // A device that synced after the backup still hears of what is written after the restore.
  const { body: later } = await restored.save(randomUUID());
  expect((await restored.sync(cursor)).entries).toContainEqual(later);
});
