// Cuts each serif down to the characters that the passages use: 40 MB of fonts become about 2.
// Beside them go the widths and word breaks that share cards are laid out with.
import { mkdir, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import {
  FONT_FOLDER,
  FONT_SOURCES,
  passageTexts,
  readFontSource,
  serifCharacters,
} from './passage-fonts';
import { measureType } from './type-metrics';

await mkdir(FONT_FOLDER, { recursive: true });
const metrics: Record<string, unknown> = {};
for (const { name, source, languages } of FONT_SOURCES) {
  const font = await subsetFont(await readFontSource(source), await serifCharacters(languages), {
    targetFormat: 'truetype',
    // The licence and its address, which the Open Font License asks every copy to carry.
    preserveNameIds: [13, 14],
  });
  await writeFile(new URL(`${name}.ttf`, FONT_FOLDER), font);
  for (const language of languages) {
    metrics[language] = measureType(font, language, await passageTexts(language));
  }
}
await writeFile(new URL('metrics.json', FONT_FOLDER), JSON.stringify(metrics));
