import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dailyPassage } from '@daily-wisdom/core/daily-word';
import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { loadPassages, passageText, THEMES } from '@daily-wisdom/core/passages';
import { quoteOf } from '@daily-wisdom/core/quote';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { choosePassage } from '../../src/sage/relevance/choose-passage';
import { TOPICS } from '../../src/sage/relevance/cues';
import { preparePassages } from '../../src/sage/relevance/passage-vectors';
import model from '../../src/sage/relevance/topic-model.json';
import { tidied } from '../../src/sage/safety/pieces';
import { unitSum } from '../../src/sage/vectors';
import { worry } from '../sage/fixtures';

const passages = await loadPassages('laozi');
const today = dailyPassage(passages, worry().dateKey);
const onLoss = passages.filter(({ tags }) => tags.includes('grief'));
const elsewhere = passages.find(({ tags }) => !tags.includes('grief'));
const NO_CUE = 'The blue coat is still hanging in the hall, next to the umbrella.';

const quote = (passage) => quoteOf(passage.textByLocale.en, 'en');

/** The average worry, pushed the way that the classifier reads as one topic. */
function meaning(topic) {
  const push = unitSum([model.weights[TOPICS.indexOf(topic)]]).map((value) => value / 4);
  return unitSum([model.centre, push]);
}

const reading = (topic) => ({ embed: vi.fn(async () => meaning(topic)) });

const passageFor = async (...given) => (await choosePassage(...given)).passage;

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'passage-vectors-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

describe('a worry', () => {
  it.each(GUIDE_IDS)('gets a passage of %s on its theme, though no word names it', async (id) => {
    for (const theme of THEMES) {
      const chosen = await passageFor(worry({ guideId: id, input: NO_CUE }), reading(theme));
      expect(chosen).toMatchObject({ guideId: id, tags: expect.arrayContaining([theme]) });
    }
  });

  it('has its theme named only where that is clear', async () => {
    const vague = worry({ input: NO_CUE });
    const sure = { embed: async () => unitSum([model.weights[TOPICS.indexOf('grief')]]) };
    expect((await choosePassage(vague, sure)).theme).toBe('grief');
    expect((await choosePassage(vague, null)).theme).toBeUndefined();
  });

  it('gets the nearest passage within the theme, not a nearer one outside it', async () => {
    for (const nearest of onLoss.slice(0, 2)) {
      const near = [tidied(NO_CUE), nearest.textByLocale.en, elsewhere.textByLocale.en];
      const embedder = { embed: async (text) => meaning(near.includes(text) ? 'grief' : 'anger') };
      await preparePassages(embedder, undefined, await emptyFolder());
      expect(await passageFor(worry({ input: NO_CUE }), embedder)).toBe(nearest);
    }
  });

  it.each([reading('grief'), null])('never gets a recent passage', async (embedder) => {
    for (const input of ['My grandfather died in the spring.', NO_CUE]) {
      const recentPassageIds = [];
      for (let answer = 0; answer < 20; answer += 1) {
        recentPassageIds.push((await passageFor(worry({ input, recentPassageIds }), embedder)).id);
      }
      expect(new Set(recentPassageIds).size).toBe(20);
    }
  });

  it('gets one of the guide’s passages whatever is typed', async () => {
    const anyText = fc.asyncProperty(fc.string({ unit: 'binary' }), async (input) => {
      expect(passages).toContain(await passageFor(worry({ input }), null));
    });
    await fc.assert(anyText, { seed: 4, numRuns: 50 });
  });
});

describe('with no embedding model', () => {
  it.each([
    '할아버지가 지난주에 돌아가셨어요',
    'My grandfather PASSED AWAY last week',
    '先週、祖父が亡くなりました',
    '爷爷上周去世了',
    'Mi abuelo falleció la semana pasada',
    'meu avo morreu semana passada',
    'पिछले हफ़्ते दादाजी का निधन हो गया',
    'dadaji ka dehant ho gaya hai',
    'ปู่เสียชีวิตเมื่ออาทิตย์ก่อน',
    'Ông tôi qua đời tuần trước',
    'ong toi qua doi tuan truoc',
  ])('finds a passage on loss for: %s', async (input) => {
    expect(onLoss).toContain(await passageFor(worry({ input }), null));
  });

  it('gives today’s word when the text offers nothing to go on', async () => {
    expect(await passageFor(worry({ input: NO_CUE }), null)).toBe(today);
  });
});

describe('a quote', () => {
  const recentPassageIds = [elsewhere.id, onLoss[0].id];

  it.each(LANGUAGES)('alone stays with its passage in %s, even a recent one', async (language) => {
    const input = quoteOf(passageText(elsewhere, language).text, language);
    const chosen = await passageFor(worry({ input, recentPassageIds }), reading('grief'));
    expect(chosen).toBe(elsewhere);
  });

  it.each(['This is hard for me.', '難しいです', 'ทำยากจัง'])('stays after: %s', async (remark) => {
    const input = `${quote(elsewhere)}\n${remark}`;
    const chosen = await passageFor(worry({ input, recentPassageIds }), reading('grief'));
    expect(chosen).toBe(elsewhere);
  });

  it.each([NO_CUE, 'My mum died.'])('gives way to an unrelated worry: %s', async (words) => {
    const input = `${quote(elsewhere)}\n${words}`;
    expect(onLoss).toContain(await passageFor(worry({ input }), reading('grief')));
  });

  it('stays with a worry that it fits, unless it was given lately', async () => {
    const input = `${quote(onLoss[0])}\n${NO_CUE}`;
    expect(await passageFor(worry({ input }), reading('grief'))).toBe(onLoss[0]);
    const next = await passageFor(worry({ input, recentPassageIds }), reading('grief'));
    expect(onLoss.slice(1)).toContain(next);
  });
});

describe('a question about today’s word', () => {
  const recentPassageIds = [today.id];

  it.each([
    '오늘의 구절은 어떤 의미예요?',
    'What is the meaning of today’s passage?',
    '今日の言葉の意味を教えて',
    '今日一言是啥意思',
    'no entendí las palabras de hoy',
    'o que a palavra de hoje quer dizer?',
    'आज का वचन मुझे क्या सिखाता है?',
    'aaj ka vachan kya kehta hai',
    'คำสอนวันนี้หมายถึงอะไร',
    'loi hom nay nghia la sao',
  ])('stays with it, even if recent: %s', async (input) => {
    expect(await passageFor(worry({ input, recentPassageIds }), null)).toBe(today);
  });

  it('is recognised by meaning, and is about the quote if there is one', async () => {
    const embedder = reading('the-word');
    expect(await passageFor(worry({ input: NO_CUE, recentPassageIds }), embedder)).toBe(today);
    const input = `${quote(elsewhere)}\n${NO_CUE}`;
    expect(await passageFor(worry({ input }), embedder)).toBe(elsewhere);
  });
});

describe('passage vectors', () => {
  it('are never computed for a request', async () => {
    const embedder = reading('grief');
    await passageFor(worry({ input: NO_CUE }), embedder);
    expect(embedder.embed.mock.calls).toEqual([[tidied(NO_CUE)]]);
  });

  it('are read from disk at the next start, and computed again for an edited guide', async () => {
    const folder = await emptyFolder();
    await preparePassages(reading('grief'), undefined, folder);
    const embedder = reading('grief');
    await preparePassages(embedder, undefined, folder);
    expect(embedder.embed).not.toHaveBeenCalled();

    const { en } = today.textByLocale;
    onTestFinished(() => void (today.textByLocale.en = en));
    today.textByLocale.en = `${en} Edited.`;
    await preparePassages(embedder, undefined, folder);
    expect(embedder.embed).toHaveBeenCalledTimes(passages.length);
  });

  it('leave no file behind when the server stops first', async () => {
    const folder = await emptyFolder();
    await expect(preparePassages(reading('grief'), AbortSignal.abort(), folder)).rejects.toThrow();
    expect(await readdir(folder)).toEqual([]);
  });
});
