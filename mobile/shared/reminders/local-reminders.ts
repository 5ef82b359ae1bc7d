import { createURL } from 'expo-linking';
import { REMINDER_PATH, type Permission, type Reminders, type ReminderWording } from './reminders';

interface LocalReminders extends Reminders {
  pending: (ReminderWording & { time: string; timezone: string }) | null;
  /** What the system reports, and what the person will answer when asked. */
  system: { permission: Permission; answer: Permission };
  tap(): void;
}

/** Reminders that are only remembered, and tapped by a call: for tests and for the web build. */
export function localReminders(permission: Permission): LocalReminders {
  const handlers = new Set<(url: string) => void>();
  const reminders: LocalReminders = {
    delivers: false,
    pending: null,
    system: { permission, answer: 'granted' },
    permission: async () => reminders.system.permission,
    requestPermission: async () => {
      const { system } = reminders;
      if (system.permission === 'unasked') system.permission = system.answer;
      return system.permission;
    },
    schedule: async (time, timezone, wording) => {
      reminders.pending = { time, timezone, ...wording };
    },
    cancel: async () => {
      reminders.pending = null;
    },
    onTap: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    tap: () => handlers.forEach((handler) => handler(createURL(REMINDER_PATH))),
  };
  return reminders;
}
