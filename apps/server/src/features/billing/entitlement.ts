import { findPlan, STORES, type BillingStatus, type Subscription } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { addMilliseconds, HOUR_MS } from '../../time';

/** How long a tier stays valid after its paid period while the store has not reported the renewal's result. */
const STORE_OUTAGE_GRACE_MS = 72 * HOUR_MS;

/** Of a user's active subscriptions, returns the one with the highest tier, and of those the one that ends last. */
async function selectBestSubscription(db: Database, userId: string, now: Date): Promise<Subscription | null> {
  const rows = await db
    .selectFrom('subscriptions')
    .select(['store', 'productId', 'renewalProductId', 'expiresAt'])
    .where('userId', '=', userId)
    .where('isActive', '=', true)
    .where('expiresAt', '>', addMilliseconds(now, -STORE_OUTAGE_GRACE_MS))
    .orderBy('expiresAt', 'desc')
    .execute();

  const subscriptions = rows.flatMap(({ store, productId, renewalProductId, expiresAt }): Subscription[] => {
    const plan = findPlan(productId);
    if (plan === null) return [];
    return [{ store, plan, expiresAt: expiresAt.toISOString(), renewalPlan: findPlan(renewalProductId) }];
  });
  return subscriptions.find(({ plan }) => plan.tier === 'pro') ?? subscriptions[0] ?? null;
}

/** The only writer of `users.tier`. The caller holds the lock on the user's row. */
export async function updateUserTier(transaction: Database, userId: string, now: Date): Promise<void> {
  const subscription = await selectBestSubscription(transaction, userId, now);
  await transaction
    .updateTable('users')
    .set({
      tier: subscription?.plan.tier ?? 'free',
      tierExpiresAt: subscription && addMilliseconds(new Date(subscription.expiresAt), STORE_OUTAGE_GRACE_MS),
    })
    .where('id', '=', userId)
    .execute();
}

export async function getBillingStatus(context: ServerContext, userId: string): Promise<BillingStatus> {
  return {
    enabledStores: STORES.filter((store) => context.purchaseVerifiers[store] !== null),
    subscription: await selectBestSubscription(context.db, userId, context.clock.getNow()),
  };
}
