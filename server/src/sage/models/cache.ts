import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import envPaths from 'env-paths';
import { lock } from 'proper-lockfile';
import type { HubModel } from './catalogue';
import { writeGguf } from './convert/write-gguf';
import { download, verify, type Errand } from './download';

export function modelsFolder(): string {
  return join(envPaths('daily-wisdom', { suffix: '' }).cache, 'models');
}

function ggufPath({ repository, revision }: HubModel): string {
  return join(modelsFolder(), `${repository.replace('/', '--')}-${revision.slice(0, 8)}.gguf`);
}

export function isCached(model: HubModel): boolean {
  return existsSync(ggufPath(model));
}

async function fetchInto(folder: string, model: HubModel, errand: Errand): Promise<string> {
  const { repository, revision, files, layout } = model;
  const hub = (process.env.HF_ENDPOINT ?? 'https://huggingface.co').replace(/\/+$/, '');
  let last = '';
  for (const [name, sha256] of Object.entries(files)) {
    const uri = `${hub}/${repository}/resolve/${revision}/${name}`;
    last = await download({ uri, label: repository, folder, name }, errand);
    await verify(last, sha256, errand);
  }
  if (!layout) return last;

  errand.say(`Converting ${repository} for llama.cpp. This happens once.`);
  const converted = join(folder, 'converted.gguf');
  await writeGguf(
    join(folder, 'model.safetensors'),
    await layout(folder),
    converted,
    errand.signal,
  );
  return converted;
}

/**
 * The path of a model's GGUF file, downloaded and converted on first use. The file takes its name
 * only once it is whole, and a second process waits for the first.
 */
export async function obtainModel(model: HubModel, errand: Errand): Promise<string> {
  const path = ggufPath(model);
  if (isCached(model)) return path;

  await mkdir(modelsFolder(), { recursive: true });
  const release = await lock(path, {
    realpath: false,
    stale: 20_000,
    retries: { forever: true, minTimeout: 250, maxTimeout: 1000, unref: false },
    onCompromised: () => errand.say(`Another process took over preparing ${model.repository}.`),
  });
  try {
    if (!isCached(model)) {
      const folder = `${path}.parts`;
      await rename(await fetchInto(folder, model, errand), path);
      await rm(folder, { recursive: true });
    }
    return path;
  } finally {
    await release();
  }
}
