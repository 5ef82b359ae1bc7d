import { z } from 'zod';
import { momentSchema, writtenTextSchema } from './fields';

export const REPORT_REASONS = ['unkind', 'spam', 'self-harm', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** As with an answer, the length is checked after crisis screening. */
export const postSchema = z.object({ text: writtenTextSchema });
export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });

/** Also the reply of `POST /plaza/:id/warmth`. */
export const messageSchema = z.object({
  id: z.uuid(),
  text: z.string(),
  createdAt: momentSchema,
  warmthCount: z.int(),
  /** Whether the reader has sent warmth to it. */
  warmed: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const feedSchema = z.object({ messages: z.array(messageSchema), postsLeft: z.int() });
export type Feed = z.infer<typeof feedSchema>;

export const postResultSchema = z.discriminatedUnion('kind', [
  messageSchema.extend({ kind: z.literal('posted') }),
  z.object({ kind: z.literal('support') }),
]);
export type PostResult = z.infer<typeof postResultSchema>;

export const moderationQueueSchema = z.object({
  messages: z.array(
    messageSchema.pick({ id: true, text: true, createdAt: true }).extend({
      status: z.enum(['visible', 'hidden']),
      reportCount: z.int(),
      reasons: z.array(z.enum(REPORT_REASONS)),
    }),
  ),
});
export type ModerationQueue = z.infer<typeof moderationQueueSchema>;
