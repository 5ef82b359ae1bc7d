import { z } from 'zod';
import { NOTE_LENGTH, TAG_LENGTH, TAGS_PER_ENTRY } from '../limits';
import { reflectionSchema } from './answers';
import { boundedText, momentSchema, moodSchema } from './fields';

/** The body of `PUT /journal/:id`. `text` is the person's own note, whatever the kind. */
export const entryInputSchema = z.object({
  kind: z.enum(['answer', 'passage', 'note']),
  answerId: z.uuid().nullable().default(null),
  passageId: z
    .string()
    .regex(/^[a-z0-9-]{1,64}$/)
    .nullable()
    .default(null),
  text: boundedText(NOTE_LENGTH),
  mood: moodSchema.default(null),
  tags: z.array(boundedText(TAG_LENGTH)).max(TAGS_PER_ENTRY).default([]),
  createdAt: momentSchema,
  updatedAt: momentSchema,
});
export type EntryInput = z.infer<typeof entryInputSchema>;

/** The query of `DELETE /journal/:id`. */
export const entryDeletionSchema = z.object({
  /** When the person deleted it, by default now. */
  updatedAt: momentSchema.optional(),
  /** The entry's answer, so that it is erased even if the entry never reached the server. */
  answerId: z.uuid().optional(),
});
export type EntryDeletion = z.infer<typeof entryDeletionSchema>;

/** The query of `GET /journal`: an earlier page's `cursor`, or nothing to start afresh. */
export const journalQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

export const entrySchema = entryInputSchema.extend({
  id: z.uuid(),
  text: z.string(),
  tags: z.array(z.string()),
  deleted: z.boolean(),
  /** The linked answer, so that every device can read it offline. */
  answer: reflectionSchema
    .pick({ reflection: true, practice: true, language: true, sample: true })
    .extend({ input: z.string() })
    .nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

export const journalPageSchema = z.object({
  entries: z.array(entrySchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type JournalPage = z.infer<typeof journalPageSchema>;
