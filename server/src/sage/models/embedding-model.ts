import type { HubModel } from './catalogue';
import { xlmRobertaLayout } from './convert/xlm-roberta-layout';

/** After changing it, run `train:relevance` and then `train:safety`: their weights belong to it. */
export const EMBEDDING_MODEL: HubModel = {
  repository: 'sentence-transformers/paraphrase-multilingual-mpnet-base-v2',
  revision: '4328cf26390c98c5e3c738b4460a05b95f4911f5',
  files: {
    'config.json': '8b94b5c10efd3c3ca667e5ccd501314eb670cefbf7a465f0a3fc0928a1a0ab87',
    'tokenizer.json': '2c3387be76557bd40970cec13153b3bbf80407865484b209e655e5e4729076b8',
    'model.safetensors': 'b5722100700c48b74c9c199c5f39ff9493c94d1497f719e791d4bc3861d7714a',
  },
  layout: xlmRobertaLayout,
};
