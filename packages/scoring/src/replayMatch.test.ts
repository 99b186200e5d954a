import { describe, expect, test } from 'vitest';
import {
  createEvent,
  createPointEvents,
  GAME_TO_A,
  GAME_TO_B,
  getPointsForScore,
  replayPoints,
  singlesSetup,
} from '../test';
import { getMatchDurationMs, replayMatch } from './replayMatch';

describe('games and match', () => {
  test.each([
    { a: 10, b: 9, expectedGameCount: 0 },
    { a: 11, b: 9, expectedGameCount: 1 },
    { a: 11, b: 10, expectedGameCount: 0 },
    { a: 12, b: 10, expectedGameCount: 1 },
    { a: 25, b: 24, expectedGameCount: 0 },
  ])('at $a–$b side A has won $expectedGameCount games', ({ a, b, expectedGameCount }) => {
    expect(replayPoints(getPointsForScore({ a, b })).gamesWon).toEqual({ a: expectedGameCount, b: 0 });
  });

  test('the next game starts at 0–0', () => {
    expect(replayPoints(GAME_TO_A).games).toEqual([
      { a: 11, b: 0 },
      { a: 0, b: 0 },
    ]);
  });

  test.each([
    { bestOf: 3, gameCount: 1, expectedWinner: null },
    { bestOf: 3, gameCount: 2, expectedWinner: 'B' },
    { bestOf: 5, gameCount: 2, expectedWinner: null },
    { bestOf: 5, gameCount: 3, expectedWinner: 'B' },
    { bestOf: 7, gameCount: 3, expectedWinner: null },
    { bestOf: 7, gameCount: 4, expectedWinner: 'B' },
  ] as const)(
    'best of $bestOf after $gameCount games to B has winner $expectedWinner',
    ({ bestOf, gameCount, expectedWinner }) => {
      expect(replayPoints(GAME_TO_B.repeat(gameCount), { ...singlesSetup, bestOf }).winningSide).toBe(expectedWinner);
    },
  );

  test('a point after the last one is ignored', () => {
    expect(replayPoints(GAME_TO_A + GAME_TO_A + 'B').games).toEqual([
      { a: 11, b: 0 },
      { a: 11, b: 0 },
    ]);
  });

  test.each([
    { gameCount: 0, a: 10, b: 9, gamePointSide: 'A', matchPointSide: null },
    { gameCount: 0, a: 10, b: 10, gamePointSide: null, matchPointSide: null },
    { gameCount: 1, a: 10, b: 11, gamePointSide: 'B', matchPointSide: null },
    { gameCount: 1, a: 10, b: 3, gamePointSide: 'A', matchPointSide: 'A' },
  ])(
    'at $a–$b after $gameCount games to A, $gamePointSide has game point and $matchPointSide match point',
    ({ gameCount, a, b, ...expectedSides }) => {
      expect(replayPoints(GAME_TO_A.repeat(gameCount) + getPointsForScore({ a, b }))).toMatchObject(expectedSides);
    },
  );

  test('four points 10 s apart give a duration of 30 s', () => {
    expect(getMatchDurationMs(replayPoints('ABAB'))).toBe(30_000);
  });
});

describe('undo', () => {
  test("undo after a game's last point resumes that game", () => {
    const events = [...createPointEvents(getPointsForScore({ a: 11, b: 9 })), createEvent({ type: 'undo' })];

    expect(replayMatch(singlesSetup, events).games).toEqual([{ a: 10, b: 9 }]);
  });

  test('each further undo cancels one earlier point', () => {
    const events = [...createPointEvents('ABB'), createEvent({ type: 'undo' }), createEvent({ type: 'undo' })];

    expect(replayMatch(singlesSetup, events).currentGame).toEqual({ a: 1, b: 0 });
  });

  test('an undo with nothing to cancel does not cancel a later point', () => {
    expect(replayMatch(singlesSetup, [createEvent({ type: 'undo' }), ...createPointEvents('A')]).currentGame).toEqual({
      a: 1,
      b: 0,
    });
  });

  test('a point that was ignored after the last one stays ignored when the match reopens', () => {
    const events = [...createPointEvents(GAME_TO_A + GAME_TO_A + 'B'), createEvent({ type: 'undo' })];

    expect(replayMatch(singlesSetup, events)).toMatchObject({ winningSide: null, currentGame: { a: 10, b: 0 } });
  });
});

describe('ends', () => {
  test.each([
    { situation: 'in game 1', points: 'AAAAA', expectedSide: 'A' },
    { situation: 'in game 2', points: GAME_TO_A, expectedSide: 'B' },
    { situation: 'at 4–4 in the last game', points: GAME_TO_A + GAME_TO_B + 'ABABABAB', expectedSide: 'A' },
    { situation: 'at 5–4 in the last game', points: GAME_TO_A + GAME_TO_B + 'ABABABABA', expectedSide: 'B' },
    { situation: 'at 5–5 in the last game', points: GAME_TO_A + GAME_TO_B + 'ABABABABAB', expectedSide: 'B' },
  ])('$situation the left side is $expectedSide', ({ points, expectedSide }) => {
    expect(replayPoints(points).leftSide).toBe(expectedSide);
  });

  test('a swap of ends carries over to later games', () => {
    expect(
      replayMatch(singlesSetup, [createEvent({ type: 'endsSwap' }), ...createPointEvents(GAME_TO_A)]).leftSide,
    ).toBe('A');
  });
});
