import type { Passage } from './passages';

const DAY_MS = 86_400_000;

/** The Gregorian date on the device's own clock, as YYYY-MM-DD, whatever calendar it displays. */
export function localDateKey(moment: Date): string {
  const utc = Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate());
  return new Date(utc).toISOString().slice(0, 10);
}

/** FNV-1a with a final mix, so that ids which differ in their last digit land far apart. */
function scatter(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

/**
 * A guide's passage for a date. The day number walks one fixed shuffle of the passages, so every
 * device agrees and none returns until all the others have had their day.
 */
export function dailyPassage(passages: readonly Passage[], dateKey: string): Passage {
  const order = passages
    .map((passage) => ({ passage, rank: scatter(passage.id) }))
    .sort((a, b) => a.rank - b.rank);
  const picked = order.at((Date.parse(dateKey) / DAY_MS) % order.length);
  if (!picked) throw new RangeError('A guide needs at least one passage');
  return picked.passage;
}
