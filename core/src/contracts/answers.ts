import { z } from 'zod';
import { guideIdSchema, languageSchema, moodSchema, writtenTextSchema } from './fields';

export const answerRequestSchema = z.object({
  /** Made by the client. Sending it again returns the same answer. */
  id: z.uuid().toLowerCase(),
  guideId: guideIdSchema,
  /** Its length is checked after crisis screening, so that a short cry for help is heard. */
  input: writtenTextSchema,
  mood: moodSchema.default(null),
  language: languageSchema,
});
export type AnswerRequest = z.infer<typeof answerRequestSchema>;

const replySchema = z.object({
  id: z.uuid(),
  reflection: z.string().min(1),
  practice: z.string().min(1),
});

export const reflectionSchema = replySchema.extend({
  kind: z.literal('reflection'),
  guideId: guideIdSchema,
  language: languageSchema,
  passage: z.string().min(1),
  passageId: z.string(),
  /** The stored passage's `sourceRef`. */
  passageRef: z.string().min(1),
  /** True when the stand-in's fixed text was used in place of a model. */
  sample: z.boolean(),
});
export type Reflection = z.infer<typeof reflectionSchema>;

const supportSchema = replySchema.extend({
  kind: z.literal('support'),
  passage: z.null(),
  passageId: z.null(),
  passageRef: z.null(),
});

export const answerSchema = z.discriminatedUnion('kind', [reflectionSchema, supportSchema]);
export type Answer = z.infer<typeof answerSchema>;
