import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { refusalSchema } from '@daily-wisdom/core/contracts/refusal';
import { apiDocument, DOCUMENT_FILE } from '../tools/api-document';
import type { Method } from './support/client';
import { inputsFor } from './support/generated-input';
import { testApps } from './support/test-app';

const start = testApps();
const document = await apiDocument();
const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    method: method.toUpperCase() as Method,
    path,
    operation,
  })),
);

test('docs/openapi.json is current: `npx tsx server/tools/write-openapi.ts` rewrites it', async () => {
  expect(JSON.parse(await readFile(DOCUMENT_FILE, 'utf8'))).toEqual(document);
});

test('only these routes answer without a session', async () => {
  const { guest } = start();
  const open = [];
  for (const { method, path } of routes) {
    const { body } = await guest.call<{ reason?: string }>(method, path);
    if (body.reason !== 'unauthorized') open.push(`${method} ${path}`);
  }
  expect(open.sort()).toEqual([
    'GET /health',
    'GET /service',
    'POST /auth/apple',
    'POST /auth/email/start',
    'POST /auth/email/verify',
    'POST /auth/google',
    'POST /auth/return',
    'POST /billing/apple',
    'POST /billing/google',
  ]);
});

test.each(routes)('$method $path takes any input without failing', async (route) => {
  const world = start();
  const member = await world.subscriber();
  await member.call('POST', '/demo/role', { role: 'moderator' });
  const knownIds = [(await member.ask()).body.id, (await member.post()).body.id];
  const statuses = new Set<number>();

  const property = fc.asyncProperty(
    inputsFor(route.path, route.operation, knownIds),
    async (input) => {
      const { status, body } = await member.call(route.method, input.url, input.body);
      statuses.add(status);
      // No store is set up here, which this one route reports as being unavailable.
      if (route.path !== '/billing/purchase') expect(status).toBeLessThan(500);
      if (status >= 400) expect(refusalSchema.safeParse(body).error).toBeUndefined();
    },
  );
  await fc.assert(property, { seed: 11, numRuns: route.operation.requestBody ? 120 : 20 });

  expect(world.logLines.filter((line) => line.includes('request failed'))).toEqual([]);
  // Input that got past validation shows that the handler was tried too.
  if (!route.path.endsWith('/verify')) expect([...statuses]).not.toEqual([400]);
});
