import { findPlan } from '@table-tennis/contract';
import type { PurchaseVerifiers } from '../../src/adapters/purchaseVerifiers';
import type { PurchaseVerifier, StoreSubscription } from '../../src/adapters/stores/purchaseVerifier';
import { addMilliseconds, DAY_MS } from '../../src/time';

/** Accepts the tokens of the app's fake billing, 'fake:<productId>:<accountId>', as subscriptions that always renew. */
function createFakePurchaseVerifier(): PurchaseVerifier {
  const latestTokenByAccountId = new Map<string | null, string>();

  return {
    verifyPurchase(token) {
      const subscription = parseFakeToken(token);
      if (subscription === null) return Promise.resolve(null);
      const previousToken = latestTokenByAccountId.get(subscription.accountId) ?? null;
      latestTokenByAccountId.set(subscription.accountId, token);
      return Promise.resolve({
        ...subscription,
        replacedSubscriptionId: previousToken === token ? null : previousToken,
      });
    },
    fetchSubscription: (token) => Promise.resolve(parseFakeToken(token)),
    decodeNotification: () => Promise.resolve(null),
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
    acknowledgePurchase: null,
  };
}

export function createFakePurchaseVerifiers(): PurchaseVerifiers {
  return { appStore: createFakePurchaseVerifier(), googlePlay: createFakePurchaseVerifier() };
}
