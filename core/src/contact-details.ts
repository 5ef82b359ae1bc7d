import tlds from 'tlds';
import { withAsciiDigits } from './digits';
import { HELPLINES } from './helplines';

const words = (list: string): string[] => list.trim().split(/\s+/);
const anyOf = (list: string): string => `(?:${words(list).join('|')})`;

const ENDINGS = new Set<string>(tlds);
/** Endings that are rarely the first word of a sentence. */
const WEB_ENDINGS = words(`com net org edu gov info biz xyz app dev blog site online shop store
  club link page website tech vip icu`);
/** Country endings that are also everyday words in a language of ours written in Latin letters. */
const EVERYDAY_WORDS = words(`ai al am ao as at be bo by ca co cu de do es eu ga gi hu id im in is
  it je ke ki la li lo ma me mi mo my na ne ni no nu om pa pe ps sa se si so su to tu ur us va vc
  vi vo ye`);

const DOT = anyOf('dot punto ponto chấm cham डॉट ดอท จุด ドット 닷 点 點');
const COM = anyOf('com कॉम คอม コム 컴');
const MAILBOXES = anyOf('gmail hotmail outlook yahoo icloud naver daum proton qq');
const MESSENGERS = anyOf(`
  \\b${anyOf('whatsapp telegram wechat weixin vx wx qq kakao kakaotalk line zalo')}(?![a-z])
  \\b${anyOf('insta instagram ig snap snapchat discord tiktok facebook fb')}(?![a-z])
  카톡 카카오톡 인스타 라인 텔레그램 ライン インスタ 微信号? ไลน์ ไอจี इंस्टा टेलीग्राम`);
const NAME_FOLLOWS = anyOf('id 아이디 账号 ไอดี');
const JOINER = `(?:[\\s:=]|${anyOf('is es é e là la hai は 는 은 是')})`;

const ADDRESS_PATTERNS = [
  /[a-z]:\/\/\S|\bwww\s?\.\s?[a-z\d]/i,
  /[a-z\d]\s?@\s?[a-z\d-]{2,}\.[a-z]{2}/i,
  // Addresses spelled out to get past a filter.
  new RegExp(`[a-z\\d][\\s([]*${DOT}[\\s)\\]]*(?:${COM}|net|org)(?![a-z])`, 'i'),
  /[a-z\d](?:\s?[([]\.[)\]]\s?|\s\.\s?|。)(?:com|net|org)(?![a-z])/,
  new RegExp(`(?:@|\\bat\\b|arroba|골뱅이)[\\s)\\]]*${MAILBOXES}\\b`, 'i'),
  // A handle; but "tod@s" is Spanish and "@5am" is a time.
  /(?<![a-z\d])@[a-z][\w.]{2,}/i,
  new RegExp(`${MESSENGERS}\\s?${NAME_FOLLOWS}(?![a-z])${JOINER}{0,4}[a-z\\d]\\w{2}`, 'i'),
  new RegExp(`${MESSENGERS}${JOINER}{0,4}[a-z]+(?:\\.[a-z]+)?[_\\d]`, 'i'),
];

const DOMAIN =
  /(?<![\p{sc=Latin}\d-])([a-z\d-]+)((?:\.[a-z\d-]+)*)\.([a-z]{2,})(?![\p{sc=Latin}\d])/giu;
const OTHER_SCRIPT = /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Deva}]/u;
const POINTS_AT = new RegExp(
  `\\b${anyOf('visit visita visite acesse see out at en em site web blog vào vao')}:?\\s$`,
  'i',
);

/** A missing space makes "passar.Com calma" or "hoga.in dino" look like a domain, so look around. */
function hasDomain(text: string): boolean {
  return [...text.matchAll(DOMAIN)].some(({ 0: whole, 1: name, 2: middle, 3: typed, index }) => {
    const ending = typed?.toLowerCase() ?? '';
    if (!ENDINGS.has(ending)) return false;
    const rest = text.slice(index + whole.length);
    if (/^\/\w/.test(rest) || /^\.(com?|org|net|or|ne|ac)$/i.test(middle ?? '')) return true;
    const isCapitalised = /^[A-Z][a-z]/.test(typed ?? '');
    if (WEB_ENDINGS.includes(ending)) return !isCapitalised || !/^,? \p{sc=Latin}/u.test(rest);
    if (isCapitalised || !/[a-z].|.[a-z]/i.test(name ?? '')) return false;
    if (ending.length === 2 && !EVERYDAY_WORDS.includes(ending)) return true;
    return OTHER_SCRIPT.test(text) || POINTS_AT.test(text.slice(0, index));
  });
}

/** Zero to nine, as people spell them out. */
const DIGIT_NAMES = [
  'zero one two three four five six seven eight nine',
  'cero uno dos tres cuatro cinco seis siete ocho nueve',
  'zero um dois três quatro cinco meia sete oito nove',
  'không một hai ba bốn năm sáu bảy tám chín',
  'शून्य एक दो तीन चार पांच छह सात आठ नौ',
  'ศูนย์ หนึ่ง สอง สาม สี่ ห้า หก เจ็ด แปด เก้า',
  '공 일 이 삼 사 오 육 칠 팔 구',
  '零 一 二 三 四 五 六 七 八 九',
  '〇 幺',
];
const DIGIT_OF = new Map(DIGIT_NAMES.flatMap((row) => words(row).map((name, at) => [name, at])));
const DIGIT_NAME = new RegExp(
  [...DIGIT_OF.keys()]
    .map((name) => (/^[a-z]/.test(name) ? `(?<![a-z])${name}(?![a-z])` : name))
    .join('|'),
  'g',
);

const YEAR = '(?:19|20|25)\\d\\d';
const PART = '[0-3]?\\d';
const VERSE = '\\d{1,2}\\.\\d{1,2}';
/** Dates, times, verses and large round numbers, each standing by itself. */
const EVERYDAY_NUMBER = new RegExp(
  `(?<!\\d[./-]?)(?:${[
    `${YEAR}[./-] ?${PART}[./-] ?${PART}`,
    `${PART}[./-]${PART}[./-](?:${YEAR}|\\d\\d)`,
    `${YEAR}[01]\\d[0-3]\\d`,
    `${PART}/${PART}(?:-${PART}/${PART})?`,
    `${VERSE}(?:-(?:${VERSE}|\\d{1,2}))?`,
    '[1-9]\\d?(?:\\.\\d{3})+',
    '[1-9]\\d{0,2}(?:\\.000)+',
    '10{5,}',
  ].join('|')})(?![./-]?\\d)`,
  'g',
);
const DIGIT_RUN = /\d(?:[\s\p{Pd}−ー._/()·•*]{0,3}\d)+/gu;
const HELPLINE_DIGITS = Object.values(HELPLINES).flatMap(({ crisis }) =>
  crisis.map((number) => number.replace(/\D/g, '')),
);

function isPhoneNumber(run: string): boolean {
  const groups = run.split(/\D+/);
  const digits = groups.join('');
  if (digits.length < 8) return /^[2-9]\d\d-\d{4}$/.test(run);
  // Thai laughter (555…), Chinese laughter (2333…) and breathing counts (4-7-8 4-7-8).
  const repeats = /^2?([1-9]\d{0,3})\1+$/.test(digits);
  const countsUpOrDown =
    groups.length > 3 &&
    groups.slice(1).every((group, at) => Math.abs(Number(group) - Number(groups[at])) === 1);
  const areYearsOrHundreds = groups.every((group) => RegExp(`^(${YEAR}|[1-9]\\d?00)$`).test(group));
  const isMillions = /^[1-9]\d?( 000)+$/.test(run);
  return !(
    repeats ||
    countsUpOrDown ||
    areYearsOrHundreds ||
    isMillions ||
    HELPLINE_DIGITS.includes(digits)
  );
}

function hasPhoneNumber(text: string): boolean {
  const runs = text
    .toLowerCase()
    .replace(EVERYDAY_NUMBER, '#')
    .replace(DIGIT_NAME, (name) => ` ${DIGIT_OF.get(name)}`)
    .match(DIGIT_RUN);
  return runs?.some(isPhoneNumber) ?? false;
}

/**
 * Whether a Plaza message holds a link, an email address, a phone number or a messenger handle.
 * Dates, times, verse numbers and helplines are none of these.
 */
export function hasContactDetails(message: string): boolean {
  // Invisible characters and keycap marks are an easy way to break a pattern up.
  const text = withAsciiDigits(message).replace(/\p{Cf}|\uFE0F|\u20E3/gu, '');
  return (
    ADDRESS_PATTERNS.some((pattern) => pattern.test(text)) ||
    hasDomain(text) ||
    hasPhoneNumber(text)
  );
}
