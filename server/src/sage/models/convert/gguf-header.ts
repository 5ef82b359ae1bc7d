import { setImmediate as yieldTurn } from 'node:timers/promises';
import { GGUFValueType, type GGMLQuantizationType } from '@huggingface/gguf';

type Scalar = string | number | boolean;
type ScalarType =
  | GGUFValueType.UINT8
  | GGUFValueType.UINT32
  | GGUFValueType.INT32
  | GGUFValueType.FLOAT32
  | GGUFValueType.BOOL
  | GGUFValueType.STRING;

/** Each value with its type, which for an array is the type of its items. */
export type Metadata = Record<string, [ScalarType, Scalar | Scalar[]]>;

export interface TensorEntry {
  name: string;
  /** Rows before columns, as in safetensors. */
  shape: number[];
  type: GGMLQuantizationType;
  bytes: number;
}

const VERSION = 3;
const ALIGNMENT = 32;
const ITEMS_PER_TURN = 10_000;

export function paddingAfter(bytes: number): Buffer {
  return Buffer.alloc((ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT);
}

function integer(value: number, bytes: 1 | 4 | 8): Buffer {
  const out = Buffer.allocUnsafe(8);
  out.writeBigInt64LE(BigInt(value));
  return out.subarray(0, bytes);
}

function scalar(type: ScalarType, value: Scalar): Buffer {
  if (typeof value === 'string') {
    return Buffer.concat([integer(Buffer.byteLength(value), 8), Buffer.from(value)]);
  }
  if (type === GGUFValueType.FLOAT32) return Buffer.from(Float32Array.of(Number(value)).buffer);
  const isByte = type === GGUFValueType.UINT8 || type === GGUFValueType.BOOL;
  return integer(Number(value), isByte ? 1 : 4);
}

/**
 * All of a GGUF file that comes before its tensors' values. The library's own serialiser would
 * hold the event loop for seconds over a vocabulary of 250,000 tokens; this one takes turns.
 */
export async function ggufHeader(metadata: Metadata, tensors: TensorEntry[]): Promise<Buffer> {
  const entries = Object.entries(metadata);
  const parts = [Buffer.from('GGUF'), integer(VERSION, 4)];
  parts.push(integer(tensors.length, 8), integer(entries.length, 8));

  for (const [key, [type, value]] of entries) {
    parts.push(scalar(GGUFValueType.STRING, key));
    if (!Array.isArray(value)) {
      parts.push(integer(type, 4), scalar(type, value));
      continue;
    }
    parts.push(integer(GGUFValueType.ARRAY, 4), integer(type, 4), integer(value.length, 8));
    for (let start = 0; start < value.length; start += ITEMS_PER_TURN) {
      const items = value.slice(start, start + ITEMS_PER_TURN);
      parts.push(Buffer.concat(items.map((item) => scalar(type, item))));
      await yieldTurn();
    }
  }

  let offset = 0;
  for (const { name, shape, type, bytes } of tensors) {
    parts.push(scalar(GGUFValueType.STRING, name), integer(shape.length, 4));
    parts.push(...shape.toReversed().map((size) => integer(size, 8)));
    parts.push(integer(type, 4), integer(offset, 8));
    offset += bytes + paddingAfter(bytes).length;
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header, paddingAfter(header.length)]);
}
