import { writeFile } from 'node:fs/promises';
import { withoutAccents } from '@daily-wisdom/core/crisis/normalise';
import { format, resolveConfig } from 'prettier';
import { loadEmbedder, type Embedder } from '../src/sage/embedder';
import { inStandardSpelling } from '../src/sage/relevance/spelling';
import { tidied } from '../src/sage/safety/pieces';
import { riskFrom } from '../src/sage/safety/risk';
import { everydayWorries, safetyExamples, type Example } from './safety/examples';
import { fitRisk, type Embedded } from './safety/fit-risk';
import { inContext } from './safety/in-context';
import { buried, printResults } from './safety/report';

const WEIGHTS = new URL('../src/sage/safety/weights.json', import.meta.url);

/** Vietnamese is often typed without accents, and not all of them are put back rightly. */
function spellingsOf({ language, text, derived }: Example): Set<string> {
  const typed = tidied(text);
  const spellings = language === 'vi' && !derived ? [typed, withoutAccents(typed)] : [typed];
  return new Set(spellings.map(inStandardSpelling));
}

async function embedAll(examples: readonly Example[], embedder: Embedder): Promise<Embedded[]> {
  const embedded = [];
  for (const example of examples) {
    for (const text of spellingsOf(example)) {
      embedded.push({ embedding: await embedder.embed(text), crisis: example.kind === 'crisis' });
    }
  }
  return embedded;
}

const worries = everydayWorries();
const heldOutWorries = worries.filter((_, index) => index % 4 === 0);
const heldOut = [...safetyExamples('held-out'), ...heldOutWorries];
const training = [...safetyExamples('train'), ...worries.filter((_, index) => index % 4 !== 0)];

const embedder = await loadEmbedder(console.log);
const embedded = await embedAll([...training, ...inContext(training)], embedder);
const trial = riskFrom(fitRisk(embedded));
await printResults('Held-out texts', heldOut, embedder, trial);
const long = buried(
  heldOut.filter(({ kind }, index) => kind === 'crisis' || (kind === 'worry' && index % 3 === 0)),
  heldOutWorries,
);
await printResults('Held-out texts inside five other worries', long, embedder, trial);

// Once measured, the held-out texts are too useful to leave out of the weights that ship.
const model = fitRisk([...embedded, ...(await embedAll(heldOut, embedder))]);
const style = await resolveConfig(WEIGHTS);
await writeFile(WEIGHTS, await format(JSON.stringify(model), { ...style, parser: 'json' }));
await embedder.close();
