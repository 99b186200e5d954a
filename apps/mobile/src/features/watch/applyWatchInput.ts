import { getRematchDraft, type MatchStore, type MatchView } from '@table-tennis/client';
import type { EventOrigin, ScoringInput } from '@table-tennis/scoring';
import { canRematch } from './matchSnapshot';
import type { RejectionReason, WatchInput } from './protocol';
import { hasOtherDeviceScoredSince } from './revision';

/** After this long, somebody may have entered the same rally on another device. */
const LATE_INPUT_THRESHOLD_MS = 5_000;

export type InputDependencies = {
  matchStore: Pick<
    MatchStore,
    'getMatch' | 'getCurrentMatch' | 'setCurrentMatch' | 'recordInput' | 'endMatch' | 'createMatch'
  >;
  isQuotaUsedUp: () => boolean;
  isWatchForgotten: (watchId: string) => boolean;
};

type ReceivedInput = WatchInput & {
  watchId: string;
  /** The time since the capture by the watch's clock, or null if it is unknown. */
  waitMs: number | null;
  /** Why the input with the previous `localSeq` was rejected, if it was. */
  previousRejection: RejectionReason | null;
};

/**
 * Returns null if the input has taken effect, and throws if storage cannot be written.
 * It is idempotent, because the app can stop between applying an input and storing its acknowledgement.
 */
export function applyWatchInput(dependencies: InputDependencies, input: ReceivedInput): RejectionReason | null {
  if (dependencies.isWatchForgotten(input.watchId)) return 'watchForgotten';
  const view = dependencies.matchStore.getMatch(input.matchId);
  if (view === undefined) return 'matchEnded';

  switch (input.action) {
    case 'pointA':
      return recordScoringInput(dependencies, view, input, { type: 'point', side: 'A' });
    case 'pointB':
      return recordScoringInput(dependencies, view, input, { type: 'point', side: 'B' });
    case 'undo':
      return recordScoringInput(dependencies, view, input, { type: 'undo' });
    case 'confirm':
      return confirmResult(dependencies, view, input);
    case 'rematch':
      return startRematch(dependencies, view);
  }
}

function recordScoringInput(
  { matchStore }: InputDependencies,
  view: MatchView,
  input: ReceivedInput,
  scoringInput: ScoringInput,
): RejectionReason | null {
  if (view.events.some((event) => event.id === input.eventId)) return null;
  // Otherwise an undo that was meant for the rejected point would remove a valid one.
  if (input.followsPendingInput && input.previousRejection !== null) return input.previousRejection;
  if (view.hasEnded || (scoringInput.type === 'point' && view.state.winningSide !== null)) return 'matchEnded';

  const isLate = input.waitMs === null || input.waitMs > LATE_INPUT_THRESHOLD_MS;
  if (isLate && hasOtherDeviceScoredSince(view, input.revision, input.watchId)) return 'scoreChanged';

  const origin: EventOrigin = {
    id: input.eventId,
    sourceDevice: 'watch',
    deviceId: input.watchId,
    capturedAt: new Date(input.capturedAtMs).toISOString(),
  };
  const result = preserveCurrentMatch(matchStore, () => matchStore.recordInput(input.matchId, scoringInput, origin));
  return result === 'recorded' || result === 'duplicate' ? null : result;
}

function confirmResult(
  { matchStore }: InputDependencies,
  view: MatchView,
  input: ReceivedInput,
): RejectionReason | null {
  if (view.hasEnded) return view.match.outcome === 'completed' ? null : 'matchEnded';
  if (!view.isScoringDevice) return 'notScoringDevice';
  // A confirmation is final, so it applies only to the result that the watch showed, however short the wait.
  if (hasOtherDeviceScoredSince(view, input.revision, input.watchId)) return 'scoreChanged';
  const hasEnded = preserveCurrentMatch(matchStore, () => matchStore.endMatch(input.matchId, { outcome: 'completed' }));
  return hasEnded ? null : 'scoreChanged';
}

/** Changing a match makes it the current one. A late input to an earlier match must not redirect the next points. */
function preserveCurrentMatch<Result>(matchStore: InputDependencies['matchStore'], changeMatch: () => Result): Result {
  const matchId = matchStore.getCurrentMatch()?.match.id;
  const result = changeMatch();
  if (matchId !== undefined && matchStore.getCurrentMatch()?.match.id !== matchId) matchStore.setCurrentMatch(matchId);
  return result;
}

function startRematch({ matchStore, isQuotaUsedUp }: InputDependencies, view: MatchView): RejectionReason | null {
  const currentView = matchStore.getCurrentMatch();
  if (currentView === undefined || !canRematch(view)) return 'matchEnded';
  const hasNextMatchStarted = currentView.match.id !== view.match.id;
  if (hasNextMatchStarted) return null;
  if (isQuotaUsedUp()) return 'quotaUsedUp';

  matchStore.createMatch(getRematchDraft(view.match));
  return null;
}
