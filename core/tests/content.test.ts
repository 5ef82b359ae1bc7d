import { describe, expect, test } from 'vitest';
import { GUIDE_IDS, GUIDES } from '../src/guides';
import { LANGUAGES } from '../src/languages';
import { guideOfPassage, loadPassages, THEMES } from '../src/passages';
import { SUPPORT_TEXT } from '../src/support';

const LATIN = /^[\p{sc=Latin}]+$/u;
const LETTERS = {
  ko: /^\p{sc=Hangul}+$/u,
  ja: /^[\p{scx=Hira}\p{scx=Kana}\p{sc=Han}]+$/u,
  zh: /^\p{sc=Han}+$/u,
  hi: /^\p{sc=Deva}+$/u,
  th: /^\p{sc=Thai}+$/u,
  en: LATIN,
  es: LATIN,
  pt: LATIN,
  vi: LATIN,
};
const TRADITIONAL = /[為們這來時個說學無與愛會裡樣過對從麼見開關還]/;
const REFERENCES = {
  buddha: /^v\. \d+(-\d+)?$/,
  laozi: /^ch\. \d+$/,
  confucius: /^\d+\.\d+$/,
  'marcus-aurelius': /^\d+\.\d+$/,
  krishna: /^\d+\.\d+(-\d+)?$/,
  jesus: /^(Matthew|Mark|Luke|John) \d+:\d+(-\d+)?$/,
};

describe.each(GUIDE_IDS)('%s', async (guideId) => {
  const passages = await loadPassages(guideId);
  const failing = (rule) => passages.filter((passage) => !rule(passage)).map(({ id }) => id);

  test('has at least 90 passages, each with its own id and a reference', () => {
    expect(passages.length).toBeGreaterThanOrEqual(90);
    expect(new Set(passages.map(({ id }) => id)).size).toBe(passages.length);
    expect(failing((one) => one.guideId === guideId && guideOfPassage(one.id) === guideId)).toEqual(
      [],
    );
    expect(failing(({ sourceRef }) => REFERENCES[guideId].test(sourceRef))).toEqual([]);
  });

  test('has one or two themes a passage, and at least six passages a theme', () => {
    expect(
      failing(
        ({ tags }) => [1, 2].includes(tags.length) && tags.every((tag) => THEMES.includes(tag)),
      ),
    ).toEqual([]);
    const scarce = THEMES.filter(
      (theme) => passages.filter(({ tags }) => tags.includes(theme)).length < 6,
    );
    expect(scarce).toEqual([]);
  });

  test.each(LANGUAGES)('is all in %s, with no text twice', (language) => {
    const texts = passages.map(({ textByLocale }) => textByLocale[language]);
    expect(new Set(texts).size).toBe(passages.length);
    expect(
      failing(({ textByLocale: { [language]: text, en } }) => {
        const clean = text === text.normalize('NFC').trim() && !text.includes('\n');
        const translated = language === 'en' || text !== en;
        const simplified = language !== 'zh' || !TRADITIONAL.test(text);
        return (
          clean && translated && simplified && LETTERS[language].test(text.replace(/\P{L}/gu, ''))
        );
      }),
    ).toEqual([]);
  });

  test('runs from 60 to 280 characters in English', () => {
    expect(failing(({ textByLocale: { en } }) => en.length >= 60 && en.length <= 280)).toEqual([]);
  });

  test('is introduced in nine languages', () => {
    const { promptStyle, ...names } = GUIDES[guideId];
    expect(GUIDE_IDS.filter((other) => GUIDES[other].promptStyle === promptStyle)).toEqual([
      guideId,
    ]);
    for (const texts of Object.values(names)) expect(Object.keys(texts)).toEqual(LANGUAGES);
  });
});

test.each(LANGUAGES)('the support reply is written in %s', (language) => {
  const text = SUPPORT_TEXT.message[language] + SUPPORT_TEXT.nextStep[language];
  expect(text.replace(/\P{L}/gu, '')).toMatch(LETTERS[language]);
});
