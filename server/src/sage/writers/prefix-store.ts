import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { LlamaContextSequence, Token } from 'node-llama-cpp';
import { modelsFolder } from '../models/cache';

/** Little enough that an abort is noticed within about a second on a CPU. */
const TOKENS_PER_STEP = 64;

export async function readTokens(
  sequence: LlamaContextSequence,
  tokens: Token[],
  signal: AbortSignal,
): Promise<void> {
  for (let start = 0; start < tokens.length; start += TOKENS_PER_STEP) {
    signal.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(start, start + TOKENS_PER_STEP));
  }
}

export interface Prefix {
  name: string;
  tokens: Token[];
  /** A shorter prefix that this one goes on from. */
  base?: Prefix;
}

/**
 * Leaves the sequence as if it had just read a prefix and nothing else. The model's state is kept
 * in a file, so all guides and languages share one context's memory and a restart reads nothing
 * again. A prefix holds no one's words.
 */
export async function restorePrefix(
  chat: { sequence: LlamaContextSequence; modelPath: string },
  { name, tokens, base }: Prefix,
  signal: AbortSignal,
): Promise<void> {
  const { sequence, modelPath } = chat;
  const { gpu, llamaCppRelease } = sequence.model.llama;
  const { size, mtimeMs } = await stat(modelPath);
  // State from any other weights or runtime could crash the process.
  const identity = JSON.stringify([modelPath, size, mtimeMs, gpu, llamaCppRelease, tokens]);
  const stem = `${basename(modelPath)}-${name}.`;
  const folder = join(modelsFolder(), 'prefixes');
  const path = join(
    folder,
    stem + createHash('sha256').update(identity).digest('hex').slice(0, 16),
  );

  await sequence.clearHistory();
  if (existsSync(path)) return sequence.loadStateFromFile(path, { acceptRisk: true });

  if (base) await restorePrefix(chat, base, signal);
  await readTokens(sequence, tokens.slice(sequence.nextTokenIndex), signal);
  await mkdir(folder, { recursive: true });
  const outdated = (await readdir(folder)).filter((file) => file.startsWith(stem));
  await Promise.all(outdated.map((file) => rm(join(folder, file), { force: true })));
  const unfinished = join(folder, `unfinished-${process.pid}`);
  await sequence.saveStateToFile(unfinished);
  await rename(unfinished, path);
}
