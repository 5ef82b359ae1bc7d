import { GGUFValueType } from '@huggingface/gguf';
import { Q4_0, Q8_0 } from './encodings';
import {
  readJson,
  TOKEN_TYPE,
  transformerMetadata,
  type Layout,
  type TransformerConfig,
} from './layout';

interface Config extends TransformerConfig {
  num_key_value_heads: number;
  rms_norm_eps: number;
  rope_theta: number;
  bos_token_id: number;
  eos_token_id: number;
}

interface Tokenizer {
  added_tokens: { id: number }[];
  model: { vocab: Record<string, number>; merges: string[] };
}

/** SmolLM2: the Llama architecture with tied embeddings and a byte-level BPE tokenizer. */
export async function smollmLayout(folder: string): Promise<Layout> {
  const { BOOL, FLOAT32, INT32, STRING, UINT32 } = GGUFValueType;
  const config = await readJson<Config>(folder, 'config.json');
  const { added_tokens: added, model } = await readJson<Tokenizer>(folder, 'tokenizer.json');
  const chat = await readJson<{ chat_template: string }>(folder, 'tokenizer_config.json');
  const headRows = config.hidden_size / config.num_attention_heads;

  const tokens = Object.entries(model.vocab)
    .sort(([, a], [, b]) => a - b)
    .map(([token]) => token);
  const types: number[] = tokens.map(() => TOKEN_TYPE.normal);
  for (const { id } of added) types[id] = TOKEN_TYPE.control;

  return {
    metadata: {
      ...transformerMetadata('llama', config),
      'llama.attention.head_count_kv': [UINT32, config.num_key_value_heads],
      'llama.attention.layer_norm_rms_epsilon': [FLOAT32, config.rms_norm_eps],
      'llama.rope.freq_base': [FLOAT32, config.rope_theta],
      'llama.rope.dimension_count': [UINT32, headRows],
      'tokenizer.ggml.model': [STRING, 'gpt2'],
      'tokenizer.ggml.pre': [STRING, 'smollm'],
      'tokenizer.ggml.tokens': [STRING, tokens],
      'tokenizer.ggml.token_type': [INT32, types],
      'tokenizer.ggml.merges': [STRING, model.merges],
      'tokenizer.ggml.bos_token_id': [UINT32, config.bos_token_id],
      'tokenizer.ggml.eos_token_id': [UINT32, config.eos_token_id],
      'tokenizer.ggml.add_bos_token': [BOOL, false],
      'tokenizer.chat_template': [STRING, chat.chat_template],
    },
    names: {
      'model.embed_tokens': 'token_embd',
      'model.norm': 'output_norm',
      'model.layers.#.input_layernorm': 'blk.#.attn_norm',
      'model.layers.#.self_attn.q_proj': 'blk.#.attn_q',
      'model.layers.#.self_attn.k_proj': 'blk.#.attn_k',
      'model.layers.#.self_attn.v_proj': 'blk.#.attn_v',
      'model.layers.#.self_attn.o_proj': 'blk.#.attn_output',
      'model.layers.#.post_attention_layernorm': 'blk.#.ffn_norm',
      'model.layers.#.mlp.gate_proj': 'blk.#.ffn_gate',
      'model.layers.#.mlp.up_proj': 'blk.#.ffn_up',
      'model.layers.#.mlp.down_proj': 'blk.#.ffn_down',
    },
    // The token embeddings are also the output layer, where four bits cost the most.
    encoding: (name) => (name.startsWith('token_embd') ? Q8_0 : Q4_0),
    rotaryRows: (name) => (/attn_[qk]\./.test(name) ? headRows : undefined),
  };
}
