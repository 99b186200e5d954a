import type { Page } from '@playwright/test';
import {
  createPlayer,
  createSessionFor,
  getBackendUrl,
  getLatestMail,
  runSql,
} from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, checkAccessibility, failRequests, OUTPUT_DIRECTORY, stallRequests } from './captureScreen';

const STATUS_URL_PATTERN = '**/v1/me/subscription';

async function createSubscriber(productId: string, store: 'appStore' | 'googlePlay' = 'appStore') {
  const player = await createPlayer();
  await player.api.billing.recordPurchase({ store, purchaseToken: `fake:${productId}:${player.id}` });
  return player;
}

async function captureWithText(phone: Page, text: string | RegExp, name: string) {
  await phone.getByText(text).last().waitFor();
  await captureScreen(phone, name);
}

test('paywall at 0 matches left', async ({ openPhone }) => {
  const player = await createPlayer();
  await runSql(`INSERT INTO quota_months VALUES ($1, get_quota_month(now(), 'Europe/Berlin'), 10)`, [player.id]);
  const phone = await openPhone({ player, path: '/new-match' });
  await captureWithText(phone, 'Get Plus for', 'subscription/quota');

  const messageByFailure = {
    pending: 'waiting for approval',
    cancelled: 'haven’t been charged',
    failed: 'didn’t go through',
    alreadyOwned: 'already subscribed',
    suspended: 'paused or unpaid',
  };
  for (const [failure, message] of Object.entries(messageByFailure)) {
    await phone.evaluate((value) => window.preview.adapters.billing.setFailure(value), failure);
    await getButton(phone, /^Get Plus/).click();
    await captureWithText(phone, message, `subscription/purchase-${failure}`);
  }

  await phone.evaluate(() => window.preview.adapters.billing.setFailure(null));
  await getButton(phone, 'Restore purchases').click();
  await captureWithText(phone, 'no subscription to restore', 'subscription/nothing-to-restore');

  await failRequests('**/v1/me/purchases')(phone);
  await getButton(phone, /^Get Plus/).click();
  await captureWithText(phone, 'couldn’t confirm your purchase', 'subscription/purchase-unconfirmed');
});

test('paywall for statistics and coaches', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/subscription?reason=statistics' });
  await captureWithText(phone, 'Get Pro for', 'subscription/statistics');

  const coachPhone = await openPhone({
    player: await createSubscriber('plus_monthly'),
    path: '/subscription?reason=coach',
  });
  await captureWithText(coachPhone, 'Get Pro for', 'subscription/coach');
});

test('subscribed', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSubscriber('plus_annual'), path: '/subscription' });
  await captureWithText(phone, 'renews on', 'subscription/subscribed');

  const player = await createSubscriber('pro_annual', 'googlePlay');
  await runSql('UPDATE subscriptions SET renewal_product_id = NULL WHERE user_id = $1', [player.id]);
  await captureWithText(await openPhone({ player, path: '/subscription' }), 'ends on', 'subscription/other-store');
});

test('subscription without plans', async ({ openPhone }) => {
  const options = { player: await createPlayer(), path: '/subscription' };
  const loadingPhone = await openPhone({ ...options, beforeLoad: stallRequests(STATUS_URL_PATTERN) });
  await captureWithText(loadingPhone, 'Play without limits', 'subscription/loading');

  const offlinePhone = await openPhone({ ...options, beforeLoad: failRequests() });
  await captureWithText(offlinePhone, 'Couldn’t load the plans', 'subscription/server-unreachable');

  const disabledPhone = await openPhone({
    ...options,
    beforeLoad: (page) =>
      page.route(STATUS_URL_PATTERN, (route) => route.fulfill({ json: { enabledStores: [], subscription: null } })),
  });
  await captureWithText(disabledPhone, 'aren’t available yet', 'subscription/disabled');

  const phone = await openPhone({ player: options.player });
  await phone.evaluate(() => window.preview.adapters.billing.setFailure('storeUnreachable'));
  await getButton(phone, 'Go unlimited').click();
  await captureWithText(phone, 'Couldn’t reach the store', 'subscription/store-unreachable');
});

test('sign-in providers', async ({ openPhone }) => {
  const phone = await openPhone();
  await captureWithText(phone, 'Sign in with Google', 'account/providers');

  await phone.evaluate(() => window.preview.adapters.signInProviders.setResponse('failed'));
  await getButton(phone, 'Sign in with Apple').click();
  await captureWithText(phone, 'That sign-in didn’t work', 'account/providers-failed');

  const { id, email } = await createPlayer();
  await runSql('UPDATE players SET suspended_at = now() WHERE id = $1', [id]);
  await phone.evaluate((response) => window.preview.adapters.signInProviders.setResponse(response), { email });
  await getButton(phone, 'Sign in with Apple').click();
  await captureWithText(phone, 'has been suspended', 'account/providers-suspended');

  await phone.evaluate(() => window.preview.adapters.signInProviders.setResponse({ email: 'mara@example.org' }));
  await getButton(phone, 'Sign in with Google').click();
  await captureWithText(phone, 'Confirm your address', 'account/providers-code');
});

test('help and deletion', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com'), path: '/settings' });
  // The scroll offset of a larger viewport would not reach the last rows on the small phone.
  await phone.setViewportSize({ width: 320, height: 568 });
  await getButton(phone, 'Delete account').scrollIntoViewIfNeeded();
  await captureWithText(phone, 'mara@example.com', 'account/settings');

  await getButton(phone, 'Help and legal').click();
  await captureWithText(phone, 'Credits', 'account/help');

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Delete account').click();
  await captureWithText(phone, 'Deleted right away', 'account/delete');

  const subscriberPhone = await openPhone({
    player: await createSubscriber('pro_annual'),
    path: '/settings/delete-account',
  });
  await captureWithText(subscriberPhone, 'Manage subscription', 'account/delete-subscribed');

  await getButton(subscriberPhone, 'Delete my account').click();
  await failRequests('**/v1/me')(subscriberPhone);
  await getButton(subscriberPhone, 'Delete for good').click();
  await captureWithText(subscriberPhone, 'Check your connection', 'account/delete-failed');
});

test('web pages', async ({ openPage }) => {
  const { email } = await createPlayer();
  const page = await openPage({ viewport: { width: 320, height: 760 }, locale: 'de-DE' });
  async function capturePage(name: string) {
    await page.getByRole('navigation').waitFor();
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/account-pages/${name}.png` });
    await checkAccessibility(page, name);
  }

  for (const name of ['terms', 'privacy', 'contact', 'delete-account']) {
    await page.goto(`${getBackendUrl()}/${name}`);
    await capturePage(name);
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByLabel('E-Mail-Adresse').fill(email);
  await page.getByRole('button').click();
  await page.getByLabel('Code').fill('1');
  await page.getByRole('button').click();
  await page.getByRole('alert').waitFor();
  await capturePage('code-wrong');

  await page.getByLabel('Code').fill((await getLatestMail(email)).code);
  await page.getByRole('button').click();
  await page.getByText('Dein Konto wurde gelöscht').waitFor();
  await capturePage('deleted');
});
