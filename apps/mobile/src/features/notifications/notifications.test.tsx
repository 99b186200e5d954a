import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPlayer, runSql } from '../../../../server/test/backend/backendClient';
import { sendMessageTo } from '../../../../server/test/chat';
import { playMatch } from '../../../../server/test/matches';
import { renderWithFixtures, respondWithServerError } from '../../../test/inMemoryBackend';
import { pressButton, renderApp } from '../../../test/renderApp';
import { createTestAdapters } from '../../../test/testAdapters';
import { startTestRuntime } from '../../../test/testRuntime';
import { requestPushPermissionOnce } from './pushRegistration';

const SETTINGS_URL = '/settings/notifications';

function waitForTokenOwner(token, userId) {
  const query = 'SELECT user_id FROM push_tokens JOIN sessions ON sessions.id = session_id WHERE token = $1';
  return waitFor(async () => expect(await runSql(query, [token])).toEqual([{ user_id: userId }]));
}

test('allowing notifications registers the token of the phone', async () => {
  const player = await createPlayer();
  const { adapters } = renderApp({ player, url: SETTINGS_URL });

  await pressButton('Allow notifications');

  await waitForTokenOwner(adapters.push.token, player.id);
});

test('a permission granted in the settings of the system takes effect on return', async () => {
  const player = await createPlayer();
  const adapters = createTestAdapters();
  adapters.push.setPermission('denied');
  renderApp({ player, adapters, url: SETTINGS_URL });
  await pressButton('Open settings');
  act(() => adapters.appState.setState({ isInForeground: false }));

  adapters.push.setPermission('granted');
  act(() => adapters.appState.setState({ isInForeground: true }));

  await waitForTokenOwner(adapters.push.token, player.id);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the app asks for the permission once, even if the system would ask again', async () => {
  const { adapters, getUser } = startTestRuntime({ player: await createPlayer() });
  adapters.push.setPermission('undecided', 'undecided');

  await requestPushPermissionOnce(getUser());
  await requestPushPermissionOnce(getUser());

  expect(adapters.push.getPromptCount()).toBe(1);
});

test('switching a kind off mutes it on the server', async () => {
  const player = await createPlayer();
  renderApp({ player, url: SETTINGS_URL });

  fireEvent.press(await screen.findByRole('switch', { name: /^Challenges/ }));

  await waitFor(async () =>
    expect(await player.api.notifications.getSettings()).toEqual({ mutedKinds: ['challenge'] }),
  );
});

test('a switch that could not be saved shows an error and its old value', async () => {
  renderWithFixtures(SETTINGS_URL, {
    notifications: { getSettings: () => ({ mutedKinds: [] }), saveSetting: respondWithServerError },
  });

  fireEvent.press(await screen.findByRole('switch', { name: /^Challenges/ }));

  expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: /^Challenges/, checked: true })).toBeOnTheScreen();
});

test('a push that starts the app opens its screen, with Home behind it', async () => {
  const player = await createPlayer();
  const match = await playMatch(await createPlayer(), player);
  const adapters = createTestAdapters();
  adapters.push.tapPush({ kind: 'result', matchId: match.id });

  const { getPathname } = renderApp({ player, adapters });

  await waitFor(() => expect(getPathname()).toBe(`/matches/${match.id}`));
  await pressButton('Back');
  expect(getPathname()).toBe('/');
});

test('a push of an unknown kind leaves the screen as it is', async () => {
  const { adapters, getPathname } = renderApp({ player: await createPlayer() });
  await screen.findByText('Your rating');

  act(() => adapters.push.tapPush({ kind: 'tournament', tournamentId: randomUUID() }));

  expect(getPathname()).toBe('/');
});

test('a message that arrives while the app is open is a notice that opens its conversation', async () => {
  const [player, sender] = await Promise.all([createPlayer(), createPlayer({ displayName: 'Jonas Weber' })]);
  const adapters = createTestAdapters();
  adapters.push.setPermission('granted');
  const { getPathname } = renderApp({ player, adapters });
  // The token is registered once the realtime channel is subscribed.
  await waitForTokenOwner(adapters.push.token, player.id);

  const { conversationId } = await sendMessageTo(sender, [player], { body: 'Thursday?' });
  await pressButton('Thursday?');

  expect(getPathname()).toBe(`/chats/${conversationId}`);
});
