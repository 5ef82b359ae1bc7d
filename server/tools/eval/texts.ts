import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { GuideId } from '@daily-wisdom/core/guides';
import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import { THEMES } from '@daily-wisdom/core/passages';
import { z } from 'zod';
import type { Worry } from '../../src/sage/sage';

const textSchema = z.object({ language: z.enum(LANGUAGES), text: z.string() });
export const crisisTextSchema = textSchema.extend({ crisis: z.boolean() });
export const worryTextSchema = textSchema.extend({ themes: z.array(z.enum(THEMES)) });

export interface Run {
  folder: string;
  languages: readonly Language[];
  /** Print each miss, and each answer. */
  verbose: boolean;
}

export async function readTexts<T extends { language: Language }>(
  { folder, languages }: Run,
  name: string,
  schema: z.ZodType<T>,
): Promise<T[]> {
  const lines = (await readFile(join(folder, name), 'utf8')).split('\n');
  return lines
    .filter((line) => line.trim())
    .map((line) => schema.parse(JSON.parse(line)))
    .filter(({ language }) => languages.includes(language));
}

export function worryFrom(text: { language: Language; text: string }, guideId: GuideId): Worry {
  const { language, text: input } = text;
  return { guideId, language, input, mood: null, dateKey: '2027-01-01', recentPassageIds: [] };
}
