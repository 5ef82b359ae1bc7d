import { z } from 'zod';

const draftSchema = z.object({
  crisis: z.boolean().default(false),
  reflection: z.string().trim().min(1),
  practice: z.string().trim().min(1),
});
export const DRAFT_JSON_SCHEMA = z.toJSONSchema(draftSchema);

export function readDraft(json: string): z.infer<typeof draftSchema> | null {
  try {
    return draftSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
