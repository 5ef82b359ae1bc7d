import { GUIDES } from '@daily-wisdom/core/guides';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/services';
import { deviceTimezone, useAccount } from '@/shared/account/session';
import { useLanguage } from '@/shared/i18n/i18n';
import { notify } from '@/shared/notice';
import { askPermission, usePermission } from './use-reminder';

/** Calls to the system go one at a time, so that the last change is the one that stays. */
let turn: Promise<unknown> = Promise.resolve();

/** Keeps the phone's one pending reminder in step with the account, the language and the guide. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const language = useLanguage();
  const user = useAccount()?.user;
  const permission = usePermission();
  const time = user?.reminderOn ? user.reminderTime : null;
  const timezone = deviceTimezone();
  const title = t('reminder.notificationTitle');
  // It repeats for months with no launch, so it names the guide and quotes nothing.
  const body = t('reminder.notificationBody', {
    guide: user ? GUIDES[user.guideId].nameByLocale[language] : '',
  });

  useEffect(() => {
    if (permission === undefined) return;
    const apply = (): Promise<unknown> => {
      // On a new phone, the account's earlier yes is what leads to the system's question.
      if (time && permission === 'unasked') return askPermission(reminders);
      if (time && permission === 'granted')
        return reminders.schedule(time, timezone, { title, body });
      return reminders.cancel();
    };
    turn = turn.then(apply).catch(() => notify(t('errors.unexpected')));
  }, [reminders, permission, time, timezone, title, body, t]);
}
