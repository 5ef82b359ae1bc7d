import type { GuideId } from '@daily-wisdom/core/guides';
import type { ByLanguage, Language } from '@daily-wisdom/core/languages';
import examples from './examples.json';

interface Writing {
  /** Its own letters and marks, as ranges in a grammar's character class. */
  letters: string;
  /** What ends a sentence. Thai has nothing. */
  stops?: string;
  spaced?: true;
}

const LATIN = { letters: 'A-Za-zÀ-ÖØ-öø-ÿ', stops: '.?', spaced: true } as const;
const HAN = '\\u4E00-\\u9FFF';

const WRITING: ByLanguage<Writing> = {
  ko: { letters: '가-힣', stops: '.?', spaced: true },
  en: LATIN,
  ja: { letters: `${HAN}ぁ-ゖァ-ヺー々`, stops: '。？' },
  zh: { letters: HAN, stops: '。？' },
  es: { ...LATIN, letters: `${LATIN.letters}¿` },
  pt: LATIN,
  hi: { letters: '\\u0900-\\u0963', stops: '।?', spaced: true },
  th: { letters: '\\u0E01-\\u0E4E' },
  vi: { ...LATIN, letters: `${LATIN.letters}\\u0102-\\u01B0\\u1EA0-\\u1EF9` },
};

/** Any language may hold a name in Latin letters. No quotation mark is among these. */
const SHARED = "A-Za-z0-9 ,;:'’%$、，；：・\\x2D";

/**
 * The first words of each sentence. Left to itself, a small model explains the passage and forgets
 * the person; these lead it through what happened, the feeling, the passage and comfort. They also
 * keep it from sliding into English, which a shared script cannot.
 */
const LEADS: Partial<ByLanguage<{ reflection: string[][]; practice?: string[] }>> = {
  en: {
    reflection: [
      ['It sounds', 'It must'],
      ['No wonder you feel', 'Of course you feel'],
      ['The passage'],
      ['You'],
    ],
  },
  es: {
    reflection: [
      ['Parece que', 'Debe de ser'],
      ['Es natural que'],
      ['El pasaje'],
      ['Puedes', 'No tienes que'],
    ],
    practice: ['Durante cinco minutos,', 'Escribe', 'Respira'],
  },
  pt: {
    reflection: [['Parece que', 'Deve ser'], ['É natural que você'], ['A passagem'], ['Você']],
    practice: ['Por cinco minutos,', 'Escreva', 'Respire'],
  },
  vi: {
    reflection: [['Có vẻ', 'Hẳn là'], ['Thật dễ hiểu khi bạn'], ['Đoạn trích'], ['Bạn']],
    practice: ['Hãy'],
  },
};

function ledBy(leads: string[]): string {
  return `(${leads.map((lead) => `"${lead} "`).join(' | ')}) sentence`;
}

function partsOf(guideId: GuideId, language: Language): { reflection: string; practice: string } {
  const leads = LEADS[language];
  if (leads) {
    return {
      reflection: leads.reflection.map(ledBy).join(' " " '),
      practice: ledBy(leads.practice ?? examples[guideId].map(({ practiceLead }) => practiceLead)),
    };
  }
  const { stops, spaced } = WRITING[language];
  const more = stops ? ` (${spaced ? '" " ' : ''}sentence){2,3}` : '';
  return { reflection: `sentence${more}`, practice: 'sentence' };
}

/** How every draft starts. It is read as part of the prompt, which is faster than writing it. */
export function draftStart(judgesCrisis: boolean): string {
  return judgesCrisis ? '{"crisis":' : '{"crisis": false, "reflection": "';
}

/**
 * The GBNF grammar for the rest of a draft: three or four sentences and then one, in the
 * language's own script. A raised crisis flag ends the draft at once.
 */
export function draftGrammar(guideId: GuideId, language: Language, judgesCrisis: boolean): string {
  const { letters, stops } = WRITING[language];
  const { reflection, practice } = partsOf(guideId, language);
  const flagged = String.raw`" true}" | " false, \"reflection\": \"" answer`;
  return String.raw`root ::= ${judgesCrisis ? flagged : 'answer'}
answer ::= ${reflection} "\", \"practice\": \"" ${practice} "\"}"
sentence ::= [${letters}] [${letters}${SHARED}]+ ${stops ? `[${stops}]` : ''}`;
}
