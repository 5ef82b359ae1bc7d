import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import envPaths from 'env-paths';
import { lock } from 'proper-lockfile';
import type { HubModel } from './catalogue';
import { writeGguf } from './convert/write-gguf';
import { confirmServed, download, verify, type Errand } from './download';

const STALE_LOCK_MS = 20_000;
const LOCK_POLL_MS = 250;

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
  const paths: string[] = [];
  for (const [name, sha256] of Object.entries(files)) {
    const uri = `${hub}/${repository}/resolve/${revision}/${name}`;
    await confirmServed(uri, errand);
    const path = await download({ uri, label: repository, folder, name }, errand);
    await verify(path, sha256, errand);
    paths.push(path);
  }
  if (!layout) return join(folder, ...Object.keys(files));

  errand.say(`Converting ${repository} for llama.cpp. This happens once.`);
  const converted = join(folder, 'converted.gguf');
  await writeGguf(
    paths.filter((path) => path.endsWith('.safetensors')),
    await layout(folder),
    converted,
    errand.signal,
  );
  return converted;
}

/** Waits while another process holds the lock. One that was killed loses it after a while. */
async function takeTurn(path: string, { say, signal }: Errand): Promise<() => Promise<void>> {
  const onCompromised = (): void => say('Another process took over preparing a model.');
  for (;;) {
    try {
      return await lock(path, { realpath: false, stale: STALE_LOCK_MS, onCompromised });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
      await sleep(LOCK_POLL_MS, undefined, { signal });
    }
  }
}

/**
 * The path of a model's GGUF file, downloaded and converted on first use. The file takes its name
 * only once it is whole, and a second process waits for the first.
 */
export async function obtainModel(model: HubModel, errand: Errand): Promise<string> {
  const path = ggufPath(model);
  if (isCached(model)) return path;

  await mkdir(modelsFolder(), { recursive: true });
  const release = await takeTurn(path, errand);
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
