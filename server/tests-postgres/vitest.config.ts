import { defineConfig } from 'vitest/config';

// From the project's root: vitest run --config server/tests-postgres/vitest.config.ts
export default defineConfig({
  test: {
    include: ['server/{tests,tests-postgres}/*.test.ts'],
    globalSetup: 'server/tests-postgres/support/global-setup.ts',
    maxWorkers: 2,
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
