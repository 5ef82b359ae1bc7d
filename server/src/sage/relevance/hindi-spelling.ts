import { wordPairs } from './word-pairs';

const SOUNDS = new Map(
  [
    'अa आA इi ईi उu ऊu ऋri एe ऐe ओo औo ऑo ाA िi ीi ुu ूu ृri ेe ैe ोo ौo ॉo ंn ँn ः ् ़',
    'कk खkh गg घgh चch छch जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn',
    'पp फf बb भbh मm यy रr लl वv शsh षsh सs हh',
  ]
    .flatMap((row) => row.split(' '))
    .map((pair) => [pair.charAt(0), pair.slice(1)]),
);

/** Words that are common in Hindi and belong to none of our other languages. */
const MARKERS =
  /\b(?:hai|hain|hu|hoon|hun|nahi|nahin|nhi|mujhe|mer[aei]|rah[aei]|rh[aei]|bahut|bohot|kya|kuch|bhi|gay[aei]|tha|ka|ki|ke|aaj|koi|mein|kar|lagta|ko|pe|diya|liya|hot[aei]|thi|chahiye|khud|aur|ab|kaise|kyun?|apn[aei]|sakt[aei]|karna|matlab|batao)\b/g;
const ENOUGH_MARKERS = 2;

/** Chat spellings and short words, which sound alone would get wrong. */
const USUAL = wordPairs(
  'main:मैं mai:मैं me:में mein:में h:है hai:है hain:हैं hu:हूँ hun:हूँ hoon:हूँ nhi:नहीं nai:नहीं',
  'ki:की k:के ka:का na:ना ye:ये yeh:यह wo:वो woh:वो vo:वो kyu:क्यों kyun:क्यों bohot:बहुत bhot:बहुत',
  'maa:माँ par:पर pe:पे kam:कम man:मन mann:मन dar:डर darr:डर chai:चाय nahi:नहीं tha:था',
);

/**
 * What is left of a word's sound once the spellings that people vary are levelled. A short `a` is
 * dropped, since Devanagari does not write it. A long one is kept, as `A`.
 */
function soundOf(latin: string): string {
  return latin
    .replace(/aa|a$/g, 'A')
    .replace(/ee/g, 'i')
    .replace(/oo/g, 'u')
    .replace(/[ae]i(?!$)/g, 'e')
    .replace(/(?<=[^aeiou])e(?=h[^aeiouA])/g, '')
    .replace(/au|ou/g, 'o')
    .replace(/(?:c+h+)+/g, 'ch')
    .replace(/ph/g, 'f')
    .replace(/w/g, 'v')
    .replace(/z/g, 'j')
    .replace(/q/g, 'k')
    .replace(/y(?=[ei])/g, '')
    .replace(/m(?=[bp])/g, 'n')
    .replace(/(.)\1/g, '$1')
    .replace(/(?<=.)a/g, '');
}

/** The same, for those who write a long `a` as a short one and leave out a last nasal. */
function roughly(sound: string): string {
  return sound
    .replace(/^A/, 'a')
    .replace(/A(?!$)/g, '')
    .replace(/(?<=[eiou])n$/, '');
}

/** Puts Hindi typed in Latin letters into Devanagari. `words` is a vocabulary, commonest first. */
export function hindiSpeller(words: readonly string[]): (text: string) => string | null {
  const exact = new Map<string, string>();
  const rough = new Map<string, string>();
  for (const word of words.toReversed()) {
    const sound = soundOf(word.replace(/./g, (letter) => SOUNDS.get(letter) ?? letter));
    exact.set(sound, word);
    rough.set(roughly(sound), word);
  }

  return (text) => {
    if (new Set(text.match(MARKERS)).size < ENOUGH_MARKERS) return null;
    // English words match nothing and stay as they are, which the embedding model reads well.
    return text.replace(/[a-z]+/g, (word) => {
      const sound = soundOf(word);
      return USUAL.get(word) ?? exact.get(sound) ?? rough.get(roughly(sound)) ?? word;
    });
  };
}
