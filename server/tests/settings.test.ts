import { expect, test } from 'vitest';
import { readDatabaseSettings, readSettings } from '../src/settings';

const PRODUCTION = {
  DATABASE_URL: 'postgresql://app@db.example.com/wisdom',
  SMTP_URL: 'smtps://app:secret@mail.example.com',
  MAIL_FROM: 'Daily Wisdom <hello@example.com>',
  SECRET: 'x'.repeat(32),
};

test('demo mode needs nothing, and takes an empty setting as unset', () => {
  expect(readSettings({ PORT: ' ', HOST: '', SAGE: ' stand-in\n' }, true)).toMatchObject({
    PORT: 8080,
    HOST: '127.0.0.1',
    SAGE: 'stand-in',
  });
});

test('production names everything that it lacks, at once', () => {
  expect(() => readSettings({ SECRET: ' ' }, false)).toThrow(
    /^DATABASE_URL must be set.*\nSMTP_URL must be set.*\nMAIL_FROM must be set.*\nSECRET must be set.*$/,
  );
  expect(readSettings(PRODUCTION, false)).toMatchObject({ demo: false, SAGE: 'local' });
});

test.each([
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://app:hunter2@db'],
  ['SMTP_URL', 'mail.example.com:25'],
  ['SECRET', 'hunter2'],
  ['SAGE', 'stand-in'],
  ['SAGE', 'localhost:8081'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'trace'],
])('%s=%s is refused by name, and its value is not repeated', (name, value) => {
  const read = (): unknown => readSettings({ ...PRODUCTION, [name]: value }, false);
  expect(read).toThrow(new RegExp(`^${name} must (?!.*hunter2).*$`));
});

test('the moderator command needs the database alone', () => {
  const { DATABASE_URL } = PRODUCTION;
  expect(readDatabaseSettings({ DATABASE_URL }, false)).toMatchObject({ DATABASE_URL });
  expect(() => readDatabaseSettings({}, false)).toThrow(/^DATABASE_URL must be set/);
});
