import type { Store } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../rateLimiter';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time';
import { endSubscription, saveSubscription } from './saveSubscription';
import { callStore } from './storeRequests';

const RETRY_DELAY_MS = HOUR_MS;
/** Shorter than the job's interval, so that a slow store occupies one worker and no more. */
const MAX_RUN_DURATION_MS = 4 * MINUTE_MS;
const NOTIFICATION_LIMIT: RateLimit = { name: 'storeNotificationsPerSubscription', maxCount: 30, windowSeconds: 3_600 };

type SubscriptionReference = { userId: string; store: Store; storeSubscriptionId: string };

async function checkSubscription(context: ServerContext, reference: SubscriptionReference): Promise<void> {
  const { userId, store, storeSubscriptionId } = reference;
  const subscription = await callStore(context, store, (verifier) => verifier.fetchSubscription(storeSubscriptionId));
  if (subscription === null) await endSubscription(context, store, storeSubscriptionId);
  else await saveSubscription(context, store, subscription, userId);
}

/** Follows renewals, expiry and refunds, with or without the stores' notifications. */
export async function checkDueSubscriptions(context: ServerContext): Promise<void> {
  const deadline = addMilliseconds(context.clock.getNow(), MAX_RUN_DURATION_MS);
  while (context.clock.getNow() < deadline) {
    const reference = await claimDueSubscription(context);
    if (reference === undefined) return;
    try {
      await checkSubscription(context, reference);
    } catch (error) {
      context.logger.warn({ err: error, userId: reference.userId }, 'Subscription check failed');
    }
  }
}

/** Schedules the retry before the check, so that neither a failure nor another instance repeats it at once. */
function claimDueSubscription({ db, clock }: ServerContext): Promise<SubscriptionReference | undefined> {
  const now = clock.getNow();
  const dueSubscriptionId = db
    .selectFrom('subscriptions')
    .select('id')
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('subscriptions')
    .set({ nextCheckAt: addMilliseconds(now, RETRY_DELAY_MS) })
    .where('id', '=', dueSubscriptionId)
    .returning(['userId', 'store', 'storeSubscriptionId'])
    .executeTakeFirst();
}

/** Notifications can be late, repeated or reordered, so one only names a stored subscription to check now. */
export async function handleStoreNotification(context: ServerContext, store: Store, payload: string): Promise<void> {
  const storeSubscriptionId = await callStore(context, store, (verifier) => verifier.decodeNotification(payload));
  if (storeSubscriptionId === null) return;
  const row = await context.db
    .selectFrom('subscriptions')
    .select(['id', 'userId'])
    .where('store', '=', store)
    .where('storeSubscriptionId', '=', storeSubscriptionId)
    .executeTakeFirst();
  if (row === undefined) return;

  await context.rateLimiter.consume(NOTIFICATION_LIMIT, row.id);
  await checkSubscription(context, { userId: row.userId, store, storeSubscriptionId });
}
