import { replayMatch } from '@table-tennis/scoring';
import {
  createEvent,
  createPointEvents,
  GAME_TO_A,
  GAME_TO_B,
  getPointsForScore,
  singlesSetup,
} from '@table-tennis/scoring/test';
import { expect, test } from 'vitest';
import { getUmpireCalls } from './umpireCalls';

function createView(events, overrides = {}) {
  return { state: replayMatch(singlesSetup, events), isScoringDevice: true, hasEnded: false, ...overrides };
}

/** 'points 0 2, serve B' */
function formatCalls(calls) {
  return calls
    .map((call) => (call.type === 'serve' ? `serve ${call.player.side}` : Object.values(call).join(' ')))
    .join(', ');
}

function getCallsForLastEvent(events) {
  return formatCalls(getUmpireCalls(createView(events.slice(0, -1)), createView(events)));
}

test.each([
  ['the first point', 'A', 'points 1 0'],
  ['a change of service', 'AA', 'points 0 2, serve B'],
  ['game point', getPointsForScore({ a: 10, b: 7 }), 'points 10 7, gamePoint'],
  ['deuce', getPointsForScore({ a: 10, b: 10 }), 'points 10 10, serve A'],
  ['a won game', getPointsForScore({ a: 7, b: 11 }), 'points 11 7, gameWon B, games 1 0, changeEnds, serve B'],
  ['5 in the deciding game', GAME_TO_A + GAME_TO_B + 'AAAAA', 'points 5 0, changeEnds'],
  ['match point', GAME_TO_A + getPointsForScore({ a: 10, b: 1 }), 'points 10 1, matchPoint'],
  ['a won match', GAME_TO_A + GAME_TO_A, 'points 11 0, matchWon A, games 2 0'],
])('the umpire announces %s', (_description, points, expectedCalls) => {
  expect(getCallsForLastEvent(createPointEvents(points))).toBe(expectedCalls);
});

test.each([
  [{ type: 'undo' }, 'correction, points 0 2, serve B'],
  [{ type: 'timeOutCall', side: 'B' }, 'timeOut B'],
  [{ type: 'serveOrder', gameIndex: 0, servingPlayer: { side: 'B', playerIndex: 0 } }, 'serve A'],
  [{ type: 'endsSwap' }, ''],
])('the call for %j at 2–1 is %j', (input, expectedCalls) => {
  expect(getCallsForLastEvent([...createPointEvents('AAB'), createEvent(input)])).toBe(expectedCalls);
});

test('a point after the last one is not announced', () => {
  expect(getCallsForLastEvent(createPointEvents(GAME_TO_A + GAME_TO_A + 'B'))).toBe('');
});

test('a rally that two devices entered is announced as a suspected duplicate', () => {
  const events = [...createPointEvents('A'), ...createPointEvents('A', { deviceId: 'button-1' })];

  expect(getCallsForLastEvent(events)).toBe('points 0 2, serve B, suspectedDuplicate');
});

test('a new match opens with its first server', () => {
  expect(formatCalls(getUmpireCalls(undefined, createView([])))).toBe('points 0 0, serve A');
});

test('a phone that only follows the match is silent', () => {
  const follower = { isScoringDevice: false };

  expect(getUmpireCalls(createView([], follower), createView(createPointEvents('A'), follower))).toEqual([]);
});

test('a takeover by another device is announced', () => {
  expect(formatCalls(getUmpireCalls(createView([]), createView([], { isScoringDevice: false })))).toBe('takenOver');
});
