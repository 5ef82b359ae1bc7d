export type Permission = 'granted' | 'denied' | 'unasked';

export interface ReminderWording {
  title: string;
  body: string;
}

export interface Reminders {
  /** False where nothing can be delivered, as in a browser. */
  readonly delivers: boolean;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Leaves exactly one reminder pending, which repeats daily at `time` (HH:mm). */
  schedule(time: string, timezone: string, wording: ReminderWording): Promise<void>;
  cancel(): Promise<void>;
  /** Hands over the link of each tap once, the tap that launched the app included. */
  onTap(handler: (url: string) => void): () => void;
}

export const REMINDER_PATH = 'reminder';
