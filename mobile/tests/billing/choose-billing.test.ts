import { onlineManager } from '@tanstack/react-query';
import { Failure } from '@/shared/api/failure';
import { queryClient } from '@/shared/api/query-client';
import { chooseBilling } from '@/shared/billing/choose-billing';
import { localBilling } from '@/shared/billing/local-billing';

jest.mock('@/modules/store-billing/native-store', () => ({ nativeStore: null }));
jest.mock('@/database/account/state', () => ({ currentUserId: () => 'ana', onOwnerChange() {} }));

function serverIn(demo) {
  let account = { quota: { kind: 'free' } };
  return {
    service: jest.fn(async () => ({ demo })),
    account: async () => account,
    setDemoEntitlement: jest.fn(async (entitlement) => {
      const kind = entitlement.status === 'expired' ? 'free' : 'premium';
      return (account = { entitlement, quota: { kind } });
    }),
  };
}

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
});

test('a demo server gets fixed plans, bought for nothing', async () => {
  const billing = chooseBilling(serverIn(true));
  const heard = [];
  billing.onEntitlementChange(({ entitlement }) => heard.push(entitlement));
  expect((await billing.getPlans()).map(({ id }) => id)).toEqual(['monthly', 'yearly']);
  expect(await billing.buy('yearly')).toBe('bought');
  expect(heard).toEqual([{ plan: 'yearly', status: 'active' }]);
});

test('any other server gets the store, which a browser lacks', async () => {
  const server = serverIn(false);
  const billing = chooseBilling(server);
  billing.onEntitlementChange(jest.fn())();
  for (const call of [billing.getPlans, () => billing.buy('monthly'), billing.restore]) {
    await expect(call()).rejects.toMatchObject({ code: 'store_unavailable' });
  }
  expect(server.setDemoEntitlement).not.toHaveBeenCalled();
});

test('a server that cannot be reached is not taken for a demo, and is asked again', async () => {
  const server = serverIn(true);
  const billing = chooseBilling(server);
  onlineManager.setOnline(false);
  server.service.mockRejectedValueOnce(new Failure('offline'));
  await expect(billing.getPlans()).rejects.toMatchObject({ code: 'offline' });
  expect(await billing.getPlans()).toHaveLength(2);
});

test.each([
  ['active', true],
  ['grace', true],
  ['expired', false],
])('the local version switches its plan to %s', async (status, restorable) => {
  const server = serverIn(true);
  const billing = localBilling(server);
  await billing.buy('yearly');
  await billing.setStatus(status);
  expect((await server.account()).entitlement).toEqual({ plan: 'yearly', status });
  expect(await billing.restore()).toBe(restorable);
});
