import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dailyPassage, localDateKey } from '../src/daily-word';
import { GUIDE_IDS } from '../src/guides';
import { loadPassages } from '../src/passages';

const keyOfDay = (day: number) => new Date(day * 86_400_000).toISOString().slice(0, 10);

afterEach(() => void vi.unstubAllEnvs());

test.each(GUIDE_IDS)(
  'no passage of %s returns within `count` days of any start',
  async (guideId) => {
    const passages = await loadPassages(guideId);
    fc.assert(
      fc.property(fc.integer({ min: -100, max: 60_000 }), (start) => {
        const season = passages.map((_, day) => dailyPassage(passages, keyOfDay(start + day)).id);
        expect(new Set(season).size).toBe(passages.length);
      }),
      { seed: 7, numRuns: 25 },
    );
  },
);

test('the pick depends on the ids, not on their order in the file', async () => {
  const passages = await loadPassages('laozi');
  expect(dailyPassage(passages.toReversed(), '2027-03-14')).toBe(
    dailyPassage(passages, '2027-03-14'),
  );
});

test.each([
  ['Asia/Seoul', '2027-03-13T22:00:00Z', '2027-03-14'],
  ['America/Sao_Paulo', '2027-03-15T02:30:00Z', '2027-03-14'],
  ['Asia/Bangkok', '2026-12-31T17:00:00Z', '2027-01-01'],
])('in %s, %s is on %s', (zone, moment, key) => {
  vi.stubEnv('TZ', zone);
  expect(localDateKey(new Date(moment))).toBe(key);
});
