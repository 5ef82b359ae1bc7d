import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { loadPassages } from '@daily-wisdom/core/passages';
import { splitQuote } from '@daily-wisdom/core/quote';
import PQueue from 'p-queue';
import { checkDraft } from './checks/draft';
import type { Embedder } from './embedder';
import { reasonOf } from './reason';
import { choosePassage } from './relevance/choose-passage';
import { crisisLikely } from './safety/classifier';
import type { Counsel, Sage, Worry } from './sage';
import type { Brief, Writer } from './writers/writer';

export interface SageParts {
  writer: Writer;
  /** Asked at each use, since the embedding model may arrive after the first answers. */
  embedder?: () => Embedder | null | Promise<Embedder | null>;
  timeLimitMs?: number;
  say?: (line: string) => void;
}

const TRIES = 2;

/** Phrases, then the classifier. */
export async function screen(text: string, embedder: SageParts['embedder']): Promise<boolean> {
  if (signalsCrisis(text)) return true;
  const loaded = await embedder?.();
  return loaded ? crisisLikely(text, loaded) : false;
}

export async function briefFor(worry: Worry, embedder: Embedder | null): Promise<Brief> {
  const { guideId, language, mood, input } = worry;
  const { ownWords } = splitQuote(input, await loadPassages(guideId));
  return { guideId, language, mood, ownWords, ...(await choosePassage(worry, embedder)) };
}

/** The pipeline over parts that are already loaded. It downloads nothing. */
export function createSage(parts: SageParts): Sage {
  const { writer, embedder, timeLimitMs = ANSWER_TIME_LIMIT_MS, say } = parts;
  const queue = new PQueue({ concurrency: writer.capacity.writing });
  const underway = new Set<AbortController>();

  async function compose(worry: Worry, signal: AbortSignal): Promise<Counsel> {
    const brief = await briefFor(worry, (await embedder?.()) ?? null);
    for (let attempt = 0; attempt < TRIES; attempt += 1) {
      signal.throwIfAborted();
      const verdict = checkDraft(await writer.write(brief, signal), brief);
      if (verdict.kind === 'crisis') return { kind: 'support' };
      if (verdict.kind === 'sound') {
        const { reflection, practice } = verdict;
        const sample = writer.kind === 'stand-in';
        return { kind: 'reflection', reflection, practice, passage: brief.passage, sample };
      }
      say?.(`A draft was set aside: ${verdict.flaw}.`);
    }
    return { kind: 'failed' };
  }

  async function inTime(work: (signal: AbortSignal) => Promise<Counsel>): Promise<Counsel> {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(new Error('time ran out')), timeLimitMs);
    const stopped = new Promise<never>((_, reject) => {
      limit.signal.addEventListener('abort', () => reject(limit.signal.reason as Error));
    });
    underway.add(limit);
    try {
      return await Promise.race([work(limit.signal), stopped]);
    } catch (error) {
      say?.(`An answer failed: ${reasonOf(error)}.`);
      return { kind: 'failed' };
    } finally {
      clearTimeout(timer);
      underway.delete(limit);
    }
  }

  return {
    status: () => ({ writer: writer.kind, ready: true, timeLimitMs }),
    needsSupport: (text) => screen(text, embedder),
    async counsel(worry) {
      const { writing, waiting } = writer.capacity;
      if (queue.pending + queue.size >= writing + waiting)
        return { kind: 'failed', detail: 'busy' };
      // The queue is not given the signal: a turn must last until the model has really stopped.
      return inTime((signal) => queue.add(() => compose(worry, signal), { throwOnTimeout: true }));
    },
    async close() {
      for (const limit of underway) limit.abort(new Error('the server is stopping'));
      await queue.onIdle();
      await writer.close?.();
    },
  };
}
