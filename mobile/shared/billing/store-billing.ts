import { PLAN_IDS, PRODUCT_IDS } from '@daily-wisdom/core/contracts/billing';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { currentUserId } from '@/database/account/state';
import type { NativeStore, StoreTransaction } from '@/modules/store-billing/native-store';
import type { Api } from '../api/api';
import { Failure } from '../api/failure';
import { accountChanges } from './account-changes';
import type { Billing } from './billing';

function storeFailed(): never {
  throw new Failure('store_unavailable');
}

/** Billing through the App Store or Google Play. Only the server says what a purchase is worth. */
export function storeBilling(
  api: Pick<Api, 'redeemPurchase'>,
  native: NativeStore | null,
): Billing {
  const changes = accountChanges();

  function store(): NativeStore {
    return native ?? storeFailed();
  }

  async function redeem({ id, proof }: StoreTransaction): Promise<boolean> {
    const premium = changes.announce(await api.redeemPurchase({ store: store().store, proof }));
    // Premium is granted by now; if finishing fails, the store only offers the transaction again.
    await Promise.allSettled([store().finish(id)]);
    return premium;
  }

  /** Whatever fails here stays unfinished in the store, for the next return or reconnection. */
  function watch(): () => void {
    const redeemUnfinished = async (): Promise<void> => {
      const unfinished = await store()
        .getUnfinished()
        .catch(() => []);
      for (const transaction of unfinished) await Promise.allSettled([redeem(transaction)]);
    };
    const retry = (ready: boolean): void => {
      if (ready) void redeemUnfinished();
    };
    const updates = store().addListener('onTransaction', (transaction) => {
      void Promise.allSettled([redeem(transaction)]);
    });
    const stops = [focusManager.subscribe(retry), onlineManager.subscribe(retry)];
    void redeemUnfinished();
    return () => {
      updates.remove();
      stops.forEach((stop) => stop());
    };
  }

  return {
    getPlans: async () => {
      const products = await store().getProducts(Object.values(PRODUCT_IDS)).catch(storeFailed);
      const plans = PLAN_IDS.flatMap((id) => {
        const product = products.find((product) => product.id === PRODUCT_IDS[id]);
        return product ? [{ ...product, id }] : [];
      });
      return plans.length > 0 ? plans : storeFailed();
    },
    buy: async (planId) => {
      const userId = currentUserId();
      if (!userId) throw new Failure('unauthorized');
      const result = await store().purchase(PRODUCT_IDS[planId], userId).catch(storeFailed);
      if (result.outcome !== 'bought') return result.outcome;
      // The App Store can answer with an old, unfinished transaction. The next try is a real one.
      if (!(await redeem(result.transaction))) throw new Failure('purchase_invalid');
      return 'bought';
    },
    restore: async () => {
      const owned = await store().getOwned().catch(storeFailed);
      const results = await Promise.allSettled(owned.map(redeem));
      if (results.some((result) => result.status === 'fulfilled' && result.value)) return true;
      const refused = results.find((result) => result.status === 'rejected');
      if (refused) throw refused.reason;
      return false;
    },
    onEntitlementChange: (listener) => {
      const unsubscribe = changes.subscribe(listener);
      const unwatch = native && watch();
      return () => {
        unsubscribe();
        unwatch?.();
      };
    },
  };
}
