// Runs the table screen's runtime, without its views, against the real server.
import { randomUUID } from 'node:crypto';
import { systemClock } from '@table-tennis/client';
import { createMemoryStorage } from '@table-tennis/client/test';
import { createPointEvents } from '@table-tennis/scoring/test';
import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createScreenSession } from '../../../../table-screen/src/runtime/screenSession';
import { createTestClub } from '../../../test/clubs';
import { startMatch } from '../../../test/matches';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { startTestServer } from '../../../test/testServer';

const server = await setUpTestServer();
const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/** Starts a second server instance for the screen alone, so that stopping it leaves the phones connected. */
async function startScreenServer(port: number) {
  const options = { environment: { PORT: String(port) }, adapters: { clock: server.clock } };
  const instance = await startTestServer(server.databaseUrl, options);
  let stopping: Promise<void> | undefined;
  const stopInstance = () => (stopping ??= instance.stop());
  onTestFinished(stopInstance);
  return stopInstance;
}

/** Pairs a screen with a table whose match stands at 2–1. */
async function startPairedScreen() {
  const club = await createTestClub(await server.createPlayer());
  await club.admin.api.tables.update({ tableId: club.tableId, isTouchScoringEnabled: true });
  const position = await startMatch(club.admin, await server.createPlayer(), {
    tableCode: club.tableCode,
    points: 'AAB',
  });
  const port = await getPort({ host: '127.0.0.1' });
  const stopServer = await startScreenServer(port);

  const storage = createMemoryStorage();
  const host = { baseUrl: `http://127.0.0.1:${port}`, fetch, WebSocket, storage, clock: systemClock };
  const loadPage = () => createScreenSession({ ...host, generateEventId: randomUUID });
  let session = loadPage();
  const getRuntime = () => session.state.getState().runtime;
  const getView = () => getRuntime()?.matchStore.getMatch(position.matchId);
  onTestFinished(() => getRuntime()?.stop());
  await session.pairScreen(await club.createPairingCode());
  await vi.waitUntil(() => getView() && getRuntime()?.socketStatus.getState().isConnected, WAIT_OPTIONS);

  return {
    ...club,
    ...position,
    storage,
    getRuntime,
    getView,
    stopServer,
    restartServer: () => startScreenServer(port),
    reloadPage() {
      getRuntime()?.stop();
      session = loadPage();
    },
    async takeOverScoring() {
      getRuntime()?.matchStore.takeOverScoring(position.matchId);
      await vi.waitUntil(() => getView()?.isUploaded, WAIT_OPTIONS);
    },
    recordPointForB: () => getRuntime()?.matchStore.recordInput(position.matchId, { type: 'point', side: 'B' }),
    getServerGames: async () => (await club.admin.api.matches.get({ matchId: position.matchId })).games,
  };
}

test('after a server restart the screen shows the points that it missed', async () => {
  const { admin, matchId, expectedSeq, getView, stopServer, restartServer } = await startPairedScreen();
  await stopServer();
  await admin.api.matches.appendEvents({ matchId, expectedSeq, events: createPointEvents('BB') });

  await restartServer();

  await expect.poll(() => getView()?.state.currentGame, WAIT_OPTIONS).toEqual({ a: 2, b: 3 });
});

test('a reload without a server shows the last known score', async () => {
  const { matchId, getRuntime, getView, stopServer, reloadPage } = await startPairedScreen();
  await stopServer();

  reloadPage();

  expect(getRuntime()?.contentState.getState().content?.boards).toMatchObject([{ matchId }]);
  expect(getView()?.state.currentGame).toEqual({ a: 2, b: 1 });
});

test('a point tapped offline survives a reload and is uploaded once', async () => {
  const screen = await startPairedScreen();
  await screen.takeOverScoring();
  await screen.stopServer();
  screen.recordPointForB();

  screen.reloadPage();
  await screen.restartServer();

  await expect.poll(screen.getServerGames, WAIT_OPTIONS).toEqual([{ a: 2, b: 2 }]);
});

test('a point tapped offline is uploaded even though the table was released meanwhile', async () => {
  const screen = await startPairedScreen();
  await screen.takeOverScoring();
  await screen.stopServer();
  screen.recordPointForB();

  await screen.admin.api.tables.release({ tableId: screen.tableId });
  await screen.restartServer();

  await expect.poll(screen.getServerGames, WAIT_OPTIONS).toEqual([{ a: 2, b: 2 }]);
});

test('a match that has left the table is removed from the screen’s storage', async () => {
  const { admin, tableId, matchId, storage, takeOverScoring } = await startPairedScreen();
  await takeOverScoring();

  await admin.api.tables.release({ tableId });

  await expect.poll(() => storage.getAllKeys().join(), WAIT_OPTIONS).not.toContain(matchId);
});

test('an unpaired screen keeps nothing', async () => {
  const { pairScreen, storage, getRuntime } = await startPairedScreen();

  await pairScreen();

  await expect.poll(getRuntime, WAIT_OPTIONS).toBeNull();
  expect(storage.getAllKeys()).toEqual([]);
});
