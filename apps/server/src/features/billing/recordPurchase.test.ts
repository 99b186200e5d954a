import { randomUUID } from 'node:crypto';
import { STORES } from '@table-tennis/contract';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { getTier, setUpBillingServer } from '../../../test/billing';
import { createAppStoreSigner } from '../../../test/vendors/appStoreSigner';

const { server, stores, buySubscription, createSubscriber } = await setUpBillingServer();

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

  test('is answered with 503 while the store is unreachable', async () => {
    const { recordPurchase } = await buySubscription(store);
    stores[store].startOutage();

    await expect(recordPurchase()).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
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

test('a package name that Google Play does not know is not mistaken for an unknown subscription', async () => {
  const { purchaseToken } = await buySubscription('googlePlay');
  const verifier = stores.googlePlay.createVerifier({ packageName: 'com.example.misspelled' });

  await expect(verifier.fetchSubscription(purchaseToken)).rejects.toThrow('status 404');
});
