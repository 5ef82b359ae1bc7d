import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sweepExpired } from '../src/db/sweep';
import { tally, times } from './support/client';
import { testApps } from './support/test-app';
import { makeAppleChain } from './support/vendors/apple-chain';
import { AppleCustomer, BUNDLE_ID, STATUS } from './support/vendors/apple-customer';

const start = testApps();
const apple = await makeAppleChain();
const INVALID = { status: 422, body: { reason: 'purchase_invalid' } };
const NOTHING = ['expired', null];

async function customer(chain = apple) {
  const world = start({ env: { APPLE_BUNDLE_ID: BUNDLE_ID, APPLE_ROOT_SHA256: chain.rootSha256 } });
  const phone = await world.signIn();
  return { world, ana: new AppleCustomer(world, chain, phone, (await phone.account()).user.id) };
}

describe('a purchase', () => {
  test.each(['Production', 'Sandbox'])(
    'in %s gives Premium, which lapses if no more is heard',
    async (environment) => {
      const { ana } = await customer();
      const { body } = await ana.redeem(ana.period(1, { environment }));
      expect(body).toMatchObject({
        entitlement: { plan: 'monthly', status: 'active', store: 'apple' },
        quota: { kind: 'premium' },
      });
      expect(await ana.standingOn(30)).toEqual(['expired', 30]);
    },
  );

  test.each([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'com.example.other' },
    { productId: 'coins' },
    { expiresDate: undefined },
    { signedDate: Date.parse('2028-06-01') },
  ])('with %j is refused', async (change) => {
    const { ana } = await customer();
    expect(await ana.redeem(ana.period(1, change))).toEqual(INVALID);
    expect(await ana.standingOn(0)).toEqual(NOTHING);
  });

  test.each(['unmarkedSigner', 'unmarkedAuthority', 'authorityIsNoCa'])(
    'under the root, but with %s, is refused',
    async (flaw) => {
      const { ana } = await customer(await makeAppleChain({ [flaw]: true }));
      expect(await ana.redeem(ana.period(1))).toEqual(INVALID);
    },
  );

  test('is refused unless each link leads to the root', async () => {
    const { ana } = await customer();
    const other = await makeAppleChain();
    const spliced = (own: number) => [...other.x5c.slice(0, own), ...apple.x5c.slice(own)];
    const proofs = [
      'nonsense',
      await apple.sign(ana.period(1), apple.x5c.slice(0, 2)),
      ...(await times(4, (own) => other.sign(ana.period(1), spliced(own)))),
    ];
    for (const proof of proofs) expect(await ana.redeem(proof)).toEqual(INVALID);
  });

  test('waits in the store while the server has no App Store set up', async () => {
    const phone = await start().signIn();
    const reply = await phone.call('POST', '/billing/purchase', { store: 'apple', proof: 'a.b.c' });
    expect(reply).toEqual({ status: 503, body: { reason: 'unavailable' } });
  });
});

describe('ownership', () => {
  test('is the buyer’s, even if another account presents the purchase first', async () => {
    const { world, ana } = await customer();
    const ben = await world.signIn();
    expect((await ana.redeem(ana.period(1), ben)).body).toEqual({ reason: 'purchase_taken' });
    expect(await ana.standingOn(0, ben)).toEqual(NOTHING);
    expect(await ana.standingOn(0)).toEqual(['active', 30]);
  });

  test('of a purchase that names no buyer goes to one of those who race for it', async () => {
    const { world, ana } = await customer();
    const phones = await times(5, () => world.signIn());
    const redeemed = ana.period(1, { appAccountToken: undefined });
    const replies = await Promise.all(phones.map((phone) => ana.redeem(redeemed, phone)));
    expect(tally(replies)).toEqual({ 200: 1, 409: 4 });
  });

  test('passes to a new account once the old is deleted, and renewals follow', async () => {
    const { world, ana } = await customer();
    await ana.redeem(ana.period(1));
    await ana.phone.call('DELETE', '/me');
    await ana.notify(1, STATUS.active, ana.period(1));
    expect(await world.tablesHolding(ana.userId)).toEqual([]);

    const anew = await world.signIn();
    await ana.redeem(ana.period(1), anew);
    await ana.notify(30, STATUS.active, ana.period(2));
    expect(await ana.standingOn(31, anew)).toEqual(['active', 60]);
  });

  test('of a later period is that of the account which paid for it', async () => {
    const { world, ana } = await customer();
    const ben = await world.signIn();
    await ana.redeem(ana.period(1));
    await ana.notify(
      60,
      STATUS.active,
      ana.period(3, { appAccountToken: (await ben.account()).user.id }),
    );
    expect(await ana.standingOn(61, ben)).toEqual(['active', 90]);
    expect(await ana.standingOn(61)).toEqual(['expired', 30]);
  });
});

describe('notices', () => {
  test.each([
    [6, 36],
    [28, 46],
  ])('keep a grace of %i days until day %i, through a restore', async (days, lastDay) => {
    const { ana } = await customer();
    await ana.notify(30, STATUS.grace, ana.period(1), {
      gracePeriodExpiresDate: ana.day(30 + days),
    });
    await ana.redeem(ana.period(1, { signedDate: ana.day(31) }));
    expect(await ana.standingOn(lastDay - 1)).toEqual(['grace', lastDay]);
    expect(await ana.standingOn(lastDay)).toEqual(['expired', lastDay]);
  });

  test.each([STATUS.expired, STATUS.retrying, STATUS.revoked])(
    'of status %i end access',
    async (status) => {
      const { ana } = await customer();
      await ana.redeem(ana.period(1));
      expect((await ana.notify(5, status, ana.period(1))).status).toBe(204);
      expect(await ana.standingOn(5)).toEqual(['expired', 5]);
    },
  );

  test('of a refund outlast the old receipt, the account, and the sweep', async () => {
    const { world, ana } = await customer();
    await ana.notify(2, STATUS.revoked, ana.period(1, { revocationDate: ana.day(2) }));
    await ana.redeem(ana.period(1));
    expect(await ana.standingOn(3)).toEqual(['expired', 2]);

    await ana.phone.call('DELETE', '/me');
    await sweepExpired(world.context.db, world.now);
    const { body } = await ana.redeem(ana.period(1), await world.signIn());
    expect(body.quota.kind).toBe('free');
  });

  test('of an upgrade change the plan', async () => {
    const { ana } = await customer();
    await ana.redeem(ana.period(1));
    await ana.notify(
      3,
      STATUS.active,
      ana.period(2, { productId: 'premium_yearly', expiresDate: ana.day(368) }),
    );
    expect((await ana.phone.account()).entitlement.plan).toBe('yearly');
  });

  test('lead to the same standing in any order, however often they come', async () => {
    const { world } = await customer();
    const history: ((ana: AppleCustomer) => Promise<unknown>)[] = [
      (ana) => ana.redeem(ana.period(1)),
      (ana) => ana.notify(0, STATUS.active, ana.period(1)),
      (ana) => ana.notify(30, STATUS.active, ana.period(2)),
      (ana) => ana.notify(60, STATUS.grace, ana.period(2), { gracePeriodExpiresDate: ana.day(70) }),
      (ana) => ana.redeem(ana.period(2, { signedDate: ana.day(61) })),
      (ana) => ana.notify(62, STATUS.grace, ana.period(1, { revocationDate: ana.day(62) })),
    ];
    const deliveries = fc.shuffledSubarray([...history, ...history], {
      minLength: history.length * 2,
    });
    const { now } = world;
    const property = fc.asyncProperty(deliveries, async (steps) => {
      world.now = now;
      const phone = await world.signIn();
      const ana = new AppleCustomer(world, apple, phone, (await phone.account()).user.id);
      for (const step of steps) await step(ana);
      expect(await ana.standingOn(63)).toEqual(['grace', 70]);
    });
    await fc.assert(property, { seed: 7, numRuns: 10 });
  });

  test('change nothing unless Apple signed them, and all that is inside them', async () => {
    const { world, ana } = await customer();
    const other = await makeAppleChain();
    const send = async (outer: typeof apple, inner: typeof apple) => {
      const data = {
        status: STATUS.active,
        signedTransactionInfo: await inner.sign(ana.period(1)),
      };
      const signedPayload = await outer.sign({ signedDate: ana.day(0), data });
      return world.guest.call('POST', '/billing/apple', { signedPayload });
    };
    expect([await send(other, apple), await send(apple, other)]).toEqual([INVALID, INVALID]);
    expect(await ana.standingOn(0)).toEqual(NOTHING);
  });

  test('that concern no subscription are accepted', async () => {
    const { world, ana } = await customer();
    const notice = {
      notificationType: 'TEST',
      signedDate: ana.day(0),
      data: { bundleId: BUNDLE_ID },
    };
    const reply = await world.guest.call('POST', '/billing/apple', {
      signedPayload: await apple.sign(notice),
    });
    expect(reply.status).toBe(204);
  });
});
