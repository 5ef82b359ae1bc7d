import { readdirSync, readFileSync } from 'node:fs';
import { extendTailwindMerge } from 'tailwind-merge';
import { classes } from '@/lib/classes';

const wholeTable = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['button', 'card', 'composer', 'sheet'] },
    classGroups: { 'font-size': ['text-read'] },
  },
});

const read = (file) => readFileSync(`${__dirname}/../${file}`, 'utf8');
const screens = ['app', 'features', 'components'].flatMap((folder) =>
  readdirSync(`${__dirname}/../${folder}`, { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => read(`${folder}/${file}`)),
);
const classesIn = (code) => [
  ...new Set(
    (code.match(/(['"])[^'"\n]*\1/g) ?? []).flatMap((text) => text.slice(1, -1).split(' ')),
  ),
];

test.each([
  ['Text', 'ui/text'],
  ['Button', 'ui/button'],
  ['Body', 'molecules/screen', /classes\('grow.*/],
  ['Composer', 'molecules/composer', /'max-h.*/],
])("what callers give %s merges as by Tailwind's whole table", (name, file, part = /[^]*/) => {
  const own = classesIn(read(`components/${file}.tsx`).match(part)[0]);
  const use = new RegExp(`<${name}\\b[^>]*?className=("[^"]*"|\\{[^}]*\\})`, 'g');
  const given = screens.flatMap((code) => [...code.matchAll(use)].map((match) => match[1]));
  const overrides = classesIn(given.join('\n'));
  const pairs = own.flatMap((first) =>
    overrides.filter((second) => second !== first).map((second) => `${first} ${second}`),
  );

  expect(pairs.length).toBeGreaterThan(0);
  expect(pairs.filter((pair) => classes(pair) !== wholeTable(pair))).toEqual([]);
});
