import { coalesceCalls, type CancelTimer } from '@table-tennis/client';
import type { Plan } from '@table-tennis/contract';
import type { StoreFailure, StorePurchase, StoreResult } from '../../adapters/billing';
import type { UserContext } from '../../runtime/userRuntime';
import { deliverPurchases, type DeliveryStatus } from './purchaseDelivery';

export const RETRY_DELAY_MS = 60_000;

export type PurchaseOutcome = Exclude<DeliveryStatus, 'expired'> | StoreFailure | 'nothingToRestore';

export type PurchaseSync = {
  purchasePlan: (plan: Plan) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<PurchaseOutcome>;
  stop: () => void;
};

/** Sends every purchase to the server, including renewals, late approvals and those that an outage interrupted. */
export function startPurchaseSync(context: UserContext): PurchaseSync {
  const { adapters, realtime, queries, queryClient, userId } = context;
  const { billing, clock } = adapters;
  let cancelRetry: CancelTimer | undefined;
  let isStoreFlowRunning = false;
  let isStopped = false;

  async function deliverWithRetry(purchases: StorePurchase[]): Promise<DeliveryStatus | null> {
    const status = await deliverPurchases(context, purchases);
    if (status === 'unconfirmed') scheduleRetry();
    return status;
  }

  const deliverUnfinishedPurchases = coalesceCalls(async () => {
    await deliverWithRetry(await billing.getUnfinishedPurchases());
  });

  function scheduleRetry(): void {
    cancelRetry?.();
    if (isStopped) return;
    cancelRetry = clock.setTimer(() => void deliverUnfinishedPurchases().catch(scheduleRetry), RETRY_DELAY_MS);
  }

  function syncPurchases(): void {
    // A running flow delivers its own purchase.
    if (!isStoreFlowRunning) deliverUnfinishedPurchases().catch(console.warn);
  }

  /** Returns null if the flow ended without an active subscription. */
  async function runStoreFlow(startFlow: () => Promise<StoreResult>): Promise<PurchaseOutcome | null> {
    isStoreFlowRunning = true;
    try {
      const result = await startFlow();
      const status = result.status === 'completed' ? await deliverWithRetry(result.purchases) : result.status;
      // The store may have reported a purchase that `result` does not hold. An unconfirmed flow has its own retry.
      if (status !== 'unconfirmed') deliverUnfinishedPurchases().catch(console.warn);
      return status === 'expired' ? null : status;
    } finally {
      isStoreFlowRunning = false;
    }
  }

  const detachAccount = billing.attachAccount(userId, syncPurchases);
  // The channel is subscribed each time the app enters the foreground or reconnects.
  const unsubscribe = realtime.subscribe(`user:${userId}`, {
    onSubscribed: syncPurchases,
    onPayload({ type }) {
      if (type === 'currentUserUpdated') void queryClient.invalidateQueries({ queryKey: queries.billing.key() });
    },
  });

  return {
    purchasePlan: async ({ tier, period }) => (await runStoreFlow(() => billing.purchase(tier, period))) ?? 'failed',
    async restorePurchases() {
      const outcome = (await runStoreFlow(billing.restore)) ?? 'nothingToRestore';
      // The message for 'failed' reports a failed payment, which does not apply to a restore.
      return outcome === 'failed' ? 'storeUnreachable' : outcome;
    },
    stop() {
      isStopped = true;
      cancelRetry?.();
      detachAccount();
      unsubscribe();
    },
  };
}
