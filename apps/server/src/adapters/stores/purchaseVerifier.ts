export const STORE_TIMEOUT_MS = 10_000;

/** A subscription as its store reports it now. */
export type StoreSubscription = {
  /** Stays the same across renewals. */
  storeSubscriptionId: string;
  productId: string;
  /** Null if the subscription will not renew. */
  renewalProductId: string | null;
  /** False once it has expired or been refunded, and while it is paused or unpaid. */
  isActive: boolean;
  expiresAt: Date;
  /** The user id that the app attached to the purchase. */
  accountId: string | null;
  /** The subscription that this one replaced in a change of plan. */
  replacedSubscriptionId: string | null;
  /** Null unless the store waits for this call. Google Play refunds a purchase that is not acknowledged in three days. */
  acknowledgePurchase: (() => Promise<void>) | null;
};

/** Each function returns null for a value that the store did not issue for this app, and throws if the store is unreachable. */
export type PurchaseVerifier = {
  verifyPurchase: (purchaseToken: string) => Promise<StoreSubscription | null>;
  fetchSubscription: (storeSubscriptionId: string) => Promise<StoreSubscription | null>;
  /** Returns the `storeSubscriptionId` that a notification is about. */
  decodeNotification: (payload: string) => Promise<string | null>;
};
