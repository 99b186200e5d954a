import type { MatchView } from '@table-tennis/client';
import {
  getOpposingSide,
  getSideScore,
  type MatchState,
  type PlayerPosition,
  type Rally,
  type Score,
  type Side,
} from '@table-tennis/scoring';

export type UmpireCall =
  | { type: 'points' | 'games'; first: number; second: number }
  | { type: 'serve'; player: PlayerPosition }
  | { type: 'gameWon' | 'matchWon' | 'timeOut'; side: Side }
  | { type: 'gamePoint' | 'matchPoint' | 'changeEnds' | 'correction' | 'suspectedDuplicate' | 'takenOver' };

type AnnouncedView = Pick<MatchView, 'state' | 'isScoringDevice' | 'hasEnded'>;

/** Returns the calls for the change from `previous` to `current`; none unless this is the scoring device. */
export function getUmpireCalls(previous: AnnouncedView | undefined, current: AnnouncedView): UmpireCall[] {
  const { state } = current;
  if (current.hasEnded) return [];
  if (!current.isScoringDevice) return previous?.isScoringDevice ? [{ type: 'takenOver' }] : [];
  if (previous === undefined) return state.rallies.length === 0 ? getResumptionCalls(state) : [];
  if (!previous.isScoringDevice) return state.winningSide === null ? getResumptionCalls(state) : [];

  const rallyCountChange = state.rallies.length - previous.state.rallies.length;
  const lastRally = state.rallies[state.rallies.length - 1];
  if (rallyCountChange < 0) return [{ type: 'correction' }, ...getResumptionCalls(state)];
  if (rallyCountChange > 0 && lastRally !== undefined) {
    const hasGameEnded = state.winningSide !== null || state.games.length > previous.state.games.length;
    const calls = hasGameEnded ? getGameEndCalls(state, lastRally) : getPointCalls(previous.state, state);
    return state.suspectedDuplicateEventId === null ? calls : [...calls, { type: 'suspectedDuplicate' }];
  }
  if (state.hint?.type === 'timeOut' && state.hint.eventId !== previous.state.hint?.eventId)
    return [{ type: 'timeOut', side: state.hint.side }];
  return hasServerChanged(previous.state, state) ? [getServeCall(state)] : [];
}

function getPointCalls(previousState: MatchState, state: MatchState): UmpireCall[] {
  const calls = [getScoreCall('points', state.currentGame, state.servingPlayer.side)];
  if (state.matchPointSide !== null) calls.push({ type: 'matchPoint' });
  else if (state.gamePointSide !== null) calls.push({ type: 'gamePoint' });
  if (state.hint?.type === 'changeEnds') calls.push({ type: 'changeEnds' });
  if (hasServerChanged(previousState, state)) calls.push(getServeCall(state));
  return calls;
}

function getGameEndCalls(state: MatchState, { winningSide: side, scoreAfter }: Rally): UmpireCall[] {
  const pointsCall = getScoreCall('points', scoreAfter, side);
  const gamesCall = getScoreCall('games', state.gamesWon, side);
  if (state.winningSide !== null) return [pointsCall, { type: 'matchWon', side }, gamesCall];
  return [pointsCall, { type: 'gameWon', side }, gamesCall, { type: 'changeEnds' }, getServeCall(state)];
}

function getResumptionCalls(state: MatchState): UmpireCall[] {
  return [getScoreCall('points', state.currentGame, state.servingPlayer.side), getServeCall(state)];
}

function getScoreCall(type: 'points' | 'games', score: Score, firstSide: Side): UmpireCall {
  return { type, first: getSideScore(score, firstSide), second: getSideScore(score, getOpposingSide(firstSide)) };
}

function getServeCall(state: MatchState): UmpireCall {
  return { type: 'serve', player: state.servingPlayer };
}

function hasServerChanged({ servingPlayer: previous }: MatchState, { servingPlayer: current }: MatchState): boolean {
  return previous.side !== current.side || previous.playerIndex !== current.playerIndex;
}
