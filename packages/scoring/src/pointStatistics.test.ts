import { expect, test } from 'vitest';
import {
  createEvent,
  createPointEvents,
  GAME_TO_A,
  GAME_TO_B,
  getPointsForScore,
  replayPoints,
  singlesSetup,
} from '../test';
import { calculateSideStatistics, findComebackScore, getGameLeads, getWinRate, replayMatch } from '.';

function getStatisticsOfSideA(points: string) {
  return calculateSideStatistics(singlesSetup, replayPoints(points), 'A');
}

test('points are split by the side that served them', () => {
  expect(getStatisticsOfSideA('AA' + 'BA' + 'B')).toMatchObject({
    points: { wonCount: 3, totalCount: 5 },
    servePoints: { wonCount: 2, totalCount: 3 },
    receivePoints: { wonCount: 1, totalCount: 2 },
  });
});

test('an undone point is not counted', () => {
  const state = replayMatch(singlesSetup, [...createPointEvents('AA'), createEvent({ type: 'undo' })]);

  expect(calculateSideStatistics(singlesSetup, state, 'A').points).toEqual({ wonCount: 1, totalCount: 1 });
});

test.each([
  { score: { a: 11, b: 9 }, expectedTally: { wonCount: 0, totalCount: 0 } },
  { score: { a: 12, b: 10 }, expectedTally: { wonCount: 1, totalCount: 1 } },
  { score: { a: 13, b: 15 }, expectedTally: { wonCount: 0, totalCount: 1 } },
  { score: { a: 11, b: 11 }, expectedTally: { wonCount: 0, totalCount: 0 } },
])('a game at $score.a–$score.b counts as $expectedTally.totalCount deuce games', ({ score, expectedTally }) => {
  expect(getStatisticsOfSideA(getPointsForScore(score)).deuceGames).toEqual(expectedTally);
});

test.each([
  { result: '2–0', points: GAME_TO_A + GAME_TO_A, expectedTally: { wonCount: 0, totalCount: 0 } },
  { result: '2–1', points: GAME_TO_A + GAME_TO_B + GAME_TO_A, expectedTally: { wonCount: 1, totalCount: 1 } },
  { result: '1–2', points: GAME_TO_A + GAME_TO_B + GAME_TO_B, expectedTally: { wonCount: 0, totalCount: 1 } },
])('a best of 3 that ends $result has $expectedTally.totalCount deciding games', ({ points, expectedTally }) => {
  expect(getStatisticsOfSideA(points).decidingGames).toEqual(expectedTally);
});

test('a run continues into the next game', () => {
  expect(getStatisticsOfSideA(getPointsForScore({ a: 11, b: 9 }) + 'AAAB').longestRunLength).toBe(5);
});

test('each point won against a game point saves one', () => {
  const pointsTo8To10 = getPointsForScore({ a: 8, b: 10 });

  expect(getStatisticsOfSideA(pointsTo8To10 + 'AA' + 'BA' + 'AA').savedGamePointCount).toBe(3);
});

test("a game's leads follow its own points", () => {
  expect(getGameLeads(replayPoints(GAME_TO_A + 'ABBB'), 1)).toEqual([1, 0, -1, -2]);
});

test.each([
  { situation: 'a deficit of 2', points: 'BB' + GAME_TO_A, expectedScore: null },
  { situation: 'the later of two deficits of 3', points: 'BBBAB' + 'A'.repeat(10), expectedScore: { a: 1, b: 4 } },
  { situation: 'an unfinished game', points: 'BBBAAAA', expectedScore: null },
])('the comeback score after $situation is $expectedScore', ({ points, expectedScore }) => {
  expect(findComebackScore(replayPoints(points), 0)).toEqual(expectedScore);
});

test('an empty tally has no win rate', () => {
  expect(getWinRate({ wonCount: 0, totalCount: 0 })).toBeNull();
});
