import { randomUUID } from 'node:crypto';
import type { Account } from '@daily-wisdom/core/contracts/account';
import { DAY_MS } from '../../../src/durations';
import type { Client, Reply } from '../client';
import type { TestApp } from '../test-app';
import type { AppleChain } from './apple-chain';

export const BUNDLE_ID = 'com.example.wisdom';
export const STATUS = { active: 1, expired: 2, retrying: 3, grace: 4, revoked: 5 };

/** One member's monthly subscription as the App Store would describe it. Days count from its start. */
export class AppleCustomer {
  private readonly subscriptionId = randomUUID();
  private readonly startedAt: number;

  constructor(
    private readonly world: TestApp,
    private readonly chain: AppleChain,
    readonly phone: Client,
    readonly userId: string,
  ) {
    this.startedAt = world.now.getTime();
  }

  day(count: number): number {
    return this.startedAt + count * DAY_MS;
  }

  /** The transaction of the first, second or later period of 30 days. */
  period(nth: number, changes: object = {}): object {
    return {
      bundleId: BUNDLE_ID,
      environment: 'Production',
      productId: 'premium_monthly',
      transactionId: `${this.subscriptionId}-${nth}`,
      originalTransactionId: this.subscriptionId,
      appAccountToken: this.userId,
      expiresDate: this.day(30 * nth),
      signedDate: this.world.now.getTime(),
      ...changes,
    };
  }

  async redeem(transaction: object | string, phone = this.phone): Promise<Reply<Account>> {
    const proof =
      typeof transaction === 'string' ? transaction : await this.chain.sign(transaction);
    return phone.call('POST', '/billing/purchase', { store: 'apple', proof });
  }

  /** Apple's notice, signed on the given day. */
  async notify(
    day: number,
    status: number,
    transaction: object,
    renewal: object = {},
  ): Promise<Reply> {
    const signedDate = this.day(day);
    const data = {
      bundleId: BUNDLE_ID,
      environment: 'Production',
      status,
      signedTransactionInfo: await this.chain.sign({ ...transaction, signedDate }),
      signedRenewalInfo: await this.chain.sign({ ...renewal, signedDate }),
    };
    const signedPayload = await this.chain.sign({ version: '2.0', signedDate, data });
    return this.world.guest.call('POST', '/billing/apple', { signedPayload });
  }

  /** Moves the clock to a day, and gives the status and the day on which access ends. */
  async standingOn(day: number, phone = this.phone): Promise<[string, number | null]> {
    this.world.now = new Date(this.day(day));
    const { status, expiresAt } = (await phone.account()).entitlement;
    return [status, expiresAt ? (Date.parse(expiresAt) - this.startedAt) / DAY_MS : null];
  }
}
