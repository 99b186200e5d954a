import { addToScore, getGamePointSide, getGameWinner, getOpposingSide, getSideScore, hasReachedDeuce } from './score';
import type { MatchSetup, MatchState, Rally, Score, Side } from './types';

const MIN_COMEBACK_DEFICIT = 3;

/** How many of some points, games or matches were won. */
export type Tally = { wonCount: number; totalCount: number };

export type SideStatistics = {
  points: Tally;
  servePoints: Tally;
  receivePoints: Tally;
  /** The game tallies count only games that were played to their end. */
  games: Tally;
  deuceGames: Tally;
  decidingGames: Tally;
  /** The most points won in a row. A run continues into the next game. */
  longestRunLength: number;
  savedGamePointCount: number;
};

type PlayedPoints = Pick<MatchState, 'games' | 'rallies'>;

export function calculateSideStatistics(
  setup: MatchSetup,
  { games, rallies }: PlayedPoints,
  side: Side,
): SideStatistics {
  const tallyPoints = (selectedRallies: Rally[]): Tally => ({
    wonCount: selectedRallies.filter((rally) => rally.winningSide === side).length,
    totalCount: selectedRallies.length,
  });
  const tallyGames = (selectedGames: Score[]): Tally => ({
    wonCount: selectedGames.filter((game) => getGameWinner(game) === side).length,
    totalCount: selectedGames.filter((game) => getGameWinner(game) !== null).length,
  });

  return {
    points: tallyPoints(rallies),
    servePoints: tallyPoints(rallies.filter((rally) => rally.servingPlayer.side === side)),
    receivePoints: tallyPoints(rallies.filter((rally) => rally.receivingPlayer.side === side)),
    games: tallyGames(games),
    deuceGames: tallyGames(games.filter(hasReachedDeuce)),
    decidingGames: tallyGames(games.slice(setup.bestOf - 1)),
    longestRunLength: getLongestRunLength(rallies, side),
    savedGamePointCount: rallies.filter((rally) => rally.winningSide === side && isSavedGamePoint(rally)).length,
  };
}

/** Returns a ratio between 0 and 1, or null if nothing was played. */
export function getWinRate({ wonCount, totalCount }: Tally): number | null {
  return totalCount === 0 ? null : wonCount / totalCount;
}

/** Returns side A's lead after each point of a game. It is negative while side B leads. */
export function getGameLeads({ rallies }: PlayedPoints, gameIndex: number): number[] {
  return rallies.filter((rally) => rally.gameIndex === gameIndex).map((rally) => getLead(rally.scoreAfter, 'A'));
}

/** Returns the last score at which the game's winner was furthest behind, if that was by 3 points or more. */
export function findComebackScore({ games, rallies }: PlayedPoints, gameIndex: number): Score | null {
  const game = games[gameIndex];
  const winningSide = game === undefined ? null : getGameWinner(game);
  if (winningSide === null) return null;

  let comebackScore: Score | null = null;
  let largestDeficit = MIN_COMEBACK_DEFICIT;
  for (const rally of rallies) {
    const deficit = -getLead(rally.scoreAfter, winningSide);
    if (rally.gameIndex === gameIndex && deficit >= largestDeficit) {
      comebackScore = rally.scoreAfter;
      largestDeficit = deficit;
    }
  }
  return comebackScore;
}

function getLead(score: Score, side: Side): number {
  return getSideScore(score, side) - getSideScore(score, getOpposingSide(side));
}

function getLongestRunLength(rallies: Rally[], side: Side): number {
  let longestRunLength = 0;
  let runLength = 0;
  for (const rally of rallies) {
    runLength = rally.winningSide === side ? runLength + 1 : 0;
    longestRunLength = Math.max(longestRunLength, runLength);
  }
  return longestRunLength;
}

function isSavedGamePoint({ winningSide, scoreAfter }: Rally): boolean {
  const scoreBefore = addToScore(scoreAfter, winningSide, -1);
  return getGamePointSide(scoreBefore) === getOpposingSide(winningSide);
}
