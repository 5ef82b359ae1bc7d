import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import { e5Layout } from './convert/e5-layout';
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

export interface WritingModel extends HubModel {
  languages: readonly Language[];
}

export const EMBEDDING_MODEL: HubModel = {
  repository: 'intfloat/multilingual-e5-small',
  revision: '614241f622f53c4eeff9890bdc4f31cfecc418b3',
  files: {
    'config.json': '69137736cab8b8903a07fe8afaafdda25aac55415a12a55d1bffa9f581abf959',
    'tokenizer.json': '0b44a9d7b51c3c62626640cda0e2c2f70fdacdc25bbbd68038369d14ebdf4c39',
    'model.safetensors': '1a55775f53449dac10a2bcbc312469fac40b96d53198c407081a831f81c98477',
  },
  layout: e5Layout,
};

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
  languages: LANGUAGES,
};
