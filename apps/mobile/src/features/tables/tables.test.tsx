import { once } from 'node:events';
import { formatTypedCode, getTableUrl, REALTIME_PATH } from '@table-tennis/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import { createPlayer, getBackendUrl } from '../../../../server/test/backend/backendClient';
import { createTestClub } from '../../../../server/test/clubs';
import { startMatch } from '../../../../server/test/matches';
import { confirmAction } from '../../../test/confirmAction';
import { enterText, pressButton, renderApp } from '../../../test/renderApp';
import { createTestAdapters } from '../../../test/testAdapters';

async function openScanner(permission: 'granted' | 'denied' = 'granted') {
  const club = await createTestClub(await createPlayer());
  const player = await createPlayer();
  const adapters = createTestAdapters();
  adapters.camera.setPermission(permission);
  const app = renderApp({ player, adapters, url: '/scan' });

  async function scanQrCode(text: string) {
    await waitFor(() => expect(adapters.camera.isRunning()).toBe(true));
    act(() => adapters.camera.showQrCode(text));
  }

  const scanTable = (code = club.tableCode) => scanQrCode(getTableUrl(adapters.apiBaseUrl, code));
  return { ...app, ...club, player, scanQrCode, scanTable };
}

async function connectScreenSocket(screenToken: string) {
  const socket = new WebSocket(getBackendUrl().replace('http', 'ws') + REALTIME_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token: screenToken }));
  return socket;
}

test('scanning a free table opens New match with the table', async () => {
  const { scanTable, getPathname } = await openScanner();

  await scanTable();

  expect(await screen.findByText('Table 1')).toBeOnTheScreen();
  expect(getPathname()).toBe('/new-match');
});

test('without the camera, a typed code in lower case opens the table', async () => {
  const { tableCode } = await openScanner('denied');

  await enterText('Table code', formatTypedCode(tableCode).toLowerCase());
  await pressButton('Open table');

  expect(await screen.findByText('Table 1')).toBeOnTheScreen();
});

test('a denied camera links to the system settings', async () => {
  const { adapters } = await openScanner('denied');

  await pressButton('Open settings');

  expect(adapters.externalLinks.openedUrls).toEqual(['app-settings:']);
});

test('the camera starts when the player returns with the permission', async () => {
  const { adapters } = await openScanner('denied');
  await screen.findByText('Camera access is off');

  act(() => adapters.appState.setState({ isInForeground: false }));
  adapters.camera.setPermission('granted');
  act(() => adapters.appState.setState({ isInForeground: true }));

  expect(await screen.findByLabelText('Camera viewfinder')).toBeOnTheScreen();
});

test('the camera is not reported as off while its permission prompt is open', async () => {
  const adapters = createTestAdapters();
  adapters.camera.setPermission('denied');
  adapters.camera.requestPermission = () => new Promise(() => {});
  renderApp({ player: await createPlayer(), adapters, url: '/scan' });
  await screen.findByLabelText('Camera viewfinder');

  await act(async () => adapters.appState.setState({ isInForeground: true }));

  expect(screen.queryAllByText('Camera access is off').length).toBe(0);
});

test('Try again looks up the same code without another scan', async () => {
  const { adapters, scanTable } = await openScanner();
  act(() => adapters.network.setState({ isOnline: false }));
  await scanTable();
  await screen.findByText('No connection');
  act(() => adapters.network.setState({ isOnline: true }));

  await pressButton('Try again');

  expect(await screen.findByText('Table 1')).toBeOnTheScreen();
});

test('a code that stays in view is not looked up again after its message is closed', async () => {
  const { adapters, scanTable } = await openScanner();
  jest.spyOn(adapters.clock, 'getNowMs').mockReturnValue(adapters.clock.getNowMs());
  await scanTable('000000');

  await pressButton('Try another code');
  await scanTable('000000');

  expect(screen.getByRole('button', { name: 'Open table' })).toBeEnabled();
});

test('a player whose table was taken after the scan is told so at Start match', async () => {
  const { admin, tableCode, scanTable } = await openScanner();
  await scanTable();
  await pressButton('Choose opponent');
  await enterText('Player or guest name', 'Lena');
  await pressButton(/as a guest/);
  await startMatch(admin, await createPlayer(), { tableCode });

  await pressButton('Start match');

  expect(await screen.findByText(/^Another match has just started on this table/)).toBeOnTheScreen();
});

test('a foreign QR code has its own message', async () => {
  const { scanQrCode } = await openScanner();

  await scanQrCode('WIFI:S:Hall;;');

  expect(await screen.findByText('That QR code doesn’t belong to a table.')).toBeOnTheScreen();
});

test('an unknown code has its own message', async () => {
  const { scanTable } = await openScanner();

  await scanTable('000000');

  expect(await screen.findByText('Unknown table code')).toBeOnTheScreen();
});

test('a table in use has its own message', async () => {
  const { admin, tableCode, scanTable } = await openScanner();
  await startMatch(admin, await createPlayer(), { tableCode });

  await scanTable();

  expect(await screen.findByText('Table 1 is in use')).toBeOnTheScreen();
});

test('scanning without a connection has its own message', async () => {
  const { adapters, scanTable } = await openScanner();
  act(() => adapters.network.setState({ isOnline: false }));

  await scanTable();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a participant who opens the table’s link gets their own match', async () => {
  const { admin, tableCode } = await createTestClub(await createPlayer());
  const opponent = await createPlayer();
  const { matchId } = await startMatch(admin, opponent, { tableCode });

  const { getPathname } = renderApp({ player: opponent, url: `/t/${tableCode}` });

  await screen.findByText('Game 1');
  expect(getPathname()).toBe(`/matches/${matchId}/live`);
});

test('Live scoring shows that the table screen has disconnected', async () => {
  const { admin, tableCode, pairScreen } = await createTestClub(await createPlayer());
  const screenSocket = await connectScreenSocket((await pairScreen()).screenToken);
  const { matchId } = await startMatch(admin, await createPlayer(), { tableCode });
  renderApp({ player: admin, url: `/matches/${matchId}/live` });
  await pressButton('Score on this phone');
  await screen.findByLabelText('Table screen: connected');

  screenSocket.close();

  expect(await screen.findByLabelText('Table screen: disconnected')).toBeOnTheScreen();
});

test('the pairing sheet reports that a screen has used its code', async () => {
  const { admin, clubId, tableId } = await createTestClub(await createPlayer());
  renderApp({ player: admin, url: `/clubs/${clubId}/tables/${tableId}` });
  await pressButton('Show pairing code');
  const pairingCode = (await screen.findByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)).props.children;

  await act(() => admin.api.screens.pair({ pairingCode }));

  expect(await screen.findByText('The screen is paired.')).toBeOnTheScreen();
});

test('a new table is offered the next number', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  renderApp({ player: admin, url: `/clubs/${clubId}/tables` });

  await pressButton('Add table');
  await pressButton('Save');

  expect(await screen.findByText('Table 2')).toBeOnTheScreen();
});

test('a taken table name is reported beside the field', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  renderApp({ player: admin, url: `/clubs/${clubId}/tables` });

  await pressButton('Add table');
  await enterText('Table name', 'table 1');
  await pressButton('Save');

  expect(await screen.findByText('Another table already has this name.')).toBeOnTheScreen();
});

test.each([/^Show pairing code/, /^Remove table/])('%s warns about the screen’s unsent points', async (buttonName) => {
  const { admin, clubId, tableId, pairScreen } = await createTestClub(await createPlayer());
  await pairScreen();
  renderApp({ player: admin, url: `/clubs/${clubId}/tables/${tableId}` });

  await pressButton(buttonName);

  expect(await screen.findByText(/hasn’t sent yet are lost/)).toBeOnTheScreen();
});

test('an admin releases a table after confirming', async () => {
  const { admin, clubId, tableId, tableCode, getCurrentMatchId } = await createTestClub(await createPlayer());
  await startMatch(await createPlayer(), await createPlayer(), { tableCode });
  renderApp({ player: admin, url: `/clubs/${clubId}/tables/${tableId}` });

  await confirmAction('Release table');

  await waitFor(async () => expect(await getCurrentMatchId()).toBeNull());
});
