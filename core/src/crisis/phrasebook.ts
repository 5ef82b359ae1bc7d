import { FULL_STOP, LETTERS, PAUSE, foldLetters, withoutAccents } from './normalise';

/**
 * One language's phrases: regular expressions over normalised text, with these changes.
 *
 * - A space may be missing, and in `danger` it may be a pause. `_` is a space that must be there.
 * - `~` is up to three words, or eight characters, of the same clause.
 * - `&` is up to eighty characters, across sentences.
 * - `*` is the rest of a word. `^` and `$` are a clause's edges.
 * - An accented letter may lack its accents, unless it stands in brackets.
 *
 * No repetition is unbounded, so matching takes linear time.
 */
export interface Phrasebook {
  /** A text without any of these letters is not read in this language. */
  script: RegExp;
  /**
   * `words` matches whole words and ignores accents; `sounds` ignores doubled letters too.
   * `tones` matches whole words, and a wrong accent makes another word.
   * `stems` matches inside words; `unspaced` ignores spaces too.
   */
  writing: 'words' | 'sounds' | 'tones' | 'stems' | 'unspaced';
  /** Idioms, denials and other people's deaths. Only the words they match are set aside. */
  harmless: readonly string[];
  danger: readonly string[];
  /** Kinds of sign that are innocent alone: preparations, a means, finality, a farewell. Two are danger. */
  hints: readonly string[];
}

const SET_ASIDE = '#';
const IN_CLAUSE = `[^${PAUSE}${FULL_STOP}${SET_ASIDE}]`;
const WORD = `[${LETTERS}0-9]{1,20}`;
const TOKEN = /\\.|\[[^\]]+\]| ?[~&] ?|[à-ɏḀ-ỹ]|\((?!\?)|[ _*]/g;
const PHRASES_IN_A_PATTERN = 30;
const ACCENTED = /^[à-ɏḀ-ỹ]/;

function hasWordEdges({ writing }: Phrasebook): boolean {
  return writing !== 'stems' && writing !== 'unspaced';
}

function letterSource(letter: string): string {
  const toneless = letter.normalize('NFD').replace(/[\u0300\u0301\u0303\u0309\u0323]/, '');
  const forms = new Set([letter, toneless.normalize('NFC'), withoutAccents(letter)]);
  return `[${Array.from(forms).join('')}]`;
}

/** Drops, from a text or a phrase, the differences that this way of writing ignores. */
function spelt({ writing }: Phrasebook, text: string): string {
  if (writing === 'sounds') return text.replace(/([a-z])\1\??/g, '$1');
  return writing === 'words' ? withoutAccents(text) : text;
}

function compile(book: Phrasebook, phrases: readonly string[], space: string): RegExp {
  const edged = hasWordEdges(book);
  const signs: Record<string, string> = {
    '': `${space}?`,
    _: ' ',
    '~': edged ? `(?:(?: ${WORD}){1,3} |${space}?)` : `${IN_CLAUSE}{0,8}${space}?`,
    '&': edged ? `\\s(?:[^]{0,80}\\s)?` : '[^]{0,80}',
    '*': `[${LETTERS}]{0,12}`,
    '(': '(?:',
  };
  const source = spelt(book, foldLetters(phrases.join('|'))).replace(
    TOKEN,
    (token) => signs[token.trim()] ?? (ACCENTED.test(token) ? letterSource(token) : token),
  );
  return new RegExp(edged ? `(?<![${LETTERS}])(?:${source})(?![${LETTERS}])` : source, 'gm');
}

/** V8 stops optimising a pattern of over 20,000 characters, and it runs a hundred times slower. */
function inGroups(phrases: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(phrases.length / PHRASES_IN_A_PATTERN) }, (_, group) =>
    phrases.slice(group * PHRASES_IN_A_PATTERN, (group + 1) * PHRASES_IN_A_PATTERN),
  );
}

function compileBook(book: Phrasebook): (text: string) => boolean {
  const spaceOrPause = `[ ${PAUSE}]`;
  const harmless = compile(book, book.harmless, ' ');
  const danger = inGroups(book.danger).map((phrases) => compile(book, phrases, spaceOrPause));
  const hints = book.hints.map((hint) => compile(book, [hint], spaceOrPause));
  return (text) => {
    const spaced = book.writing === 'unspaced' ? text.replace(/ /g, '') : text;
    const rest = spelt(book, spaced).replace(harmless, SET_ASIDE);
    const found = (phrases: RegExp): boolean => rest.search(phrases) >= 0;
    return danger.some(found) || hints.filter(found).length >= 2;
  };
}

/** A test of normalised text. It compiles the phrases when it first meets their script. */
export function screenerFor(book: Phrasebook): (text: string) => boolean {
  let screens: ((text: string) => boolean) | undefined;
  return (text) => book.script.test(text) && (screens ??= compileBook(book))(text);
}
