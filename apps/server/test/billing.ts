import { beforeEach } from 'vitest';
import { setUpTestServer } from './setUpTestServer';
import type { TestPlayer } from './testServer';
import { startAppStore } from './vendors/appStore';
import { startGooglePlay } from './vendors/googlePlay';

export async function getTier(player: TestPlayer) {
  return (await player.api.me.get()).tier;
}

/** Starts a server for one test file, with both stores on loopback. Each test begins without subscriptions. */
export async function setUpBillingServer() {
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

  return { server, stores, buySubscription, createSubscriber };
}
