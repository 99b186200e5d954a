import { describe, expect, test } from 'vitest';
import {
  createEvent,
  createPointEvents,
  doublesSetup,
  formatService,
  GAME_TO_A,
  GAME_TO_B,
  singlesSetup,
} from '../test';
import { replayMatch } from './replayMatch';
import type { PlayerPosition } from './types';

const A2: PlayerPosition = { side: 'A', playerIndex: 1 };
const B1: PlayerPosition = { side: 'B', playerIndex: 0 };
const B2: PlayerPosition = { side: 'B', playerIndex: 1 };
const DEUCE = 'AB'.repeat(10);

function createServeOrder(gameIndex: number, servingPlayer: PlayerPosition, receivingPlayer?: PlayerPosition) {
  return createEvent({ type: 'serveOrder', gameIndex, servingPlayer, receivingPlayer });
}

describe('singles', () => {
  test.each([
    ['', 'A', 1],
    ['A', 'A', 2],
    ['AB', 'B', 1],
    ['ABAB', 'A', 1],
    [DEUCE, 'A', null],
    [DEUCE + 'A', 'B', null],
    [DEUCE + 'AB', 'A', null],
    [GAME_TO_A, 'B', 1],
    [GAME_TO_A + GAME_TO_B, 'A', 1],
  ])("after '%s' side %s has serve number %s", (points, side, serveNumber) => {
    expect(replayMatch(singlesSetup, createPointEvents(points))).toMatchObject({
      servingPlayer: { side },
      serveNumber,
    });
  });

  test('correcting the first server changes the server and keeps the points', () => {
    const state = replayMatch(singlesSetup, [...createPointEvents('AAB'), createServeOrder(0, B1)]);

    expect(state).toMatchObject({ currentGame: { a: 2, b: 1 }, servingPlayer: { side: 'A' } });
  });

  test('later games alternate from a corrected first server', () => {
    expect(formatService(replayMatch(singlesSetup, [createServeOrder(0, B1), ...createPointEvents(GAME_TO_A)]))).toBe(
      'A1 to B1',
    );
  });

  test('a player index that singles does not have is read as the only player', () => {
    expect(formatService(replayMatch(singlesSetup, [createServeOrder(0, B2)]))).toBe('B1 to A1');
  });
});

describe('doubles', () => {
  test.each([
    ['', 'A1 to B1'],
    ['AB', 'B1 to A2'],
    ['ABAB', 'A2 to B2'],
    ['ABABAB', 'B2 to A1'],
    ['ABABABAB', 'A1 to B1'],
    [DEUCE + 'A', 'B2 to A1'],
    [GAME_TO_A, 'B1 to A1'],
    [GAME_TO_A + GAME_TO_B, 'A1 to B1'],
  ])("after '%s' it is %s", (points, expectedService) => {
    expect(formatService(replayMatch(doublesSetup, createPointEvents(points)))).toBe(expectedService);
  });

  test.each([
    ['AAAAA', 'A2 to B1'],
    ['AAAAAB', 'B1 to A1'],
    ['AAAABA', 'B2 to A2'],
  ])("the receivers swap at 5 in the last game: after '%s' it is %s", (points, expectedService) => {
    expect(formatService(replayMatch(doublesSetup, createPointEvents(GAME_TO_A + GAME_TO_B + points)))).toBe(
      expectedService,
    );
  });

  test('both pairs choose their order in game 1', () => {
    expect(formatService(replayMatch(doublesSetup, [createServeOrder(0, A2, B2)]))).toBe('A2 to B2');
  });

  test('in a later game the chosen server serves to whoever served to them', () => {
    expect(formatService(replayMatch(doublesSetup, [...createPointEvents(GAME_TO_A), createServeOrder(1, B2)]))).toBe(
      'B2 to A2',
    );
  });

  test("correcting game 1's serving side drops a choice for game 2 that no longer alternates", () => {
    const events = [...createPointEvents(GAME_TO_A), createServeOrder(1, B2), createServeOrder(0, B1)];

    expect(formatService(replayMatch(doublesSetup, events))).toBe('A1 to B1');
  });
});
