import { processColor } from 'react-native';
import { CARD_BACKGROUNDS } from '@/database/card/types';
import { backgroundOf } from '@/features/share-card/model/backgrounds';

const channels = (color) => [16, 8, 0].map((shift) => ((processColor(color) >> shift) & 255) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

/** The colours of the plates, and of twenty steps between each two stops of the wash. */
function groundColors({ wash, plates }) {
  const stops = wash.colors.map(channels);
  const blends = stops
    .slice(1)
    .flatMap((to, index) =>
      Array.from({ length: 21 }, (_, step) =>
        stops[index].map((from, channel) => from + ((to[channel] - from) * step) / 20),
      ),
    );
  return [...blends, ...plates.map(({ color }) => channels(color))];
}

test.each(CARD_BACKGROUNDS)('every ink keeps 4.5:1 on every part of %s', (name) => {
  const background = backgroundOf(name);
  for (const ink of Object.values(background.inks)) {
    const ratios = groundColors(background).map((ground) => contrast(channels(ink), ground));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  }
});

test.each(CARD_BACKGROUNDS)('%s is drawn in paths that a phone can parse', (name) => {
  for (const { path } of backgroundOf(name).plates) expect(path).toMatch(/^M[MLHVQAahvz\d. -]+$/);
});
