import type { GuideId } from '@daily-wisdom/core/guides';
import type { ByLanguage } from '@daily-wisdom/core/languages';
import en from './voices/en.json';
import es from './voices/es.json';
import hi from './voices/hi.json';
import ja from './voices/ja.json';
import ko from './voices/ko.json';
import pt from './voices/pt.json';
import th from './voices/th.json';
import vi from './voices/vi.json';
import zh from './voices/zh.json';

/** A reflection's three sentences, and the practice. */
export interface Sentences {
  heard: string;
  comfort: string;
  practice: string;
  /** What the passage means for this person. */
  meaning: string;
}

export interface Topic {
  /** What weighs on the person, in a few English words. */
  gist: string;
  passage: string;
}

/** What each language's examples share, in their order. */
export const EXAMPLE_TOPICS: Topic[] = [
  {
    gist: 'feels afraid because their home is being sold',
    passage:
      'Do not let the future trouble you. You will meet it with the same reason you use today.',
  },
  {
    gist: 'feels grief because their dog died',
    passage: 'All that comes together must one day part.',
  },
  {
    gist: 'feels ashamed because they forgot a birthday',
    passage: 'To make a mistake and not mend it: that is the real mistake.',
  },
];

export interface Example extends Sentences {
  mood: number | null;
  note: string;
  /** The point of its topic's passage. */
  point: string;
}

type Choices<Name extends keyof Sentences> = Record<Name, string[]>;

/** How an answer sounds in one language. A small model takes its tone and length from these. */
interface Voice {
  examples: Example[];
  /** A note that raises the crisis flag. */
  crisisNote: string;
  /** A sentence's first words, of which one is drawn. An empty one leaves them to the model. */
  leads: Choices<'heard' | 'meaning'>;
  /** These keep the comfort in the guide's spirit, and the practice small and harmless. */
  guideLeads: Record<GuideId, Choices<'comfort' | 'practice'>>;
  /** For someone in grief, whom a wrong detail or a guide's usual hopefulness hurts most. */
  griefLeads: Choices<'comfort'> & Partial<Choices<'heard'>>;
  /** A last word for the first sentence. In Japanese it turns an echo into sympathy. */
  sympathy?: string;
  /**
   * Where this is given, the meaning is its lead, the passage's point and these words. In such a
   * script a small model only copies the point, slowly, and at times spoils its grammar.
   */
  afterPoint?: string;
}

export const VOICES: ByLanguage<Voice> = { ko, en, ja, zh, es, pt, hi, th, vi };
