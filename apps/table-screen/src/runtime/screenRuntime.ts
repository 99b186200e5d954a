import {
  createApiClient,
  createMatchStore,
  createRealtimeConnection,
  type Clock,
  type Fetch,
  type KeyValueStorage,
  type MatchStore,
  type ReadonlyStore,
  type WebSocketConstructor,
} from '@table-tennis/client';
import type { ScreenCredentials } from '@table-tennis/contract';
import { startContentSync, type ContentState } from './contentSync';
import { createServerClock } from './serverClock';

// About two minutes of retries.
const MAX_FAILED_REFRESH_COUNT = 10;

export type ScreenHost = {
  baseUrl: string;
  fetch: Fetch;
  WebSocket: WebSocketConstructor;
  storage: KeyValueStorage;
  clock: Clock;
  generateEventId: () => string;
};

/** The state and services of a paired screen. */
export type ScreenRuntime = {
  contentState: ReadonlyStore<ContentState>;
  socketStatus: ReadonlyStore<{ isConnected: boolean }>;
  matchStore: MatchStore;
  /** Follows the server's time. */
  clock: Clock;
  /**
   * Whether no board shows a current match or result. Boards whose refreshes keep failing are not current: a
   * release whose responses this script cannot parse would otherwise never be loaded.
   */
  isIdle: () => boolean;
  /**
   * Makes this screen the scoring device, or withdraws the takeover if its upload fails. The players go on
   * scoring on the phone meanwhile, and a takeover that arrived after an outage would drop those points.
   */
  requestTakeover: (matchId: string) => Promise<void>;
  discardUnsavedScore: (matchId: string) => void;
  reconnectSocket: () => void;
  stop: () => void;
};

export function startScreenRuntime(
  host: ScreenHost,
  { screenId, screenToken }: ScreenCredentials,
  onRevoked: () => void,
): ScreenRuntime {
  const { storage } = host;
  const clock = createServerClock(host.clock);
  const connectionOptions = { ...host, getToken: () => screenToken };
  const api = createApiClient(connectionOptions);
  // Only the socket's close code unpairs the screen. An HTTP 401 or 403 can also come from a hall's Wi-Fi portal.
  const realtime = createRealtimeConnection({ ...connectionOptions, onUnauthorized: onRevoked });
  const matchStore = createMatchStore({
    api,
    realtime,
    storage,
    clock,
    generateId: host.generateEventId,
    deviceId: screenId,
    sourceDevice: 'screen',
    userId: null,
  });
  const contentSync = startContentSync({ api, realtime, matchStore, storage, clock });
  realtime.connect();

  return {
    contentState: contentSync.state,
    socketStatus: realtime.status,
    matchStore,
    clock,
    isIdle() {
      const { content, failedRefreshCount } = contentSync.state.getState();
      if (content === null || failedRefreshCount >= MAX_FAILED_REFRESH_COUNT) return true;
      return content.boards.every((board) => board.matchId === null);
    },
    async requestTakeover(matchId) {
      matchStore.takeOverScoring(matchId);
      await matchStore.uploadPendingMatches();
      if (matchStore.getMatch(matchId)?.hasPendingTakeover) matchStore.discardPendingOperations(matchId);
    },
    discardUnsavedScore(matchId) {
      matchStore.discardPendingOperations(matchId);
      matchStore.discardOwnVersion(matchId);
      contentSync.requestRefresh();
    },
    reconnectSocket() {
      realtime.disconnect();
      realtime.connect();
    },
    stop() {
      contentSync.stop();
      matchStore.stop();
      realtime.disconnect();
    },
  };
}
