import { nativeStore } from '@/modules/store-billing/native-store';
import type { Api } from '../api/api';
import { queryClient } from '../api/query-client';
import { serviceQuery } from '../api/service';
import type { Billing } from './billing';
import { localBilling } from './local-billing';
import { storeBilling } from './store-billing';

/** The stores' billing, unless the server says that it is in demo mode. */
export function chooseBilling(api: Api): Billing {
  const local = localBilling(api);
  const real = storeBilling(api, nativeStore);
  const chosen = async (): Promise<Billing> => {
    // Offline, the person is told so; by default the query would wait for a connection.
    const query = { ...serviceQuery(api), networkMode: 'always', retry: false } as const;
    return (await queryClient.ensureQueryData(query)).demo ? local : real;
  };
  return {
    getPlans: async () => (await chosen()).getPlans(),
    buy: async (planId) => (await chosen()).buy(planId),
    restore: async () => (await chosen()).restore(),
    onEntitlementChange: (listener) => {
      // Both, so that renewals are heard even when the app starts without reaching the server.
      const stops = [local, real].map((billing) => billing.onEntitlementChange(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
