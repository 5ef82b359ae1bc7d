import type { GuideId } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import type { Passage, Theme } from '@daily-wisdom/core/passages';
import type { SageStatus } from '../sage';

/** What one reflection is written from. */
export interface Brief {
  guideId: GuideId;
  language: Language;
  /** What the person wrote, without a quoted passage. Empty when they only quoted one. */
  ownWords: string;
  mood: number | null;
  passage: Passage;
  /** What the note is about, where that is clear. */
  theme?: Theme;
}

export interface Writer {
  kind: SageStatus['writer'];
  /** How many drafts it writes at a time, and how many more may wait their turn. */
  capacity: { writing: number; waiting: number };
  /** One unchecked draft, as JSON text. Rejects when the model fails or the signal aborts. */
  write(brief: Brief, signal: AbortSignal): Promise<string>;
  close?(): Promise<void>;
}
