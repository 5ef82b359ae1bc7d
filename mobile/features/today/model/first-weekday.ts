import { getCalendars } from 'expo-localization';

/** The day on which the person's week starts, from Sunday as 1, if the phone says. */
export function firstWeekday(): number | null {
  return getCalendars()[0].firstWeekday;
}
