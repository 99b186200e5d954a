import { findPlan, type Store } from '@table-tennis/contract';
import type { PurchaseVerifier, StoreSubscription } from '../../src/adapters/stores/purchaseVerifier';
import { addMilliseconds, DAY_MS } from '../../src/time';

type FakePurchaseVerifier = PurchaseVerifier & {
  /** Sets the store's answer for a subscription, whose id is also its purchase token and its notification payload. */
  setSubscription: (subscription: StoreSubscription) => void;
  setReachable: (isReachable: boolean) => void;
};

export type FakePurchaseVerifiers = Record<Store, FakePurchaseVerifier>;

/** Accepts the tokens of the app's fake billing, 'fake:<productId>:<accountId>', as subscriptions that renew for ever. */
function createFakePurchaseVerifier(): FakePurchaseVerifier {
  const subscriptionById = new Map<string, StoreSubscription>();
  const latestTokenByAccountId = new Map<string | null, string>();
  let isReachable = true;

  function fetchSubscription(token: string): Promise<StoreSubscription | null> {
    if (!isReachable) return Promise.reject(new Error('The fake store is unreachable'));
    return Promise.resolve(subscriptionById.get(token) ?? parseFakeToken(token));
  }

  return {
    fetchSubscription,
    async verifyPurchase(token) {
      const subscription = await fetchSubscription(token);
      if (subscription === null || subscriptionById.has(token)) return subscription;
      const previousToken = latestTokenByAccountId.get(subscription.accountId) ?? null;
      latestTokenByAccountId.set(subscription.accountId, token);
      return { ...subscription, replacedSubscriptionId: previousToken === token ? null : previousToken };
    },
    decodeNotification: (payload) => Promise.resolve(payload),
    setSubscription: (subscription) => void subscriptionById.set(subscription.storeSubscriptionId, subscription),
    setReachable: (value) => void (isReachable = value),
  };
}

function parseFakeToken(token: string): StoreSubscription | null {
  const [prefix, productId = '', accountId = null] = token.split(':');
  const plan = findPlan(productId);
  if (prefix !== 'fake' || plan === null) return null;
  return {
    storeSubscriptionId: token,
    productId,
    renewalProductId: productId,
    isActive: true,
    expiresAt: addMilliseconds(new Date(), (plan.period === 'annual' ? 365 : 30) * DAY_MS),
    accountId,
    replacedSubscriptionId: null,
  };
}

export function createFakePurchaseVerifiers(): FakePurchaseVerifiers {
  return { appStore: createFakePurchaseVerifier(), googlePlay: createFakePurchaseVerifier() };
}
