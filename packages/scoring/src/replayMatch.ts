import { collectAcceptedInputs } from './acceptedInputs';
import { findSuspectedDuplicateEventId, getHint } from './hints';
import { addToScore, getGamePointSide, getMatchWinner, isMidGameEndsChange } from './score';
import { assignServices, getServeNumber } from './serveOrder';
import type { MatchEvent, MatchSetup, MatchState, Score } from './types';

/**
 * Derives the state of a match from its log. `events[0]` has seq 1, and the others follow without gaps.
 * It is deterministic, ignores events that cannot apply, and takes time linear in `events.length`.
 */
export function replayMatch(setup: MatchSetup, events: readonly MatchEvent[]): MatchState {
  const inputs = collectAcceptedInputs(setup, events);
  const { points } = inputs;
  const latestPoint = points[points.length - 1];
  const gamesWon = latestPoint?.gamesWonAfter ?? { a: 0, b: 0 };
  const winningSide = getMatchWinner(setup, gamesWon);

  const games: Score[] = [];
  for (const point of points) games[point.gameIndex] = point.scoreAfter;
  const currentGameIndex = winningSide === null ? gamesWon.a + gamesWon.b : games.length - 1;
  const currentGame = games[currentGameIndex] ?? { a: 0, b: 0 };
  games[currentGameIndex] = currentGame;

  const midGameChangeCount = points.filter((point) => isMidGameEndsChange(setup, point)).length;
  const endsChangeCount = currentGameIndex + midGameChangeCount + inputs.endsSwapCount;
  const gamePointSide = getGamePointSide(currentGame);
  const { rallies, nextService } = assignServices(setup, inputs);

  return {
    games,
    currentGame,
    gamesWon,
    winningSide,
    ...nextService,
    serveNumber: getServeNumber(currentGame),
    leftSide: endsChangeCount % 2 === 0 ? 'A' : 'B',
    gamePointSide,
    matchPointSide: gamePointSide === null ? null : getMatchWinner(setup, addToScore(gamesWon, gamePointSide, 1)),
    usedTimeOutSides: inputs.timeOuts.map((timeOut) => timeOut.event.side),
    hint: getHint(setup, inputs),
    suspectedDuplicateEventId: findSuspectedDuplicateEventId(points),
    rallies,
    firstPointAt: points[0]?.event.capturedAt ?? null,
    lastPointAt: latestPoint?.event.capturedAt ?? null,
  };
}

/** Returns the time from the first point to the last; 0 if the devices' clocks put the last one first. */
export function getMatchDurationMs({ firstPointAt, lastPointAt }: MatchState): number {
  if (firstPointAt === null || lastPointAt === null) return 0;
  return Math.max(Date.parse(lastPointAt) - Date.parse(firstPointAt), 0);
}
