// SVG path data for the backgrounds, in pixels of the card.
import { CARD } from './sheet';

/** Drawings run this far past the edges, so that rounding to a screen's pixels leaves no sliver. */
export const BLEED = 12;

export type Curve = (x: number) => number;

const point = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

const polar = (x: number, y: number, reach: number, angle: number): string =>
  point(x + reach * Math.cos(angle), y - reach * Math.sin(angle));

export function times(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** From 0 to 1, without a pattern, and the same on every phone. */
export function scatter(index: number, strand: number): number {
  let bits = Math.imul(index + 1, 0x9e3779b1) ^ Math.imul(strand + 1, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 15), 0x2c1b3c6d);
  return ((bits ^ (bits >>> 13)) >>> 0) / 2 ** 32;
}

export function segment(x: number, y: number, angle: number, from: number, to: number): string {
  return `M${polar(x, y, from, angle)}L${polar(x, y, to, angle)}`;
}

/** A stretch of a circle, clockwise from one angle to a smaller one. */
export function arc(x: number, y: number, radius: number, from: number, to: number): string {
  return `M${polar(x, y, radius, from)}A${point(radius, radius)} 0 0 1 ${polar(x, y, radius, to)}`;
}

export function disc(x: number, y: number, radius: number): string {
  const half = `a${point(radius, radius)} 0 1 0`;
  const across = Number(radius.toFixed(1)) * 2;
  return `M${point(x - radius, y)}${half} ${point(across, 0)}${half} ${point(-across, 0)}z`;
}

/** A four-pointed star with hollow sides. */
export function spark(x: number, y: number, radius: number): string {
  const to = (dx: number, dy: number): string =>
    `Q${point(x, y)} ${point(x + dx * radius, y + dy * radius)}`;
  return `M${point(x, y - radius)}${to(1, 0)}${to(0, 1)}${to(-1, 0)}${to(0, -1)}z`;
}

/** A rule around the card, its corners cut in by a quarter circle as on a bookplate. */
export function frame(inset: number, notch: number): string {
  const across = CARD.width - 2 * (inset + notch);
  const down = CARD.height - 2 * (inset + notch);
  const turn = (dx: number, dy: number): string =>
    `a${notch} ${notch} 0 0 0 ${dx * notch} ${dy * notch}`;
  return (
    `M${inset + notch} ${inset}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}` +
    `h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`
  );
}

/** A height that rolls about `level`, as a sum of waves: each a height, a length and a phase. */
export function rolling(level: number, ...waves: [number, number, number][]): Curve {
  return (x) =>
    waves.reduce(
      (y, [height, length, phase]) => y + height * Math.sin((2 * Math.PI * x) / length + phase),
      level,
    );
}

function trace(curve: Curve): string[] {
  const step = 12;
  return Array.from({ length: (CARD.width + 2 * BLEED) / step + 1 }, (_, index) => {
    const x = index * step - BLEED;
    return point(x, curve(x));
  });
}

/** All that lies under a curve. */
export function land(curve: Curve): string {
  return `M${trace(curve).join('L')}V${CARD.height + BLEED}H${-BLEED}z`;
}

/** A line that swells and thins as a burin's does. */
export function swelledLine(curve: Curve, thickness: Curve): string {
  const edge = (side: number): string[] =>
    trace((x) => curve(x) + (side * Math.max(0, thickness(x))) / 2);
  return `M${[...edge(-1), ...edge(1).reverse()].join('L')}z`;
}
