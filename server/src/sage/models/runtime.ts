import { getLlama, LlamaLogLevel, type Llama } from 'node-llama-cpp';

let shared: Promise<Llama> | undefined;

/** The process's one llama.cpp, from its prebuilt binary. */
export function llamaRuntime(): Promise<Llama> {
  // Each context caps its own threads. A shared cap would make an embedding wait for a prompt.
  shared ??= getLlama({ build: 'never', maxThreads: 0, logLevel: LlamaLogLevel.error });
  return shared;
}
