import { GGUFValueType } from '@huggingface/gguf';
import { F32, Q8_0, type Encoding } from './encodings';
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
  normalizer: { precompiled_charsmap: string };
  model: { unk_id: number; vocab: [string, number][] };
}

const MEAN_POOLING = 1;
/** XLM-R numbers a text's positions from two, and llama.cpp from zero. */
const FIRST_POSITION = 2;

/** Moves the rows of the position table up as they stream past, and ends it with empty ones. */
function fromPositionZero(config: Config): Encoding {
  const unused = FIRST_POSITION * config.hidden_size;
  let seen = 0;
  return {
    ...F32,
    encode(values) {
      const kept = values.subarray(Math.max(0, unused - seen));
      seen += values.length;
      const last = seen === config.max_position_embeddings * config.hidden_size;
      return F32.encode(last ? Float32Array.from([...kept, ...new Float32Array(unused)]) : kept);
    },
  };
}

/** XLM-RoBERTa: a BERT encoder with a unigram tokenizer. */
export async function xlmRobertaLayout(folder: string): Promise<Layout> {
  const { BOOL, FLOAT32, INT32, STRING, UINT8, UINT32 } = GGUFValueType;
  const config = await readJson<Config>(folder, 'config.json');
  const {
    added_tokens: added,
    normalizer,
    model,
  } = await readJson<Tokenizer>(folder, 'tokenizer.json');
  const charsmap = Buffer.from(normalizer.precompiled_charsmap, 'base64');

  const types: number[] = model.vocab.map(() => TOKEN_TYPE.normal);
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
      'tokenizer.ggml.tokens': [STRING, model.vocab.map(([token]) => token)],
      'tokenizer.ggml.scores': [FLOAT32, model.vocab.map(([, score]) => score)],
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
    encoding(name) {
      if (name.startsWith('position_embd')) return fromPositionZero(config);
      return name.startsWith('token_types') ? F32 : Q8_0;
    },
  };
}
