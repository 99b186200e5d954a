import { STORES } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { getTier, setUpBillingServer } from '../../../test/billing';
import { FIRST_PERIOD_END } from '../../../test/vendors/subscriptionState';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time';
import { checkDueSubscriptions } from './subscriptionChecks';

const { server, stores, createSubscriber } = await setUpBillingServer();

async function runChecksAt(time: Date) {
  server.clock.setTime(time);
  await checkDueSubscriptions(server.context);
}

describe.each(STORES)('a subscription in %s', (store) => {
  test('continues after a renewal', async () => {
    const { player, state } = await createSubscriber(store);
    state.expiresAt = addMilliseconds(FIRST_PERIOD_END, 30 * DAY_MS);

    await runChecksAt(FIRST_PERIOD_END);
    server.clock.advanceBy(29 * DAY_MS);

    expect(await getTier(player)).toBe('plus');
  });

  test('ends as soon as the store reports its expiry', async () => {
    const { player, state } = await createSubscriber(store);
    state.status = 'expired';

    await runChecksAt(FIRST_PERIOD_END);

    expect(await getTier(player)).toBe('free');
  });

  test('stays active after a cancellation, without a renewal plan', async () => {
    const { player } = await createSubscriber(store, { willRenew: false });

    expect((await player.api.billing.getStatus()).subscription).toEqual({
      store,
      plan: { tier: 'plus', period: 'monthly' },
      expiresAt: FIRST_PERIOD_END.toISOString(),
      renewalPlan: null,
    });
  });

  test('keeps its tier while a downgrade waits for the renewal', async () => {
    const { player } = await createSubscriber(store, { productId: 'pro_monthly', nextProductId: 'plus_annual' });

    expect((await player.api.billing.getStatus()).subscription).toMatchObject({
      plan: { tier: 'pro' },
      renewalPlan: { tier: 'plus', period: 'annual' },
    });
  });

  test('ends within a day of a refund without a notification', async () => {
    const { player, state } = await createSubscriber(store);
    state.status = 'refunded';

    await runChecksAt(addMilliseconds(server.clock.getNow(), DAY_MS));

    expect(await getTier(player)).toBe('free');
  });

  test('resumes when the store recovers a failed payment', async () => {
    const { player, state } = await createSubscriber(store);
    state.status = 'unpaid';
    await runChecksAt(FIRST_PERIOD_END);
    Object.assign(state, { status: 'active', expiresAt: addMilliseconds(FIRST_PERIOD_END, 31 * DAY_MS) });

    await runChecksAt(addMilliseconds(FIRST_PERIOD_END, DAY_MS));

    expect(await getTier(player)).toBe('plus');
  });

  test.each([
    [71, 'plus'],
    [72, 'free'],
  ])(
    'whose store is still unreachable %i h after the renewal date gives the tier %s',
    async (hourCount, expectedTier) => {
      const { player } = await createSubscriber(store);
      stores[store].startOutage();

      await runChecksAt(addMilliseconds(FIRST_PERIOD_END, hourCount * HOUR_MS));

      expect(await getTier(player)).toBe(expectedTier);
    },
  );
});

test('a Google Play purchase that the app has not acknowledged is acknowledged within a day of being recorded', async () => {
  const { state } = await createSubscriber('googlePlay');

  await runChecksAt(addMilliseconds(server.clock.getNow(), DAY_MS));

  expect(state.isAcknowledged).toBe(true);
});

test('a change of plan in Google Play ends the replaced subscription', async () => {
  const { player, purchaseToken } = await createSubscriber('googlePlay', { productId: 'pro_monthly' });
  const downgrade = await stores.googlePlay.sellSubscription({
    accountId: player.id,
    replacedPurchaseToken: purchaseToken,
  });

  await player.api.billing.recordPurchase({ store: 'googlePlay', purchaseToken: downgrade.purchaseToken });

  expect(await getTier(player)).toBe('plus');
});

test('with subscriptions in both stores, the higher tier applies', async () => {
  const { player } = await createSubscriber('googlePlay', { productId: 'pro_monthly' });
  const { purchaseToken } = await stores.appStore.sellSubscription({
    accountId: player.id,
    expiresAt: addMilliseconds(FIRST_PERIOD_END, DAY_MS),
  });

  await player.api.billing.recordPurchase({ store: 'appStore', purchaseToken });

  expect(await getTier(player)).toBe('pro');
});
