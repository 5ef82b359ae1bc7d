import type { GuideId } from '@daily-wisdom/core/guides';
import type { HelpRegion } from '@daily-wisdom/core/helplines';
import type { Language } from '@daily-wisdom/core/languages';

export interface DeviceState {
  welcomed: boolean;
  language: Language;
  guideId: GuideId;
  /** The dates on which a guest opened the word, oldest first. */
  guestDaysUsed: string[];
  /** Null until the person picks one; the phone's region stands in. */
  helpRegion: HelpRegion | null;
  notificationsAsked: boolean;
  /** When the reminder that was last tapped had been delivered. */
  lastReminderTap: number | null;
}
