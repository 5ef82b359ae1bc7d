import { z } from 'zod';
import { GUIDE_IDS } from '../guides';
import { LANGUAGES } from '../languages';
import { lengthProblem, type LengthRule } from '../text-length';

export const languageSchema = z.enum(LANGUAGES);
export const guideIdSchema = z.enum(GUIDE_IDS);
export const moodSchema = z.int().min(1).max(5).nullable();
export const momentSchema = z.iso.datetime({ offset: true });
export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

/** Trimmed text that a database can store: no NUL, and no half of a surrogate pair. */
export const writtenTextSchema = z.string().overwrite((text) =>
  text
    .replaceAll('\0', '')
    .replace(/\p{Surrogate}/gu, '\uFFFD')
    .trim(),
);

/** Written text within a length rule. An issue's message is the refusal's reason. */
export function boundedText(rule: LengthRule): z.ZodString {
  return writtenTextSchema.superRefine((text, context) => {
    const problem = lengthProblem(text, rule);
    if (problem) context.addIssue({ code: 'custom', message: problem });
  });
}
