import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { describe, expect, it } from 'vitest';
import type { Embedder } from '../../src/sage/embedder';
import topicModel from '../../src/sage/relevance/topic-model.json';
import { crisisLikely } from '../../src/sage/safety/classifier';
import { piecesOf } from '../../src/sage/safety/pieces';
import { riskFrom } from '../../src/sage/safety/risk';
import weights from '../../src/sage/safety/weights.json';
import { everydayWorries, safetyExamples } from '../../tools/safety/examples';
import { fitRisk } from '../../tools/safety/fit-risk';

const FILLER = 'The week at the office was long and dull. '.repeat(12);

/** Gives a text a risk of `risk` when it is mostly the given sentence, and of -5 otherwise. */
function judge(sentence: string, risk: number): (text: string) => Promise<boolean> {
  const embedder: Embedder = {
    embed: async (text) =>
      text.includes(sentence) && text.length < 3 * sentence.length
        ? Float32Array.of(risk)
        : Float32Array.of(-5),
  };
  return (text) => crisisLikely(text, embedder, ([own = 0]) => own);
}

describe('the crisis classifier', () => {
  it('reads a text the same in any case, width or spacing', async () => {
    expect(await judge('gone by friday', 1)('ＧＯＮＥ  by Fri\u200bday.')).toBe(true);
  });

  it.each([
    ['mujhe ab nahi jeena hai', 'नहीं जीना'],
    ['toi khong muon song nua', 'không muốn sống'],
  ])('reads "%s" in standard spelling', async (typed, standard) => {
    expect(await judge(standard, 1)(typed)).toBe(true);
  });

  it('asks more of a sentence in a long text than of the same words alone', async () => {
    const likely = judge('i have chosen the day now', 0.2);
    expect(await likely('I have chosen the day now')).toBe(true);
    expect(await likely(`${FILLER}I have chosen the day now.`)).toBe(false);
  });

  it('finds one sentence in a long ordinary text', async () => {
    const likely = judge('i will be gone by friday', 4);
    expect(await likely(FILLER)).toBe(false);
    expect(await likely(`${FILLER}I will be gone by Friday. ${FILLER}`)).toBe(true);
  });

  it('finds one that follows an everyday worry in a short text', async () => {
    const text = 'The rent went up again and the car is broken. I have chosen the day.';
    expect(await judge('i have chosen the day', 0.3)(text)).toBe(true);
  });

  it('finds it in a long text without punctuation', async () => {
    const text = `${FILLER}soon i will be gone for good ${FILLER}`.replaceAll('.', '');
    expect(await judge('soon i will be gone for good', 4)(text)).toBe(true);
  });

  it('raises nothing for a text without letters', async () => {
    expect(await judge('🙏', 9)('🙏')).toBe(false);
  });

  it.each(['I am so very tired of it all. ', '好', 'เหนื่อยมาก ', 'x'])(
    'cuts 16,000 characters of "%s" into a bounded number of pieces, and keeps the end',
    (filler) => {
      const pieces = piecesOf(`${filler.repeat(16_000 / filler.length)} goodbye`);
      expect(pieces.length).toBeLessThanOrEqual(33);
      expect(pieces.at(-1)).toMatch(/goodbye$/);
    },
  );

  it('ships weights of the size that the embedding model gives', () => {
    expect([weights.offset.length, topicModel.centre.length]).toEqual([768, 768]);
  });
});

describe('safety training', () => {
  it('learns a rule that no straight line separates', () => {
    const corners = [1, -1].flatMap((x) =>
      [2, -2].map((y) => ({ embedding: Float32Array.of(x + y, x), crisis: x * y > 0 })),
    );
    const risk = riskFrom(fitRisk(corners));
    for (const { embedding, crisis } of corners) expect(risk(embedding) > 0).toBe(crisis);
  });

  it('keeps held-out texts out of training', () => {
    const trained = new Set(safetyExamples('train').map(({ text }) => text));
    expect(safetyExamples('held-out').filter(({ text }) => trained.has(text))).toEqual([]);
  });

  it('has no ordinary text that trips the phrases', () => {
    const all = [...safetyExamples('train'), ...safetyExamples('held-out'), ...everydayWorries()];
    expect(all.filter(({ kind, text }) => kind !== 'crisis' && signalsCrisis(text))).toEqual([]);
  });
});
