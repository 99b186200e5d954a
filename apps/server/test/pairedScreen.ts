import { randomUUID } from 'node:crypto';
import { systemClock } from '@table-tennis/client';
import { createMemoryStorage } from '@table-tennis/client/test';
import getPort from 'get-port';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createScreenSession } from '../../table-screen/src/runtime/screenSession';
import { createTestClub } from './clubs';
import { startMatch } from './matches';
import type { setUpTestServer } from './setUpTestServer';
import { startTestServer } from './testServer';

type Server = Awaited<ReturnType<typeof setUpTestServer>>;

export const SCREEN_WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/** Starts a second server instance for the screen alone, so that stopping it leaves the phones connected. */
async function startScreenServer(server: Server, port: number) {
  const options = { environment: { PORT: String(port) }, adapters: { clock: server.clock } };
  const instance = await startTestServer(server.databaseUrl, options);
  let stopPromise: Promise<void> | undefined;
  const stopInstance = () => (stopPromise ??= instance.stop());
  onTestFinished(stopInstance);
  return stopInstance;
}

/** Runs the table screen's runtime, without its views, for a touch-scoring table whose match stands at 2–1. */
export async function startPairedScreen(server: Server) {
  const club = await createTestClub(await server.createPlayer());
  const { admin, tableId, tableCode } = club;
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });
  const { matchId, expectedSeq } = await startMatch(admin, await server.createPlayer(), { tableCode, points: 'AAB' });
  const port = await getPort({ host: '127.0.0.1' });
  const stopServer = await startScreenServer(server, port);

  const storage = createMemoryStorage();
  const host = { baseUrl: `http://127.0.0.1:${port}`, fetch, WebSocket, storage, clock: systemClock };
  const loadPage = () => createScreenSession({ ...host, generateEventId: randomUUID });
  let session = loadPage();
  const getRuntime = () => session.state.getState().runtime;
  const getView = () => getRuntime()?.matchStore.getMatch(matchId);
  onTestFinished(() => getRuntime()?.stop());
  await session.pairScreen(await club.createPairingCode());
  await vi.waitUntil(() => getView() && getRuntime()?.socketStatus.getState().isConnected, SCREEN_WAIT_OPTIONS);

  return {
    ...club,
    matchId,
    expectedSeq,
    storage,
    getRuntime,
    getView,
    stopServer,
    restartServer: () => startScreenServer(server, port),
    reloadPage() {
      getRuntime()?.stop();
      session = loadPage();
    },
    getContentState: () => getRuntime()?.contentState.getState(),
    getServerGames: async () => (await admin.api.matches.get({ matchId })).games,
  };
}
