import type { Account } from '@daily-wisdom/core/contracts/account';
import type { PlanId } from '@daily-wisdom/core/contracts/billing';

export interface Plan {
  id: PlanId;
  /** As the store writes it, in the person's currency. */
  price: string;
  /** The store's billing period. */
  months: number;
}

/** Each call rejects with a `Failure`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** `pending` is a purchase that awaits approval or payment; it arrives later as a change. */
  buy(planId: PlanId): Promise<'bought' | 'pending' | 'cancelled'>;
  /** Whether a subscription was found. */
  restore(): Promise<boolean>;
  /** Gives the account as the server has it after each purchase, restore or renewal. */
  onEntitlementChange(listener: (account: Account) => void): () => void;
}
