import type { Account, Settings } from '@daily-wisdom/core/contracts/account';
import type { FirstSettings, Session } from '@daily-wisdom/core/contracts/auth';
import { useValue } from '@legendapp/state/react';
import { getCalendars } from 'expo-localization';
import { currentUserId, eraseOwnerStore, session$ } from '@/database/account/state';
import { device$ } from '@/database/device/state';
import { personal$ } from '@/database/personal/state';
import { readSecret, writeSecret } from '@/database/vault';

const TOKEN = 'session-token';

export function sessionToken(): string | null {
  // A keychain outlives a reinstall, so a token counts only beside its account.
  return currentUserId() ? readSecret(TOKEN) : null;
}

export function useAccount(): Account | null {
  return useValue(session$.account);
}

/** Whether Premium's features are open. Access lapses on its date, even offline. */
export function usePremium(): boolean {
  return useValue(() => {
    const entitlement = session$.account.get()?.entitlement;
    if (!entitlement || entitlement.plan === 'none' || entitlement.status === 'expired')
      return false;
    return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > Date.now();
  });
}

export function deviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function firstSettings(): FirstSettings {
  const { language, guideId } = device$.peek();
  return { language, guideId, timezone: deviceTimezone() };
}

function showAccount(account: Account): void {
  session$.account.set(account);
  device$.assign({ language: account.user.language, guideId: account.user.guideId });
}

/** Takes the server's word on the account, except for settings that it has not heard of yet. */
export function adoptAccount(account: Account): void {
  if (account.user.id !== currentUserId()) return;
  showAccount({ ...account, user: { ...account.user, ...personal$.unsentSettings.peek() } });
}

/** Applies a setting at once. The account hears of it when there is a connection. */
export function changeSettings(change: Partial<Settings>): void {
  const account = session$.account.peek();
  if (account) {
    personal$.unsentSettings.set((unsent) => ({ ...unsent, ...change }));
    adoptAccount(account);
  } else {
    const { language, guideId } = { ...device$.peek(), ...change };
    device$.assign({ language, guideId });
  }
}

/** Signs in. What the guest had begun, a draft above all, moves into the account. */
export function beginSession({ token, ...account }: Session): void {
  const guest = { ...personal$.peek() };
  writeSecret(TOKEN, token);
  eraseOwnerStore();
  session$.account.set(account);
  const own = personal$.peek();
  const drafts = [own.draft.text, guest.draft.text].filter((text) => text.trim());
  personal$.assign({
    draft: { text: [...new Set(drafts)].join('\n\n'), mood: guest.draft.mood ?? own.draft.mood },
    visits: [...new Set([...own.visits, ...guest.visits])].sort(),
    practisedOn: guest.practisedOn ?? own.practisedOn,
  });
  adoptAccount(account);
}

/** The server no longer knows the session. Unsent notes wait for this account's next sign-in. */
export function suspendSession(): void {
  writeSecret(TOKEN, null);
  session$.account.set(null);
}

/** Sign-out or deletion: nothing of the person stays on the device. */
export function endSession(): void {
  eraseOwnerStore();
  suspendSession();
}
