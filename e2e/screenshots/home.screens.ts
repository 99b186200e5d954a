import { randomUUID } from 'node:crypto';
import { createPlayer, createSessionFor } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests, stallRequests } from './captureScreen';

test('home, history and match detail', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com') });
  await phone.getByText('Recent matches').waitFor();
  await captureScreen(phone, 'home/filled');

  await getButton(phone, 'See all').click();
  await captureScreen(phone, 'home/history');

  await getButton(phone, /Won/).first().click();
  await getButton(phone, 'Rematch').waitFor();
  await captureScreen(phone, 'home/match-detail');
});

test('home of a new player', async ({ openPhone }) => {
  const player = await createPlayer({ displayName: 'Maximiliane-Theodora Oberhuber' });
  const phone = await openPhone({ player });
  await phone.getByText('No matches yet').waitFor();
  await captureScreen(phone, 'home/empty');

  await player.api.auth.deleteSession();
  await phone.getByText('Your session has ended').first().waitFor();
  await captureScreen(phone, 'home/session-ended');
});

test('home while loading', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('jonas@example.com'), beforeLoad: stallRequests() });
  await phone.getByText('Hi, Jonas').waitFor();
  await captureScreen(phone, 'home/loading');
});

test('home without a server or a cache', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('jonas@example.com'), beforeLoad: failRequests() });
  await phone.getByText('Couldn’t load your rating').waitFor();
  await captureScreen(phone, 'home/error');
});

test('empty history', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/history' });
  await phone.getByRole('heading', { name: 'No matches yet' }).waitFor();
  await captureScreen(phone, 'home/history-empty');
});

test('history without a server or a cache', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/history', beforeLoad: failRequests() });
  await phone.getByRole('heading', { name: 'Couldn’t load your matches' }).waitFor();
  await captureScreen(phone, 'home/history-error');
});

test('match while loading', async ({ openPhone }) => {
  const path = `/matches/${randomUUID()}`;
  const phone = await openPhone({ player: await createPlayer(), path, beforeLoad: stallRequests() });
  await phone.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'home/match-loading');
});

test('match without a server or a cache', async ({ openPhone }) => {
  const path = `/matches/${randomUUID()}`;
  const phone = await openPhone({ player: await createPlayer(), path, beforeLoad: failRequests() });
  await phone.getByText('Couldn’t load the match').waitFor();
  await captureScreen(phone, 'home/match-error');
});

test('unknown link', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/unknown' });
  await phone.getByText('This link doesn’t work').waitFor();
  await captureScreen(phone, 'home/not-found');

  await getButton(phone, 'Go to Home').click();
  await getButton(phone, 'New match').waitFor();
});

test('crash screen', async ({ openPhone }) => {
  const phone = await openPhone({
    player: await createPlayer(),
    // Home throws while it renders a user that has no fields.
    beforeLoad: (page) =>
      page.route('**/v1/me', (route) => route.fulfill({ json: {}, headers: { 'access-control-allow-origin': '*' } })),
  });
  await phone.getByText('Your matches and points are saved on this phone.').waitFor();
  await captureScreen(phone, 'home/crash');

  await phone.unrouteAll();
  await getButton(phone, 'Try again').click();
  await phone.getByText('10 of 10 matches left').waitFor();
});

test('settings', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com'), path: '/settings' });
  await phone.getByText('Bavaria').waitFor();
  await captureScreen(phone, 'settings/list');

  await getButton(phone, /^Language/).click();
  await captureScreen(phone, 'settings/language');
  await getButton(phone, 'Close').click();

  await getButton(phone, 'Sign out').click();
  await captureScreen(phone, 'settings/sign-out');
  await getButton(phone, 'Close').click();

  await getButton(phone, /^Mara Keller/).click();
  await captureScreen(phone, 'settings/profile');

  await phone.getByLabel('Your name').fill('Mara K.');
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'settings/profile-unsaved');
});
