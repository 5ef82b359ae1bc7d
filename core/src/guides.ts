import guides from '../content/guides.json';
import type { ByLanguage } from './languages';

export const GUIDE_IDS = [
  'buddha',
  'laozi',
  'confucius',
  'marcus-aurelius',
  'krishna',
  'jesus',
] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

export interface Guide {
  nameByLocale: ByLanguage;
  traditionByLocale: ByLanguage;
  workByLocale: ByLanguage;
  introByLocale: ByLanguage;
  /** How a reference reads: `{work}`, and `{1}`, `{2}` for its numbers. */
  referenceByLocale: ByLanguage;
  promptStyle: string;
}

export const GUIDES: Record<GuideId, Guide> = guides;
