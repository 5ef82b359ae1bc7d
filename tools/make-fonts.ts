// Cuts each serif down to the characters that the passages use: 40 MB of fonts become about 2.
import { mkdir, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { FONT_FOLDER, FONT_SOURCES, readFontSource, serifCharacters } from './passage-fonts';

await mkdir(FONT_FOLDER, { recursive: true });
for (const { name, source, languages } of FONT_SOURCES) {
  const font = await subsetFont(await readFontSource(source), await serifCharacters(languages), {
    targetFormat: 'truetype',
    // The licence and its address, which the Open Font License asks every copy to carry.
    preserveNameIds: [13, 14],
  });
  await writeFile(new URL(`${name}.ttf`, FONT_FOLDER), font);
}
