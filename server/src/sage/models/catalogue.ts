import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import type { Layout } from './convert/layout';
import { smollmLayout } from './convert/smollm-layout';

export interface HubModel {
  repository: string;
  revision: string;
  /** Each file's SHA-256, by its name. */
  files: Record<string, string>;
  /** For a model published as `model.safetensors`. Without it, the one file is already GGUF. */
  layout?: (folder: string) => Promise<Layout>;
}

export interface Abilities {
  languages: readonly Language[];
  /** False for a model whose crisis flag would send ordinary worries to support. */
  judgesCrisis: boolean;
}

export type WritingModel = HubModel & Abilities;

/** What is expected of a multilingual model, and of any that the operator names. */
export const FULL_ABILITIES: Abilities = { languages: LANGUAGES, judgesCrisis: true };

const LARGE: WritingModel = {
  repository: 'unsloth/Qwen3.5-4B-GGUF',
  revision: 'e87f176479d0855a907a41277aca2f8ee7a09523',
  files: {
    'Qwen3.5-4B-Q4_K_M.gguf': '00fe7986ff5f6b463e62455821146049db6f9313603938a70800d1fb69ef11a4',
  },
  ...FULL_ABILITIES,
};

const SMALL: WritingModel = {
  repository: 'Qwen/Qwen3-1.7B-GGUF',
  revision: '90862c4b9d2787eaed51d12237eafdfe7c5f6077',
  files: {
    'Qwen3-1.7B-Q8_0.gguf': '061b54daade076b5d3362dac252678d17da8c68f07560be70818cace6590cb1a',
  },
  ...FULL_ABILITIES,
};

/** For demo mode, where the hub refuses the others. */
export const LAST_RESORT: WritingModel = {
  repository: 'HuggingFaceTB/SmolLM2-1.7B-Instruct',
  revision: '31b70e2e869a7173562077fd711b654946d38674',
  files: {
    'config.json': '994f50b16abb4ae00880baefe03c10260b5bd608d2bf586f7056ca05a534feea',
    'tokenizer.json': '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
    'tokenizer_config.json': '4ec77d44f62efeb38d7e044a1db318f6a939438425312dfa333b8382dbad98df',
    'model.safetensors': 'f55217be716b6a997b97b9d8d7eb6fad02e00858f5010ec24f64603c3a98a0e8',
  },
  layout: smollmLayout,
  languages: ['en'],
  judgesCrisis: false,
};

export const WRITING_MODELS = [LARGE, SMALL, LAST_RESORT];

const GIB = 2 ** 30;

/** The best model that this hardware should run inside the time limit. */
export function modelFor(hardware: {
  cores: number;
  memory: number;
  gpuMemory: number;
}): WritingModel {
  const { cores, memory, gpuMemory } = hardware;
  return gpuMemory >= 5 * GIB || (cores >= 12 && memory >= 12 * GIB) ? LARGE : SMALL;
}
