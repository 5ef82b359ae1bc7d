import type { Settings } from '@daily-wisdom/core/contracts/account';
import { useValue } from '@legendapp/state/react';
import { useQuery } from '@tanstack/react-query';
import { currentUserId } from '@/database/account/state';
import { personal$ } from '@/database/personal/state';
import type { Api } from '../api/api';
import { failureOf } from '../api/failure';
import { adoptAccount, deviceTimezone, useAccount } from './session';

/** Sends the settings that changed here, and takes the account as the server has it. */
async function refreshAccount(api: Api): Promise<null> {
  const userId = currentUserId();
  const sent: Partial<Settings> = { ...personal$.unsentSettings.peek() };
  let account = await (Object.keys(sent).length > 0 ? api.changeSettings(sent) : api.account());
  if (account.user.timezone !== deviceTimezone()) {
    // A zone that the server does not know must not hold up the other settings.
    account = await api.changeSettings({ timezone: deviceTimezone() }).catch((error: unknown) => {
      if (failureOf(error).code === 'invalid_request') return account;
      throw error;
    });
  }
  if (userId !== currentUserId()) return null;
  const stillUnsent = Object.entries(personal$.unsentSettings.peek()).filter(
    ([name, value]) => sent[name as keyof Settings] !== value,
  );
  personal$.unsentSettings.set(Object.fromEntries(stillUnsent));
  adoptAccount(account);
  return null;
}

/** Keeps the account current: at launch, on return, on reconnecting, and after each change. */
export function useAccountRefresh(api: Api): void {
  const userId = useAccount()?.user.id;
  const unsent = useValue(() => JSON.stringify(personal$.unsentSettings.get()));
  useQuery({
    queryKey: ['account', userId, unsent],
    queryFn: () => refreshAccount(api),
    enabled: userId !== undefined,
    gcTime: 0,
  });
}
