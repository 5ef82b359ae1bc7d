import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REASONS } from '@daily-wisdom/core/contracts/refusal';
import { LANGUAGE_DETAILS, LANGUAGES } from '@daily-wisdom/core/languages';
import { t } from 'i18next';
import { dayHeading, weekdayName } from '@/features/today/model/day-names';
import { formatDate, noonOf, timeAgo } from '@/shared/i18n/dates';
import { showLanguage } from '@/shared/i18n/i18n';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const stringsOf = (language) => Object.fromEntries(flatten(require(`@/locales/${language}.json`)));
const slots = (text) => (text.match(/{{\w+}}/g) ?? []).sort();
const english = stringsOf('en');
const SCRIPTS = {
  ko: /\p{sc=Hangul}/u,
  ja: /[\p{sc=Hira}\p{sc=Kana}\p{sc=Han}]/u,
  zh: /\p{sc=Han}/u,
  hi: /\p{sc=Deva}/u,
  th: /\p{sc=Thai}/u,
};

test.each(LANGUAGES)('%s has every key, with the same slots, in its own script', (language) => {
  const strings = stringsOf(language);
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
  const keys = Object.keys(english).filter((key) => hasSingular || !key.endsWith('_one'));
  expect(Object.keys(strings).sort()).toEqual(keys.sort());
  expect(keys.filter((key) => String(slots(strings[key])) !== String(slots(english[key])))).toEqual(
    [],
  );
  const sentences = keys.filter((key) => english[key].split(' ').length > 2 && language !== 'en');
  const untranslated = (key) =>
    strings[key] === english[key] || SCRIPTS[language]?.test(strings[key]) === false;
  expect(sentences.filter(untranslated)).toEqual([]);
});

test('every reason that the server gives has a message', () => {
  expect(REASONS.filter((reason) => !english[`errors.${reason}`])).toEqual([]);
});

test('every string is used', () => {
  const source = ['app', 'components', 'features', 'shared']
    .map((folder) => join(__dirname, '..', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const used = (key) =>
    source.includes(`'${key}'`) || source.includes(`\`${key.replace(/[^.]+$/, '')}\${`);
  const keys = Object.keys(english).map((key) => key.replace(/_(one|other)$/, ''));
  expect(keys.filter((key) => !used(key))).toEqual([]);
});

test('plurals and relative times are right without the engine’s help', async () => {
  const ago = (minutes) => timeAgo(new Date(Date.now() - minutes * 60_000).toISOString(), t);
  await showLanguage('en');
  expect([0, 1, 5, 120, 1440].map(ago)).toEqual([
    'Just now',
    '1 minute ago',
    '5 minutes ago',
    '2 hours ago',
    '1 day ago',
  ]);
  await showLanguage('ko');
  expect([1, 5].map(ago)).toEqual(['1분 전', '5분 전']);
});

test('only the display of a date is localised', () => {
  expect(formatDate(noonOf('2027-01-06'), 'date', 'th')).toContain('2570');
});

test.each(LANGUAGES)('in %s, Today names every day of a leap year as Intl does', (language) => {
  const format = (options) => new Intl.DateTimeFormat(LANGUAGE_DETAILS[language].tag, options);
  const whole = format({ weekday: 'long', month: 'long', day: 'numeric' });
  const weekday = format({ weekday: 'long' });
  const days = Array.from({ length: 366 }, (_, index) =>
    new Date(Date.UTC(2028, 0, index + 1)).toISOString().slice(0, 10),
  );
  expect(days.map((day) => dayHeading(day, language).toLowerCase())).toEqual(
    days.map((day) => whole.format(noonOf(day)).toLowerCase()),
  );
  expect(days.map((day) => weekdayName(day, language))).toEqual(
    days.map((day) => weekday.format(noonOf(day))),
  );
});
