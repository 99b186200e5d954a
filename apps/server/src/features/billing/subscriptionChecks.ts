import type { Store } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../time';
import { endSubscription, saveSubscription } from './saveSubscription';
import { callStore } from './storeRequests';

const RETRY_DELAY_MS = HOUR_MS;
/** Shorter than the job's interval, so that a slow store occupies one worker and no more. */
const MAX_RUN_DURATION_MS = 4 * MINUTE_MS;

type DueSubscription = { userId: string; store: Store; storeSubscriptionId: string };

/** Stores the present state of a subscription, and acknowledges it if it has an owner and no app has done so. */
export async function checkSubscription(
  context: ServerContext,
  store: Store,
  storeSubscriptionId: string,
): Promise<void> {
  const subscription = await callStore(context, store, (verifier) => verifier.fetchSubscription(storeSubscriptionId));
  if (subscription === null) return endSubscription(context, store, storeSubscriptionId);

  const ownerId = await saveSubscription(context, store, subscription);
  if (ownerId !== null && subscription.acknowledgePurchase !== null)
    await callStore(context, store, subscription.acknowledgePurchase);
}

/** Follows renewals, expiry and refunds, with or without the stores' notifications. */
export async function checkDueSubscriptions(context: ServerContext): Promise<void> {
  const deadline = addMilliseconds(context.clock.getNow(), MAX_RUN_DURATION_MS);
  while (context.clock.getNow() < deadline) {
    const dueSubscription = await claimDueSubscription(context);
    if (dueSubscription === undefined) return;
    const { userId, store, storeSubscriptionId } = dueSubscription;
    try {
      await checkSubscription(context, store, storeSubscriptionId);
    } catch (error) {
      context.logger.warn({ err: error, userId }, 'Subscription check failed');
    }
  }
}

/** Schedules the retry before the check, so that neither a failure nor another instance repeats it at once. */
function claimDueSubscription({ db, clock }: ServerContext): Promise<DueSubscription | undefined> {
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
