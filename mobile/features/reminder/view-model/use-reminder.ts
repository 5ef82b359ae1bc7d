import { DEFAULT_REMINDER_TIME } from '@daily-wisdom/core/limits';
import { useValue } from '@legendapp/state/react';
import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/services';
import { personal$ } from '@/database/personal/state';
import { changeSettings, useAccount } from '@/shared/account/session';
import { queryClient } from '@/shared/api/query-client';
import { withAccount } from '@/shared/navigation/with-account';
import { notify } from '@/shared/notice';
import type { Permission, Reminders } from '@/shared/reminders/reminders';

const PERMISSION_KEY = ['reminder-permission'];

/** The system's permission, looked at again each time the person comes back to the app. */
export function usePermission(): Permission | undefined {
  const { reminders } = useServices();
  const queryFn = (): Promise<Permission> => reminders.permission();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn, networkMode: 'always' }).data;
}

export async function askPermission(reminders: Reminders): Promise<boolean> {
  const permission = await reminders.requestPermission();
  await queryClient.cancelQueries({ queryKey: PERMISSION_KEY });
  queryClient.setQueryData(PERMISSION_KEY, permission);
  return permission === 'granted';
}

interface Reminder {
  on: boolean;
  time: string;
  denied: boolean;
  delivers: boolean;
  offering: boolean;
  toggle(on: boolean): void;
  setTime(time: string): void;
  answerOffer(yes: boolean): Promise<void>;
  openSettings(): void;
}

export function useReminder(): Reminder {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const user = useAccount()?.user;
  const permission = usePermission();
  const offered = useValue(personal$.reminderOffered);

  const turnOn = async (): Promise<boolean> => {
    personal$.reminderOffered.set(true);
    const granted = await askPermission(reminders);
    if (granted) changeSettings({ reminderOn: true });
    return granted;
  };

  return {
    on: user?.reminderOn === true && permission === 'granted',
    time: user?.reminderTime ?? DEFAULT_REMINDER_TIME,
    denied: permission === 'denied',
    delivers: reminders.delivers,
    offering: user?.reminderOn === false && !offered && permission !== 'denied',
    toggle: (on) => {
      if (on) return withAccount(() => void turnOn());
      personal$.reminderOffered.set(true);
      changeSettings({ reminderOn: false });
    },
    setTime: (reminderTime) => changeSettings({ reminderTime }),
    answerOffer: async (yes) => {
      if (!yes) return personal$.reminderOffered.set(true);
      const set = reminders.delivers ? 'reminder.set' : 'reminder.web';
      notify(t((await turnOn()) ? set : 'reminder.denied'));
    },
    openSettings: () => void openSettings(),
  };
}
