import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { LANGUAGES } from '@daily-wisdom/core/languages';
import { loadPassages } from '@daily-wisdom/core/passages';
import metrics from '@/assets/fonts/metrics.json';
import { CARD_SIZES } from '@/database/card/types';
import { layOutCard } from '@/features/share-card/model/card-layout';
import { PASSAGE_ROOM } from '@/features/share-card/model/sheet';
import { widthOf, wordsOf } from '@/features/share-card/model/type-metrics';

let passages;
beforeAll(async () => {
  passages = (await Promise.all(GUIDE_IDS.map(loadPassages))).flat();
});

const passageLines = (passage, language, size) =>
  layOutCard(passage, language, size, 'Daily Wisdom').lines.filter(({ ink }) => ink === 'text');

/** From the longest to the shortest, every twelfth. */
const sample = (language) =>
  [...passages]
    .sort((a, b) => b.textByLocale[language].length - a.textByLocale[language].length)
    .filter((_, index) => index % 12 === 0);

/** How many letters, not counting spaces, have been set at the end of each part. */
function endsOf(parts) {
  let count = 0;
  return parts.map((part) => (count += part.replaceAll(' ', '').length));
}

describe.each(LANGUAGES)('in %s', (language) => {
  test('a passage is whole, fits, and breaks only between words', () => {
    for (const passage of sample(language)) {
      const text = passage.textByLocale[language];
      const lines = passageLines(passage, language, 'large');
      const texts = lines.map((line) => line.text);
      const widest = Math.max(...texts.map((line) => widthOf(line, metrics[language])));
      expect(texts.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(widest * lines[0].size).toBeLessThan(PASSAGE_ROOM.width + 1);
      expect(lines.at(-1).middle - lines[0].middle).toBeLessThan(PASSAGE_ROOM.height);
      expect(endsOf(wordsOf(text, metrics[language]))).toEqual(
        expect.arrayContaining(endsOf(texts)),
      );
      expect(
        texts.filter((line) => /^[\p{Pe}\p{Pf}\p{M}、。，；：！？ーっๆ।]/u.test(line)),
      ).toEqual([]);
    }
  });

  test('the three sizes differ, and the smallest can still be read', () => {
    for (const passage of sample(language)) {
      const [small, medium, large] = CARD_SIZES.map(
        (size) => passageLines(passage, language, size)[0].size,
      );
      expect(small).toBeGreaterThanOrEqual(32);
      expect(medium).toBeGreaterThan(small);
      expect(large).toBeGreaterThan(medium);
    }
  });
});

test('a passage without a translation is set in English, over a source in the language', () => {
  const textByLocale = { en: 'The highest good is like water.' };
  const passage = { guideId: 'laozi', sourceRef: 'ch. 8', textByLocale };
  const texts = layOutCard(passage, 'ko', 'medium', 'Daily Wisdom').lines.map(({ text }) => text);
  expect(texts.join(' ')).toBe('Daily Wisdom The highest good is like water. 노자 도덕경 제8장');
});
