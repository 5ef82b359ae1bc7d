import { dailyPassage } from '@daily-wisdom/core/daily-word';
import type { Passage } from '@daily-wisdom/core/passages';
import { currentUserId } from '@/database/account/state';
import { device$ } from '@/database/device/state';
import { openGuide } from '../passages/library';
import { todayKey } from './date';
import { guestDaysLeft } from './guest-days';

/** Today's word, or null for a guest whose days are over. */
export async function todaysWord(): Promise<Passage | null> {
  const { guideId, guestDaysUsed } = device$.peek();
  if (!currentUserId() && guestDaysLeft(guestDaysUsed, todayKey()) === null) return null;
  return dailyPassage(await openGuide(guideId), todayKey());
}
