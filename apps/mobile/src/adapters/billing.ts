import type { BillingPeriod, PaidTier, Plan, Store } from '@table-tennis/contract';

/** A plan at the price that the store bills each period. */
export type Offering = Plan & { price: number; currencyCode: string };

export type StorePurchase = {
  /** What the server verifies with the store. */
  purchaseToken: string;
  /** Marks the purchase as delivered in the store. Until then, `getUnfinishedPurchases` returns it. */
  finishTransaction: () => Promise<void>;
};

/** 'suspended' means that the store account has a subscription that is paused or unpaid. */
export type StoreFailure = 'cancelled' | 'pending' | 'alreadyOwned' | 'suspended' | 'storeUnreachable' | 'failed';

export type StoreResult = { status: 'completed'; purchases: StorePurchase[] } | { status: StoreFailure };

export type Billing = {
  store: Store;
  /**
   * Marks purchases as `userId`'s until the returned function is called. `onPurchasesChanged` also reports
   * purchases made outside `purchase`: a renewal, or a pending payment that has been approved.
   */
  attachAccount: (userId: string, onPurchasesChanged: () => void) => () => void;
  /** Rejects if the store is unreachable. */
  getOfferings: () => Promise<Offering[]>;
  /** Replaces the current subscription, if there is one. */
  purchase: (tier: PaidTier, period: BillingPeriod) => Promise<StoreResult>;
  /** Returns the active subscriptions of the phone's store account. It may ask for that account's password. */
  restore: () => Promise<StoreResult>;
  getUnfinishedPurchases: () => Promise<StorePurchase[]>;
  openSubscriptionManagement: (plan: Plan) => Promise<void>;
};
