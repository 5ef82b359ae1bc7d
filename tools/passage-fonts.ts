import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { GUIDE_IDS, GUIDES } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { loadPassages, passageText, type Passage } from '@daily-wisdom/core/passages';
import { referenceText } from '@daily-wisdom/core/reference';

export const FONT_FOLDER = new URL('../mobile/assets/fonts/', import.meta.url);

/** Each font asset, the package file that it is cut from, and the languages that it serves. */
export const FONT_SOURCES: { name: string; source: string; languages: Language[] }[] = [
  { name: 'latin', source: 'literata/400Regular/Literata', languages: ['en', 'es', 'pt', 'vi'] },
  { name: 'korean', source: 'noto-serif-kr/400Regular/NotoSerifKR', languages: ['ko'] },
  { name: 'japanese', source: 'noto-serif-jp/400Regular/NotoSerifJP', languages: ['ja'] },
  { name: 'chinese', source: 'noto-serif-sc/400Regular/NotoSerifSC', languages: ['zh'] },
  {
    name: 'devanagari',
    source: 'noto-serif-devanagari/400Regular/NotoSerifDevanagari',
    languages: ['hi'],
  },
  { name: 'thai', source: 'trirong/Trirong', languages: ['th'] },
];

export function readFontSource(source: string): Promise<Buffer> {
  const require = createRequire(import.meta.url);
  return readFile(require.resolve(`@expo-google-fonts/${source}_400Regular.ttf`));
}

/** For the app's name on a card, and for an English passage standing in for a missing one. */
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

async function allPassages(): Promise<Passage[]> {
  return (await Promise.all(GUIDE_IDS.map(loadPassages))).flat();
}

export async function passageTexts(language: Language): Promise<string[]> {
  return (await allPassages()).map((passage) => passageText(passage, language).text);
}

/** Every character that is set in the serif in these languages. */
export async function serifCharacters(languages: readonly Language[]): Promise<string> {
  const passages = await allPassages();
  const texts = languages.flatMap((language) =>
    passages.flatMap((passage) => [
      passageText(passage, language).text,
      referenceText(passage.guideId, passage.sourceRef, language),
      GUIDES[passage.guideId].nameByLocale[language].toUpperCase(),
    ]),
  );
  const whole = texts.join('');
  // A shaper takes some letters apart: without its two halves, Thai ำ is drawn in another font.
  const parts = whole.replace(/\p{Script=Hangul}/gu, '').normalize('NFKD');
  return [...new Set(ASCII + whole + parts)].join('');
}
