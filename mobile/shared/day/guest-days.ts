import { GUEST_DAYS } from '@daily-wisdom/core/limits';

/** How many days a guest has after this one, or null if this date is past the last of them. */
export function guestDaysLeft(used: readonly string[], dateKey: string): number | null {
  const left = GUEST_DAYS - new Set([...used, dateKey]).size;
  return left < 0 ? null : left;
}
