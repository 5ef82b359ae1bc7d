import type { GuideId } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import type { Passage } from '@daily-wisdom/core/passages';

export interface Worry {
  guideId: GuideId;
  language: Language;
  input: string;
  mood: number | null;
  /** The person's local date, which names today's word. */
  dateKey: string;
  /** The passages of their latest answers, which are not given again. */
  recentPassageIds: readonly string[];
}

export type Counsel =
  | { kind: 'reflection'; reflection: string; practice: string; passage: Passage; sample: boolean }
  | { kind: 'support' }
  | { kind: 'failed'; detail?: 'busy' | 'preparing' };

export interface SageStatus {
  writer: 'local' | 'remote' | 'stand-in';
  /** False while a model is being downloaded or warmed up. */
  ready: boolean;
  /** 15 s, or more in demo mode on a machine that cannot meet it. */
  timeLimitMs: number;
}

/** All that the routes know of the AI. */
export interface Sage {
  status(): SageStatus;
  /** Phrases, then the classifier, over the person's own words. Never waits for the writer. */
  needsSupport(text: string): Promise<boolean>;
  /** Chooses a passage and writes for it, with one retry, inside the time limit. Never rejects. */
  counsel(worry: Worry): Promise<Counsel>;
  close(): Promise<void>;
}

export interface SageOptions {
  /** The `SAGE` setting: `local`, `stand-in` or a base URL. */
  writer: string;
  /** The `SAGE_MODEL` setting. */
  model: string | undefined;
  /** The `EMBEDDING_MODEL` setting. In demo mode, `none` does without the embedding model. */
  embedding?: string | undefined;
  demo: boolean;
  /** Tells the operator something, in a plain line. Never given what people write. */
  say: (line: string) => void;
}
