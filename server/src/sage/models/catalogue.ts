import type { Layout } from './convert/layout';
import { smollmLayout } from './convert/smollm-layout';

export interface HubModel {
  repository: string;
  revision: string;
  /** Each file's SHA-256, by its name. */
  files: Record<string, string>;
  /** For a model published as safetensors. Without it, the one file is already GGUF. */
  layout?: (folder: string) => Promise<Layout>;
}

const LARGE: HubModel = {
  repository: 'unsloth/Qwen3.5-4B-GGUF',
  revision: 'e87f176479d0855a907a41277aca2f8ee7a09523',
  files: {
    'Qwen3.5-4B-Q4_K_M.gguf': '00fe7986ff5f6b463e62455821146049db6f9313603938a70800d1fb69ef11a4',
  },
};

const SMALL: HubModel = {
  repository: 'Qwen/Qwen3-1.7B-GGUF',
  revision: '90862c4b9d2787eaed51d12237eafdfe7c5f6077',
  files: {
    'Qwen3-1.7B-Q8_0.gguf': '061b54daade076b5d3362dac252678d17da8c68f07560be70818cace6590cb1a',
  },
};

/** For demo mode, where the hub refuses the others. */
export const LAST_RESORT: HubModel = {
  repository: 'HuggingFaceTB/SmolLM3-3B',
  revision: 'fcdab600285a1a9288ed2b08a38e2499bb9cca79',
  files: {
    'config.json': 'c72b1031274ff4626e434d0019e88e95a767460135db9ee492eb80652b786af1',
    'tokenizer.json': '7b6a500b662a34eb3f0374db856ba4ad7de4c81040571d78dc0d357238930005',
    'model-00001-of-00002.safetensors':
      'e5eed4113a925264c33e3cdf76cd9f547c06a207ef2270914a7274a2bf685ffd',
    'model-00002-of-00002.safetensors':
      '6c3ad90646457295723e4da5ee8afac47006e20407b122df5174693dd8d68a43',
  },
  layout: smollmLayout,
};

export const WRITING_MODELS = [LARGE, SMALL, LAST_RESORT];

const GIB = 2 ** 30;

/** The best model that this hardware should run inside the time limit. */
export function modelFor(hardware: { cores: number; memory: number; gpuMemory: number }): HubModel {
  const { cores, memory, gpuMemory } = hardware;
  return gpuMemory >= 5 * GIB || (cores >= 12 && memory >= 12 * GIB) ? LARGE : SMALL;
}
