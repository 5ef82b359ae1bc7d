import type { ByLanguage, Language } from '@daily-wisdom/core/languages';

interface Script {
  /** Its own letters and marks, as ranges in a grammar's character class. */
  letters: string;
  /** Its full stop. Thai has none. */
  stop: string;
  wordGap: string;
  sentenceGap: string;
}

const SPACED = { wordGap: ' ', sentenceGap: ' ' };
const UNSPACED = { stop: '。', wordGap: '', sentenceGap: '' };
const LATIN = { ...SPACED, letters: 'A-Za-zÀ-ÖØ-öø-ÿ', stop: '.' };
const HAN = '\\u4E00-\\u9FFF、，';

export const SCRIPTS: ByLanguage<Script> = {
  ko: { ...SPACED, letters: '가-힣', stop: '.' },
  en: { ...LATIN, letters: `${LATIN.letters}'’` },
  ja: { ...UNSPACED, letters: `${HAN}ぁ-ゖァ-ヺー々` },
  zh: { ...UNSPACED, letters: HAN },
  es: LATIN,
  pt: LATIN,
  hi: { ...SPACED, letters: '\\u0900-\\u0963', stop: '।' },
  th: { letters: '\\u0E01-\\u0E4E', stop: '', wordGap: '', sentenceGap: ' ' },
  vi: { ...LATIN, letters: `${LATIN.letters}\\u0102-\\u01B0\\u1EA0-\\u1EF9` },
};

/**
 * The GBNF grammar for a sentence in the language's own script, with no quotation in it. It lets
 * the JSON string close, because a model writes its last full stop and that quote as one token.
 */
export function sentenceGrammar(language: Language, lead: string): string {
  const { letters, stop, wordGap } = SCRIPTS[language];
  const gap = lead && wordGap ? '" "' : '';
  const rest = `[${letters}A-Z0-9 ,%\\x2D${stop}]+`;
  return `root ::= ${gap} [${letters}0-9] ${rest} "\\"" [,}]`;
}

const SENTENCE_END = /(?<!(?:^|[ \d])(?:[ap]|[ap]\.m|Dra?|Mrs?|Ms|Sra?)|\d)\.|[。।"]/u;

/** The first sentence of what a model is writing, or null while it has not ended. */
export function firstSentence(text: string, language: Language): string | null {
  const end = text.search(SENTENCE_END);
  return end < 0 ? null : text.slice(0, end).replace(/[., ]+$/, '') + SCRIPTS[language].stop;
}
