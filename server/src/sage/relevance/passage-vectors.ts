import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GUIDE_IDS, type GuideId } from '@daily-wisdom/core/guides';
import { loadPassages } from '@daily-wisdom/core/passages';
import type { Embedder } from '../embedder';
import { modelsFolder } from '../models/cache';
import { EMBEDDING_MODEL } from '../models/embedding-model';

const prepared = new WeakMap<Embedder, Map<string, number[]>>();

/** A passage's vector, once `preparePassages` has reached its guide. Never computed here. */
export function passageVector(embedder: Embedder, passageId: string): number[] | undefined {
  return prepared.get(embedder)?.get(passageId);
}

async function vectorsOf(
  guideId: GuideId,
  embedder: Embedder,
  folder: string,
  signal?: AbortSignal,
): Promise<[string, number[]][]> {
  const texts = (await loadPassages(guideId)).map(({ id, textByLocale }) => ({
    id,
    text: textByLocale.en,
  }));
  const hash = createHash('sha256').update(JSON.stringify([EMBEDDING_MODEL.revision, texts]));
  const path = join(folder, `${guideId}-${hash.digest('hex').slice(0, 16)}.json`);
  if (existsSync(path)) return JSON.parse(await readFile(path, 'utf8')) as [string, number[]][];

  const vectors: [string, number[]][] = [];
  // One at a time, so that a person's text waits for one passage at most.
  for (const { id, text } of texts) {
    signal?.throwIfAborted();
    vectors.push([id, Array.from(await embedder.embed(text), (value) => +value.toFixed(5))]);
  }
  // The file takes its name only once it is whole, since another server may be starting too.
  const unfinished = `${path}.${randomUUID()}`;
  await mkdir(folder, { recursive: true });
  await writeFile(unfinished, JSON.stringify(vectors), { flush: true });
  await rename(unfinished, path);
  return vectors;
}

/** Embeds every passage, or reads the vectors that an earlier start left for the same texts. */
export async function preparePassages(
  embedder: Embedder,
  signal?: AbortSignal,
  folder = join(modelsFolder(), 'passage-vectors'),
): Promise<void> {
  const vectors = new Map<string, number[]>();
  prepared.set(embedder, vectors);
  for (const guideId of GUIDE_IDS) {
    for (const [id, vector] of await vectorsOf(guideId, embedder, folder, signal)) {
      vectors.set(id, vector);
    }
  }
}
