import type { FileHandle } from 'node:fs/promises';

export interface StoredTensor {
  file: FileHandle;
  name: string;
  dtype: string;
  shape: number[];
  /** Where its first value is in the file. */
  position: number;
}

type Index = Record<string, { dtype: string; shape: number[]; data_offsets?: [number, number] }>;

const LENGTH_BYTES = 8;

async function readBytes(file: FileHandle, position: number, size: number): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(size);
  const { bytesRead } = await file.read(bytes, 0, size, position);
  if (bytesRead < size) throw new Error('the weights file ends too soon');
  return bytes.buffer;
}

export async function listTensors(file: FileHandle): Promise<StoredTensor[]> {
  const size = Number(new DataView(await readBytes(file, 0, LENGTH_BYTES)).getBigUint64(0, true));
  const json = new TextDecoder().decode(await readBytes(file, LENGTH_BYTES, size));
  return Object.entries(JSON.parse(json) as Index).flatMap(([name, entry]) => {
    const { dtype, shape, data_offsets: offsets } = entry;
    return offsets
      ? [{ file, name, dtype, shape, position: LENGTH_BYTES + size + offsets[0] }]
      : [];
  });
}

export async function readValues(
  tensor: StoredTensor,
  first: number,
  count: number,
): Promise<Float32Array> {
  if (tensor.dtype === 'F32') {
    return new Float32Array(await readBytes(tensor.file, tensor.position + first * 4, count * 4));
  }
  if (tensor.dtype !== 'BF16') throw new Error(`${tensor.dtype} weights cannot be converted`);
  // A bfloat16 is the upper half of a float32.
  const halves = new Uint16Array(
    await readBytes(tensor.file, tensor.position + first * 2, count * 2),
  );
  const bits = new Uint32Array(halves);
  for (let index = 0; index < count; index += 1) bits[index] = (bits[index] ?? 0) << 16;
  return new Float32Array(bits.buffer);
}
