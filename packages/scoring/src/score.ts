import type { MatchSetup, Score, Side } from './types';

export const SIDES = ['A', 'B'] as const;

const POINTS_TO_WIN_GAME = 11;
const WINNING_MARGIN = 2;
const ENDS_CHANGE_POINTS = 5;

export function getOpposingSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getSideScore(score: Score, side: Side): number {
  return side === 'A' ? score.a : score.b;
}

export function addToScore(score: Score, side: Side, amount: number): Score {
  return side === 'A' ? { a: score.a + amount, b: score.b } : { a: score.a, b: score.b + amount };
}

export function getGameWinner(game: Score): Side | null {
  if (Math.max(game.a, game.b) < POINTS_TO_WIN_GAME || Math.abs(game.a - game.b) < WINNING_MARGIN) {
    return null;
  }
  return game.a > game.b ? 'A' : 'B';
}

export function hasReachedDeuce(game: Score): boolean {
  return Math.min(game.a, game.b) >= POINTS_TO_WIN_GAME - 1;
}

export function getGamePointSide(game: Score): Side | null {
  if (getGameWinner(game) !== null) return null;
  return SIDES.find((side) => getGameWinner(addToScore(game, side, 1)) === side) ?? null;
}

export function getMatchWinner(setup: MatchSetup, gamesWon: Score): Side | null {
  const gamesToWin = Math.ceil(setup.bestOf / 2);
  return SIDES.find((side) => getSideScore(gamesWon, side) >= gamesToWin) ?? null;
}

/** Whether a point made a side the first to reach 5 in the last possible game. */
export function isMidGameEndsChange(
  setup: MatchSetup,
  point: { gameIndex: number; winningSide: Side; scoreAfter: Score },
): boolean {
  return (
    point.gameIndex === setup.bestOf - 1 &&
    getSideScore(point.scoreAfter, point.winningSide) === ENDS_CHANGE_POINTS &&
    getSideScore(point.scoreAfter, getOpposingSide(point.winningSide)) < ENDS_CHANGE_POINTS
  );
}

export function countGamesWon(games: readonly Score[]): Score {
  const winners = games.map(getGameWinner);
  return { a: winners.filter((side) => side === 'A').length, b: winners.filter((side) => side === 'B').length };
}
