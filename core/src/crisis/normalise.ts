/** Traditional and Japanese forms of the characters that the phrases use, each before its simplified twin. */
const HAN_PAIRS =
  '殺杀殘残傷伤結结絕绝絶绝斷断輕轻尋寻樓楼橋桥藥药薬药遺遗書书離离開开這这個个們们會会過过還还沒没' +
  '義义氣气気气負负擔担贅赘脫脱遠远覺觉來来後后別别見见準准備备計计劃划畫画經经決决時时間间點点對对' +
  '處处裡里裏里夠够厭厌捨舍臥卧軌轨燒烧農农頭头牆墙煙烟燙烫臟脏膊膊媽妈爺爷親亲愛爱戀恋媳媳兒儿孫孙' +
  '動动脅胁強强姦奸毆殴踢踢搧扇發发願愿讓让將将從从與与為为爲为麼么麽么樣样嗎吗該该應应當当無无著着' +
  '終终寫写給给東东貓猫託托攢攒積积縊缢斃毙剛刚試试圖图衝冲沖冲慾欲體体雙双隻只條条幾几歲岁夢梦噁恶' +
  '懶懒尷尴餓饿煩烦熱热嚇吓記记腦脑筆笔電电話话遊游戲戏賬账帳账線线機机讀读學学問问題题說说閉闭護护' +
  '撐撑繼继續续裝装丟丢臉脸萬万場场墳坟雖虽並并滅灭窗窗頂顶陽阳臺台啟启飛飞鬆松錢钱險险謝谢顧顾錯错';
const SIMPLIFIED = new Map((HAN_PAIRS.match(/../g) ?? []).map((pair) => [pair[0], pair[1]]));
const LOOK_ALIKES: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', '@': 'a', $: 's' };
const KATAKANA_OFFSET = 0x60;

export const LETTERS = 'a-zà-öø-ɏḀ-ỹ\u0900-\u0963';
const UNSPACED = 'ぁ-ゖ々一-鿿ก-๎가-힣ᄀ-ᇿ';
/** A comma, an ellipsis, an emoji or a new line. Regular expressions take it for a line's end. */
export const PAUSE = '\r';
export const FULL_STOP = '\n';

const SPELT_OUT = new RegExp(
  `(?<![${LETTERS}가-힣])(?:[a-z가-힣][ .*_/-]){2,}[a-z가-힣](?![${LETTERS}가-힣])`,
  'g',
);
const SPLIT_BY_A_MARK = new RegExp(`([${UNSPACED}])[.·・*_/|-](?=[${UNSPACED}])`, 'g');
const NOT_WRITING = new RegExp(`[^${LETTERS}${UNSPACED}0-9]+`, 'g');

function shifted(character: string, by: number): string {
  return String.fromCharCode(character.charCodeAt(0) + by);
}

/** One spelling for each letter. Phrases pass through this too, so they can be written naturally. */
export function foldLetters(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeffー]|\u034f|\u093c|\ufe0f/g, '')
    .replace(/ँ/g, 'ं')
    .replace(/ๅ/g, 'า')
    .replace(/[ァ-ヶ]/g, (kana) => shifted(kana, -KATAKANA_OFFSET))
    .replace(/[ぁぃぅぇぉ]/g, (small) => shifted(small, 1))
    .replace(/[一-鿿]/g, (han) => SIMPLIFIED.get(han) ?? han);
}

export function withoutAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/đ/g, 'd');
}

function separatorFor(marks: string): string {
  if (/[!?。।]|(?<!\.)\.(?!\.)/.test(marks)) return FULL_STOP;
  return /^[ \t_"“”「」*-]+$/.test(marks) ? ' ' : PAUSE;
}

/** A text as letters, with exactly one space, pause or full stop between words. */
function normalise(text: string): string {
  return foldLetters(text)
    .replace(/([^a-z0-9.])\1{2,}/g, '$1')
    .replace(/(?<=\b(?:k|d|su|suic|unal))[!*](?=[a-z])/g, 'i')
    .replace(/(?<=[a-z])[0134@$]|[0134@$](?=[a-z]{3})/g, (mark) => LOOK_ALIKES[mark] ?? mark)
    .replace(SPELT_OUT, (word) => word.replace(/[ .*_/-]/g, ''))
    .replace(SPLIT_BY_A_MARK, '$1')
    .replace(NOT_WRITING, separatorFor)
    .trim();
}

/** A stretched letter stands for one or for two: "dieee", "sleeeep". Most texts have one reading. */
export function readingsOf(text: string): string[] {
  const plain = normalise(text);
  return Array.from(new Set(['$1', '$1$1'].map((run) => plain.replace(/([a-z])\1{2,}/g, run))));
}
