import { test as base, expect, type BrowserContext } from '@playwright/test';
import { PHONE } from './browser';
import { phoneOf, type Phone } from './phone';
import { startDemoServer, type DemoServer } from './server';

interface Fixtures {
  phone: Phone;
  /** Another device, with storage of its own. */
  anotherPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures, { server: DemoServer }>({
  server: [
    async ({}, provide) => {
      const server = await startDemoServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  phone: async ({ page, server }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(phoneOf(page, server));
    expect(errors).toEqual([]);
  },
  anotherPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext(PHONE);
      contexts.push(context);
      return phoneOf(await context.newPage(), server);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
