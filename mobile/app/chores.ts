import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useServices } from '@/context/services';
import { useReminderSchedule } from '@/features/reminder/view-model/use-reminder-schedule';
import { openWriteWithWord } from '@/features/sage/model/open-with-word';
import { useAnswerRecovery } from '@/features/sage/view-model/use-answer-recovery';
import { adoptAccount, useAccount } from '@/shared/account/session';
import { useAccountRefresh } from '@/shared/account/use-account-refresh';
import { REMINDER_PATH } from '@/shared/reminders/reminders';
import { useJournalSync } from '@/shared/sync/use-journal-sync';

/** Read before navigation can rewrite a browser's address, and followed once, whatever remounts. */
let launchLink = Linking.getLinkingURL();

function follow(url: string | null): void {
  if (!url) return;
  // In `dailywisdom://reminder` the name is the host; in a web address it is the path.
  const { hostname, path } = Linking.parse(url);
  if ((path || hostname) === REMINDER_PATH) void openWriteWithWord();
}

/** What goes on behind the screens for as long as the app is open. */
export function Chores(): null {
  const { api, billing, reminders } = useServices();
  const userId = useAccount()?.user.id;
  useAccountRefresh(api);
  useJournalSync(api);
  useAnswerRecovery();
  useReminderSchedule();

  useEffect(
    () => (userId ? billing.onEntitlementChange(adoptAccount) : undefined),
    [billing, userId],
  );

  useEffect(() => {
    follow(launchLink);
    launchLink = null;
    const links = Linking.addEventListener('url', ({ url }) => follow(url));
    const stopTaps = reminders.onTap(follow);
    return () => {
      links.remove();
      stopTaps();
    };
  }, [reminders]);

  return null;
}
