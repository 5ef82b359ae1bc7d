import { obtainModel } from './models/cache';
import { EMBEDDING_MODEL } from './models/embedding-model';
import { llamaRuntime } from './models/runtime';
import { unitSum } from './vectors';

export interface Embedder {
  /** The meaning of a text of any length, as a vector of unit length. */
  embed(text: string): Promise<Float32Array>;
}

export interface LoadedEmbedder extends Embedder {
  close(): Promise<void>;
}

const CONTEXT_TOKENS = 256;
/** The longest text that the model was trained on, less its start and end tokens. */
const WINDOW_TOKENS = 126;

/** Equal parts, so that a text's last words count as much as its first. */
function windowsOf<T>(tokens: T[]): T[][] {
  const count = Math.max(1, Math.ceil(tokens.length / WINDOW_TOKENS));
  const size = Math.ceil(tokens.length / count);
  return Array.from({ length: count }, (_, index) =>
    tokens.slice(index * size, (index + 1) * size),
  );
}

/** The embedding model on a thread of its own, downloaded on first use. */
export async function loadEmbedder(
  say: (line: string) => void,
  signal = new AbortController().signal,
): Promise<LoadedEmbedder> {
  const modelPath = await obtainModel(EMBEDDING_MODEL, { say, signal });
  const model = await (await llamaRuntime()).loadModel({ modelPath, gpuLayers: 0 });
  const context = await model.createEmbeddingContext({
    contextSize: CONTEXT_TOKENS,
    batchSize: CONTEXT_TOKENS,
    threads: 1,
  });
  // The runtime adds the end token for this tokenizer, but not the start token.
  const start = model.tokenize('<s>', true);

  return {
    async embed(text) {
      const parts = await Promise.all(
        windowsOf(model.tokenize(text)).map((part) => context.getEmbeddingFor([...start, ...part])),
      );
      return unitSum(parts.map(({ vector }) => vector));
    },
    close: () => model.dispose(),
  };
}
