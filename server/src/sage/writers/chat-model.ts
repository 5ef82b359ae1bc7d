import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import {
  resolveChatWrapper,
  type ChatHistoryItem,
  type LlamaContextSequence,
  type LlamaGrammar,
  LlamaGrammarEvaluationState,
  type Token,
} from 'node-llama-cpp';
import { llamaRuntime } from '../models/runtime';
import { SAMPLING, type Turn } from '../prompt/conversation';
import { readTokens } from './prefix-store';

export interface ChatModel {
  modelPath: string;
  sequence: LlamaContextSequence;
  /** A conversation in the model's own chat format, up to where its reply starts. */
  tokenize(turns: Turn[]): Token[];
  /** Reads these tokens after what the sequence holds, and yields what the model writes next. */
  write(tokens: Token[], grammar: LlamaGrammar, signal: AbortSignal): AsyncGenerator<Token>;
  close(): Promise<void>;
}

const CONTEXT_TOKENS = 3072;
const MAX_THREADS = 8;
/** The last few tokens are read by the same call that starts writing. */
const LAST_STEP = 48;

/** One core is left for routes and the embedder: llama.cpp slows tenfold when threads must share. */
function threadsFor(cores: number): number {
  return Math.min(MAX_THREADS, cores > 2 ? cores - 1 : cores);
}

function historyItem({ role, content }: Turn): ChatHistoryItem {
  return role === 'assistant'
    ? { type: 'model', response: [content] }
    : { type: role, text: content };
}

export async function loadChatModel(modelPath: string): Promise<ChatModel> {
  const llama = await llamaRuntime();
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({
    contextSize: CONTEXT_TOKENS,
    threads: threadsFor(Math.min(llama.cpuMathCores, availableParallelism())),
  });
  const sequence = context.getSequence();
  const format = resolveChatWrapper(model, {
    customWrapperSettings: { qwen: { thoughts: 'discourage' }, gemma4: { reasoning: false } },
  });

  return {
    modelPath,
    sequence,
    tokenize(turns) {
      const reply: Turn = { role: 'assistant', content: '' };
      const chatHistory = [...turns, reply].map(historyItem);
      const { contextText } = format.generateContextState({ chatHistory });
      return contextText.tokenize(model.tokenizer);
    },
    async *write(tokens, grammar, signal) {
      await readTokens(sequence, tokens.slice(0, -LAST_STEP), signal);
      const writing = sequence.evaluate(tokens.slice(-LAST_STEP), {
        ...SAMPLING,
        seed: randomInt(2 ** 31),
        grammarEvaluationState: new LlamaGrammarEvaluationState({ model, grammar }),
      });
      for await (const token of writing) {
        signal.throwIfAborted();
        yield token;
      }
    },
    close: () => model.dispose(),
  };
}
