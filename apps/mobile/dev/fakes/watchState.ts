// The TypeScript model of WatchState.swift and WatchState.kt. All three pass test/watchFixtures/scenarios.json.
import {
  MAX_INPUTS_PER_MESSAGE,
  PROTOCOL_VERSION,
  type MatchSnapshot,
  type RejectionReason,
  type Snapshot,
  type WatchAction,
  type WatchInput,
  type WatchMessage,
} from '../../src/features/watch/protocol';

export type WatchState = {
  watchId: string;
  nextLocalSeq: number;
  pendingInputs: WatchInput[];
  snapshot: Snapshot | null;
  /** The inputs that were not counted, until the player dismisses the notice. */
  notice: { reason: RejectionReason; inputCount: number } | null;
};

type WatchFeedback = 'rejection' | 'gameEnd' | 'scoreChange';

export function createWatchState(watchId: string): WatchState {
  return { watchId, nextLocalSeq: 1, pendingInputs: [], snapshot: null, notice: null };
}

export function isActionAllowed({ snapshot, pendingInputs }: WatchState, action: WatchAction): boolean {
  const match = snapshot?.match;
  if (!match) return false;
  const lastAction = pendingInputs.filter((input) => input.matchId === match.matchId).at(-1)?.action;

  switch (action) {
    case 'pointA':
    case 'pointB':
      return match.status === 'live';
    case 'undo':
      if (match.status === 'complete') return lastAction !== 'confirm';
      return match.status === 'live' && (match.canUndo || lastAction !== undefined);
    case 'confirm':
      return match.status === 'complete' && lastAction === undefined;
    case 'rematch':
      return match.canRematch && lastAction !== 'rematch';
  }
}

export function addInput(state: WatchState, action: WatchAction, eventId: string, capturedAtMs: number): WatchState {
  const match = state.snapshot?.match;
  if (!match || !isActionAllowed(state, action)) return state;

  const input: WatchInput = {
    eventId,
    localSeq: state.nextLocalSeq,
    action,
    matchId: match.matchId,
    revision: match.revision,
    capturedAtMs,
    followsPendingInput: state.pendingInputs.at(-1)?.matchId === match.matchId,
  };
  return { ...state, nextLocalSeq: state.nextLocalSeq + 1, pendingInputs: [...state.pendingInputs, input] };
}

export function applySnapshot(state: WatchState, snapshot: Snapshot): WatchState {
  const isOutdated = state.snapshot?.relayId === snapshot.relayId && snapshot.snapshotSeq <= state.snapshot.snapshotSeq;
  if (isOutdated) return state;
  const acknowledgement = snapshot.acknowledgements.find(({ watchId }) => watchId === state.watchId);
  if (acknowledgement === undefined) return { ...state, snapshot };

  let { notice } = state;
  for (const { localSeq, reason } of acknowledgement.rejections) {
    const isPending = state.pendingInputs.some((input) => input.localSeq === localSeq);
    if (isPending) notice = { reason, inputCount: (notice?.inputCount ?? 0) + 1 };
  }
  return {
    watchId: state.watchId,
    // A watch that was restored from a backup must not use an acknowledged localSeq again.
    nextLocalSeq: Math.max(state.nextLocalSeq, acknowledgement.localSeq + 1),
    pendingInputs: state.pendingInputs.filter((input) => input.localSeq > acknowledgement.localSeq),
    snapshot,
    notice,
  };
}

export function createMessage(state: WatchState, sentAtMs: number | null, batteryPercent: number | null): WatchMessage {
  return {
    protocolVersion: PROTOCOL_VERSION,
    watchId: state.watchId,
    batteryPercent,
    sentAtMs,
    inputs: state.pendingInputs.slice(0, MAX_INPUTS_PER_MESSAGE),
  };
}

/** Chooses the haptic for a snapshot that turned `previousState` into `state`. */
export function getFeedback(previousState: WatchState, state: WatchState): WatchFeedback | null {
  if (state.notice !== previousState.notice) return 'rejection';
  const previousMatch = previousState.snapshot?.match;
  const match = state.snapshot?.match;
  if (!match || match.matchId !== previousMatch?.matchId) return null;
  if (countGames(match) > countGames(previousMatch)) return 'gameEnd';

  const hasSameScore =
    match.sideA.pointCount === previousMatch.sideA.pointCount &&
    match.sideB.pointCount === previousMatch.sideB.pointCount;
  return hasSameScore ? null : 'scoreChange';
}

function countGames({ sideA, sideB }: MatchSnapshot): number {
  return sideA.gameCount + sideB.gameCount;
}
