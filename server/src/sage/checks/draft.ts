import { z } from 'zod';
import type { Brief } from '../writers/writer';
import { isWrittenIn } from './language';
import { inventsQuotation, speaksAsSage } from './voice';

type Flaw =
  | 'malformed'
  | 'empty'
  | 'too_long'
  | 'cut_off'
  | 'wrong_language'
  | 'as_the_sage'
  | 'invented_quotation'
  | 'repetitive';

export type Verdict =
  | { kind: 'sound'; reflection: string; practice: string }
  | { kind: 'crisis' }
  | { kind: 'flawed'; flaw: Flaw };

const draftSchema = z.object({
  crisis: z.boolean().optional(),
  reflection: z.string().trim(),
  practice: z.string().trim(),
});
const crisisSchema = z.object({ crisis: z.literal(true) });

/** What a model server is asked to hold its output to. */
export const DRAFT_JSON_SCHEMA = z.toJSONSchema(draftSchema.required());

const MAX_LENGTH = { reflection: 1200, practice: 500 };
const STOP = /[.!?。！？।…]/u;
const FINISHED = /[.!?。！？।…][^\p{L}\p{N}]*$/u;

/** A lone sentence may lack its full stop, and Thai has none; an unfinished last one may not. */
function isCutOff(text: string, { language }: Brief): boolean {
  if (/[,;:、，\uFFFD-]$/u.test(text)) return true;
  return language !== 'th' && STOP.test(text) && !FINISHED.test(text);
}

/** Small models fall into loops. */
function repeatsItself(text: string): boolean {
  const sentences = text.split(STOP).map((sentence) => sentence.trim());
  const long = sentences.filter((sentence) => sentence.length > 10);
  return new Set(long).size < long.length || /(.{6,}?)\1{2}/su.test(text);
}

function flawIn(text: string, maxLength: number, brief: Brief): Flaw | null {
  const { guideId, language, ownWords } = brief;
  if (!/\p{L}/u.test(text)) return 'empty';
  if (text.length > maxLength) return 'too_long';
  if (!isWrittenIn(language, text, ownWords)) return 'wrong_language';
  if (isCutOff(text, brief)) return 'cut_off';
  if (speaksAsSage(text, guideId, language)) return 'as_the_sage';
  return repeatsItself(text) ? 'repetitive' : null;
}

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Whether what a model wrote may be shown. A crisis flag counts whatever else the draft holds. */
export function checkDraft(json: string, brief: Brief): Verdict {
  const value = parsed(json);
  if (crisisSchema.safeParse(value).success) return { kind: 'crisis' };
  const draft = draftSchema.safeParse(value).data;
  if (!draft) return { kind: 'flawed', flaw: 'malformed' };

  const { reflection, practice } = draft;
  // A practice may well give words to say to oneself, so only the reflection is held to sources.
  const sources = [brief.ownWords, ...Object.values(brief.passage.textByLocale)];
  const flaw =
    flawIn(reflection, MAX_LENGTH.reflection, brief) ??
    flawIn(practice, MAX_LENGTH.practice, brief) ??
    (inventsQuotation(reflection, sources) ? 'invented_quotation' : null);
  return flaw ? { kind: 'flawed', flaw } : { kind: 'sound', reflection, practice };
}
