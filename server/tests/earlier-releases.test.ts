import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { TestApp } from './support/test-app';
import { openTestDatabase } from './support/test-database';

const FIXTURES = new URL('fixtures/', import.meta.url);
const read = (name: string): Promise<string> => readFile(new URL(name, FIXTURES), 'utf8');
const dumps = (await readdir(FIXTURES)).filter((name) => /^database-.*\.sql$/.test(name));

test.each(dumps)('%s opens, says what it said then, and takes new writes', async (name) => {
  const { token, replies } = JSON.parse(await read(name.replace(/sql$/, 'json')));
  const { close, ...connections } = await openTestDatabase(await read(name));
  onTestFinished(close);
  const writer = new TestApp(connections, {}).as(token);

  for (const [path, body] of Object.entries(replies)) {
    expect(await writer.call('GET', path)).toMatchObject({ status: 200, body });
  }
  const writes = [
    await writer.ask(),
    await writer.save(randomUUID()),
    await writer.post(),
    await writer.call('DELETE', '/me'),
  ];
  expect(writes.map(({ status }) => status)).toEqual([200, 200, 200, 204]);
});
