import { setImmediate as flushPromises } from 'node:timers/promises';
import { createManualClock } from '@table-tennis/client/test';
import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createFakeBilling } from '../../../dev/fakes/billing';
import { RETRY_DELAY_MS, startPurchaseSync } from './purchaseSync';

const PLUS_ANNUAL = { tier: 'plus', period: 'annual' } as const;

function setUpPurchaseSync() {
  const billing = createFakeBilling();
  const clock = createManualClock();
  const server = { isReachable: true, purchaseTokens: [] };

  async function recordPurchase({ purchaseToken }) {
    if (!server.isReachable) throw new TypeError('Network request failed');
    server.purchaseTokens.push(purchaseToken);
  }

  const purchaseSync = startPurchaseSync({
    userId: 'mara',
    adapters: { billing, clock },
    api: { billing: { recordPurchase } },
    queries: { billing: { getStatus: { queryKey: () => ['billingStatus'] } } },
    queryClient: new QueryClient(),
    realtime: { subscribe: () => () => {} },
  });
  return { billing, clock, server, purchaseSync };
}

test('a purchase is sent to the server once', async () => {
  const { server, purchaseSync } = setUpPurchaseSync();

  await purchaseSync.purchasePlan(PLUS_ANNUAL);
  await flushPromises();

  expect(server.purchaseTokens).toEqual(['fake:plus_annual:mara']);
});

test('a payment that is approved during a cancelled purchase reaches the server', async () => {
  const { billing, server, purchaseSync } = setUpPurchaseSync();
  billing.setFailure('cancelled');

  const purchase = purchaseSync.purchasePlan(PLUS_ANNUAL);
  billing.completeExternalPurchase(PLUS_ANNUAL);
  await purchase;
  await flushPromises();

  expect(server.purchaseTokens).toEqual(['fake:plus_annual:mara']);
});

test('a purchase that the store reports only to its listener reaches the server', async () => {
  const { billing, server, purchaseSync } = setUpPurchaseSync();
  vi.spyOn(billing, 'purchase').mockResolvedValue({ status: 'completed', purchases: [] });

  const purchase = purchaseSync.purchasePlan(PLUS_ANNUAL);
  billing.completeExternalPurchase(PLUS_ANNUAL);
  await purchase;
  await flushPromises();

  expect(server.purchaseTokens).toEqual(['fake:plus_annual:mara']);
});

test('a failed restore is not reported as a failed payment', async () => {
  const { billing, purchaseSync } = setUpPurchaseSync();
  billing.setFailure('failed');

  expect(await purchaseSync.restorePurchases()).toBe('storeUnreachable');
});

test('the retries of an unconfirmed purchase continue after the store has failed one', async () => {
  const { billing, clock, server, purchaseSync } = setUpPurchaseSync();
  server.isReachable = false;
  await purchaseSync.purchasePlan(PLUS_ANNUAL);
  server.isReachable = true;
  vi.spyOn(billing, 'getUnfinishedPurchases').mockRejectedValueOnce(new Error('The store is unreachable'));

  for (let retryIndex = 0; retryIndex < 2; retryIndex += 1) {
    clock.advanceBy(RETRY_DELAY_MS);
    await flushPromises();
  }

  expect(server.purchaseTokens).toEqual(['fake:plus_annual:mara']);
});
