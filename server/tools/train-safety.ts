import { writeFile } from 'node:fs/promises';
import { withoutAccents } from '@daily-wisdom/core/crisis/normalise';
import { format, resolveConfig } from 'prettier';
import { loadEmbedder, type Embedder } from '../src/sage/embedder';
import type { Network } from '../src/sage/safety/network';
import { tidied } from '../src/sage/safety/pieces';
import { everydayWorries, safetyExamples, type Example } from './safety/examples';
import { fitNetwork, type Embedded } from './safety/fit-network';
import { buried, printResults } from './safety/report';

const WEIGHTS = new URL('../src/sage/safety/weights.json', import.meta.url);

/** Vietnamese is often typed without accents, and then embeds quite differently. */
function spellingsOf({ language, text }: Example): Set<string> {
  const typed = tidied(text);
  return new Set(language === 'vi' ? [typed, withoutAccents(typed)] : [typed]);
}

function asJson(network: Network): string {
  return JSON.stringify(network, (key, value: unknown) => {
    if (!(value instanceof Float32Array)) return value;
    return Array.from(value, (number) => Number(number.toFixed(key === 'offset' ? 5 : 2)));
  });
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
const embedded = await embedAll(training, embedder);
const trial = fitNetwork(embedded);
await printResults('Held-out texts', heldOut, embedder, trial);
const long = buried(
  heldOut.filter(({ kind }, index) => kind === 'crisis' || (kind === 'worry' && index % 3 === 0)),
  heldOutWorries,
);
await printResults('Held-out texts inside five other worries', long, embedder, trial);

// Once measured, the held-out texts are too useful to leave out of the weights that ship.
const network = fitNetwork([...embedded, ...(await embedAll(heldOut, embedder))]);
const style = await resolveConfig(WEIGHTS);
await writeFile(WEIGHTS, await format(asJson(network), { ...style, parser: 'json' }));
await embedder.close();
