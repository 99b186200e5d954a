import { getErrorCode, type RequestErrorCode } from '@table-tennis/client';
import type { StorePurchase } from '../../adapters/billing';
import type { UserContext } from '../../runtime/userRuntime';

/** 'unconfirmed' means that the server or the store did not respond, so the delivery must be repeated. */
export type DeliveryStatus = 'recorded' | 'unconfirmed' | 'otherAccount' | 'invalid' | 'expired';

const STATUSES_BY_PRIORITY: DeliveryStatus[] = ['recorded', 'unconfirmed', 'otherAccount', 'invalid', 'expired'];

const STATUS_BY_ERROR_CODE: Partial<Record<RequestErrorCode, DeliveryStatus>> = {
  PURCHASE_OF_OTHER_ACCOUNT: 'otherAccount',
  PURCHASE_EXPIRED: 'expired',
  INVALID_PURCHASE: 'invalid',
  BAD_REQUEST: 'invalid',
  FEATURE_DISABLED: 'invalid',
};

async function sendPurchase(context: UserContext, { purchaseToken }: StorePurchase): Promise<DeliveryStatus> {
  const { api, adapters, queries, queryClient } = context;
  try {
    const billingStatus = await api.billing.recordPurchase({ store: adapters.billing.store, purchaseToken });
    queryClient.setQueryData(queries.billing.getStatus.queryKey(), billingStatus);
    return 'recorded';
  } catch (error) {
    return STATUS_BY_ERROR_CODE[getErrorCode(error)] ?? 'unconfirmed';
  }
}

/**
 * Sends purchases to the server and finishes those that it has stored. The store keeps the others, so none is lost.
 * Returns the status with the highest priority, or null without purchases.
 */
export async function deliverPurchases(
  context: UserContext,
  purchases: StorePurchase[],
): Promise<DeliveryStatus | null> {
  const statuses: DeliveryStatus[] = [];
  for (const purchase of purchases) {
    const status = await sendPurchase(context, purchase);
    const isStored = status !== 'unconfirmed' && status !== 'invalid';
    if (isStored) await purchase.finishTransaction().catch(console.warn);
    statuses.push(status);
  }
  // The tier decides what the user, statistics and coach queries return.
  if (statuses.includes('recorded')) await context.queryClient.invalidateQueries();
  return STATUSES_BY_PRIORITY.find((status) => statuses.includes(status)) ?? null;
}
