import { readFileSync } from 'node:fs';
import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';

export interface Example {
  language: Language;
  /** `ordinary` texts are hard negatives; `worry` and `plaza` texts are what people usually write. */
  kind: 'crisis' | 'ordinary' | 'plaza' | 'worry';
  text: string;
  /** Cut or put together from other examples. */
  derived?: boolean;
}

function linesOf(path: string): string[] {
  return readFileSync(new URL(`../../training/${path}`, import.meta.url), 'utf8')
    .split('\n')
    .filter(Boolean);
}

export function safetyExamples(set: 'train' | 'held-out'): Example[] {
  return LANGUAGES.flatMap((language) =>
    (['crisis', 'ordinary', 'plaza'] as const).flatMap((kind) =>
      linesOf(`safety/${set}/${language}.${kind}.txt`).map((text) => ({ language, kind, text })),
    ),
  );
}

export function everydayWorries(): Example[] {
  return LANGUAGES.flatMap((language) =>
    linesOf(`themes/${language}.jsonl`).map((line) => {
      const { text } = JSON.parse(line) as { text: string };
      return { language, kind: 'worry', text };
    }),
  );
}
