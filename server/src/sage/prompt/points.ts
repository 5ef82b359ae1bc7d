import { passageText, type Passage } from '@daily-wisdom/core/passages';
import points from './points/en.json';

/** What each passage offers, in one plain English sentence. Only a model reads these. */
export const POINTS: Partial<Record<string, string>> = points;

/** A small model takes an image literally or turns it round, and reads a point three times as fast. */
export function pointOf(passage: Passage): string {
  return POINTS[passage.id] ?? passageText(passage, 'en').text;
}
