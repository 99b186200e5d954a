import { STORES } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { getTier, setUpBillingServer } from '../../../test/billing';
import { openTestSocket } from '../../../test/testSocket';

const { server, buySubscription, createSubscriber } = await setUpBillingServer();

describe.each(STORES)('a notification from %s', (store) => {
  test('sets the tier for a purchase that no app has reported', async () => {
    const { player, sendNotification } = await buySubscription(store);

    await sendNotification(server.anonymousApi);

    expect(await getTier(player)).toBe('plus');
  });

  test('of a refund ends the subscription', async () => {
    const { player, state, sendNotification } = await createSubscriber(store);
    state.status = 'refunded';

    await sendNotification(server.anonymousApi);

    expect(await getTier(player)).toBe('free');
  });
});

describe('a Google Play purchase that the app has not acknowledged', () => {
  test('is acknowledged after its notification', async () => {
    const { state, sendNotification } = await buySubscription('googlePlay');

    await sendNotification(server.anonymousApi);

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
