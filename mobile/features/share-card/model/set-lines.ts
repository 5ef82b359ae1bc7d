import type { Piece } from './break-points';

/** The room for a passage, in pixels of the card. */
export interface Room {
  width: number;
  height: number;
  /** The size that is wished for. */
  size: number;
  /** Line height, as a multiple of the size. */
  leading: number;
}

export interface Setting {
  size: number;
  lines: string[];
}

/** The share of its size that a passage may give up for better breaks. */
const GIVE = 0.1;
/** What giving up all of that costs, on the scale of a piece's `breakCost`. */
const GIVE_COST = 3;
/** Times the square of how far a line is from the average, as a share of it. */
const UNEVEN_COST = 19;
/** Keeps a passage from falling into many short lines. */
const LINE_COST = 0.9;
/** A break this near to a pause, in ems, strands a word of one clause on the line of another. */
const STRANDED = { within: 3.2, cost: 4 };
/** For each step of a pause that a line runs over, to end or begin in mid-clause. */
const RUN_ON_COST = 1;

/** Where each piece starts and ends, in ems along one endless line. */
interface Span {
  start: number;
  end: number;
  cost: number;
  pause: number;
}

function spansOf(pieces: readonly Piece[], measure: (text: string) => number): Span[] {
  let pen = 0;
  const spans = pieces.map(({ text, space, breakCost, pause }) => {
    const start = pen;
    pen += measure(text + space);
    return { start, end: pen - measure(space), cost: breakCost, pause };
  });
  const pauses = spans.filter(({ pause }) => pause);
  return spans.map((span) => {
    const stranded = pauses.some(({ end }) => Math.abs(end - span.end) < STRANDED.within);
    return { ...span, cost: span.cost + (stranded && !span.pause ? STRANDED.cost : 0) };
  });
}

interface Breaking {
  cost: number;
  /** For each line, the index after its last piece. */
  ends: number[];
}

/** The cheapest way to make exactly `count` lines no wider than `limit` ems, if there is one. */
function cheapest(spans: readonly Span[], count: number, limit: number): Breaking | undefined {
  const average = (spans.at(-1)?.end ?? 0) / count;
  let reached: (Breaking | undefined)[] = [{ cost: 0, ends: [] }];
  for (let line = 0; line < count; line++) {
    const next: (Breaking | undefined)[] = [];
    reached.forEach((before, from) => {
      const first = spans[from];
      if (!before || !first) return;
      const looseStart = spans[from - 1]?.pause === 0 ? 0.5 : 0;
      let runOver = 0;
      for (let to = from + 1, last = spans[from]; last; last = spans[to++]) {
        const width = last.end - first.start;
        if (width > limit) break;
        const uneven = UNEVEN_COST * (width / average - 1) ** 2;
        const runOn = RUN_ON_COST * runOver * (looseStart + (last.pause ? 0 : 1));
        const cost = before.cost + uneven + runOn + last.cost + LINE_COST;
        runOver += last.pause;
        if (cost < (next[to]?.cost ?? Infinity)) {
          next[to] = { cost, ends: [...before.ends, to] };
        }
      }
    });
    reached = next;
  }
  return reached[spans.length];
}

/** Lines needed when each is filled to `limit` ems. */
function fewestLines(spans: readonly Span[], limit: number): number {
  let count = 0;
  let lineStart = -Infinity;
  for (const { start, end } of spans) {
    if (end - start > limit) return Infinity;
    if (end - lineStart > limit) [count, lineStart] = [count + 1, start];
  }
  return count;
}

function fittingSize(spans: readonly Span[], room: Room): number {
  let size = Math.floor(room.size);
  while (size > 1 && fewestLines(spans, room.width / size) * size * room.leading > room.height) {
    size--;
  }
  return size;
}

/** The largest size up to the wish at which the pieces fit the room at all. */
export function largestSize(
  pieces: readonly Piece[],
  measure: (text: string) => number,
  room: Room,
): number {
  return fittingSize(spansOf(pieces, measure), room);
}

/** Picks the size and the breaks together: even lines that end where the sense pauses. */
export function setLines(
  pieces: readonly Piece[],
  measure: (text: string) => number,
  room: Room,
): Setting {
  const spans = spansOf(pieces, measure);
  const largest = fittingSize(spans, room);
  let best = { cost: Infinity, size: largest, ends: [pieces.length] };
  for (let size = largest; size >= largest * (1 - GIVE); size--) {
    const limit = room.width / size;
    const fewest = fewestLines(spans, limit);
    const shrinking = (GIVE_COST * (1 - size / largest)) / GIVE;
    for (let count = fewest; count <= fewest + 3; count++) {
      if (count * size * room.leading > room.height) break;
      const breaking = cheapest(spans, count, limit);
      if (breaking && breaking.cost + shrinking < best.cost) {
        best = { cost: breaking.cost + shrinking, size, ends: breaking.ends };
      }
    }
  }
  const lines = best.ends.map((end, line) =>
    pieces
      .slice(best.ends[line - 1] ?? 0, end)
      .map(({ text, space }) => text + space)
      .join('')
      .trimEnd(),
  );
  return { size: best.size, lines };
}
