import {
  coalesceCalls,
  createStoredValue,
  getRetryDelayMs,
  type ApiClient,
  type CancelTimer,
  type KeyValueStorage,
  type MatchStore,
  type ReadonlyStore,
  type RealtimeConnection,
} from '@table-tennis/client';
import { ScreenContentSchema, type ScreenContent } from '@table-tennis/contract';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { ServerClock } from './serverClock';
import { removeReleasedMatches, uploadStoredMatches } from './storedMatches';
import { createSubscriptionSet } from './subscriptionSet';

/** Catches a missed message, a result whose display time is over, and changes to the club's top three. */
const CONTENT_REFRESH_INTERVAL_MS = 30_000;

export type ContentState = {
  /** The last content that the server sent, also from before a reload. */
  content: ScreenContent | null;
  failedRefreshCount: number;
  /** The matches whose score on this screen could not be saved at the latest refresh. */
  unsavedMatchIds: string[];
};

type ContentSyncOptions = {
  api: ApiClient;
  realtime: RealtimeConnection;
  matchStore: MatchStore;
  storage: KeyValueStorage;
  clock: ServerClock;
};

type ContentSync = { state: ReadonlyStore<ContentState>; requestRefresh: () => void; stop: () => void };

/** Keeps the screen's content current, and makes `matchStore` follow the matches on its boards. */
export function startContentSync({ api, realtime, matchStore, storage, clock }: ContentSyncOptions): ContentSync {
  const storedContent = createStoredValue(storage, 'content', { schema: ScreenContentSchema, migrations: [] });
  const state = createStore<ContentState>(() => ({
    content: storedContent.read(),
    failedRefreshCount: 0,
    unsavedMatchIds: [],
  }));
  const runRefresh = coalesceCalls(refreshAndReschedule);
  const requestRefresh = (): void => void runRefresh();
  let cancelNextRefresh: CancelTimer | undefined;
  let isStopped = false;

  const setFollowedMatches = createSubscriptionSet(matchStore.followMatch);
  const setFollowedTables = createSubscriptionSet((tableId) =>
    realtime.subscribe(`table:${tableId}`, {
      onSubscribed: requestRefresh,
      onPayload(payload) {
        if (payload.type !== 'matchEvents') requestRefresh();
      },
    }),
  );

  async function refreshContent(): Promise<void> {
    const requestedAtMs = clock.getNowMs();
    const content = v.parse(ScreenContentSchema, await api.screens.getContent());
    clock.synchronizeWith(content.serverTime, clock.getNowMs() - requestedAtMs);
    const matchIds = content.boards.flatMap((board) => board.matchId ?? []);
    if (isStopped) return;
    // Before refreshMatch, because matchStore may evict a match that is not followed.
    setFollowedMatches(matchIds);
    const newMatchIds = matchIds.filter((matchId) => matchStore.getMatch(matchId) === undefined);
    await Promise.all(newMatchIds.map(matchStore.refreshMatch));
    if (isStopped) return;

    storedContent.write(content);
    state.setState({ content, failedRefreshCount: 0 });
    setFollowedTables(content.boards.map((board) => board.tableId));

    // Removal comes first, because an upload can resume a match that is not in matchIds.
    const replacedScoreMatchIds = removeReleasedMatches(matchStore, matchIds);
    const rejectedMatchIds = await uploadStoredMatches(api, matchStore, matchIds);
    state.setState({ unsavedMatchIds: [...replacedScoreMatchIds, ...rejectedMatchIds] });
  }

  async function refreshAndReschedule(): Promise<void> {
    cancelNextRefresh?.();
    let delayMs = CONTENT_REFRESH_INTERVAL_MS;
    try {
      await refreshContent();
    } catch {
      const failedRefreshCount = state.getState().failedRefreshCount + 1;
      state.setState({ failedRefreshCount });
      delayMs = getRetryDelayMs(failedRefreshCount);
    }
    if (!isStopped) cancelNextRefresh = clock.setTimer(requestRefresh, delayMs);
  }

  const stopObservingSocket = realtime.status.subscribe(({ isConnected }) => {
    if (isConnected) requestRefresh();
  });
  requestRefresh();

  return {
    state,
    requestRefresh,
    stop() {
      isStopped = true;
      cancelNextRefresh?.();
      stopObservingSocket();
      setFollowedTables([]);
      setFollowedMatches([]);
    },
  };
}
