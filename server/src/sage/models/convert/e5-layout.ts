import { GGUFValueType } from '@huggingface/gguf';
import { F32, Q8_0 } from './encodings';
import {
  readJson,
  TOKEN_TYPE,
  transformerMetadata,
  type Layout,
  type TransformerConfig,
} from './layout';

interface Config extends TransformerConfig {
  layer_norm_eps: number;
  type_vocab_size: number;
}

interface Tokenizer {
  added_tokens: { id: number }[];
  normalizer: { normalizers: [{ precompiled_charsmap: string }] };
  model: { unk_id: number; vocab: [string, number][] };
}

const MEAN_POOLING = 1;

/** Multilingual E5: a BERT encoder with XLM-R's unigram tokenizer. */
export async function e5Layout(folder: string): Promise<Layout> {
  const { BOOL, FLOAT32, INT32, STRING, UINT8, UINT32 } = GGUFValueType;
  const config = await readJson<Config>(folder, 'config.json');
  const {
    added_tokens: added,
    normalizer,
    model,
  } = await readJson<Tokenizer>(folder, 'tokenizer.json');
  const charsmap = Buffer.from(normalizer.normalizers[0].precompiled_charsmap, 'base64');

  // The embedding matrix has a few more rows than the tokenizer has tokens.
  const ids = Array.from({ length: config.vocab_size }, (_, id) => id);
  const types: number[] = ids.map((id) =>
    model.vocab[id] ? TOKEN_TYPE.normal : TOKEN_TYPE.unused,
  );
  for (const { id } of added) types[id] = TOKEN_TYPE.control;
  types[model.unk_id] = TOKEN_TYPE.unknown;

  return {
    metadata: {
      ...transformerMetadata('bert', config),
      'bert.attention.layer_norm_epsilon': [FLOAT32, config.layer_norm_eps],
      'bert.attention.causal': [BOOL, false],
      'bert.pooling_type': [UINT32, MEAN_POOLING],
      'tokenizer.ggml.model': [STRING, 't5'],
      'tokenizer.ggml.pre': [STRING, 'default'],
      'tokenizer.ggml.tokens': [STRING, ids.map((id) => model.vocab[id]?.[0] ?? `[PAD${id}]`)],
      'tokenizer.ggml.scores': [FLOAT32, ids.map((id) => model.vocab[id]?.[1] ?? -10_000)],
      'tokenizer.ggml.token_type': [INT32, types],
      'tokenizer.ggml.token_type_count': [UINT32, config.type_vocab_size],
      'tokenizer.ggml.precompiled_charsmap': [UINT8, [...charsmap]],
      'tokenizer.ggml.add_space_prefix': [BOOL, true],
      'tokenizer.ggml.remove_extra_whitespaces': [BOOL, true],
      'tokenizer.ggml.bos_token_id': [UINT32, 0],
      'tokenizer.ggml.padding_token_id': [UINT32, 1],
      'tokenizer.ggml.eos_token_id': [UINT32, 2],
      'tokenizer.ggml.unknown_token_id': [UINT32, model.unk_id],
    },
    names: {
      'embeddings.word_embeddings': 'token_embd',
      'embeddings.position_embeddings': 'position_embd',
      'embeddings.token_type_embeddings': 'token_types',
      'embeddings.LayerNorm': 'token_embd_norm',
      'encoder.layer.#.attention.self.query': 'blk.#.attn_q',
      'encoder.layer.#.attention.self.key': 'blk.#.attn_k',
      'encoder.layer.#.attention.self.value': 'blk.#.attn_v',
      'encoder.layer.#.attention.output.dense': 'blk.#.attn_output',
      'encoder.layer.#.attention.output.LayerNorm': 'blk.#.attn_output_norm',
      'encoder.layer.#.intermediate.dense': 'blk.#.ffn_up',
      'encoder.layer.#.output.dense': 'blk.#.ffn_down',
      'encoder.layer.#.output.LayerNorm': 'blk.#.layer_output_norm',
    },
    encoding: (name) => (/^(position_embd|token_types)/.test(name) ? F32 : Q8_0),
  };
}
