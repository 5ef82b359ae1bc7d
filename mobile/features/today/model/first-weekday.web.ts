/** In a browser, Expo loads Intl's tables to look for it, and never finds it. */
export function firstWeekday(): number | null {
  return null;
}
