import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gguf, GGUFValueType } from '@huggingface/gguf';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { F32, Q4_0, Q8_0 } from '../../src/sage/models/convert/encodings';
import { writeGguf } from '../../src/sage/models/convert/write-gguf';

function float16(bits: number): number {
  const exponent = (bits >> 10) & 31;
  const fraction = (bits & 1023) / 1024;
  return (
    (bits >> 15 ? -1 : 1) * (exponent ? 2 ** (exponent - 15) * (1 + fraction) : 2 ** -14 * fraction)
  );
}

it.each([
  ['Q8_0', Q8_0, 1 / 200, (block: Buffer, at: number) => block.readInt8(2 + at)],
  [
    'Q4_0',
    Q4_0,
    1 / 7.9,
    (block: Buffer, at: number) => ((block.readUInt8(2 + (at % 16)) >> (at < 16 ? 0 : 4)) & 15) - 8,
  ],
])('%s keeps each value within a step', (_, encoding, step, integerAt) => {
  const blocks = fc.float32Array({ minLength: 32, maxLength: 32, min: -4, max: 4, noNaN: true });
  const property = fc.property(blocks, (values) => {
    const block = Buffer.from(encoding.encode(values));
    const tolerance = Math.max(...values.map(Math.abs)) * step + 1e-5;
    values.forEach((value, at) => {
      const restored = integerAt(block, at) * float16(block.readUInt16LE(0));
      expect(Math.abs(restored - value)).toBeLessThanOrEqual(tolerance);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('joins shards into a file that a GGUF reader accepts, with names mapped and rotary rows interleaved', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'convert-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  async function shard(name: string, tensors: object, values: ArrayBufferView): Promise<string> {
    const index = Buffer.from(JSON.stringify({ __metadata__: { format: 'pt' }, ...tensors }));
    await writeFile(join(folder, name), [BigUint64Array.of(BigInt(index.length)), index, values]);
    return join(folder, name);
  }
  const one = { dtype: 'F32', shape: [1], data_offsets: [0, 4] };
  const matrix = { dtype: 'BF16', shape: [4, 2], data_offsets: [0, 16] };
  const bfloats = new Uint32Array(Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8).buffer).map(
    (bits) => bits >> 16,
  );
  const sources = [
    await shard('first', { 'norm.weight': one, 'unused.weight': one }, Float32Array.of(9)),
    await shard('second', { 'layers.7.q.weight': matrix }, new Uint16Array(bfloats)),
  ];
  const target = join(folder, 'out');

  await writeGguf(
    sources,
    {
      metadata: {
        words: [GGUFValueType.STRING, ['물', 'water']],
        half: [GGUFValueType.FLOAT32, 0.5],
      },
      names: { norm: 'output_norm', 'layers.#.q': 'blk.#.attn_q' },
      encoding: () => F32,
      rotaryRows: (name) => (name.includes('attn_q') ? 4 : undefined),
    },
    target,
    new AbortController().signal,
  );

  const { metadata, tensorInfos, tensorDataOffset } = await gguf(target, { allowLocalFile: true });
  expect(metadata).toMatchObject({ words: ['물', 'water'], half: 0.5 });
  expect(tensorInfos).toMatchObject([
    { name: 'output_norm.weight', shape: [1n], offset: 0n },
    { name: 'blk.7.attn_q.weight', shape: [2n, 4n], offset: 32n },
  ]);
  const values = new Float32Array(
    Uint8Array.from(await readFile(target)).buffer,
    Number(tensorDataOffset),
  );
  expect([values[0], ...values.slice(8)]).toEqual([9, 1, 2, 5, 6, 3, 4, 7, 8]);
});
