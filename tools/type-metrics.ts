import type { Language } from '@daily-wisdom/core/languages';
import { create, type Font } from 'fontkit';
import {
  clustersOf,
  fingerprint,
  type TypeMetrics,
} from '../mobile/features/share-card/model/type-metrics';

const UNSPACED: Language[] = ['ja', 'zh', 'th'];

function wordLengths(text: string, segmenter: Intl.Segmenter): string {
  return Array.from(segmenter.segment(text), ({ segment }) => {
    if (segment.length >= 36) throw new Error(`Too long to be one word on a card: ${segment}`);
    return segment.length.toString(36);
  }).join('');
}

/** Measures a language's passages in its cut font, for the layout of share cards. */
export function measureType(file: Buffer, language: Language, texts: string[]): TypeMetrics {
  const font = create(file) as Font;
  const advances = [...new Set(texts.flatMap(clustersOf))].map((cluster): [string, number] => [
    cluster,
    Math.round((font.layout(cluster).advanceWidth * 1000) / font.unitsPerEm),
  ]);
  const tally = new Map<number, number>();
  for (const [, advance] of advances) tally.set(advance, (tally.get(advance) ?? 0) + 1);
  const [usualAdvance] = [...tally].reduce((most, next) => (next[1] > most[1] ? next : most));
  const segmenter = new Intl.Segmenter(language, { granularity: 'word' });
  const unspaced = UNSPACED.includes(language) ? texts : [];
  return {
    usualAdvance,
    advances: Object.fromEntries(advances.filter(([, advance]) => advance !== usualAdvance)),
    wordLengths: Object.fromEntries(
      unspaced.map((text) => [fingerprint(text), wordLengths(text, segmenter)]),
    ),
  };
}
