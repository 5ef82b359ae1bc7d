// npm run check:references -- DIR: holds every passage against a folder of reference editions.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { GUIDE_IDS, type GuideId } from '@daily-wisdom/core/guides';
import { loadPassages } from '@daily-wisdom/core/passages';

const EDITIONS: Record<GuideId, string> = {
  buddha: 'dhammapada',
  laozi: 'tao-te-ching',
  confucius: 'analects',
  'marcus-aurelius': 'meditations',
  krishna: 'bhagavad-gita',
  jesus: 'gospels',
};
const RUN_OF_WORDS = 10;
const MOST_ECHOING = 0.03;

/** `Luke 6:37-38` is `Luke 6:37` and `Luke 6:38`; `v. 5` is `5`. */
function unitsOf(sourceRef: string): string[] {
  const [, place = '', first = '', last = first] =
    /^(?:v\. |ch\. )?(.*?)(\d+)(?:-(\d+))?$/.exec(sourceRef) ?? [];
  const length = Number(last) - Number(first) + 1;
  return Array.from({ length }, (_, step) => `${place}${Number(first) + step}`);
}

function runsOf(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/\p{L}+/gu) ?? [];
  return words
    .slice(RUN_OF_WORDS - 1)
    .map((_, start) => words.slice(start, start + RUN_OF_WORDS).join(' '));
}

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the folder of reference editions.');
const read = (file: string): Promise<string> =>
  readFile(resolve(process.env.INIT_CWD ?? '', name, file), 'utf8');
const excluded = JSON.parse(await read('excluded.json')) as Record<
  string,
  Record<string, string[]>
>;

const faults: string[] = [];
const echoing: string[] = [];
let count = 0;
for (const guideId of GUIDE_IDS) {
  const lines = (await read(`${EDITIONS[guideId]}.jsonl`)).trim().split('\n');
  const units = lines.map((line) => JSON.parse(line) as { ref: string; english: string });
  const known = new Set(units.map(({ ref }) => ref));
  const barred = new Set(Object.values(excluded[EDITIONS[guideId]] ?? {}).flat());
  const runs = new Set(runsOf(units.map(({ english }) => english).join(' ')));
  for (const { id, sourceRef, textByLocale } of await loadPassages(guideId)) {
    count += 1;
    for (const unit of unitsOf(sourceRef)) {
      if (!known.has(unit)) faults.push(`${id}: ${unit} is not in the edition`);
      if (barred.has(unit)) faults.push(`${id}: ${unit} is excluded`);
    }
    if (runsOf(textByLocale.en).some((run) => runs.has(run))) echoing.push(id);
  }
}

console.log(
  `${count} passages, ${faults.length} bad references.`,
  ...faults.map((fault) => `\n${fault}`),
);
console.log(
  `${echoing.length} share ${RUN_OF_WORDS} words in a row with the reference English.`,
  ...echoing,
);
process.exitCode = faults.length > 0 || echoing.length >= count * MOST_ECHOING ? 1 : 0;
