// Uses this release through its API, and keeps the database it wrote for later releases to open.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { version } from '../../package.json';
import { openPostgres } from '../src/db/database';
import { postgresProgram, startCluster } from '../tests-postgres/support/cluster';
import { TestApp } from '../tests/support/test-app';

async function use(world: TestApp): Promise<{ token?: string; replies: object }> {
  const writer = await world.signIn('writer@example.com', {
    language: 'ko',
    timezone: 'Asia/Seoul',
  });
  const reader = await world.signIn('reader@example.com');
  const { body: answer } = await writer.ask({
    language: 'ko',
    input: '요즘 잠을 통 이루지 못하고 있어요.',
  });
  await writer.call('POST', '/demo/entitlement', { plan: 'yearly', status: 'active' });
  await writer.call('POST', '/demo/role', { role: 'moderator' });
  await writer.call('PATCH', '/me', { timezone: 'Asia/Bangkok', reminderOn: true });
  await writer.save(randomUUID(), { kind: 'answer', answerId: answer.id, text: '' });
  await writer.save(randomUUID(), { kind: 'passage', passageId: answer.passageId, text: '' });
  await writer.save(randomUUID(), { text: "วันนี้ดีขึ้น 🌱\nit's better", tags: ['नींद'] });
  await writer.call('DELETE', `/journal/${randomUUID()}`);
  const { body: message } = await writer.post();
  await writer.call('POST', `/plaza/${message.id}/warmth`);
  await reader.call('POST', `/plaza/${message.id}/report`, { reason: 'other' });

  const replies: Record<string, unknown> = {};
  for (const path of ['/me', `/answers/${answer.id}`, '/journal', '/plaza', '/moderation']) {
    replies[path] = (await writer.call('GET', path)).body;
  }
  return { token: writer.token, replies };
}

const cluster = await startCluster();
try {
  const { close, ...connections } = await openPostgres(cluster.url);
  const seen = await use(new TestApp(connections, {})).finally(close);
  const dump = await promisify(execFile)(await postgresProgram('pg_dump'), [
    '--inserts',
    '--no-owner',
    cluster.url,
  ]);
  // Comments, settings and psql's own commands are left out, so that any client can run it.
  const statements = dump.stdout.replace(/^(--|SET |\\|SELECT pg_catalog\.set_config).*/gm, '');
  const base = `server/tests/fixtures/database-${version}`;
  await writeFile(`${base}.sql`, `${statements.replace(/\n{3,}/g, '\n\n').trim()}\n`);
  await writeFile(`${base}.json`, `${JSON.stringify(seen, null, 2)}\n`);
} finally {
  await cluster.remove();
}
