import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createPlayer } from '../../../../server/test/backend/backendClient';
import { createInMemoryAdapters, renderWithFixtures } from '../../../test/inMemoryBackend';
import { pressButton, renderApp, selectOption } from '../../../test/renderApp';
import { createTestAdapters } from '../../../test/testAdapters';

const PLUS_ANNUAL = { tier: 'plus', period: 'annual' } as const;
const BUY_PLUS_LABEL = /^Get Plus for \D*24.99\D* a year$/;

function renderSubscriptionScreen(status = {}, failure = null) {
  const adapters = createInMemoryAdapters({
    billing: { getStatus: () => ({ enabledStores: ['appStore'], subscription: null, ...status }) },
  });
  adapters.billing.setFailure(failure);
  return renderWithFixtures('/subscription', {}, adapters);
}

/** A phone whose store account holds a finished purchase that `userId` made. */
async function createAdaptersWithPurchase(userId: string) {
  const adapters = createTestAdapters();
  adapters.billing.attachAccount(userId, () => undefined);
  const { purchases } = await adapters.billing.purchase('pro', 'annual');
  await purchases[0].finishTransaction();
  return adapters;
}

test('the paywall for statistics offers Pro, and a purchase returns to the previous screen', async () => {
  const { getPathname } = renderApp({ player: await createPlayer(), url: '/history' });
  await screen.findByRole('button', { name: 'Back' });
  act(() => router.push('/subscription?reason=statistics'));

  await pressButton(/^Get Pro for \D*49.99\D* a year$/);

  await waitFor(() => expect(getPathname()).toBe('/history'));
});

test('a subscriber can change the tier and the period', async () => {
  const player = await createPlayer();
  await player.api.billing.recordPurchase({ store: 'appStore', purchaseToken: `fake:plus_annual:${player.id}` });
  renderApp({ player, url: '/subscription' });

  await selectOption('Monthly');
  await selectOption(/^Pro/);
  await pressButton(/^Get Pro for \D*5.99\D* a month$/);

  await screen.findAllByText('You’re on Pro.');
  expect((await player.api.billing.getStatus()).subscription.plan).toEqual({ tier: 'pro', period: 'monthly' });
});

test('a transaction is finished only after the server, at first unreachable, has recorded it', async () => {
  const player = await createPlayer();
  const { adapters } = renderApp({ player, url: '/subscription' });
  await screen.findByText(BUY_PLUS_LABEL);
  act(() => adapters.network.setState({ isOnline: false }));
  await pressButton(BUY_PLUS_LABEL);
  await screen.findByText(/couldn’t confirm your purchase yet/);
  expect(await adapters.billing.getUnfinishedPurchases()).toHaveLength(1);

  act(() => adapters.network.setState({ isOnline: true }));

  await waitFor(async () => expect(await adapters.billing.getUnfinishedPurchases()).toEqual([]));
  expect((await player.api.me.get()).tier).toBe('plus');
});

test('a pending purchase takes effect once it is approved, and its notice disappears', async () => {
  const { adapters } = renderApp({ player: await createPlayer(), url: '/subscription' });
  adapters.billing.setFailure('pending');
  await pressButton(BUY_PLUS_LABEL);
  await screen.findByText(/waiting for approval/);

  act(() => adapters.billing.completeExternalPurchase(PLUS_ANNUAL));

  await screen.findByText(/^Your subscription renews on/);
  expect(screen.queryAllByText(/waiting for approval/).length).toBe(0);
});

test('Restore purchases applies the subscription of the store account', async () => {
  const player = await createPlayer();
  renderApp({ player, adapters: await createAdaptersWithPurchase(player.id), url: '/subscription' });

  await pressButton('Restore purchases');

  await screen.findAllByText('You’re on Pro.');
  expect((await player.api.me.get()).tier).toBe('pro');
});

test("Restore purchases explains that a subscription is another account's", async () => {
  const adapters = await createAdaptersWithPurchase((await createPlayer()).id);
  renderApp({ player: await createPlayer(), adapters, url: '/subscription' });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another account/)).toBeOnTheScreen();
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['failed', /didn’t go through/],
  ['alreadyOwned', /already subscribed/],
])('a purchase that ends as %s is explained', async (failure, expectedMessage) => {
  renderSubscriptionScreen({}, failure);

  await pressButton(BUY_PLUS_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a purchase beside a paused or unpaid subscription leads to that subscription in the store', async () => {
  const { adapters } = renderSubscriptionScreen({}, 'suspended');
  await pressButton(BUY_PLUS_LABEL);

  await pressButton('Open store');

  expect(adapters.externalLinks.openedUrls).toEqual(['https://apps.apple.com/account/subscriptions']);
});

test('Restore purchases says if there is nothing to restore', async () => {
  renderSubscriptionScreen();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
});

test('the plans load on a retry after the store was unreachable', async () => {
  const { adapters } = renderSubscriptionScreen({}, 'storeUnreachable');
  await screen.findByText('Couldn’t reach the store');
  adapters.billing.setFailure(null);

  await pressButton('Try again');

  expect(await screen.findByText(/^Annual · save 30\s?%$/)).toBeOnTheScreen();
});

test('nothing is for sale if the server cannot verify this store', async () => {
  renderSubscriptionScreen({ enabledStores: ['googlePlay'] });

  await screen.findByText('Subscriptions aren’t available yet');

  expect(screen.queryAllByText(/€/).length).toBe(0);
});

test('a subscription from the other store is managed on its web page, and no second one is for sale', async () => {
  const subscription = { store: 'googlePlay', plan: PLUS_ANNUAL, renewalPlan: null, expiresAt: '2099-01-01T00:00:00Z' };
  const { adapters } = renderSubscriptionScreen({ subscription });

  await pressButton('Manage subscription');

  expect(adapters.externalLinks.openedUrls).toEqual(['https://play.google.com/store/account/subscriptions']);
  expect(screen.queryAllByText(/€/).length).toBe(0);
});
