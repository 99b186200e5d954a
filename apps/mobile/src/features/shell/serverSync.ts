import type { MatchView, MatchViews } from '@table-tennis/client';
import type { ChannelPayload } from '@table-tennis/contract';
import type { UserContext } from '../../runtime/userRuntime';
import { isUnknownIdError } from '../common/isUnknownIdError';
import { invalidateMatchQueries } from '../matches/matchQueries';

/**
 * Keeps the socket open while the app is in the foreground, and refetches whatever the server reports as
 * changed. Returns the function that stops it.
 */
export function startServerSync(context: UserContext): () => void {
  const { adapters, realtime, matchStore, queryClient, queries, userId } = context;

  function updateConnection(): void {
    const { isOnline } = adapters.network.getState();
    // A suspended app's socket drops without a close event, so in the background every upload uses HTTP.
    if (isOnline && adapters.appState.getState().isInForeground) {
      realtime.connect();
      void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    } else {
      realtime.disconnect();
    }
    if (isOnline) void matchStore.uploadPendingMatches();
  }

  function handleUserPayload(payload: ChannelPayload): void {
    if (payload.type === 'matchUpdated') invalidateMatchQueries(context);
    if (payload.type === 'currentUserUpdated') void queryClient.invalidateQueries({ queryKey: queries.me.key() });
  }

  // The socket reports these uploads too, but only if it is connected.
  function handleMatchChanges(views: MatchViews, previousViews: MatchViews): void {
    const hasUploadedChange = [...views].some(([matchId, view]) =>
      hasUploadedStartOrEnding(view, previousViews.get(matchId)),
    );
    if (hasUploadedChange) invalidateMatchQueries(context);
  }

  const unsubscribeFunctions = [
    adapters.network.subscribe(updateConnection),
    adapters.appState.subscribe(updateConnection),
    matchStore.views.subscribe(handleMatchChanges),
    realtime.subscribe(`user:${userId}`, {
      onPayload: handleUserPayload,
      // A refetch clears a query's error, so a 'not found' screen would flicker to its skeleton.
      onSubscribed: () =>
        void queryClient.invalidateQueries({ predicate: ({ state }) => !isUnknownIdError(state.error) }),
    }),
    startReachabilityChecks(context),
  ];
  updateConnection();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    realtime.disconnect();
  };
}

function hasUploadedStartOrEnding(view: MatchView, previousView: MatchView | undefined): boolean {
  if (previousView === undefined || previousView.isUploaded || !view.isUploaded) return false;
  return view.hasEnded || previousView.hasPendingQuotaCharge;
}

const REACHABILITY_CHECK_INTERVAL_MS = 10_000;

/** One failed request shows the offline banner. This repeats a small request until one succeeds and hides it. */
function startReachabilityChecks({ adapters, serverStatus, queryClient, queries }: UserContext): () => void {
  let cancelCheck: (() => void) | undefined;

  function checkReachability(): void {
    if (adapters.network.getState().isOnline && adapters.appState.getState().isInForeground) {
      void queryClient.invalidateQueries({ queryKey: queries.me.key() });
    }
  }

  const unsubscribe = serverStatus.subscribe(({ isReachable }) => {
    cancelCheck?.();
    if (!isReachable) cancelCheck = adapters.clock.setTimer(checkReachability, REACHABILITY_CHECK_INTERVAL_MS);
  });
  return () => {
    cancelCheck?.();
    unsubscribe();
  };
}
