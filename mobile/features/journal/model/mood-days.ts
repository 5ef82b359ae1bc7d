import type { Entry } from '@daily-wisdom/core/contracts/journal';
import { localDateKey } from '@daily-wisdom/core/daily-word';
import { newestWhile } from '@/database/journal/listing';

const DAYS = 30;

export interface MoodDay {
  dateKey: string;
  /** The mean of that day's moods, or null if it has none. */
  mood: number | null;
}

export function mean(values: number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

const dayOf = (entry: Entry): string => localDateKey(new Date(entry.createdAt));

/** The thirty local days that end with `todayKey`, oldest first. */
export function moodDays(todayKey: string): MoodDay[] {
  const moods = new Map<string, number[]>();
  for (let back = DAYS - 1; back >= 0; back -= 1) {
    const day = new Date(todayKey);
    day.setUTCDate(day.getUTCDate() - back);
    moods.set(day.toISOString().slice(0, 10), []);
  }
  const [firstKey = todayKey] = moods.keys();
  for (const entry of newestWhile((next) => dayOf(next) >= firstKey)) {
    if (entry.mood !== null) moods.get(dayOf(entry))?.push(entry.mood);
  }
  return [...moods].map(([dateKey, values]) => ({ dateKey, mood: mean(values) }));
}
