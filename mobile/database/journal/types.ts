import type { Entry } from '@daily-wisdom/core/contracts/journal';

/** A version of an entry that the server has not taken yet. */
export interface Change {
  entry: Entry;
  refused: boolean;
}

/** The latest unsent change of each entry, by its id. */
export type Queue = Record<string, Change>;

/** What is in the editor's fields, as typed. */
export interface NoteDraft {
  text: string;
  mood: number | null;
  tags: string;
}

/** One word of a search, with the passages whose text has it. */
export interface Term {
  word: string;
  passageIds: ReadonlySet<string>;
}
