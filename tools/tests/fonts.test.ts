import { readdir, readFile, stat } from 'node:fs/promises';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { create, type Font } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { widthOf, wordsOf } from '../../mobile/features/share-card/model/type-metrics';
import { FONT_FOLDER, FONT_SOURCES, passageTexts, serifCharacters } from '../passage-fonts';

const fontOf = async (name: string) =>
  create(await readFile(new URL(`${name}.ttf`, FONT_FOLDER))) as Font;
const readJson = async (url: URL) => JSON.parse(await readFile(url, 'utf8'));
const metrics = await readJson(new URL('metrics.json', FONT_FOLDER));

test('each language has one font', () => {
  expect(FONT_SOURCES.flatMap(({ languages }) => languages).sort()).toEqual([...LANGUAGES].sort());
});

test('the fonts and their measurements take at most 6 MB', async () => {
  const names = await readdir(FONT_FOLDER);
  const files = await Promise.all(names.map((name) => stat(new URL(name, FONT_FOLDER))));
  expect(files).toHaveLength(FONT_SOURCES.length + 1);
  expect(files.reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(6_000_000);
});

test('the Thai font has the ring that sara am is drawn with', async () => {
  expect((await fontOf('thai')).hasGlyphForCodePoint(0x0e4d)).toBe(true);
});

describe.each(FONT_SOURCES)('the $name font', ({ name, languages }) => {
  test('has every character that is set in it', async () => {
    const font = await fontOf(name);
    const locales = await Promise.all(
      languages.map((code) => readJson(new URL(`../../locales/${code}.json`, FONT_FOLDER))),
    );
    const used = (await serifCharacters(languages)) + locales.map((t) => t.appName).join('');
    expect([...used].filter((one) => !font.hasGlyphForCodePoint(one.codePointAt(0)!))).toEqual([]);
  });

  test.each(languages)('shapes %s to within 4% of its measured width', async (language) => {
    const font = await fontOf(name);
    for (const text of (await passageTexts(language)).filter((_, index) => index % 10 === 0)) {
      const shaped = font.layout(text).advanceWidth / font.unitsPerEm;
      expect(Math.abs(widthOf(text, metrics[language]) / shaped - 1), text).toBeLessThan(0.04);
    }
  });
});

test.each(['ja', 'zh', 'th'] as const)('a phone finds the words of %s', async (language) => {
  const segmenter = new Intl.Segmenter(language, { granularity: 'word' });
  for (const text of await passageTexts(language)) {
    const words = Array.from(segmenter.segment(text), ({ segment }) => segment);
    expect(wordsOf(text, metrics[language])).toEqual(words);
  }
});
