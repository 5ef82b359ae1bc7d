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
  added_tokens: { id: number; content: string }[];
  model: { vocab: Record<string, number>; merges: [string, string][] };
}

/**
 * ChatML with an empty thought before each reply. The published template thinks aloud by default,
 * and opens with today's date, which would spoil every cached prefix at midnight.
 */
const CHAT_TEMPLATE = String.raw`{%- for turn in messages -%}
{{- '<|im_start|>' + turn.role + '\n' -}}
{%- if turn.role == 'assistant' -%}{{- '<think>\n\n</think>\n' -}}{%- endif -%}
{{- turn.content + '<|im_end|>\n' -}}
{%- endfor -%}
{%- if add_generation_prompt -%}{{- '<|im_start|>assistant\n<think>\n\n</think>\n' -}}{%- endif -%}`;

/** SmolLM3: Llama's tensors and byte-level BPE tokenizer, with tied embeddings. */
export async function smollmLayout(folder: string): Promise<Layout> {
  const { BOOL, FLOAT32, INT32, STRING, UINT32 } = GGUFValueType;
  const config = await readJson<Config>(folder, 'config.json');
  const { added_tokens: added, model } = await readJson<Tokenizer>(folder, 'tokenizer.json');
  const headRows = config.hidden_size / config.num_attention_heads;

  const tokens = Object.entries(model.vocab)
    .sort(([, a], [, b]) => a - b)
    .map(([token]) => token);
  const types: number[] = tokens.map(() => TOKEN_TYPE.normal);
  for (const { id, content } of added) [tokens[id], types[id]] = [content, TOKEN_TYPE.control];

  return {
    metadata: {
      ...transformerMetadata('smollm3', config),
      'smollm3.attention.head_count_kv': [UINT32, config.num_key_value_heads],
      'smollm3.attention.layer_norm_rms_epsilon': [FLOAT32, config.rms_norm_eps],
      'smollm3.rope.freq_base': [FLOAT32, config.rope_theta],
      'smollm3.rope.dimension_count': [UINT32, headRows],
      'tokenizer.ggml.model': [STRING, 'gpt2'],
      'tokenizer.ggml.pre': [STRING, 'llama-bpe'],
      'tokenizer.ggml.tokens': [STRING, tokens],
      'tokenizer.ggml.token_type': [INT32, types],
      'tokenizer.ggml.merges': [STRING, model.merges.map((pair) => pair.join(' '))],
      'tokenizer.ggml.bos_token_id': [UINT32, config.bos_token_id],
      'tokenizer.ggml.eos_token_id': [UINT32, config.eos_token_id],
      'tokenizer.ggml.add_bos_token': [BOOL, false],
      'tokenizer.chat_template': [STRING, CHAT_TEMPLATE],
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
    // Four bits cost the most in the output layer, and in the keys and values that heads share.
    encoding: (name) => (/token_embd|attn_[kv]\./.test(name) ? Q8_0 : Q4_0),
    rotaryRows: (name) => (/attn_[qk]\./.test(name) ? headRows : undefined),
  };
}
