import type { Store } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../rateLimiter';
import { callStore } from './storeRequests';
import { checkSubscription } from './subscriptionChecks';

// Google's notifications are not signed, so these limits protect the quota of its API. Both stores retry after a 429.
const STORED_SUBSCRIPTION_LIMIT: RateLimit = {
  name: 'storeNotificationsPerSubscription',
  maxCount: 30,
  windowSeconds: 3_600,
};
const NEW_SUBSCRIPTION_LIMIT: RateLimit = {
  name: 'newSubscriptionNotificationsPerStore',
  maxCount: 60,
  windowSeconds: 60,
};

/**
 * Notifications can be late, repeated or reordered, so one only names a subscription to check now. That can be one
 * which no app has reported, such as a payment that was approved while the app was closed.
 */
export async function handleStoreNotification(context: ServerContext, store: Store, payload: string): Promise<void> {
  const storeSubscriptionId = await callStore(context, store, (verifier) => verifier.decodeNotification(payload));
  if (storeSubscriptionId === null) return;
  const storedRow = await context.db
    .selectFrom('subscriptions')
    .select('id')
    .where('store', '=', store)
    .where('storeSubscriptionId', '=', storeSubscriptionId)
    .executeTakeFirst();

  if (storedRow === undefined) await context.rateLimiter.consume(NEW_SUBSCRIPTION_LIMIT, store);
  else await context.rateLimiter.consume(STORED_SUBSCRIPTION_LIMIT, storedRow.id);
  await checkSubscription(context, store, storeSubscriptionId);
}
