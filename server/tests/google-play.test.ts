import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Account } from '@daily-wisdom/core/contracts/account';
import { after, DAY_MS } from '../src/durations';
import type { PlaySubscription } from '../src/features/billing/play-api';
import { PUBLIC_URL, vendorApps } from './support/vendors/vendor-apps';

const start = vendorApps();
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

async function customer() {
  const { world, vendors } = start();
  const phone = await world.signIn();
  const startedAt = world.now;
  const day = (count: number) => after(startedAt, count * DAY_MS);
  const buyer = { obfuscatedExternalAccountId: (await phone.account()).user.id };

  const state = (name: string, endDay: number, productId = 'premium_monthly') => ({
    subscriptionState: `SUBSCRIPTION_STATE_${name}`,
    lineItems: [{ productId, expiryTime: day(endDay) }],
  });
  const push = async (notice: object, claims: object = {}) => {
    const sender = { sub: '1', email: vendors.play.env.PLAY_PUSH_ACCOUNT, email_verified: true };
    const aud = `${PUBLIC_URL}/billing/google`;
    const token = await vendors.signIn.idToken('google', { ...sender, aud, ...claims });
    const data = Buffer.from(JSON.stringify(notice)).toString('base64');
    return world.as(token).call('POST', '/billing/google', { message: { data } });
  };
  const redeem = (proof: string, by = phone) =>
    by.call<Account>('POST', '/billing/purchase', { store: 'google', proof });

  /** A monthly purchase that Google knows of, and the server does not yet. */
  const buy = (changes: Partial<PlaySubscription> = {}) => {
    const token = `${randomUUID()}.AO-J1_x`;
    const atGoogle = {
      ...state('ACTIVE', 30),
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: buyer,
      ...changes,
    };
    vendors.play.subscriptions.set(token, atGoogle);
    const notify = (change: Partial<PlaySubscription> = {}, claims?: object) => {
      Object.assign(atGoogle, change);
      return push({ subscriptionNotification: { purchaseToken: token } }, claims);
    };
    return { token, atGoogle, notify };
  };
  const standingOn = async (count: number, of = phone) => {
    world.now = day(count);
    const { status, expiresAt } = (await of.account()).entitlement;
    return [status, expiresAt && (Date.parse(expiresAt) - startedAt.getTime()) / DAY_MS];
  };
  return { world, vendors, buyer, state, push, redeem, buy, standingOn };
}

describe('a purchase', () => {
  test('gives Premium, is acknowledged, and lapses if no more is heard', async () => {
    const { buy, redeem, standingOn } = await customer();
    const { token, atGoogle } = buy();
    const { body } = await redeem(token);
    expect(body.entitlement).toMatchObject({ plan: 'monthly', status: 'active', store: 'google' });
    expect(atGoogle.acknowledgementState).toBe(ACKNOWLEDGED);
    expect(await standingOn(30)).toEqual(['expired', 30]);
  });

  test('that is unknown, unpaid or of another product is refused', async () => {
    const { buy, state, redeem, standingOn } = await customer();
    const paid = buy();
    const unpaid = buy(state('PENDING', 30));
    const tokens = [
      'unknown',
      '..',
      `../tokens/${paid.token}`,
      unpaid.token,
      buy(state('ACTIVE', 30, 'coins')).token,
    ];
    for (const token of tokens)
      expect((await redeem(token)).body).toEqual({ reason: 'purchase_invalid' });
    expect(unpaid.atGoogle.acknowledgementState).not.toBe(ACKNOWLEDGED);
    expect(await standingOn(0)).toEqual(['expired', null]);
  });

  test("is its buyer's alone", async () => {
    const { world, buy, redeem, standingOn } = await customer();
    const ben = await world.signIn();
    expect((await redeem(buy().token, ben)).body).toEqual({ reason: 'purchase_taken' });
    expect(await standingOn(0, ben)).toEqual(['expired', null]);
  });

  test('is not acknowledged until some account has it', async () => {
    const { buy, redeem } = await customer();
    const { token, atGoogle, notify } = buy({ externalAccountIdentifiers: undefined });
    await notify();
    expect(atGoogle.acknowledgementState).not.toBe(ACKNOWLEDGED);
    expect((await redeem(token)).body.quota.kind).toBe('premium');
    expect(atGoogle.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test('made again in the Play Store finds its account', async () => {
    const { buy, buyer, standingOn } = await customer();
    const outOfAppPurchaseContext = { expiredExternalAccountIdentifiers: buyer };
    await buy({ externalAccountIdentifiers: undefined, outOfAppPurchaseContext }).notify();
    expect(await standingOn(0)).toEqual(['active', 30]);
  });

  test('is tried again while Google is down, and counts before it is acknowledged', async () => {
    const { vendors, buy, redeem } = await customer();
    const { token, atGoogle, notify } = buy();
    vendors.down = true;
    expect((await redeem(token)).body).toEqual({ reason: 'unavailable' });
    vendors.down = false;
    vendors.play.refusesAcknowledgement = true;
    expect((await redeem(token)).body.quota.kind).toBe('premium');
    expect((await notify()).body).toEqual({ reason: 'unavailable' });
    vendors.play.refusesAcknowledgement = false;
    await notify();
    expect(atGoogle.acknowledgementState).toBe(ACKNOWLEDGED);
  });
});

describe('notices', () => {
  test.each([
    ['ACTIVE', 'active'],
    ['CANCELED', 'active'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('take %s for %s', async (name, status) => {
    const { buy, state, standingOn } = await customer();
    const { notify } = buy();
    await notify();
    expect((await notify(state(name, 60))).status).toBe(204);
    expect(await standingOn(31)).toEqual([status, 60]);
  });

  test.each([
    [7, 37],
    [30, 46],
  ])('keep a grace of %i days until day %i, however often they come', async (days, lastDay) => {
    const { buy, state, standingOn } = await customer();
    const { notify } = buy();
    await notify();
    for (const day of [31, 35]) {
      await standingOn(day);
      await notify(state('IN_GRACE_PERIOD', 30 + days));
    }
    expect(await standingOn(lastDay - 1)).toEqual(['grace', lastDay]);
    expect(await standingOn(lastDay)).toEqual(['expired', lastDay]);
  });

  test("of an old purchase's end leave a newer one be", async () => {
    const { buy, state, standingOn } = await customer();
    await buy(state('ACTIVE', 20)).notify();
    await buy(state('EXPIRED', 365, 'premium_yearly')).notify();
    expect(await standingOn(1)).toEqual(['active', 20]);
  });

  test('of a change of plan end the purchase that it replaced', async () => {
    const { world, buy, state, standingOn } = await customer();
    const ben = await world.signIn();
    const old = buy();
    await old.notify();
    Object.assign(old.atGoogle, state('EXPIRED', 0));
    await buy({
      ...state('ACTIVE', 365, 'premium_yearly'),
      linkedPurchaseToken: old.token,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: (await ben.account()).user.id },
    }).notify();
    expect(await standingOn(1, ben)).toEqual(['active', 365]);
    expect(await standingOn(1)).toEqual(['expired', 0]);
  });

  test('of a refund end access', async () => {
    const { buy, state, push, standingOn } = await customer();
    const { token, atGoogle, notify } = buy();
    await notify();
    Object.assign(atGoogle, state('EXPIRED', 2));
    await push({ voidedPurchaseNotification: { purchaseToken: token } });
    expect(await standingOn(2)).toEqual(['expired', 2]);
  });

  test.each([
    { email: 'other@wisdom.example.com' },
    { email_verified: false },
    { aud: 'https://other.example.com' },
    { iss: 'https://id.example.com' },
    { exp: 1 },
  ])('sent with %j are refused', async (claims) => {
    const { buy, standingOn } = await customer();
    expect((await buy().notify({}, claims)).status).toBe(401);
    expect(await standingOn(0)).toEqual(['expired', null]);
  });

  test('that concern no known purchase are accepted, so that they are not sent again', async () => {
    const { push } = await customer();
    for (const notice of [
      { testNotification: {} },
      [],
      { subscriptionNotification: { purchaseToken: 'x' } },
    ]) {
      expect((await push(notice)).status).toBe(204);
    }
  });
});
