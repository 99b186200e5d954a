import { findPlan, type Store } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { saveSubscription } from './saveSubscription';
import { callStore } from './storeRequests';

const PURCHASE_LIMIT: RateLimit = { name: 'purchasesPerUser', maxCount: 100, windowSeconds: 3_600 };

/** Idempotent. The purchase has been stored even if this throws PURCHASE_OF_OTHER_ACCOUNT or PURCHASE_EXPIRED. */
export async function recordPurchase(
  context: ServerContext,
  userId: string,
  { store, purchaseToken }: { store: Store; purchaseToken: string },
): Promise<void> {
  await context.rateLimiter.consume(PURCHASE_LIMIT, userId);
  const subscription = await callStore(context, store, (verifier) => verifier.verifyPurchase(purchaseToken));
  if (subscription === null || findPlan(subscription.productId) === null)
    throw createApiError('INVALID_PURCHASE', `purchaseToken is not a subscription to this app in store ${store}`);

  const ownerId = await saveSubscription(context, store, subscription, userId);
  if (ownerId !== userId)
    throw createApiError('PURCHASE_OF_OTHER_ACCOUNT', `purchaseToken does not belong to userId ${userId}`);
  if (!subscription.isActive)
    throw createApiError('PURCHASE_EXPIRED', 'The subscription of purchaseToken is expired, refunded or unpaid');
}
