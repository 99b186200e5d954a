import { act, screen, waitFor } from '@testing-library/react-native';
import { createPlayer } from '../../../../../server/test/backend/backendClient';
import { enterText, pressButton, renderApp, selectOption } from '../../../../test/renderApp';
import { createTestAdapters } from '../../../../test/testAdapters';
import { SCAN_DURATION_MS } from './useButtonScan';

async function startSearch(adapters = createTestAdapters()) {
  const player = await createPlayer();
  renderApp({ player, adapters, url: '/settings/devices' });
  await pressButton('Pair a button');
  await pressButton('Search for buttons');
  return { player, bluetooth: adapters.bluetooth };
}

async function pairButton() {
  const { player, bluetooth } = await startSearch();
  await pressButton(/^Score Button 4f2a/);
  await screen.findByText('Press your button');
  act(() => bluetooth.uartButton.sendPress('single'));
  await enterText('Device name', ' Red  button ');
  await selectOption('Opposing side');
  await pressButton('Finish pairing');
  await screen.findByText('Pair a second button');
  return { player, bluetooth };
}

function waitForServerDevices(player, expectedDevices) {
  return waitFor(async () => expect((await player.api.devices.list()).devices).toMatchObject(expectedDevices));
}

test('a paired button is listed with its side and battery, and stored on the server', async () => {
  const { player } = await pairButton();

  expect(screen.getByRole('button', { name: 'Red button' })).toHaveTextContent(/Connected.*Opposing side.*84/);
  await waitForServerDevices(player, [{ kind: 'button', name: 'Red button', batteryPercent: 84 }]);
});

test('a new name reaches the server', async () => {
  const { player } = await pairButton();

  await pressButton(/^Red button/);
  await pressButton('Rename device');
  await enterText('Device name', 'Club button');
  await pressButton('Save');

  await waitForServerDevices(player, [{ name: 'Club button' }]);
});

test('a forgotten button leaves the list and the server', async () => {
  const { player } = await pairButton();
  await waitForServerDevices(player, [{ name: 'Red button' }]);

  await pressButton(/^Red button/);
  await pressButton('Forget device');
  await pressButton('Forget device');

  expect(await screen.findByText('Score with one press')).toBeOnTheScreen();
  await waitForServerDevices(player, []);
});

test('a denied permission leads to the settings of the system', async () => {
  const adapters = createTestAdapters();
  adapters.bluetooth.setStatus('denied');
  await startSearch(adapters);

  await pressButton('Open settings');

  expect(adapters.externalLinks.openedUrls).toEqual(['app-settings:']);
});

test('the search starts by itself when Bluetooth is turned on', async () => {
  const adapters = createTestAdapters();
  adapters.bluetooth.setStatus('off');
  await startSearch(adapters);
  await screen.findByText('Bluetooth is off');

  act(() => adapters.bluetooth.setStatus('on'));

  expect(await screen.findByText('Score Button 4f2a')).toBeOnTheScreen();
});

test('a search that found nothing can be repeated', async () => {
  const adapters = createTestAdapters();
  const { setTimer } = adapters.clock;
  adapters.clock.setTimer = (callback, delayMs) => setTimer(callback, delayMs === SCAN_DURATION_MS ? 0 : delayMs);
  adapters.bluetooth.uartButton.setIsInRange(false);
  adapters.bluetooth.iTag.setIsInRange(false);
  await startSearch(adapters);
  await screen.findByText('No button found');

  adapters.bluetooth.iTag.setIsInRange(true);
  await pressButton('Search again');

  expect(await screen.findByText('iTAG')).toBeOnTheScreen();
});

test('a button that is not paired after its test is disconnected', async () => {
  const { bluetooth } = await startSearch();
  await pressButton(/^iTAG/);
  await screen.findByText('Press your button');

  await pressButton('Choose another button');

  expect(bluetooth.iTag.state.getState().isConnected).toBe(false);
});
