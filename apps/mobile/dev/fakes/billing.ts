import { getProductId, type Plan } from '@table-tennis/contract';
import type { Billing, Offering, StoreFailure, StorePurchase, StoreResult } from '../../src/adapters/billing';

const OFFERINGS: Offering[] = [
  { tier: 'plus', period: 'monthly', price: 2.99, currencyCode: 'EUR' },
  { tier: 'plus', period: 'annual', price: 24.99, currencyCode: 'EUR' },
  { tier: 'pro', period: 'monthly', price: 5.99, currencyCode: 'EUR' },
  { tier: 'pro', period: 'annual', price: 49.99, currencyCode: 'EUR' },
];

export type FakeBilling = Billing & {
  /** Makes each purchase and restore end with `failure`. 'storeUnreachable' also withholds the offerings. */
  setFailure: (failure: StoreFailure | null) => void;
  /** Completes a purchase outside the app, as the approval of a pending payment does. */
  completeExternalPurchase: (plan: Plan) => void;
};

/** A store that sells every plan at once and for free. Only the dev server's fake verifier accepts its tokens. */
export function createFakeBilling(): FakeBilling {
  let account: { userId: string; onPurchasesChanged: () => void } | null = null;
  let failure: StoreFailure | null = null;
  let activePurchases: StorePurchase[] = [];
  const unfinishedPurchases = new Set<StorePurchase>();

  function activatePlan(plan: Plan): void {
    const purchase: StorePurchase = {
      purchaseToken: `fake:${getProductId(plan)}:${account?.userId ?? ''}`,
      finishTransaction: () => Promise.resolve(void unfinishedPurchases.delete(purchase)),
    };
    activePurchases = [purchase];
    unfinishedPurchases.add(purchase);
    account?.onPurchasesChanged();
  }

  function getResult(): Promise<StoreResult> {
    return Promise.resolve(
      failure === null ? { status: 'completed', purchases: activePurchases } : { status: failure },
    );
  }

  return {
    store: 'appStore',
    attachAccount(userId, onPurchasesChanged) {
      account = { userId, onPurchasesChanged };
      return () => void (account = null);
    },
    getOfferings: () =>
      failure === 'storeUnreachable'
        ? Promise.reject(new Error('The fake store is unreachable'))
        : Promise.resolve(OFFERINGS),
    purchase(tier, period) {
      if (failure === null) activatePlan({ tier, period });
      return getResult();
    },
    restore: getResult,
    getUnfinishedPurchases: () => Promise.resolve([...unfinishedPurchases]),
    openSubscriptionManagement: () => Promise.resolve(),
    setFailure: (value) => void (failure = value),
    completeExternalPurchase: activatePlan,
  };
}
