import type { UserRow } from '../../db/schema';
import { DAY_MS } from '../../durations';

/** Making a formatter is slow. Only real zones are kept, so the map stays small. */
const offsetFormats = new Map<string, Intl.DateTimeFormat>();

function offsetFormat(zone: string): Intl.DateTimeFormat {
  const timeZone = zone.toLowerCase();
  const format =
    offsetFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', year: 'numeric' });
  offsetFormats.set(timeZone, format);
  return format;
}

export function isKnownZone(zone: string): boolean {
  try {
    offsetFormat(zone);
    return true;
  } catch {
    return false;
  }
}

function offsetMs(time: number, zone: string): number {
  const [, sign, hours, minutes] = /([+-])(\d+):(\d+)/.exec(offsetFormat(zone).format(time)) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000 : 0;
}

const keyOf = (time: number): string => new Date(time).toISOString().slice(0, 10);
const dayAfter = (key: string): string => keyOf(Date.parse(key) + DAY_MS);

/** The date on a zone's clocks, as YYYY-MM-DD. */
export function dateIn(zone: string, moment: Date): string {
  return keyOf(moment.getTime() + offsetMs(moment.getTime(), zone));
}

/** Around a change of clocks there are two offsets to try, and midnight may come twice or never. */
function startOfDate(key: string, zone: string): Date {
  const midnight = Date.parse(key);
  const offsets = [offsetMs(midnight - DAY_MS, zone), offsetMs(midnight + DAY_MS, zone)];
  const earlier = new Date(midnight - Math.max(...offsets));
  return dateIn(zone, earlier) >= key ? earlier : new Date(midnight - Math.min(...offsets));
}

export type Calendar = Pick<UserRow, 'timezone' | 'heldDay' | 'heldUntil'>;

/**
 * The day that a person's allowances are counted against. It is their local date, except that a
 * day in which they changed zone keeps its end, and no date ever comes round again.
 */
export function countedDay({ timezone, heldDay, heldUntil }: Calendar, now: Date): string {
  if (heldDay && heldUntil && now < heldUntil) return heldDay;
  const local = dateIn(timezone, now);
  return heldDay && local <= heldDay ? dayAfter(heldDay) : local;
}

/** When the counted day `day` gives way to the next. */
export function endOfDay({ timezone, heldDay, heldUntil }: Calendar, day: string): Date {
  if (!heldUntil) return startOfDate(dayAfter(day), timezone);
  if (day === heldDay) return heldUntil;
  return new Date(Math.max(startOfDate(dayAfter(day), timezone).getTime(), heldUntil.getTime()));
}

export function lastOfMonth(day: string): string {
  const date = new Date(day);
  return keyOf(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
}

/** The calendar after a move to `timezone`, which counts from the next day. */
export function movedTo(timezone: string, calendar: Calendar, now: Date): Calendar {
  const heldDay = countedDay(calendar, now);
  return { timezone, heldDay, heldUntil: endOfDay(calendar, heldDay) };
}
