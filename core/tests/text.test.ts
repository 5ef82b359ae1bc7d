import { describe, expect, test } from 'vitest';
import { codeSchema, emailSchema } from '../src/contracts/auth';
import { GUIDE_IDS } from '../src/guides';
import { helpRegionOf } from '../src/helplines';
import { LANGUAGES, preferredLanguage } from '../src/languages';
import { WORRY_LENGTH } from '../src/limits';
import { loadPassages, passageText } from '../src/passages';
import { quoteOf, splitQuote } from '../src/quote';
import { referenceText } from '../src/reference';
import { lengthProblem, textLength } from '../src/text-length';

test.each([
  ['ที่นี่', 2],
  ['👨‍👩‍👧‍👦', 1],
  ['한글'.normalize('NFD'), 2],
  ['  two  ', 3],
])('%s counts as %i', (text, length) => expect(textLength(text)).toBe(length));

test('limits count characters, with a cap on size behind them', () => {
  expect(lengthProblem('👨‍👩‍👧‍👦'.repeat(1000), WORRY_LENGTH)).toBeNull();
  expect(lengthProblem('a'.repeat(1001), WORRY_LENGTH)).toBe('too_long');
  expect(lengthProblem(`ten letters${'\u0301'.repeat(20_000)}`, WORRY_LENGTH)).toBe('too_long');
  expect(lengthProblem('   nine 1234   ', WORRY_LENGTH)).toBe('too_short');
});

test('addresses and codes are read as people type them', () => {
  expect(emailSchema.parse(' Reader＠Example.com ')).toBe('reader@example.com');
  for (const typed of ['123 456', '１２３４５６', '१२३-४५६', '๑๒๓๔๕๖\n']) {
    expect(codeSchema.parse(typed)).toBe('123456');
  }
});

test('the language follows the device, and help follows the region', () => {
  expect(preferredLanguage(['fr-FR', 'zh-Hant-TW', 'en'])).toBe('zh');
  expect(preferredLanguage(['de_DE'])).toBe('en');
  expect(['br', 'PT', 'FR', null].map(helpRegionOf)).toEqual(['BR', 'PT', 'other', 'other']);
});

test.each([
  ['buddha', 'v. 3-4', 'en', 'Dhammapada, verse 3–4'],
  ['laozi', 'ch. 8', 'zh', '《道德经》第8章'],
  ['krishna', '6.5-6', 'hi', 'भगवद्गीता, अध्याय 6, श्लोक 5–6'],
  ['jesus', 'John 14:27', 'ko', '요한복음 14장 27절'],
] as const)('%s %s reads naturally in %s', (guideId, sourceRef, language, text) => {
  expect(referenceText(guideId, sourceRef, language)).toBe(text);
});

describe('a quote', () => {
  test.each(GUIDE_IDS)(
    'of any passage of %s is told apart from the words below it',
    async (guideId) => {
      const passages = await loadPassages(guideId);
      for (const passage of passages) {
        for (const language of LANGUAGES) {
          const quote = quoteOf(passageText(passage, language).text, language);
          expect(textLength(quote)).toBeLessThan(125);
          const { ownWords, quoted } = splitQuote(`${quote}\n\nMy own words.`, passages);
          expect([ownWords, quoted?.id]).toEqual(['My own words.', passage.id]);
        }
      }
    },
  );

  test('is not found in a text that merely begins as a passage does', async () => {
    const passages = await loadPassages('buddha');
    const text = `${passages[0].textByLocale.en.slice(0, 20)} and then my own way`;
    expect(splitQuote(text, passages)).toEqual({ ownWords: text, quoted: null });
  });
});
