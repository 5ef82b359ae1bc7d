import { localReminders } from './local-reminders';
import type { Reminders } from './reminders';

/** A browser keeps the choice for the account, and the person's phone delivers it. */
export function platformReminders(): Reminders {
  return localReminders('granted');
}
