import type { ByLanguage, Language } from '@daily-wisdom/core/languages';

const LATIN = /\p{Script=Latin}/u;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const SCRIPTS: ByLanguage<RegExp> = {
  ko: /\p{Script=Hangul}/u,
  en: LATIN,
  ja: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u,
  zh: /\p{Script=Han}/u,
  es: LATIN,
  pt: LATIN,
  hi: /\p{Script=Devanagari}/u,
  th: /\p{Script=Thai}/u,
  vi: LATIN,
};

const VIETNAMESE_LETTER = /[ăđơưĩũ\u1EA0-\u1EF9]/u;

/** Common words that belong to one of the four Latin-script languages and to none of the others. */
const MARKERS = Object.entries({
  en: 'the and you your is are of that it this with for what have not in on one yourself can when down but was be if we they how will feel',
  es: 'el la los las y es un una del al lo en su sus tus hoy pero muy más cuando puedes eso hay sin qué ti tres cosa',
  pt: 'você não é um uma com os em na seu sua seus suas hoje mas muito mais quando pode isso sem ao da pela pelo e três coisa',
  vi: 'bạn và là của không một những có được trong này hãy để với cho điều mình khi đang rồi phút',
}).map(([language, list]) => {
  const words = new Set(list.split(' '));
  const spelt = (word: string): boolean => language === 'vi' && VIETNAMESE_LETTER.test(word);
  return { language, matches: (word: string) => words.has(word) || spelt(word) };
});

const MIN_OWN_SHARE = 0.6;
/** As many marker words as make a clause, more than a name or a title would hold. */
const FOREIGN_CLAUSE = 3;
/** So few words may happen to hold no marker at all. */
const SHORT_SENTENCE = 20;

function readsAs(language: Language, text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const counts = MARKERS.map((marker) => ({
    own: marker.language === language,
    count: words.filter(marker.matches).length,
  }));
  const own = counts.find((entry) => entry.own)?.count ?? 0;
  const foreign = Math.max(...counts.map((entry) => (entry.own ? 0 : entry.count)));
  if (own === 0) return foreign === 0 && words.length <= SHORT_SENTENCE;
  return foreign <= own && foreign < FOREIGN_CLAUSE;
}

/**
 * Whether a text is in a language throughout. Names and abbreviations in Latin letters may appear
 * in any language, and so may words from the person's own note.
 */
export function isWrittenIn(language: Language, text: string, note: string): boolean {
  const script = SCRIPTS[language];
  const composed = text.normalize('NFC');
  const letters = composed.match(/\p{L}/gu) ?? [];
  const others = letters.filter((letter) => !script.test(letter));
  if (letters.length - others.length <= letters.length * MIN_OWN_SHARE) return false;
  if (others.some((letter) => !LATIN.test(letter) && !note.includes(letter))) return false;
  if (script === LATIN) return readsAs(language, composed);

  const strayWords = composed.match(/(?<!\p{Script=Latin})[a-z]{4,}/gu) ?? [];
  if (strayWords.some((word) => !note.toLowerCase().includes(word))) return false;
  return language !== 'ja' || KANA.test(composed);
}
