import { GUIDE_IDS, type GuideId } from './guides';
import type { ByLanguage, Language } from './languages';

export const THEMES = [
  'anxiety',
  'anger',
  'grief',
  'loneliness',
  'self-doubt',
  'comparison',
  'overwork',
  'conflict',
  'regret',
  'craving',
  'change',
  'purpose',
] as const;
export type Theme = (typeof THEMES)[number];

export interface Passage {
  id: string;
  guideId: GuideId;
  sourceRef: string;
  tags: Theme[];
  textByLocale: Partial<ByLanguage> & { en: string };
}

const FILES: Record<GuideId, () => Promise<{ default: unknown }>> = {
  buddha: () => import('../content/passages/buddha.json'),
  laozi: () => import('../content/passages/laozi.json'),
  confucius: () => import('../content/passages/confucius.json'),
  'marcus-aurelius': () => import('../content/passages/marcus-aurelius.json'),
  krishna: () => import('../content/passages/krishna.json'),
  jesus: () => import('../content/passages/jesus.json'),
};

/** One guide's passages. Each file is parsed on first use, so a launch pays for one guide. */
export async function loadPassages(guideId: GuideId): Promise<Passage[]> {
  // The content tests hold every file to this shape.
  return (await FILES[guideId]()).default as Passage[];
}

/** Every passage id starts with its guide's id. */
export function guideOfPassage(passageId: string): GuideId | undefined {
  return GUIDE_IDS.find((guideId) => passageId.startsWith(`${guideId}-`));
}

/** The text to show, and the language it is really in: English where a translation is missing. */
export function passageText(
  passage: Passage,
  language: Language,
): { text: string; language: Language } {
  const text = passage.textByLocale[language];
  return text ? { text, language } : { text: passage.textByLocale.en, language: 'en' };
}
