import type { MatchView } from '@table-tennis/client';
import { getShortName, getSidePlayers, type Match } from '@table-tennis/contract';
import { getSideScore, type MatchState, type Side } from '@table-tennis/scoring';
import type { MatchSnapshot, SideSnapshot } from './protocol';
import { getRevision } from './revision';

const ANONYMOUS_PLAYER_NAME = '?';

export function createMatchSnapshot(view: MatchView, userId: string, hasUploadFailed: boolean): MatchSnapshot {
  const { match, state } = view;
  const { side: servingSide, playerIndex: serverIndex } = state.servingPlayer;
  return {
    matchId: match.id,
    revision: getRevision(view),
    status: getStatus(view),
    sideA: createSideSnapshot(view, 'A'),
    sideB: createSideSnapshot(view, 'B'),
    servingSide,
    serverName: match.type === 'doubles' ? (listShortNames(match, servingSide)[serverIndex] ?? null) : null,
    winningSide: view.hasEnded ? match.winningSide : state.winningSide,
    hint: view.hasEnded ? null : getHint(state),
    ratingChange: findRatingChange(match, userId),
    canUndo: state.rallies.length > 0,
    canRematch: canRematch(view),
    isUploadDelayed: hasUploadFailed && !view.isUploaded,
  };
}

export function canRematch({ match, hasEnded }: MatchView): boolean {
  return hasEnded && [...match.sideA, ...match.sideB].every((player) => player.name !== null);
}

function getStatus({ hasEnded, isScoringDevice, state }: MatchView): MatchSnapshot['status'] {
  if (hasEnded) return 'ended';
  if (!isScoringDevice) return 'readOnly';
  return state.winningSide === null ? 'live' : 'complete';
}

function createSideSnapshot({ match, state }: MatchView, side: Side): SideSnapshot {
  return {
    name: listShortNames(match, side).join(' & '),
    pointCount: getSideScore(state.currentGame, side),
    gameCount: getSideScore(state.gamesWon, side),
  };
}

function listShortNames(match: Match, side: Side): string[] {
  return getSidePlayers(match, side).map((player) => getShortName(match, player) ?? ANONYMOUS_PLAYER_NAME);
}

function getHint(state: MatchState): MatchSnapshot['hint'] {
  if (state.suspectedDuplicateEventId !== null) return 'countedTwice';
  if (state.hint !== null) return state.hint.type === 'timeOut' ? 'timeOut' : 'changeEnds';
  if (state.matchPointSide !== null) return 'matchPoint';
  return state.gamePointSide === null ? null : 'gamePoint';
}

function findRatingChange(match: Match, userId: string): number | null {
  const change = [...match.sideA, ...match.sideB].find((player) => player.userId === userId)?.ratingChange;
  return change ? change.after - change.before : null;
}
