import type { Store } from '@table-tennis/contract';
import type { PurchaseVerifier } from '../../adapters/stores/purchaseVerifier';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';

/** Throws FEATURE_DISABLED if `store` is not configured, and SERVICE_UNAVAILABLE if `sendRequest` fails. */
export async function callStore<Result>(
  { purchaseVerifiers, logger }: ServerContext,
  store: Store,
  sendRequest: (verifier: PurchaseVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = purchaseVerifiers[store];
  if (verifier === null) throw createApiError('FEATURE_DISABLED', `store ${store} is not configured on this server`);
  try {
    return await sendRequest(verifier);
  } catch (error) {
    logger.warn({ err: error, store }, 'Store request failed');
    throw createApiError('SERVICE_UNAVAILABLE', `store ${store} is unreachable`);
  }
}
