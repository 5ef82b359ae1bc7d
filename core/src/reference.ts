import gospels from '../content/gospels.json';
import { GUIDES, type GuideId } from './guides';
import type { ByLanguage, Language } from './languages';

const GOSPEL_TITLES: Record<string, ByLanguage | undefined> = gospels;

/** A `sourceRef` as its readers cite it: "Tao Te Ching, chapter 8", "요한복음 14장 27절". */
export function referenceText(guideId: GuideId, sourceRef: string, language: Language): string {
  const guide = GUIDES[guideId];
  const gospel = GOSPEL_TITLES[sourceRef.split(' ')[0] ?? ''];
  const numbers = sourceRef.match(/\d+(-\d+)?/g) ?? [];
  return guide.referenceByLocale[language]
    .replace('{work}', (gospel ?? guide.workByLocale)[language])
    .replace(/\{(\d)\}/g, (_, place: string) => numbers[Number(place) - 1] ?? '')
    .replace(/(\d)-(\d)/g, '$1–$2');
}
