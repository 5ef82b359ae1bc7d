import { readFile, writeFile } from 'node:fs/promises';
import { LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import { THEMES } from '@daily-wisdom/core/passages';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import { loadEmbedder } from '../src/sage/embedder';
import { TOPICS } from '../src/sage/relevance/cues';
import { standardSpeller } from '../src/sage/relevance/spelling';
import { topicChances, type TopicModel } from '../src/sage/relevance/topics';
import { tidied } from '../src/sage/safety/pieces';
import { similarity } from '../src/sage/vectors';
import { printByLanguage, share } from './eval/report';
import { safetyExamples } from './safety/examples';
import { crossValidate, fitLogistic } from './training/logistic-regression';
import { gatherVocabulary } from './training/vocabulary';

interface Labelled {
  language: Language;
  text: string;
  topics: readonly (typeof TOPICS)[number][];
}

interface Embedded extends Labelled {
  standard: string;
  vector: Float32Array;
}

/** Brings centred embeddings to about a unit long. */
const SCALE = 1.5;
const PENALTY = 0.5;
/** Of an example with two themes, the share that goes to the first. */
const MAIN_SHARE = 0.7;
const FOLDS = 5;

async function readLines<T>(name: string, schema: z.ZodType<T>): Promise<T[]> {
  const content = await readFile(new URL(`../training/${name}.jsonl`, import.meta.url), 'utf8');
  return content
    .trim()
    .split('\n')
    .map((line) => schema.parse(JSON.parse(line)));
}

async function readExamples(): Promise<Labelled[]> {
  const worry = z.object({ text: z.string(), themes: z.array(z.enum(THEMES)).min(1).max(2) });
  const question = z.object({ language: z.enum(LANGUAGES), text: z.string() });
  const examples: Labelled[] = [];
  for (const language of LANGUAGES) {
    for (const { text, themes } of await readLines(`themes/${language}`, worry)) {
      examples.push({ language, text, topics: themes });
    }
  }
  for (const line of await readLines('about-the-word', question)) {
    examples.push({ ...line, topics: ['the-word'] });
  }
  return examples;
}

function rounded(values: ArrayLike<number>, digits: number): number[] {
  return Array.from(values, (value) => +value.toFixed(digits));
}

/** Centring and scaling are folded into the weights, so that the server needs only a dot product. */
function fit(examples: readonly Embedded[]): TopicModel & { centre: number[] } {
  const centre = Array.from(
    examples[0]?.vector ?? [],
    (_, at) => examples.reduce((sum, { vector }) => sum + (vector[at] ?? 0), 0) / examples.length,
  );
  const fitted = fitLogistic(
    examples.map(({ vector, topics }) => {
      const shares = topics.length > 1 ? [MAIN_SHARE, 1 - MAIN_SHARE] : [1];
      return {
        values: vector.map((value, at) => SCALE * (value - (centre[at] ?? 0))),
        target: TOPICS.map((topic) => shares[topics.indexOf(topic)] ?? 0),
      };
    }),
    { featureCount: centre.length, penalty: PENALTY },
  );
  const weights = fitted.weights.map((row) =>
    rounded(
      row.map((weight) => SCALE * weight),
      2,
    ),
  );
  const biases = weights.map((row, at) => (fitted.biases[at] ?? 0) - similarity(row, centre));
  return { weights, biases: rounded(biases, 3), centre: rounded(centre, 5) };
}

function printCrossValidation(examples: readonly Embedded[]): void {
  const results = crossValidate(examples, FOLDS, (training) => {
    const model = fit(training);
    return ({ language, text, standard, vector, topics }) => {
      const isRight = (texts: string[], meaning: Float32Array | null): boolean => {
        const chances = topicChances(texts, meaning, model);
        const likeliest = TOPICS.reduce((a, b) => (chances[b] > chances[a] ? b : a));
        return topics.includes(likeliest);
      };
      const both = isRight([text, standard], vector);
      return {
        language,
        meaning: isRight([], vector),
        cues: isRight([text, standard], null),
        both,
      };
    };
  });
  printByLanguage(`Likeliest topic is right, in ${FOLDS} folds`, results, (group) => ({
    embedding: share(group, ({ meaning }) => meaning),
    cues: share(group, ({ cues }) => cues),
    both: share(group, ({ both }) => both),
  }));
  console.log('The cues were written with these examples in view, so their columns run high.');
}

async function save(name: string, value: unknown): Promise<void> {
  const path = new URL(`../src/sage/relevance/${name}.json`, import.meta.url);
  const options = { ...(await resolveConfig(path)), parser: 'json' };
  await writeFile(path, await format(JSON.stringify(value), options));
}

const labelled = await readExamples();
// Screening restores spelling too, and needs the words of a crisis.
const vocabulary = await gatherVocabulary([...labelled, ...safetyExamples('train')]);
const inStandardSpelling = standardSpeller(vocabulary);
const embedder = await loadEmbedder(console.log);
const examples: Embedded[] = [];
for (const example of labelled) {
  const standard = inStandardSpelling(example.text);
  examples.push({ ...example, standard, vector: await embedder.embed(tidied(standard)) });
}
await embedder.close();

printCrossValidation(examples);
await save('vocabulary', vocabulary);
await save('topic-model', fit(examples));
