import { focusManager, onlineManager } from '@tanstack/react-query';
import { Failure } from '@/shared/api/failure';
import { storeBilling } from '@/shared/billing/store-billing';

jest.mock('@/database/account/state', () => ({ currentUserId: () => 'ana' }));

const PREMIUM = { quota: { kind: 'premium' } };
const FREE = { quota: { kind: 'free' } };
const transactionOf = (id) => ({ id, proof: `proof of ${id}` });
const settle = () => new Promise((resolve) => setTimeout(resolve));
const stops = [];

afterEach(() => stops.splice(0).forEach((stop) => stop()));

function setUp() {
  const unfinished = new Set<string>();
  const listeners = new Set<(transaction: object) => void>();
  const store = {
    store: 'apple',
    getProducts: jest.fn(async () => [
      { id: 'premium_yearly', price: '₩49,000', months: 12 },
      { id: 'premium_monthly', price: '₩5,900', months: 1 },
    ]),
    purchase: jest.fn(async (productId) => {
      unfinished.add(productId);
      return { outcome: 'bought', transaction: transactionOf(productId) };
    }),
    getOwned: jest.fn(async () => []),
    getUnfinished: async () => [...unfinished].map(transactionOf),
    finish: jest.fn(async (id) => void unfinished.delete(id)),
    addListener: (_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const redeemPurchase = jest.fn(async (_purchase) => PREMIUM);
  const billing = storeBilling({ redeemPurchase }, store);
  const heard = jest.fn();
  const listen = async () => {
    stops.push(billing.onEntitlementChange(heard));
    await settle();
  };
  const renew = async (id) => {
    unfinished.add(id);
    listeners.forEach((listener) => listener(transactionOf(id)));
    await settle();
  };
  return { billing, store, unfinished, redeemPurchase, heard, listen, renew };
}

test("plans have the store's prices, monthly first", async () => {
  expect(await setUp().billing.getPlans()).toEqual([
    { id: 'monthly', price: '₩5,900', months: 1 },
    { id: 'yearly', price: '₩49,000', months: 12 },
  ]);
});

test('a store that fails, or has nothing to sell, is unavailable', async () => {
  const { billing, store } = setUp();
  store.getProducts.mockResolvedValue([]);
  store.purchase.mockRejectedValue(new Error('No connection'));
  store.getOwned.mockRejectedValue(new Error('No connection'));
  for (const call of [billing.getPlans, () => billing.buy('monthly'), billing.restore]) {
    await expect(call()).rejects.toMatchObject({ code: 'store_unavailable' });
  }
});

describe('buying', () => {
  test('names the account, redeems, announces and finishes', async () => {
    const { billing, store, unfinished, redeemPurchase, heard, listen } = setUp();
    await listen();
    expect(await billing.buy('yearly')).toBe('bought');
    expect(store.purchase).toHaveBeenCalledWith('premium_yearly', 'ana');
    expect(redeemPurchase.mock.calls).toEqual([
      [{ store: 'apple', proof: 'proof of premium_yearly' }],
    ]);
    expect(heard.mock.calls).toEqual([[PREMIUM]]);
    expect(unfinished.size).toBe(0);
  });

  test.each(['pending', 'cancelled'])('that is %s asks nothing of the server', async (outcome) => {
    const { billing, store, redeemPurchase } = setUp();
    store.purchase.mockResolvedValue({ outcome });
    expect(await billing.buy('monthly')).toBe(outcome);
    expect(redeemPurchase).not.toHaveBeenCalled();
  });

  test('counts even if finishing fails', async () => {
    const { billing, store } = setUp();
    store.finish.mockRejectedValue(new Error('Busy'));
    expect(await billing.buy('monthly')).toBe('bought');
  });

  test('does not count when the transaction gives no Premium', async () => {
    const { billing, redeemPurchase } = setUp();
    redeemPurchase.mockResolvedValue(FREE);
    await expect(billing.buy('monthly')).rejects.toMatchObject({ code: 'purchase_invalid' });
  });

  test.each([
    ['reconnecting', (on) => onlineManager.setOnline(on)],
    ['returning to the app', (on) => focusManager.setFocused(on)],
  ])('stays unfinished without the server, and is redeemed on %s', async (_name, turn) => {
    const { billing, unfinished, redeemPurchase, heard, listen } = setUp();
    await listen();
    turn(false);
    redeemPurchase.mockRejectedValueOnce(new Failure('offline'));
    await expect(billing.buy('monthly')).rejects.toMatchObject({ code: 'offline' });
    expect([...unfinished]).toEqual(['premium_monthly']);

    turn(true);
    await settle();
    expect(unfinished.size).toBe(0);
    expect(heard.mock.calls).toEqual([[PREMIUM]]);
  });
});

describe('while someone listens', () => {
  test("waiting transactions are redeemed, and another account's is left for them", async () => {
    const { unfinished, redeemPurchase, listen } = setUp();
    unfinished.add('theirs').add('ours');
    redeemPurchase.mockRejectedValueOnce(new Failure('purchase_taken'));
    await listen();
    expect([...unfinished]).toEqual(['theirs']);
  });

  test('renewals are redeemed, and not afterwards', async () => {
    const { unfinished, heard, listen, renew } = setUp();
    await listen();
    await renew('march');
    stops.pop()();
    await renew('april');
    expect(heard).toHaveBeenCalledTimes(1);
    expect([...unfinished]).toEqual(['april']);
  });
});

test.each([
  ['nothing', [], false],
  ['an ended subscription', [FREE], false],
  ['a live one', [PREMIUM], true],
  ["another account's", [new Failure('purchase_taken')], 'purchase_taken'],
  ["another account's and a live one", [new Failure('purchase_taken'), PREMIUM], true],
])('restoring %s', async (_name, replies, expected) => {
  const { billing, store, redeemPurchase } = setUp();
  store.getOwned.mockResolvedValue(replies.map((_, index) => transactionOf(index)));
  for (const reply of replies) {
    redeemPurchase.mockImplementationOnce(() =>
      reply instanceof Failure ? Promise.reject(reply) : reply,
    );
  }
  expect(await billing.restore().catch((failure) => failure.code)).toBe(expected);
});
