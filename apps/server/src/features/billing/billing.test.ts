import { randomUUID } from 'node:crypto';
import { STORES } from '@table-tennis/contract';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { openTestSocket } from '../../../test/testSocket';
import { startAppStore } from '../../../test/vendors/appStore';
import { createAppStoreSigner } from '../../../test/vendors/appStoreSigner';
import { startGooglePlay } from '../../../test/vendors/googlePlay';
import { FIRST_PERIOD_END } from '../../../test/vendors/subscriptionState';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time';
import { checkDueSubscriptions } from './subscriptionChecks';

const stores = { appStore: await startAppStore(), googlePlay: await startGooglePlay() };
const server = await setUpTestServer({
  environment: { LOG_LEVEL: 'silent' },
  adapters: {
    purchaseVerifiers: { appStore: stores.appStore.createVerifier(), googlePlay: stores.googlePlay.createVerifier() },
  },
});

beforeEach(async () => {
  await server.db.deleteFrom('subscriptions').execute();
});

/** A new player pays in `store`. The server learns of it through `recordPurchase`. */
async function buySubscription(store, overrides = {}) {
  const player = await server.createPlayer();
  const sale = await stores[store].sellSubscription({ accountId: player.id, ...overrides });
  const recordPurchase = (caller = player) =>
    caller.api.billing.recordPurchase({ store, purchaseToken: sale.purchaseToken });
  return { ...sale, player, recordPurchase };
}

async function createSubscriber(store, overrides = {}) {
  const subscriber = await buySubscription(store, overrides);
  await subscriber.recordPurchase();
  return subscriber;
}

async function getTier(player) {
  return (await player.api.me.get()).tier;
}

async function runChecksAt(time: Date) {
  server.clock.setTime(time);
  await checkDueSubscriptions(server.context);
}

describe.each(STORES)('a purchase in %s', (store) => {
  test('sets the tier and lifts the quota', async () => {
    const { player } = await createSubscriber(store, { productId: 'pro_annual' });

    expect(await player.api.me.get()).toMatchObject({ tier: 'pro', remainingMatchCount: null });
  });

  test('can be recorded twice with the same result', async () => {
    const { recordPurchase } = await buySubscription(store);

    expect(await recordPurchase()).toEqual(await recordPurchase());
  });

  test.each([
    ['has expired', { status: 'expired' }, 'PURCHASE_EXPIRED'],
    ['is for another app', { applicationId: 'com.example.other' }, 'INVALID_PURCHASE'],
    ['is for an unknown product', { productId: 'coins_100' }, 'INVALID_PURCHASE'],
    ['is a test purchase', { isTestPurchase: true }, 'INVALID_PURCHASE'],
  ])('is refused if it %s', async (_description, overrides, expectedCode) => {
    const { player, recordPurchase } = await buySubscription(store, overrides);

    await expect(recordPurchase()).rejects.toMatchObject({ code: expectedCode });
    expect(await getTier(player)).toBe('free');
  });

  test('is accepted as a test purchase if the operator allows those', async () => {
    const { purchaseToken } = await stores[store].sellSubscription({ isTestPurchase: true });

    const subscription = await stores[store]
      .createVerifier({ acceptsTestPurchases: true })
      .verifyPurchase(purchaseToken);

    expect(subscription).toMatchObject({ isActive: true });
  });

  test("is refused if it comes from the app's fake billing", async () => {
    const { id, api } = await server.createPlayer();

    await expect(api.billing.recordPurchase({ store, purchaseToken: `fake:pro_annual:${id}` })).rejects.toMatchObject({
      code: 'INVALID_PURCHASE',
    });
  });

  test('is refused when it is replayed after a refund', async () => {
    const { player, state, recordPurchase } = await createSubscriber(store);
    state.status = 'refunded';

    await expect(recordPurchase()).rejects.toMatchObject({ code: 'PURCHASE_EXPIRED' });
    expect(await getTier(player)).toBe('free');
  });

  test('is refused for another account, even before the buyer has recorded it', async () => {
    const { recordPurchase } = await buySubscription(store);
    const otherPlayer = await server.createPlayer();

    await expect(recordPurchase(otherPlayer)).rejects.toMatchObject({ code: 'PURCHASE_OF_OTHER_ACCOUNT' });
    expect(await getTier(otherPlayer)).toBe('free');
  });

  test('that names no account goes to one of two concurrent claimants', async () => {
    const { player, recordPurchase } = await buySubscription(store, { accountId: undefined });
    const claimants = [player, await server.createPlayer()];

    await Promise.allSettled(claimants.map((claimant) => recordPurchase(claimant)));

    expect((await Promise.all(claimants.map(getTier))).sort()).toEqual(['free', 'plus']);
  });

  test('of a deleted account can be restored to a new one', async () => {
    const { player } = await createSubscriber(store, { accountId: randomUUID() });

    expect(await getTier(player)).toBe('plus');
  });

  test('that no app has reported sets the tier through its notification', async () => {
    const { player, sendNotification } = await buySubscription(store);

    await sendNotification(server.anonymousApi);

    expect(await getTier(player)).toBe('plus');
  });

  test('is answered with 503 while the store is unreachable', async () => {
    const { recordPurchase } = await buySubscription(store);
    stores[store].startOutage();

    await expect(recordPurchase()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});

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

  test('ends with the notification of a refund', async () => {
    const { player, state, sendNotification } = await createSubscriber(store);
    state.status = 'refunded';

    await sendNotification(server.anonymousApi);

    expect(await getTier(player)).toBe('free');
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

test.each([
  ['signed under another root certificate', (claims) => createAppStoreSigner().signPayload(claims)],
  ['unsigned, as Xcode issues them', (claims) => new UnsecuredJWT({ ...claims, environment: 'Xcode' }).encode()],
  ['unknown to the store', (claims) => stores.appStore.signPayload({ ...claims, originalTransactionId: '1' })],
])('an App Store transaction is refused if it is %s', async (_description, forgeToken) => {
  const { player, purchaseToken } = await buySubscription('appStore');
  const forgedToken = await forgeToken(decodeJwt(purchaseToken));

  await expect(
    player.api.billing.recordPurchase({ store: 'appStore', purchaseToken: forgedToken }),
  ).rejects.toMatchObject({ code: 'INVALID_PURCHASE' });
});

test('an App Store subscription moves to the account that paid for it last', async () => {
  const { player, state, recordPurchase } = await createSubscriber('appStore');
  const newOwner = await server.createPlayer();
  state.accountId = newOwner.id.toUpperCase();

  await recordPurchase(newOwner);

  expect([await getTier(player), await getTier(newOwner)]).toEqual(['free', 'plus']);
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

describe('a Google Play purchase that the app has not acknowledged', () => {
  test('is acknowledged after its notification', async () => {
    const { state, sendNotification } = await buySubscription('googlePlay');

    await sendNotification(server.anonymousApi);

    expect(state.isAcknowledged).toBe(true);
  });

  test('is acknowledged within a day of being recorded', async () => {
    const { state } = await createSubscriber('googlePlay');

    await runChecksAt(addMilliseconds(server.clock.getNow(), DAY_MS));

    expect(state.isAcknowledged).toBe(true);
  });

  test('stays unacknowledged while it has no owner', async () => {
    const { state, sendNotification } = await buySubscription('googlePlay', { accountId: undefined });

    await sendNotification(server.anonymousApi);

    expect(state.isAcknowledged).toBe(false);
  });
});

test('a resubscription in the Play Store goes to the account of the expired subscription', async () => {
  const { player, sendNotification } = await buySubscription('googlePlay', { isResubscription: true });

  await sendNotification(server.anonymousApi);

  expect(await getTier(player)).toBe('plus');
});

test('a package name that Google Play does not know is not mistaken for an unknown subscription', async () => {
  const { purchaseToken } = await buySubscription('googlePlay');
  const verifier = stores.googlePlay.createVerifier({ packageName: 'com.example.misspelled' });

  await expect(verifier.fetchSubscription(purchaseToken)).rejects.toThrow('status 404');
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

test("a change of tier is published to the user's open apps", async () => {
  const { player, state, sendNotification } = await createSubscriber('appStore');
  const socket = await openTestSocket(server, player.token);
  await socket.subscribeTo(`user:${player.id}`);
  state.status = 'refunded';

  await sendNotification(server.anonymousApi);

  expect(await socket.waitForPayload('currentUserUpdated')).toEqual({ type: 'currentUserUpdated' });
});

test.each([
  ['receiveAppStoreNotification', { signedPayload: 'a.b.c' }],
  ['receiveGooglePlayNotification', { message: { data: btoa('not JSON') } }],
])('%s ignores a malformed notification', async (routeName, notification) => {
  expect(await server.anonymousApi.billing[routeName](notification)).toEqual({});
});
