import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, DAY_MS, HOUR_MS } from '../src/durations';
import {
  countedDay,
  dateIn,
  endOfDay,
  lastOfMonth,
  movedTo,
  type Calendar,
} from '../src/features/account/calendar';

const settledIn = (timezone: string): Calendar => ({ timezone, heldDay: null, heldUntil: null });
const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const moments = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});

test.each([
  ['America/New_York', '2027-03-13', '2027-03-14T05:00:00Z'],
  ['America/New_York', '2027-03-14', '2027-03-15T04:00:00Z'],
  ['Asia/Kathmandu', '2027-12-31', '2027-12-31T18:15:00Z'],
  // Midnight is skipped; the last hour is repeated; the first hour is repeated.
  ['America/Santiago', '2027-09-04', '2027-09-05T04:00:00Z'],
  ['America/Santiago', '2027-04-03', '2027-04-04T04:00:00Z'],
  ['America/Havana', '2027-11-06', '2027-11-07T04:00:00Z'],
])('in %s, %s ends at %s', (zone, day, end) => {
  expect(endOfDay(settledIn(zone), day)).toEqual(new Date(end));
});

test('a day ends at the first moment of the next date, in every zone', () => {
  const property = fc.property(zones, moments, (timeZone, now) => {
    const day = dateIn(timeZone, now);
    const end = endOfDay(settledIn(timeZone), day);
    expect(day).toBe(now.toLocaleDateString('sv', { timeZone }));
    expect(dateIn(timeZone, after(end, -1))).toBe(day);
    expect(dateIn(timeZone, end) > day).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('no journey through zones ends a day early, repeats one, or outruns the calendar', () => {
  const journey = fc.array(fc.tuple(zones, fc.nat(30 * HOUR_MS)), { maxLength: 20 });
  const property = fc.property(zones, moments, journey, (home, start, moves) => {
    let calendar = settledIn(home);
    let now = start;
    for (const [zone, wait] of moves) {
      const day = countedDay(calendar, now);
      const end = endOfDay(calendar, day);
      calendar = movedTo(zone, calendar, now);
      now = after(now, wait);
      const next = countedDay(calendar, now);
      expect(now < end ? next === day : next > day).toBe(true);
      expect(endOfDay(calendar, next) > now).toBe(true);
      expect(next <= dateIn('UTC', after(now, DAY_MS))).toBe(true);
    }
  });
  fc.assert(property, { seed: 2, numRuns: 300 });
});

test('a month ends on its own last date', () => {
  expect(lastOfMonth('2028-02-10')).toBe('2028-02-29');
  expect(lastOfMonth('2027-12-31')).toBe('2027-12-31');
});
