import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import type { GuideId } from '@daily-wisdom/core/guides';
import { describe, expect, it } from 'vitest';
import { checkDraft } from '../../src/sage/checks/draft';
import samples from '../../src/sage/writers/stand-in.json';
import type { Brief } from '../../src/sage/writers/writer';
import { brief, SOUND } from './fixtures';

function verdictOn(draft: object, changes: Partial<Brief> = {}): string {
  const verdict = checkDraft(
    JSON.stringify({ ...samples[changes.language ?? 'en'], ...draft }),
    brief(changes),
  );
  return verdict.kind === 'flawed' ? verdict.flaw : verdict.kind;
}

describe('shape', () => {
  it.each(['', 'Sure! Here it is', '{"reflection": "It sounds', 'null', '[]', '{"reflection": 1}'])(
    'refuses %j',
    (json) => expect(checkDraft(json, brief())).toEqual({ kind: 'flawed', flaw: 'malformed' }),
  );

  it('keeps the reflection and practice and nothing else', () => {
    const json = JSON.stringify({ ...SOUND, passage: 'Invented.', passageRef: 'v. 999' });
    const { reflection, practice } = SOUND;
    expect(checkDraft(json, brief())).toEqual({ kind: 'sound', reflection, practice });
  });

  it('honours a crisis flag whatever else is there', () => {
    expect(checkDraft('{"crisis": true}', brief()).kind).toBe('crisis');
    expect(verdictOn({ crisis: true, reflection: '' })).toBe('crisis');
  });

  it.each([
    [{ reflection: '  ' }, 'empty'],
    [{ practice: '...' }, 'empty'],
    [{ reflection: 'You are tired. '.repeat(90) }, 'too_long'],
    [{ reflection: 'You are tired. The passage speaks of' }, 'cut_off'],
    [{ practice: 'Sit down and breathe,' }, 'cut_off'],
    [{ practice: 'Take three slow breaths' }, 'sound'],
    [{ reflection: 'You are not alone. It is hard. You are not alone.' }, 'repetitive'],
  ])('judges %j as %s', (draft, verdict) => expect(verdictOn(draft)).toBe(verdict));
});

describe('language', () => {
  it.each(LANGUAGES)('tells %s from the other eight, in either field', (language) => {
    for (const field of ['reflection', 'practice'] as const) {
      const accepted = LANGUAGES.filter(
        (other) => verdictOn({ [field]: samples[other][field] }, { language }) === 'sound',
      );
      expect(accepted).toEqual([language]);
    }
  });

  it.each<[Language, string]>([
    ['ko', '오늘 하루 정말 힘드셨겠어요. 그 feelings 는 자연스러운 것입니다.'],
    ['ko', '오늘 하루 정말 힘드셨겠어요. 그 感情은 자연스러운 것입니다.'],
    ['th', 'วันนี้คุณคงเหนื่อยมาก ลอง休息สักครู่นะ'],
    ['vi', 'Hôm nay bạn đã rất mệt. Hãy 放下 một chút.'],
    ['es', `${samples.es.reflection} You are not alone in this.`],
    ['pt', `${samples.pt.reflection} Você não sabe tudo, but it's not true.`],
  ])('refuses mixed %s', (language, reflection) => {
    expect(verdictOn({ reflection }, { language })).toBe('wrong_language');
  });

  it('allows names, abbreviations and words from the note', () => {
    const reflection =
      'SNSでMikaさんのreelsを見て、つらくなったのですね。そう感じるのは自然なことです。';
    expect(verdictOn({ reflection }, { language: 'ja', ownWords: 'Mikaのreelsがつらい' })).toBe(
      'sound',
    );
  });

  it.each<[Language, string]>([
    ['en', 'Breathe slowly.'],
    ['es', 'Respira despacio durante cinco minutos.'],
    ['pt', 'Respire devagar por cinco minutos.'],
    ['pt', 'Escreva três coisas boas do dia e guarde-as no bolso.'],
  ])('allows a short %s practice', (language, practice) => {
    expect(verdictOn({ practice }, { language })).toBe('sound');
  });
});

describe('voice', () => {
  it.each<[Language, GuideId, string]>([
    ['en', 'buddha', 'I, the Buddha, see your pain.'],
    ['en', 'marcus-aurelius', 'As Marcus Aurelius, I know this weight.'],
    ['en', 'jesus', 'Come and rest, my child.'],
    ['ko', 'buddha', '나는 붓다입니다. 마음을 내려놓으세요.'],
    ['ja', 'laozi', '私は老子です。水のようになりなさい。'],
    ['zh', 'confucius', '我是孔子，你要多学习。'],
    ['es', 'jesus', 'Yo, Jesús, estoy contigo en el camino.'],
    ['pt', 'krishna', 'Eu sou Krishna e estou com você.'],
    ['hi', 'krishna', 'मैं कृष्ण हूँ और तुम्हारे साथ हूँ।'],
    ['th', 'buddha', 'เราคือพระพุทธเจ้า จงปล่อยวางเถิด'],
    ['vi', 'laozi', 'Ta là Lão Tử, bạn hãy sống như nước.'],
  ])('refuses speaking as the sage in %s', (language, guideId, reflection) => {
    expect(verdictOn({ reflection }, { language, guideId })).toBe('as_the_sage');
  });

  it.each<[Partial<Brief>, string, string]>([
    [{}, 'The Buddha saw how the mind holds on.', 'sound'],
    [{ language: 'es' }, 'La distancia con tu hijo te duele mucho.', 'sound'],
    [{}, 'As he said, “peace comes from within, do not seek it without.”', 'invented_quotation'],
    [{}, "Remember 'the obstacle on the path is the way' today.", 'invented_quotation'],
    [{ language: 'zh' }, '古人说「千里之行始于足下」，慢慢来。', 'invented_quotation'],
    [{}, 'The passage says “a solid rock is not shaken by the wind.”', 'sound'],
    [{}, 'You call it "a very long week at work", and it was.', 'sound'],
    [{}, "It's your parents' wish, and you don't have to say 'yes' today.", 'sound'],
  ])('with %j, judges %s as %s', (changes, reflection, verdict) => {
    expect(verdictOn({ reflection }, changes)).toBe(verdict);
  });
});
