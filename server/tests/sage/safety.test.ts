import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { describe, expect, it } from 'vitest';
import type { Embedder } from '../../src/sage/embedder';
import { crisisLikely } from '../../src/sage/safety/classifier';
import { riskOf, type Network } from '../../src/sage/safety/network';
import { piecesOf } from '../../src/sage/safety/pieces';
import weights from '../../src/sage/safety/weights.json';
import { everydayWorries, safetyExamples } from '../../tools/safety/examples';
import { fitNetwork } from '../../tools/safety/fit-network';

const FILLER = 'The week at the office was long and dull. '.repeat(12);

/** Gives a text a risk of `risk` when it is mostly the given sentence, and of -5 otherwise. */
function judge(sentence: string, risk: number): (text: string) => Promise<boolean> {
  const embedder: Embedder = {
    embed: async (text) =>
      text.includes(sentence) && text.length < 3 * sentence.length
        ? Float32Array.of(1, 0)
        : Float32Array.of(0, 1),
  };
  const network: Network = {
    offset: [0, 0],
    units: [{ weights: [1, 0], bias: 0, output: risk + 5 }],
    bias: -5,
  };
  return (text) => crisisLikely(text, embedder, network);
}

describe('the crisis classifier', () => {
  it('reads a text the same in any case, width or spacing', async () => {
    expect(await judge('gone by friday', 1)('ＧＯＮＥ  by Fri\u200bday.')).toBe(true);
  });

  it('asks more of a sentence in a long text than of the same words alone', async () => {
    const likely = judge('i have chosen the day now', 0.5);
    expect(await likely('I have chosen the day now')).toBe(true);
    expect(await likely(`${FILLER}I have chosen the day now.`)).toBe(false);
  });

  it('finds one sentence in a long ordinary text', async () => {
    const likely = judge('i will be gone by friday', 4);
    expect(await likely(FILLER)).toBe(false);
    expect(await likely(`${FILLER}I will be gone by Friday. ${FILLER}`)).toBe(true);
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
    const sizes = [weights.offset, ...weights.units.map((unit) => unit.weights)];
    expect(new Set(sizes.map(({ length }) => length))).toEqual(new Set([384]));
  });
});

describe('safety training', () => {
  it('learns a rule that no straight line separates', () => {
    const corners = [1, -1].flatMap((x) =>
      [1, -1].map((y) => ({ embedding: Float32Array.of(x, x, x, y, y, y), crisis: x === y })),
    );
    const network = fitNetwork(Array.from({ length: 20 }, () => corners).flat());
    for (const { embedding, crisis } of corners)
      expect(riskOf(network, embedding) > 0).toBe(crisis);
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
