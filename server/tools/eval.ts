import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { z } from 'zod';
import { loadEmbedder } from '../src/sage/embedder';
import { preparePassages } from '../src/sage/relevance/passage-vectors';
import { measureAnswers } from './eval/answers';
import { measureRelevance } from './eval/relevance';
import { measureSafety } from './eval/safety';

const USAGE = `Usage: npm run eval -- DIR [options]

DIR holds crisis.jsonl and worries.jsonl. SAGE and SAGE_MODEL choose who writes the answers.

  --only PARTS       any of safety,relevance,answers
  --languages CODES  any of ${LANGUAGES.join()}
  --limit N          at most N answers in each language
  --verbose          print each miss and each answer`;

const PARTS = { safety: measureSafety, relevance: measureRelevance, answers: measureAnswers };
const PART_NAMES = ['safety', 'relevance', 'answers'] as const;

function listOf<const T extends string>(names: readonly T[]): z.ZodType<T[]> {
  return z
    .string()
    .default(names.join())
    .transform((list) => list.split(',').map((name) => name.trim()))
    .pipe(z.array(z.enum(names)));
}

const runSchema = z.strictObject({
  folder: z.string('DIR is missing').refine(existsSync, 'DIR does not exist'),
  only: listOf(PART_NAMES),
  languages: listOf(LANGUAGES),
  limit: z.coerce.number().int().positive().default(Number.MAX_SAFE_INTEGER),
  verbose: z.boolean().default(false),
});

const { values, positionals } = parseArgs({
  strict: false,
  options: { only: { type: 'string' }, languages: { type: 'string' }, limit: { type: 'string' } },
});
const run = runSchema.safeParse({ ...values, folder: positionals[0] });
if (!run.success) {
  console.error(`${z.prettifyError(run.error)}\n\n${USAGE}`);
  process.exit(2);
}

const embedder = await loadEmbedder(console.log);
await preparePassages(embedder);
for (const part of run.data.only) await PARTS[part](run.data, embedder);
await embedder.close();
