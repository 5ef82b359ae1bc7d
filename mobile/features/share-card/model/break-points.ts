import type { ByLanguage, Language } from '@daily-wisdom/core/languages';

/** What it costs to end a line at each kind of place. */
const COST = { sentence: 0, clause: 0.5, phrase: 2.5, word: 4.5, syllable: 7, bound: 11 };
const PAUSES = new Map<number, Piece['pause']>([
  [COST.clause, 1],
  [COST.sentence, 2],
]);

/** Here the gap between two words may well be the middle of a compound. */
const COMPOUNDING: Language[] = ['vi', 'th', 'zh'];

/** Both are matched against two neighbouring words with a space between them. */
interface Grammar {
  /** The pair reads as one, like an article and its noun. */
  bound: RegExp;
  /** The second word opens a phrase. */
  phrase: RegExp;
}

const anyOf = (words: string): string => `(?:${words.replaceAll(' ', '|')})`;

/** From the words that lean on the next, that lean on the last, and that open a phrase. */
function grammar(words: { leading: string; trailing?: string; opening: string }): Grammar {
  const trailing = words.trailing ? `| ${anyOf(words.trailing)}[,.;:!?।]?$` : '';
  return {
    bound: new RegExp(`^[“‘«¿¡]?${anyOf(words.leading)} ${trailing}`, 'i'),
    phrase: new RegExp(` ${anyOf(words.opening)}$`, 'i'),
  };
}

const GRAMMARS: ByLanguage<Grammar> = {
  en: grammar({
    leading: 'a an the my your our their its no of to and or nor but as I we they every own',
    opening:
      'and or but that who whose which what when where while if as than like because until ' +
      'in into on to for from with without by at through is are will can',
  }),
  es: grammar({
    leading:
      'el la los las lo un una mi mis tu tus su sus de del a al en con por y o ni que no se me te le cada',
    opening:
      'y e o ni pero sino que quien cuando donde si como porque en a al con sin por para es son',
  }),
  pt: grammar({
    leading:
      'o a os as um uma meu minha seu sua seus suas de do da dos das em no na ao à com por e ou nem que não se cada',
    opening: 'e ou nem mas que quem quando onde se como porque em no na ao com sem por para é são',
  }),
  vi: grammar({
    leading:
      'các những mọi mỗi một sự cái con bên kẻ lòng nỗi niềm của và không chẳng sẽ đã đang hãy đừng',
    trailing: 'ấy này nào nhau',
    opening:
      'và hay nhưng mà thì là vì khi nếu như để với trong cho của bằng sẽ đã cũng đều vẫn không chẳng những một',
  }),
  hi: grammar({
    leading: 'और या कि एक हर इस उस जिस अपने अपनी अपना',
    trailing:
      'का की के को में से पर ने तक ही भी है हैं हो हूँ था थी थे लिए वाला वाले वाली हुआ हुए हुई जाता जाती जाते रहा रही रहे सकता सकती सकते',
    opening: 'और या कि जो जब तो तब लेकिन जैसे क्योंकि वह वही अपने अपनी अपना',
  }),
  ko: {
    bound:
      /^(?:그|이|저|한|두|세|네|내|제|온|안|못|더|수|모든|어떤|\S+지) | (?:수[도가는]?$|것|때|줄|듯|뿐|만큼|채|데$|않|있|없|[주준줄][다는어고.]|한다)/,
    phrase: /(?:[은는도고며면서나]|에게|처럼) /,
  },
  ja: {
    // A phrase is a word in kanji or katakana with the kana that follow it.
    bound: /^(?:[おご]|[こそあど]の) |[^ぁ-ん] |^(?![はがをにも] ).* [ぁ-ん]|^[^を] [ぁ-ん]$/,
    phrase: /^[はがをも] |[てばらに] /,
  },
  zh: {
    bound:
      /^[不没一这那每很最更所第] | [的地得了着过们吗呢吧啊者里中上下]$|^. [^就也都才却又而和与在把是像]$/,
    phrase: /的 | [就也都才却又而和与在把是像比让]/,
  },
  th: grammar({
    leading:
      'ความ การ ผู้ นัก น่า ไม่ ยัง จะ จง อย่า และ หรือ แต่ ก็ ย่อม จึง ของ แห่ง ใน ที่ อัน ทุก พระ สรรพ เพื่อ ด้วย อย่าง',
    trailing: 'นี้ นั้น ใด เอง กัน ไว้ ไป มา ขึ้น ลง อยู่ ได้ เถิด เลย หนึ่ง ใจ',
    opening:
      'และ หรือ แต่ ที่ ซึ่ง อัน เพราะ เมื่อ หาก ด้วย โดย เพื่อ ใน จาก กับ แก่ ของ จะ ก็ จึง ย่อม คือ เป็น เหมือน ดุจ อย่าง ไม่ ไม่ใช่ ความ',
  }),
};

const NEVER_FIRST =
  /^[、。，．！？：；・」』）》〉”’»…—–ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ,.;:!?)।ๆฯ]/;
const NEVER_LAST = /[「『（《〈“‘«(¿¡]$/;
const SENTENCE_END = /[.!?;:。！？；：।][」』”’»]*$/;
const CLAUSE_END = /[,、，—–][」』”’»]*$/;

/** A run of text that stays on one line. */
export interface Piece {
  text: string;
  /** What stands between it and the next piece, unless the line ends here. */
  space: string;
  breakCost: number;
  /** How long a reader pauses after it: not at all, for a clause, or for a sentence. */
  pause: 0 | 1 | 2;
}

function breakCost(piece: Piece, pair: string, language: Language): number {
  if (SENTENCE_END.test(piece.text)) return COST.sentence;
  if (CLAUSE_END.test(piece.text)) return COST.clause;
  // Thai writes a space where others write a comma, and also around its repetition mark.
  if (language === 'th' && piece.space && !piece.text.endsWith('ๆ')) return COST.clause;
  const { bound, phrase } = GRAMMARS[language];
  if (bound.test(pair)) return COST.bound;
  if (phrase.test(pair)) return COST.phrase;
  return COMPOUNDING.includes(language) ? COST.syllable : COST.word;
}

/** Joins the words that a line may not part, and prices a break after each piece. */
export function piecesOf(words: readonly string[], language: Language): Piece[] {
  const pieces: Piece[] = [];
  let lastWord = '';
  for (const word of words) {
    const last = pieces.at(-1);
    if (word.trim() === '') {
      if (last) last.space += word;
      continue;
    }
    if (last && (NEVER_FIRST.test(word) || NEVER_LAST.test(last.text))) {
      last.text += last.space + word;
      last.space = '';
    } else {
      if (last) {
        last.breakCost = breakCost(last, `${lastWord} ${word}`, language);
        last.pause = PAUSES.get(last.breakCost) ?? 0;
      }
      pieces.push({ text: word, space: '', breakCost: 0, pause: 2 });
    }
    lastWord = word;
  }
  return pieces;
}
