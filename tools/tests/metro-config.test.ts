import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { ROOT } from '../expo';

// NativeWind is left out, since loading it empties the styles of any build that is under way.
const PRINT_VERSION = `
  require.cache[require.resolve('nativewind/metro')] = { exports: { withNativeWind: (config) => config } };
  console.log(require('./metro.config').cacheVersion)`;

function cacheVersion(env: Record<string, string>) {
  const options = { cwd: `${ROOT}mobile`, env: { ...process.env, ...env } };
  return execFileSync(process.execPath, ['-e', PRINT_VERSION], options).toString();
}

test("a build with another public setting does not reuse the last build's code", () => {
  const staging = cacheVersion({ EXPO_PUBLIC_API_URL: 'https://staging.example.com' });
  expect(cacheVersion({ EXPO_PUBLIC_API_URL: 'https://example.com' })).not.toBe(staging);
  expect(cacheVersion({ EXPO_PUBLIC_API_URL: 'https://staging.example.com', PORT: '1' })).toBe(
    staging,
  );
});
