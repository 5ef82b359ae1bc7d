import type { CardBackground } from '@/database/card/types';
import { tokenColor } from '@/lib/tokens';
import type { TypeLine } from './card-layout';
import {
  arc,
  type Curve,
  disc,
  frame,
  land,
  rolling,
  scatter,
  segment,
  spark,
  swelledLine,
  times,
} from './engraving';
import { CARD } from './sheet';

/** One pass of the press: a shape in one solid colour, filled unless it has a stroke width. */
interface Plate {
  path: string;
  color: string;
  stroke?: number;
}

/** Every ink keeps 4.5:1 on every colour of the wash and the plates, wherever it falls. */
export interface Background {
  /** From top to bottom. */
  wash: { colors: [string, string, ...string[]]; locations: [number, number, ...number[]] };
  plates: Plate[];
  inks: Record<TypeLine['ink'], string>;
}

const CENTRE = CARD.width / 2;
const INK = tokenColor('foreground', 'light');

/** A hill, shaded with lines that follow its ridge. */
function hill(ridge: Curve, color: string, shading: string): Plate[] {
  const lines = times(7, (index) =>
    swelledLine(
      (x) => ridge(x) + 9 + index * 9,
      rolling(1.9 - index * 0.3, [1, 470, index * 0.7 + ridge(0)]),
    ),
  );
  return [
    { path: land(ridge), color },
    { path: lines, color: shading },
  ];
}

function paper(): Background {
  const fibres = (strand: number): string =>
    times(420, (index) => {
      const chance = (of: number): number => scatter(index, strand + of);
      const [x, y] = [chance(0) * CARD.width, chance(1) * CARD.height];
      return segment(x, y, chance(2) * Math.PI, 0, 2 + chance(3) * 9);
    });
  const rule = 'hsl(238, 52%, 77%)';
  const corners = [0, 1].flatMap((right) =>
    [0, 1].map((low) => spark(right ? CARD.width - 56 : 56, low ? CARD.height - 56 : 56, 13)),
  );
  return {
    wash: { colors: ['hsl(42, 50%, 97%)', 'hsl(40, 42%, 94%)'], locations: [0, 1] },
    plates: [
      { path: fibres(0), color: 'hsl(38, 28%, 90%)', stroke: 1 },
      { path: fibres(4), color: 'hsl(42, 60%, 99%)', stroke: 1.4 },
      { path: frame(48, 34), color: rule, stroke: 4 },
      { path: frame(59, 32), color: rule, stroke: 1.4 },
      { path: corners.join(''), color: rule },
      {
        path: spark(CENTRE, 1226, 15) + disc(CENTRE - 36, 1226, 3) + disc(CENTRE + 36, 1226, 3),
        color: rule,
      },
    ],
    inks: { text: INK, accent: 'hsl(238, 52%, 38%)', quiet: 'hsl(240, 10%, 28%)' },
  };
}

function dawn(): Background {
  const horizon = 1262;
  const rays = times(41, (index) =>
    segment(CENTRE, horizon, (Math.PI * index) / 40, 84, index % 2 ? 106 : 128),
  );
  return {
    wash: {
      colors: [
        'hsl(238, 78%, 89%)',
        'hsl(285, 52%, 93%)',
        'hsl(14, 90%, 92%)',
        'hsl(32, 100%, 85%)',
      ],
      locations: [0, 0.38, 0.7, 0.94],
    },
    plates: [
      { path: rays, color: 'hsl(22, 88%, 74%)', stroke: 2 },
      { path: disc(CENTRE, horizon, 68), color: 'hsl(44, 100%, 96%)' },
      ...hill(
        rolling(1226, [38, 1080, -1.57], [9, 350, 0.9]),
        'hsl(335, 46%, 86%)',
        'hsl(325, 36%, 79%)',
      ),
      ...hill(
        rolling(1272, [24, 1300, -0.2], [8, 430, 2.6]),
        'hsl(272, 44%, 84%)',
        'hsl(262, 42%, 77%)',
      ),
      ...hill(
        rolling(1312, [20, 1200, 2.4], [5, 380, 1]),
        'hsl(238, 66%, 81%)',
        'hsl(238, 62%, 76%)',
      ),
    ],
    inks: { text: 'hsl(244, 34%, 15%)', accent: 'hsl(250, 50%, 30%)', quiet: 'hsl(246, 20%, 25%)' },
  };
}

function water(): Background {
  const swell = times(17, (index) => {
    const near = index / 16;
    const level = 1150 + 96 * near + 110 * near ** 2;
    return swelledLine(
      rolling(level, [6 + 9 * near, 560, index * 0.36], [2 + 3 * near, 230, -index * 0.5]),
      rolling(0.6 + 4.2 * near, [1.3 + 2.6 * near, 410, index * 0.9 + 1]),
    );
  });
  return {
    wash: {
      colors: ['hsl(194, 48%, 94%)', 'hsl(201, 58%, 89%)', 'hsl(212, 66%, 83%)'],
      locations: [0, 0.6, 1],
    },
    plates: [{ path: swell, color: 'hsl(218, 58%, 71%)' }],
    inks: { text: 'hsl(220, 52%, 14%)', accent: 'hsl(222, 66%, 28%)', quiet: 'hsl(218, 32%, 25%)' },
  };
}

function night(): Background {
  // The stars wheel about the passage. Any nearer, one would be read as a full stop or a tone mark.
  const pole = { x: CENTRE, y: 640 };
  const trails = Array.from({ length: 17 * 9 }, (_, index) => {
    const ring = Math.floor(index / 9);
    const start = ((index % 9) + scatter(ring, 5) + scatter(index, 1) * 0.3) * ((2 * Math.PI) / 9);
    return { radius: 612 + ring * 14, start, end: start - 0.14 - scatter(index, 2) * 0.3 };
  });
  const stars = trails.map(({ radius, end }, index) => {
    const [x, y] = [pole.x + radius * Math.cos(end), pole.y - radius * Math.sin(end)];
    if (Math.min(x, y, CARD.width - x) < 22) return '';
    return index % 4 ? disc(x, y, 2.2 + scatter(index, 3) * 1.2) : spark(x, y, 14);
  });
  return {
    wash: {
      colors: ['hsl(240, 42%, 9%)', 'hsl(238, 50%, 17%)', 'hsl(242, 44%, 31%)'],
      locations: [0, 0.62, 0.94],
    },
    plates: [
      {
        path: trails
          .map(({ radius, start, end }) => arc(pole.x, pole.y, radius, start, end))
          .join(''),
        color: 'hsl(238, 40%, 38%)',
        stroke: 1.4,
      },
      { path: stars.join(''), color: 'hsl(238, 52%, 56%)' },
      ...hill(
        rolling(1208, [26, 820, 2.2], [12, 290, 0.4], [3, 110, 1]),
        'hsl(240, 44%, 20%)',
        'hsl(240, 40%, 30%)',
      ),
      ...hill(
        rolling(1256, [28, 980, 5], [10, 340, 2], [2, 130, 0]),
        'hsl(240, 44%, 13%)',
        'hsl(240, 40%, 23%)',
      ),
      ...hill(
        rolling(1306, [18, 1150, 1.4], [7, 400, 4]),
        'hsl(240, 40%, 8%)',
        'hsl(240, 40%, 17%)',
      ),
    ],
    inks: { text: 'hsl(42, 60%, 95%)', accent: 'hsl(42, 88%, 84%)', quiet: 'hsl(238, 78%, 94%)' },
  };
}

const DRAWINGS = { paper, dawn, water, night };
const drawn: Partial<Record<CardBackground, Background>> = {};

/** Drawn when first asked for, so that a launch does not pay for it. */
export function backgroundOf(name: CardBackground): Background {
  return (drawn[name] ??= DRAWINGS[name]());
}
