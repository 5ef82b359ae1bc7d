import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GGUFValueType } from '@huggingface/gguf';
import type { Encoding } from './encodings';
import type { Metadata } from './gguf-header';

/** How one architecture's published files map onto what llama.cpp loads. */
export interface Layout {
  metadata: Metadata;
  /** Published tensor names to llama.cpp's, with `#` for a layer. Others are left out. */
  names: Record<string, string>;
  /** How a matrix is stored, by its llama.cpp name. */
  encoding(name: string): Encoding;
  /** For a matrix whose rows llama.cpp orders differently: the rows of one attention head. */
  rotaryRows?(name: string): number | undefined;
}

export interface TransformerConfig {
  hidden_size: number;
  intermediate_size: number;
  max_position_embeddings: number;
  num_attention_heads: number;
  num_hidden_layers: number;
  vocab_size: number;
}

export const TOKEN_TYPE = { normal: 1, unknown: 2, control: 3, unused: 5 } as const;

/** The catalogue pins each of these files by checksum, so its shape is known. */
export async function readJson<T>(folder: string, name: string): Promise<T> {
  return JSON.parse(await readFile(join(folder, name), 'utf8')) as T;
}

export function transformerMetadata(architecture: string, config: TransformerConfig): Metadata {
  const { STRING, UINT32 } = GGUFValueType;
  return {
    'general.architecture': [STRING, architecture],
    'general.quantization_version': [UINT32, 2],
    [`${architecture}.block_count`]: [UINT32, config.num_hidden_layers],
    [`${architecture}.context_length`]: [UINT32, config.max_position_embeddings],
    [`${architecture}.embedding_length`]: [UINT32, config.hidden_size],
    [`${architecture}.feed_forward_length`]: [UINT32, config.intermediate_size],
    [`${architecture}.attention.head_count`]: [UINT32, config.num_attention_heads],
  };
}
