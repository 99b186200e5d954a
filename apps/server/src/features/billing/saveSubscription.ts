import { UuidSchema, type Store } from '@table-tennis/contract';
import * as v from 'valibot';
import type { StoreSubscription } from '../../adapters/stores/purchaseVerifier';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { acquireAdvisoryLock, runTransaction } from '../../database/transactions';
import { getUserChannels } from '../../realtime/hub';
import { DAY_MS, MINUTE_MS } from '../../time';
import { updateUserTier } from './entitlement';

const MIN_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_CHECK_INTERVAL_MS = DAY_MS;

/**
 * Saves `subscription`, updates the tiers that depend on it, and returns the id of the subscription's one owner.
 * That is the first of these accounts that still exists: the one that bought it, the one that has it, `claimantId`.
 * If none exists, it stores nothing and returns null.
 */
export async function saveSubscription(
  context: ServerContext,
  store: Store,
  subscription: StoreSubscription,
  claimantId?: string,
): Promise<string | null> {
  const { storeSubscriptionId, accountId } = subscription;
  const now = context.clock.getNow();

  const { ownerId, affectedUserIds } = await runTransaction(context.db, async (transaction) => {
    // A row lock would not serialize two claims of a subscription that has no row yet.
    await acquireAdvisoryLock(transaction, `subscription:${storeSubscriptionId}`);
    const storedRow = await transaction
      .selectFrom('subscriptions')
      .select('userId')
      .where('store', '=', store)
      .where('storeSubscriptionId', '=', storeSubscriptionId)
      .executeTakeFirst();
    const [ownerId] = await lockExistingUsers(transaction, [accountId?.toLowerCase(), storedRow?.userId, claimantId]);
    if (ownerId === undefined) return { ownerId: null, affectedUserIds: [] };

    await upsertSubscription(transaction, store, subscription, ownerId, now);
    const affectedUserIds = [...new Set([ownerId, storedRow?.userId ?? ownerId])];
    for (const userId of affectedUserIds) await updateUserTier(transaction, userId, now);
    return { ownerId, affectedUserIds };
  });

  if (subscription.isActive && subscription.replacedSubscriptionId !== null)
    await endSubscription(context, store, subscription.replacedSubscriptionId);
  context.realtime.publish(getUserChannels(affectedUserIds), { type: 'currentUserUpdated' });
  return ownerId;
}

/** Ends a subscription that has been replaced, or that its store no longer returns. */
export async function endSubscription(
  context: ServerContext,
  store: Store,
  storeSubscriptionId: string,
): Promise<void> {
  const row = await context.db
    .selectFrom('subscriptions')
    .select(['id', 'userId'])
    .where('store', '=', store)
    .where('storeSubscriptionId', '=', storeSubscriptionId)
    .where('nextCheckAt', 'is not', null)
    .executeTakeFirst();
  if (row === undefined) return;

  await runTransaction(context.db, async (transaction) => {
    await lockExistingUsers(transaction, [row.userId]);
    await transaction
      .updateTable('subscriptions')
      .set({ isActive: false, renewalProductId: null, nextCheckAt: null })
      .where('id', '=', row.id)
      .execute();
    await updateUserTier(transaction, row.userId, context.clock.getNow());
  });
  context.realtime.publish(getUserChannels([row.userId]), { type: 'currentUserUpdated' });
}

/** Returns those of `candidateIds` that are users' ids, in the given order. */
async function lockExistingUsers(transaction: Database, candidateIds: (string | undefined)[]): Promise<string[]> {
  const uuids = candidateIds.filter((id) => v.is(UuidSchema, id));
  if (uuids.length === 0) return [];
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', uuids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return uuids.filter((id) => users.some((user) => user.id === id));
}

async function upsertSubscription(
  transaction: Database,
  store: Store,
  subscription: StoreSubscription,
  userId: string,
  now: Date,
): Promise<void> {
  const { storeSubscriptionId, productId, renewalProductId, isActive, expiresAt } = subscription;
  const nextCheckAt = getNextCheckTime(subscription, now);
  const state = { userId, productId, renewalProductId, isActive, expiresAt, nextCheckAt };
  await transaction
    .insertInto('subscriptions')
    .values({ store, storeSubscriptionId, createdAt: now, ...state })
    .onConflict((conflict) => conflict.columns(['store', 'storeSubscriptionId']).doUpdateSet(state))
    .execute();
}

/**
 * An active subscription is checked daily and at its expiry; an inactive one daily while the store tries to
 * renew it.
 */
function getNextCheckTime({ isActive, renewalProductId, expiresAt }: StoreSubscription, now: Date): Date | null {
  const latestTimeMs = now.getTime() + MAX_CHECK_INTERVAL_MS;
  if (!isActive) return renewalProductId === null ? null : new Date(latestTimeMs);
  return new Date(Math.max(Math.min(expiresAt.getTime(), latestTimeMs), now.getTime() + MIN_CHECK_INTERVAL_MS));
}
