import { execFileSync } from 'node:child_process';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { expect, test } from 'vitest';
import { ROOT } from '../expo';

// The native files as every plugin leaves them, without writing a project.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: `${ROOT}mobile`,
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_ID: 'com.example.wisdom' },
});
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('both apps take APP_ID, and the scheme that sign-in returns to', () => {
  expect(config.ios.bundleIdentifier).toBe('com.example.wisdom');
  expect(config.android.package).toBe('com.example.wisdom');
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('dailywisdom');
  expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"dailywisdom"');
});

test('the system is told of every language', () => {
  const languageOf = (tag: string) => new Intl.Locale(tag).language;
  expect(ios.infoPlist.CFBundleLocalizations.map(languageOf).sort()).toEqual(
    LANGUAGES.map(languageOf).sort(),
  );
  expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
});

test('iOS has no entitlement, background mode or request for access', () => {
  expect(ios.entitlements).toEqual({});
  const asked = Object.keys(ios.infoPlist).filter((key) => /Usage|BackgroundModes/.test(key));
  expect(asked).toEqual([]);
});

test("Android's own manifest asks only for the network and haptics, and allows no backup", () => {
  const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
