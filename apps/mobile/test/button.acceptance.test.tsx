import { randomUUID } from 'node:crypto';
import { systemClock } from '@table-tennis/client';
import { createMemoryStorage } from '@table-tennis/client/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import { createPlayer, getBackendUrl } from '../../server/test/backend/backendClient';
import { CLUB_FIELDS, createTestClub } from '../../server/test/clubs';
import { createScreenSession } from '../../table-screen/src/runtime/screenSession';
import { getScoreHalf, openLiveMatch } from './liveMatch';

const screenSessions = [];
afterEach(() => {
  for (const session of screenSessions.splice(0)) session.state.getState().runtime?.stop();
});

/** Pairs the table screen's own runtime, without its views, with a table of a new club. */
async function startTableScreen() {
  const { clubId, tableId, tableCode, createPairingCode } = await createTestClub(await createPlayer());
  const session = createScreenSession({
    baseUrl: getBackendUrl(),
    fetch: (request) => fetch(request),
    WebSocket,
    storage: createMemoryStorage(),
    clock: systemClock,
    generateEventId: randomUUID,
  });
  screenSessions.push(session);
  await session.pairScreen(await createPairingCode());
  return {
    table: { id: tableId, code: tableCode, label: 'Table 1', clubId, clubName: CLUB_FIELDS.name },
    matchStore: session.state.getState().runtime.matchStore,
  };
}

async function openMatchWithButton(draft = {}) {
  const app = await openLiveMatch(draft);
  const button = app.adapters.bluetooth.uartButton;
  const { services } = app.getUser();
  act(() =>
    services.buttonService.pairButton({
      peripheralId: button.id,
      name: 'My button',
      protocol: 'uart',
      side: 'own',
      batteryPercent: null,
    }),
  );
  await screen.findByLabelText('Scoring button: connected');
  await app.waitForUpload();

  function sendPress(kind) {
    app.adapters.advanceClock(5_000);
    act(() => button.sendPress(kind));
  }

  async function takeOverOnOtherPhone() {
    await app.sendOpponentTakeover();
    await screen.findByText('Jonas is keeping score');
  }

  return { ...app, button, services, sendPress, takeOverOnOtherPhone };
}

test('acceptance check 5: a single press, in notifications of 20 bytes, is a point on the phone and the table screen', async () => {
  const tableScreen = await startTableScreen();
  const { button, matchId } = await openMatchWithButton({ table: tableScreen.table });

  act(() => {
    button.sendBytes([...Buffer.from('{"buttonId":"4f2a","')]);
    button.sendBytes([...Buffer.from('press":"single"}\n')]);
  });

  expect(getScoreHalf('A')).toHaveAccessibleName(/1 point,/);
  await waitFor(() => expect(tableScreen.matchStore.getMatch(matchId)?.state.games).toEqual([{ a: 1, b: 0 }]));
});

test('a press reaches the table screen while the app is in the background', async () => {
  const tableScreen = await startTableScreen();
  const { adapters, matchId, sendPress } = await openMatchWithButton({ table: tableScreen.table });
  act(() => adapters.appState.setState({ isInForeground: false }));

  sendPress('double');

  await waitFor(() => expect(tableScreen.matchStore.getMatch(matchId)?.state.games).toEqual([{ a: 0, b: 1 }]));
});

test('a disconnect shows a toast and changes the icon', async () => {
  const { button } = await openMatchWithButton();

  act(() => button.setIsInRange(false));

  expect(screen.getByText('My button disconnected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scoring button: disconnected')).toBeOnTheScreen();
});

test('a low battery shows a toast and changes the icon', async () => {
  const { button } = await openMatchWithButton();

  act(() => button.setBatteryPercent(9));

  expect(screen.getByText('My button: battery low')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scoring button: battery low')).toBeOnTheScreen();
});

test('a press while another phone is scoring is not counted, and the player is told', async () => {
  const { sendPress, takeOverOnOtherPhone } = await openMatchWithButton();
  await takeOverOnOtherPhone();

  sendPress('single');

  expect(screen.getByText('Press not counted')).toBeOnTheScreen();
  expect(getScoreHalf('A')).toHaveAccessibleName(/0 points/);
});

test('a press that was not counted in the background is shown when the app returns', async () => {
  const { adapters, sendPress, takeOverOnOtherPhone } = await openMatchWithButton();
  await takeOverOnOtherPhone();
  act(() => adapters.appState.setState({ isInForeground: false }));
  sendPress('single');
  expect(screen.queryByText('Press not counted')).toBeNull();

  act(() => adapters.appState.setState({ isInForeground: true }));

  expect(screen.getByText('Press not counted')).toBeOnTheScreen();
});

test('the score is spoken from when that is switched on, in the language of the app', async () => {
  const { adapters, runtime, services, sendPress } = await openMatchWithButton();
  sendPress('single');
  act(() => services.scoreAnnouncer.setIsEnabled(true));

  sendPress('single');
  act(() => runtime.locale.setLanguage('de'));
  sendPress('long');

  expect(adapters.speech.utterances).toEqual([
    { language: 'en', text: 'Spoken score is on' },
    { language: 'en', text: '0, 2; Jonas to serve' },
    { language: 'de', text: 'Korrektur; 1 zu 0; Aufschlag Mara' },
  ]);
});
