import { signalsCrisis } from '@daily-wisdom/core/crisis/screen';
import { ANSWER_TIME_LIMIT_MS } from '@daily-wisdom/core/limits';
import { readDraft } from './draft';
import type { Embedder } from './embedder';
import { choosePassage } from './relevance/choose-passage';
import { crisisLikely } from './safety/classifier';
import type { Sage } from './sage';
import type { Writer } from './writers/writer';

export interface SageParts {
  writer: Writer;
  embedder?: Embedder | null;
  timeLimitMs?: number;
}

/** The pipeline over parts that are already loaded. It downloads nothing. */
export function createSage(parts: SageParts): Sage {
  const { writer, embedder = null, timeLimitMs = ANSWER_TIME_LIMIT_MS } = parts;
  return {
    status: () => ({ writer: writer.kind, ready: true, timeLimitMs }),
    needsSupport: async (text) =>
      signalsCrisis(text) || (embedder !== null && (await crisisLikely(text, embedder))),
    async counsel(worry) {
      const signal = AbortSignal.timeout(timeLimitMs);
      try {
        const passage = await choosePassage(worry, embedder);
        const brief = { ...worry, ownWords: worry.input, passage };
        const draft =
          readDraft(await writer.write(brief, signal)) ??
          readDraft(await writer.write(brief, signal));
        if (!draft) return { kind: 'failed' };
        if (draft.crisis) return { kind: 'support' };
        const { reflection, practice } = draft;
        return {
          kind: 'reflection',
          reflection,
          practice,
          passage,
          sample: writer.kind === 'stand-in',
        };
      } catch {
        return { kind: 'failed' };
      }
    },
    close: async () => writer.close?.(),
  };
}
