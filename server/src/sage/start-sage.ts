import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { createSage, screen } from './create-sage';
import { loadEmbedder, type LoadedEmbedder } from './embedder';
import { isCached } from './models/cache';
import { EMBEDDING_MODEL } from './models/embedding-model';
import type { Errand } from './models/download';
import { reasonOf } from './reason';
import { preparePassages } from './relevance/passage-vectors';
import type { Sage, SageOptions, SageStatus } from './sage';
import { prepareWriter } from './writers/prepare-writer';

const WITHOUT_EMBEDDER =
  'Passages are chosen by cue words, and a crisis is recognised by its phrases alone.';

function writerKind({ writer, embedding, demo }: SageOptions): SageStatus['writer'] {
  if (embedding && (embedding !== 'none' || !demo)) {
    throw new Error('EMBEDDING_MODEL can only be none, and only in demo mode');
  }
  if (writer === 'stand-in' && !demo) throw new Error('SAGE=stand-in is for demo mode only');
  if (writer === 'local' || writer === 'stand-in') return writer;
  if (/^https?:\/\//i.test(writer) && URL.canParse(writer)) return 'remote';
  throw new Error('SAGE must be local, stand-in or an http(s) address');
}

async function prepareEmbedder(
  options: SageOptions,
  { say, signal }: Errand,
): Promise<LoadedEmbedder | null> {
  try {
    if (options.embedding === 'none') throw new Error('EMBEDDING_MODEL is none');
    return await loadEmbedder(say, signal);
  } catch (error) {
    const problem = `There is no embedding model (${reasonOf(error)})`;
    if (!options.demo) throw new Error(problem, { cause: error });
    say(`${problem}. ${WITHOUT_EMBEDDER}`);
    return null;
  }
}

/**
 * In demo mode it returns at once, and models arrive in the background. Otherwise it waits for
 * them, and rejects if one cannot be had.
 */
export async function startSage(options: SageOptions): Promise<Sage> {
  const kind = writerKind(options);
  const stopping = new AbortController();
  const { signal } = stopping;
  const say = (line: string): void => (signal.aborted ? undefined : options.say(line));

  const wanted = options.embedding !== 'none';
  const downloading = wanted && !isCached(EMBEDDING_MODEL);
  const loading = prepareEmbedder(options, { say, signal });
  // Loading a cached model takes a moment, which screening waits for. A download it does not.
  let arrived = downloading ? null : loading;
  const embedder = (): typeof arrived => arrived;
  const embedderSettled = loading.then(() => void (arrived = loading));
  // No request waits for these: until they are here, a passage is chosen by its theme alone.
  const vectors = loading
    .then((loaded) => loaded && preparePassages(loaded, signal))
    .catch((error: unknown) => say(`Passage vectors are not ready: ${reasonOf(error)}.`));
  const answersMeanwhile = options.demo && kind !== 'local' && downloading;
  if (answersMeanwhile) say(`The embedding model is on its way. Until then: ${WITHOUT_EMBEDDER}`);

  let sage: Sage | undefined;
  const prepared = (async (): Promise<void> => {
    if (!answersMeanwhile) await embedderSettled;
    const parts = await prepareWriter(options, { say, signal });
    sage = createSage({ ...parts, embedder, say });
  })();
  const nothingToLoad = kind !== 'local' && (answersMeanwhile || !wanted);
  if (!options.demo || nothingToLoad) await prepared;

  return {
    status: () =>
      sage?.status() ?? { writer: kind, ready: false, timeLimitMs: ANSWER_TIME_LIMIT_MS },
    needsSupport: (text) => screen(text, embedder),
    counsel: async (worry) => sage?.counsel(worry) ?? { kind: 'failed', detail: 'preparing' },
    async close() {
      stopping.abort();
      await prepared;
      await sage?.close();
      await vectors;
      await (await loading)?.close();
    },
  };
}
