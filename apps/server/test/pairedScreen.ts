import { randomUUID } from 'node:crypto';
import { systemClock } from '@table-tennis/client';
import { createMemoryStorage } from '@table-tennis/client/test';
import { onTestFinished, vi } from 'vitest';
import { createUnreliableNetwork } from '../../../e2e/sync/unreliableNetwork';
import { createScreenSession } from '../../table-screen/src/runtime/screenSession';
import { createTestClub } from './clubs';
import { startMatch } from './matches';
import type { TestServer } from './testServer';

export const SCREEN_WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/**
 * Runs the table screen's runtime, without its views, for a touch-scoring table whose match stands at 2–1.
 * The screen connects to `baseUrl`, and the players to `server`.
 */
export async function startPairedScreen(server: TestServer, baseUrl = server.url) {
  const club = await createTestClub(await server.createPlayer());
  const { admin, tableId, tableCode } = club;
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });
  const { matchId, expectedSeq } = await startMatch(admin, await server.createPlayer(), { tableCode, points: 'AAB' });

  const storage = createMemoryStorage();
  const network = createUnreliableNetwork();
  const host = { baseUrl, fetch: network.fetch, WebSocket: network.WebSocket, storage, clock: systemClock };
  const loadPage = () => createScreenSession({ ...host, generateEventId: randomUUID });
  let session = loadPage();
  const getRuntime = () => session.state.getState().runtime;
  const getView = () => getRuntime()?.matchStore.getMatch(matchId);
  const isConnected = () => getRuntime()?.socketStatus.getState().isConnected;
  onTestFinished(() => getRuntime()?.stop());
  await session.pairScreen(await club.createPairingCode());
  await vi.waitUntil(() => getView() && isConnected(), SCREEN_WAIT_OPTIONS);

  return {
    ...club,
    matchId,
    expectedSeq,
    storage,
    getRuntime,
    getView,
    async dropConnection() {
      network.setOnline(false);
      await vi.waitUntil(() => !isConnected(), SCREEN_WAIT_OPTIONS);
    },
    restoreConnection() {
      network.setOnline(true);
      getRuntime()?.reconnectSocket();
    },
    reloadPage() {
      getRuntime()?.stop();
      session = loadPage();
    },
    getContentState: () => getRuntime()?.contentState.getState(),
    getServerGames: async () => (await admin.api.matches.get({ matchId })).games,
  };
}
