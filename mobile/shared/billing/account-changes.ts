import type { Account } from '@daily-wisdom/core/contracts/account';
import type { Billing } from './billing';

interface AccountChanges {
  subscribe: Billing['onEntitlementChange'];
  /** Tells the listeners, and says whether the account has Premium. */
  announce(account: Account): boolean;
}

export function accountChanges(): AccountChanges {
  const listeners = new Set<(account: Account) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    announce: (account) => {
      listeners.forEach((listener) => listener(account));
      return account.quota.kind === 'premium';
    },
  };
}
