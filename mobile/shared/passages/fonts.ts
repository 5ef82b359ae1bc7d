import type { ByLanguage, Language } from '@daily-wisdom/core/languages';
import devanagari from '@/assets/fonts/devanagari.ttf';
import japanese from '@/assets/fonts/japanese.ttf';
import korean from '@/assets/fonts/korean.ttf';
import latin from '@/assets/fonts/latin.ttf';
import chinese from '@/assets/fonts/chinese.ttf';
import thai from '@/assets/fonts/thai.ttf';
import { loadFont } from './load-font';

interface PassageFont {
  family: string;
  file: number;
  /** Line height, as a multiple of the size. Stacked marks need more. */
  leading: number;
}

const LATIN: PassageFont = { family: 'PassageLatin', file: latin, leading: 1.5 };

export const PASSAGE_FONTS: ByLanguage<PassageFont> = {
  ko: { family: 'PassageKorean', file: korean, leading: 1.7 },
  en: LATIN,
  ja: { family: 'PassageJapanese', file: japanese, leading: 1.75 },
  zh: { family: 'PassageChinese', file: chinese, leading: 1.75 },
  es: LATIN,
  pt: LATIN,
  hi: { family: 'PassageDevanagari', file: devanagari, leading: 1.8 },
  th: { family: 'PassageThai', file: thai, leading: 1.85 },
  vi: { ...LATIN, leading: 1.6 },
};

export async function loadPassageFont(language: Language): Promise<void> {
  const { family, file } = PASSAGE_FONTS[language];
  // The word matters more than its typeface: without the file, the system's font shows it.
  await loadFont(family, file).catch(() => undefined);
}
