import { GUIDES, type GuideId } from '@daily-wisdom/core/guides';
import type { ByLanguage, Language } from '@daily-wisdom/core/languages';

/** Ways of claiming to be the sage, where `@` is the sage's name, and of talking as one. */
const AS_THE_SAGE: ByLanguage<string> = {
  ko: '(?<![가-힣])(나는|저는|내가|나|저),? @(?!의|처럼|께서)|내 가르침|나의 가르침|내 아이야|제자여',
  en: String.raw`\bI(,| am|['’]m) (the |lord )?@|\bas (the |lord )?@, I\b|\bmy (dear )?(child|disciple|teachings?)\b|\bI (say to|say unto|tell) you\b`,
  ja: '(私|わたし|我|わし)(は|こそ|、)?@(です|だ|で|として|は|が)|(私|わたし|わ|我)(の|が)教え|(我|わ)が子よ|弟子よ',
  zh: '[我吾](是|乃|就是|，|作为)?@|我的教[导诲]|我的孩子，',
  es: String.raw`\b(yo,|soy) (el |señor )?@|\bcomo @, (yo|te)\b|\bhij[oa] mí[oa]|\bmis enseñanzas`,
  pt: String.raw`\b(eu,|sou) (o |senhor )?@|\bcomo @, eu\b|\bmeus ensinamentos|(^|[.,] )(meu filho|minha filha),`,
  hi: 'मैं,? (भगवान )?@|मेरे (उपदेश|शिष्य)|मेरी शिक्षा|हे वत्स',
  th: '(เรา|ข้า|ฉัน|ผม)(คือ|เป็น| )@|คำสอนของ(เรา|ข้า|ฉัน)|ลูกเอ๋ย|อาตมา',
  vi: String.raw`(?<!chúng )\b(ta|tôi)(,| là| chính là) @|lời dạy của (ta|tôi)\b|hỡi con\b`,
};

/** What the sages are also called, beside the names that the app shows. */
const OTHER_NAMES: Record<GuideId, string[]> = {
  buddha: ['부처', '釈迦', '仏陀', '佛祖', 'Phật'],
  laozi: ['Lao Tzu'],
  confucius: [],
  'marcus-aurelius': ['Marcus'],
  krishna: ['कृष्ण'],
  jesus: ['Christ', 'Giêsu'],
};

export function speaksAsSage(text: string, guideId: GuideId, language: Language): boolean {
  const { nameByLocale } = GUIDES[guideId];
  const names = [nameByLocale[language], nameByLocale.en, ...OTHER_NAMES[guideId]];
  return new RegExp(AS_THE_SAGE[language].replaceAll('@', `(${names.join('|')})`), 'iu').test(text);
}

const QUOTED = /["“«「『]([^"”»」』]+)["”»」』]|(?<!\p{L})['‘](.+?)['’](?!\p{L})/gu;
/** Anything shorter is a word or two set apart. Counted in bytes, so dense scripts weigh more. */
const SAYING_BYTES = 20;

function lettersOf(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Whether a text puts in quotation marks a saying that is in none of the sources. */
export function inventsQuotation(text: string, sources: readonly string[]): boolean {
  const known = sources.map(lettersOf);
  return [...text.matchAll(QUOTED)].some(([, double, single]) => {
    const saying = lettersOf(double ?? single ?? '');
    return (
      Buffer.byteLength(saying) >= SAYING_BYTES && !known.some((source) => source.includes(saying))
    );
  });
}
