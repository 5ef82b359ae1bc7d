import { GGMLQuantizationType } from '@huggingface/gguf';

/** One of llama.cpp's ways to store a tensor's values. */
export interface Encoding {
  type: GGMLQuantizationType;
  bytesPerValue: number;
  encode(values: Float32Array): Uint8Array;
}

/** Quantised values come in blocks, each a float16 scale followed by small integers. */
const BLOCK = 32;
const SCALE_BYTES = 2;

function float16Bits(value: number): number {
  const size = Math.abs(value);
  const exponent = Math.max(Math.floor(Math.log2(size)), -14);
  // The implicit leading bit carries into the exponent field, which also suits subnormals.
  const bits = ((exponent + 14) << 10) + Math.round((size / 2 ** exponent) * 1024);
  return value < 0 ? bits | 0x8000 : bits;
}

/** The value of a block that is farthest from zero, with its sign. */
function extreme(values: Float32Array, start: number): number {
  let found = 0;
  for (let index = start; index < start + BLOCK; index += 1) {
    const value = values[index] ?? 0;
    if (Math.abs(value) > Math.abs(found)) found = value;
  }
  return found;
}

/** `pack` stores one block's integers at `at`, and returns the block's scale. */
function inBlocks(
  type: GGMLQuantizationType,
  bits: number,
  pack: (values: Float32Array, start: number, out: Buffer, at: number) => number,
): Encoding {
  const blockBytes = SCALE_BYTES + (BLOCK * bits) / 8;
  return {
    type,
    bytesPerValue: blockBytes / BLOCK,
    encode(values) {
      const out = Buffer.alloc((values.length / BLOCK) * blockBytes);
      for (let start = 0, at = 0; start < values.length; start += BLOCK, at += blockBytes) {
        out.writeUInt16LE(float16Bits(pack(values, start, out, at + SCALE_BYTES)), at);
      }
      return out;
    },
  };
}

export const F32: Encoding = {
  type: GGMLQuantizationType.F32,
  bytesPerValue: 4,
  encode: (values) => new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
};

export const Q8_0 = inBlocks(GGMLQuantizationType.Q8_0, 8, (values, start, out, at) => {
  const scale = Math.abs(extreme(values, start)) / 127;
  const inverse = scale && 1 / scale;
  for (let index = 0; index < BLOCK; index += 1) {
    out[at + index] = Math.floor((values[start + index] ?? 0) * inverse + 0.5);
  }
  return scale;
});

export const Q4_0 = inBlocks(GGMLQuantizationType.Q4_0, 4, (values, start, out, at) => {
  const scale = extreme(values, start) / -8;
  const inverse = scale && 1 / scale;
  for (let index = 0; index < BLOCK / 2; index += 1) {
    const low = Math.min(15, ((values[start + index] ?? 0) * inverse + 8.5) | 0);
    const high = Math.min(15, ((values[start + index + BLOCK / 2] ?? 0) * inverse + 8.5) | 0);
    out[at + index] = low | (high << 4);
  }
  return scale;
});
