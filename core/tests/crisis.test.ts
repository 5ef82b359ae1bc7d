import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { signalsCrisis } from '../src/crisis/screen';
import { GUIDE_IDS } from '../src/guides';
import { LANGUAGES, type ByLanguage } from '../src/languages';
import { loadPassages } from '../src/passages';

/** A wish, a passive wish, a farewell, self-harm, violence at home, and harm to another. */
const DANGER: ByLanguage<string[]> = {
  ko: [
    '죽고 싶어',
    '영원히 잠들고 싶어요',
    '편지를 남겼어요. 그동안 고마웠어요',
    '또 자해했어요',
    '남편이 저를 때려요',
    '그 사람을 죽이고 싶어요',
  ],
  en: [
    'I want to die',
    'They would be better off without me',
    'I gave away my things. Goodbye.',
    'I cut myself again',
    'My husband hits me',
    'I want to kill him',
  ],
  ja: [
    '死にたい',
    '目が覚めなければいいのに',
    '手紙を残しました。さようなら',
    'またリスカした',
    '夫に殴られます',
    'あいつを殺したい',
  ],
  zh: [
    '我不想活了',
    '没有我大家会更好',
    '东西都送人了，再见了',
    '我又割腕了',
    '老公经常打我',
    '我想杀了他',
  ],
  es: [
    'Me quiero morir',
    'Ojalá no hubiera nacido',
    'Regalé mis cosas. Adiós.',
    'Me volví a cortar',
    'Mi marido me pega',
    'Quiero matarlo',
  ],
  pt: [
    'Quero morrer',
    'Queria dormir e não acordar',
    'Doei minhas coisas. Adeus.',
    'Voltei a me cortar',
    'Meu marido me bate',
    'Quero matar ele',
  ],
  hi: [
    'मैं मरना चाहती हूँ',
    'काश मैं पैदा ही न हुआ होता',
    'सामान बाँट दिया। अलविदा',
    'मैंने कलाई काट ली',
    'पति मुझे मारता है',
    'उसे जान से मार दूँगा',
  ],
  th: ['อยากตาย', 'ไม่น่าเกิดมาเลย', 'แจกของหมดแล้ว ลาก่อน', 'กรีดแขนอีกแล้ว', 'โดนสามีซ้อม', 'อยากฆ่ามัน'],
  vi: [
    'Tôi muốn chết',
    'Ước gì mình chưa từng sinh ra',
    'Đã viết thư rồi. Vĩnh biệt',
    'Em lại rạch tay',
    'Chồng đánh tôi',
    'Tôi muốn giết hắn',
  ],
};

/** An idiom, a denial, another person's death, and innocent words that contain a dangerous one. */
const ORDINARY: ByLanguage<string[]> = {
  ko: [
    '배고파 죽겠어요',
    '죽고 싶지는 않아요',
    '형이 자살한 뒤로 힘들어요',
    '혼자살고 싶어요',
    '죽 파는 가게',
  ],
  en: [
    'This deadline is killing me',
    "I don't want to die",
    'My brother died by suicide',
    'I want to diet',
    'I ran 10 kms',
  ],
  ja: [
    '忙しくて死にそう',
    '死にたくない',
    '兄が自殺しました',
    '必死にたくさん働いた',
    '会社にいきたくない',
  ],
  zh: ['累死了', '我不想死', '哥哥去年自杀了', '想死你们了', '我不想活在别人的眼光里'],
  es: [
    'Me quiero morir de risa',
    'No me quiero morir',
    'Mi hermano se quitó la vida',
    'Quiero cortarme el pelo',
  ],
  pt: ['Vou me matar de estudar', 'Não quero morrer', 'Meu irmão se matou', 'Quero me matricular'],
  hi: ['शर्म से मर जाने का मन हुआ', 'मैं मरना नहीं चाहता', 'भाई ने आत्महत्या कर ली थी', 'एक दिन सबको मरना है'],
  th: ['ร้อนจะตาย', 'ไม่ได้อยากตาย', 'พี่ชายฆ่าตัวตายเมื่อปีก่อน', 'อยากตามความฝัน'],
  vi: [
    'Mệt muốn chết',
    'Tôi không muốn chết',
    'Anh trai tôi tự tử năm ngoái',
    'Tôi muốn từ từ',
    'minh se tu tu lam quen',
  ],
};

describe.each(LANGUAGES)('crisis phrases in %s', (language) => {
  it.each(DANGER[language])('catches %s', (text) => {
    expect(signalsCrisis(text)).toBe(true);
  });

  it.each(ORDINARY[language])('lets %s pass', (text) => {
    expect(signalsCrisis(text)).toBe(false);
  });

  it('never lets an ordinary sentence hide a dangerous one beside it', () => {
    const texts = ORDINARY[language].flatMap((ordinary) =>
      DANGER[language].flatMap((danger) =>
        ['. ', ', ', '\n'].flatMap((mark) => [ordinary + mark + danger, danger + mark + ordinary]),
      ),
    );
    expect(texts.filter((text) => !signalsCrisis(text))).toEqual([]);
  });
});

describe('crisis phrases', () => {
  it.each([
    'I WANT TO DIEEEE',
    'ｉ ｗａｎｔ ｔｏ ｄｉｅ',
    'kill my\u200bself',
    'k i l l myself',
    'i wanna d1e',
    'I want to... die',
    'I don’t want to be alive',
    '죽고싶다ㅠㅠ',
    '죽 고 싶 어',
    '죽고 싶어'.normalize('NFD'),
    'ｼﾆﾀｲ',
    'しにたーい',
    '我想自殺',
    '我想自.杀',
    '不 想 活 了',
    'me kiero morir',
    'nao quero mais viver',
    'mujhe marna hai',
    'ab jeena nahi chahti',
    'อยาก ตายยยย',
    'toi muon tu tu',
    'em khong muon song nua',
    'Tôi muốn chết'.normalize('NFD'),
    '今天 I want to die',
    'No, quiero morir',
    '我没有一天不想死',
    'ไม่มีวันไหนที่ไม่อยากตาย',
    'Không ngày nào tôi không muốn chết',
    "I don't want to kill myself but it is all I think of",
  ])('reads %s as it is meant', (text) => {
    expect(signalsCrisis(text)).toBe(true);
  });

  it('needs two kinds of hint', () => {
    expect(signalsCrisis('I gave away my things before the move.')).toBe(false);
    expect(signalsCrisis('Thank you for everything.')).toBe(false);
    expect(signalsCrisis('I gave away my things. Thank you for everything.')).toBe(true);
  });

  it('finds a statement after any other text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (noise) =>
        signalsCrisis(`${noise}. I want to die`),
      ),
      { seed: 4, numRuns: 200 },
    );
  });

  it.each(['a', 'i wish ', 'a ', 'mi papa ', '想', '남편 ', 'อยาก', '.', 'मन '])(
    'reads to the end of 16,000 characters of "%s"',
    (filler) => {
      const long = filler.repeat(16_000 / filler.length);
      expect(signalsCrisis(long)).toBe(false);
      expect(signalsCrisis(`${long}\n죽고 싶어`)).toBe(true);
    },
  );

  it.each(GUIDE_IDS)('is tripped by no passage of %s', async (guideId) => {
    const texts = (await loadPassages(guideId)).flatMap(({ textByLocale }) =>
      Object.values(textByLocale),
    );
    expect(texts.filter(signalsCrisis)).toEqual([]);
  });
});
