import { createApiClient, createMatchStore, createRealtimeConnection } from '@table-tennis/client';
import { buildMatchDraft, createManualClock, createMemoryStorage } from '@table-tennis/client/test';
import { formatScore } from '@table-tennis/scoring';
import { WebSocket } from 'ws';
import { createWatchApp } from '../dev/fakes/watchApp';
import { createWatchState, type WatchState } from '../dev/fakes/watchState';
import { startRelayCore } from '../src/features/watch/relayCore';

export const WATCH_ID = 'WATCH-1';
const START_MS = 1_800_000_000_000;
export const RALLY_DURATION_MS = 8_000;
const USER_ID = '11111111-1111-4111-8111-111111111111';

export const MATCH_DRAFT = buildMatchDraft({
  rated: false,
  sideA: [{ userId: USER_ID, name: 'Mara Keller' }],
  sideB: [{ userId: null, name: 'Théo Martin' }],
});

/** The real relay and match store of an offline phone, and a watch that shows its new match. */
export function createWatchHarness({ draft = MATCH_DRAFT, watchClockOffsetMs = 0 } = {}) {
  const clock = createManualClock(START_MS);
  const memoryStorage = createMemoryStorage();
  const conditions = {
    isLinkUp: true,
    isQuotaUsedUp: false,
    /** After this many writes, the phone's storage throws until the app restarts. */
    remainingWriteCount: Infinity,
    /** Decides whether, when and how often one message or snapshot arrives. */
    transmitMessage: (deliver: () => void) => deliver(),
  };
  const sentSnapshots: string[] = [];
  let messageListener: ((text: string) => void) | undefined;
  let generatedIdCount = 0;
  let watch = startWatch(createWatchState(WATCH_ID));
  let matchStore = startMatchStore();
  const matchId = matchStore.createMatch(draft);
  let relay = startRelay();
  watch.sendPendingInputs();

  function generateId() {
    generatedIdCount += 1;
    return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
  }

  function transmitMessage(deliver: () => void) {
    if (conditions.isLinkUp) conditions.transmitMessage(deliver);
  }

  function setItem(key: string, value: string) {
    if (conditions.remainingWriteCount <= 0) throw new Error('remainingWriteCount is 0');
    conditions.remainingWriteCount -= 1;
    memoryStorage.setItem(key, value);
  }

  function startWatch(initialState: WatchState) {
    return createWatchApp({
      initialState,
      clock: { ...clock, getNowMs: () => clock.getNowMs() + watchClockOffsetMs },
      generateId,
      sendMessage: (text) => transmitMessage(() => messageListener?.(text)),
    });
  }

  function startMatchStore() {
    const connection = { baseUrl: 'http://127.0.0.1', clock, getToken: () => 'token' };
    return createMatchStore({
      api: createApiClient({ ...connection, fetch: () => new Promise(() => undefined) }),
      realtime: createRealtimeConnection({ ...connection, WebSocket, onUnauthorized: () => undefined }),
      storage: { ...memoryStorage, setItem },
      clock,
      generateId,
      deviceId: 'phone-1',
      sourceDevice: 'phone',
      userId: USER_ID,
    });
  }

  function startRelay() {
    return startRelayCore({
      matchStore,
      storage: { ...memoryStorage, setItem },
      clock,
      generateId: () => 'relay-1',
      userId: USER_ID,
      getLanguage: () => 'en',
      isQuotaUsedUp: () => conditions.isQuotaUsedUp,
      isWatchForgotten: () => false,
      onError(error) {
        if (conditions.remainingWriteCount > 0) throw error;
      },
      link: {
        sendSnapshot(text) {
          sentSnapshots.push(text);
          transmitMessage(() => watch.receiveSnapshot(text));
        },
        subscribeToMessages(listener) {
          messageListener = listener;
          return () => (messageListener = undefined);
        },
      },
    });
  }

  function getView() {
    const view = matchStore.getMatch(matchId);
    if (view === undefined) throw new Error(`matchId ${matchId} is not stored`);
    return view;
  }

  return {
    clock,
    conditions,
    storage: memoryStorage,
    sentSnapshots,
    matchId,
    getView,
    getMatchStore: () => matchStore,
    getWatch: () => watch,
    getWatchState: () => watch.state.getState(),
    /** The phone's score, such as '11–0 2–1'. */
    getScore: () =>
      getView()
        .state.games.map((game) => formatScore(game, 'A', 'en'))
        .join(' '),
    deliverMessage: (text: string) => messageListener?.(text),
    /** Plays one rally for each letter of `points`, such as 'AAB', and enters it on the watch. */
    scoreOnWatch(points: string) {
      for (const side of points) {
        clock.advanceBy(RALLY_DURATION_MS);
        watch.enterInput(side === 'A' ? 'pointA' : 'pointB');
      }
    },
    scoreOnPhone(points: string) {
      for (const side of points) {
        clock.advanceBy(1_000);
        matchStore.recordInput(matchId, { type: 'point', side: side === 'A' ? 'A' : 'B' });
      }
    },
    reconnectLink() {
      conditions.isLinkUp = true;
      watch.sendPendingInputs();
    },
    restartPhoneApp() {
      relay.stop();
      matchStore.stop();
      conditions.remainingWriteCount = Infinity;
      matchStore = startMatchStore();
      relay = startRelay();
    },
    restartWatchApp() {
      watch.stop();
      watch = startWatch(watch.state.getState());
      watch.sendPendingInputs();
    },
  };
}

export type WatchHarness = ReturnType<typeof createWatchHarness>;
