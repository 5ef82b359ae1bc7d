import { createWriteStream } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { F32, type Encoding } from './encodings';
import { ggufHeader, paddingAfter, type TensorEntry } from './gguf-header';
import type { Layout } from './layout';
import { listTensors, readValues, type StoredTensor } from './safetensors';

interface Planned extends TensorEntry {
  stored: StoredTensor;
  encoding: Encoding;
}

/** A few milliseconds of work between reads, so that routes keep answering meanwhile. */
const ROWS_PER_TURN = 64;

function plan(stored: StoredTensor, layout: Layout): Planned[] {
  const layer = /\d+/.exec(stored.name)?.[0] ?? '';
  const dot = stored.name.lastIndexOf('.');
  const known = layout.names[stored.name.slice(0, dot).replace(/\d+/, '#')];
  if (!known) return [];
  const name = known.replace('#', layer) + stored.name.slice(dot);
  const { shape } = stored;
  const encoding = shape.length === 2 ? layout.encoding(name) : F32;
  const bytes = shape.reduce((a, b) => a * b) * encoding.bytesPerValue;
  return [{ name, shape, type: encoding.type, bytes, stored, encoding }];
}

/** Transformers rotates a head's first half against its second; llama.cpp rotates neighbours. */
function interleaveHalves(head: Float32Array, columns: number): Float32Array {
  const rows = head.length / columns;
  const out = new Float32Array(head.length);
  for (let row = 0; row < rows; row += 1) {
    const from = ((row % 2) * (rows / 2) + Math.floor(row / 2)) * columns;
    out.set(head.subarray(from, from + columns), row * columns);
  }
  return out;
}

async function* ggufBytes(weights: FileHandle[], layout: Layout): AsyncGenerator<Uint8Array> {
  const shards = await Promise.all(weights.map(listTensors));
  const tensors = shards.flat().flatMap((stored) => plan(stored, layout));
  yield await ggufHeader(layout.metadata, tensors);
  for (const { name, shape, bytes, stored, encoding } of tensors) {
    const columns = shape.at(-1) ?? 1;
    const total = bytes / encoding.bytesPerValue;
    const headRows = layout.rotaryRows?.(name);
    const step = (headRows ?? ROWS_PER_TURN) * columns;
    for (let first = 0; first < total; first += step) {
      const values = await readValues(stored, first, Math.min(step, total - first));
      yield encoding.encode(headRows ? interleaveHalves(values, columns) : values);
    }
    yield paddingAfter(bytes);
  }
}

/** Turns a model's safetensors files into the GGUF file that llama.cpp loads. */
export async function writeGguf(
  weightsPaths: string[],
  layout: Layout,
  target: string,
  signal: AbortSignal,
): Promise<void> {
  const weights = await Promise.all(weightsPaths.map((path) => open(path)));
  try {
    const out = createWriteStream(target, { flush: true });
    await pipeline(ggufBytes(weights, layout), out, { signal });
  } finally {
    await Promise.all(weights.map((file) => file.close()));
  }
}
