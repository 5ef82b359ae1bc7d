import { existsSync } from 'node:fs';
import { availableParallelism, totalmem } from 'node:os';
import { resolve } from 'node:path';
import { reasonOf } from '../reason';
import type { SageOptions } from '../sage';
import { modelsFolder, obtainModel } from './cache';
import { LAST_RESORT, modelFor, WRITING_MODELS, type HubModel } from './catalogue';
import { download, type Errand } from './download';
import { llamaRuntime } from './runtime';

export interface ChosenModel {
  name: string;
  path: string;
}

const HUB_NAME = /^(?:hf:)?([\w-][\w.-]*\/[\w.-]+)([:/].+)?$/;

async function fromCatalogue(model: HubModel, errand: Errand): Promise<ChosenModel> {
  return { name: model.repository, path: await obtainModel(model, errand) };
}

async function named(name: string, errand: Errand): Promise<ChosenModel> {
  if (existsSync(name)) return { name, path: resolve(name) };
  const [, repository, variant = ''] = HUB_NAME.exec(name) ?? [];
  if (!repository || (/\.gguf$/i.test(name) && !name.startsWith('hf:'))) {
    throw new Error(`SAGE_MODEL is neither a file nor a hub name such as owner/model: ${name}`);
  }
  const known = WRITING_MODELS.find(
    (model) => model.repository.toLowerCase() === repository.toLowerCase(),
  );
  if (known && !variant) return fromCatalogue(known, errand);

  errand.say(`${name} is not in the catalogue, so it has no pinned checksum.`);
  const uri = `hf:${repository}${variant}`;
  const path = await download({ uri, label: name, folder: modelsFolder() }, errand);
  return { name, path };
}

/** The model that the operator names, or else the best for this hardware that can be had. */
export async function chooseModel(
  { model, demo }: Pick<SageOptions, 'model' | 'demo'>,
  errand: Errand,
): Promise<ChosenModel> {
  if (model) return named(model.trim(), errand);

  const { total: gpuMemory } = await (await llamaRuntime()).getVramState();
  const preferred = modelFor({ cores: availableParallelism(), memory: totalmem(), gpuMemory });
  try {
    return await fromCatalogue(preferred, errand);
  } catch (error) {
    const problem = `${preferred.repository} could not be downloaded (${reasonOf(error)})`;
    if (!demo || errand.signal.aborted) throw new Error(problem, { cause: error });
    errand.say(`${problem}. Demo mode falls back to ${LAST_RESORT.repository}.`);
    return fromCatalogue(LAST_RESORT, errand);
  }
}
