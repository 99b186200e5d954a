import { expect, test } from 'vitest';
import { createEvent, createPointEvents, DEFAULT_START_MS, GAME_TO_A, GAME_TO_B, singlesSetup } from '../test';
import { getRemainingBreakMs } from './hints';
import { replayMatch } from './replayMatch';

test.each([
  { situation: 'at 5–0 in game 1', points: 'AAAAA', expectedHint: undefined },
  { situation: 'after a game', points: GAME_TO_A, expectedHint: 'interval' },
  { situation: 'after the first point of game 2', points: GAME_TO_A + 'B', expectedHint: undefined },
  { situation: 'after the match', points: GAME_TO_A + GAME_TO_A, expectedHint: undefined },
  { situation: 'at 5–0 in the last game', points: GAME_TO_A + GAME_TO_B + 'AAAAA', expectedHint: 'changeEnds' },
])('$situation the hint is $expectedHint', ({ points, expectedHint }) => {
  expect(replayMatch(singlesSetup, createPointEvents(points)).hint?.type).toBe(expectedHint);
});

test('a time-out call shows a time-out hint', () => {
  expect(replayMatch(singlesSetup, [createEvent({ type: 'timeOutCall', side: 'B' })]).hint).toMatchObject({
    type: 'timeOut',
    side: 'B',
  });
});

test('a point during a time-out counts and ends it', () => {
  const state = replayMatch(singlesSetup, [createEvent({ type: 'timeOutCall', side: 'B' }), ...createPointEvents('A')]);

  expect(state).toMatchObject({ hint: null, currentGame: { a: 1, b: 0 } });
});

test("a side's second time-out is ignored", () => {
  const events = [
    createEvent({ type: 'timeOutCall', side: 'B' }),
    ...createPointEvents('A'),
    createEvent({ type: 'timeOutCall', side: 'B' }),
  ];

  expect(replayMatch(singlesSetup, events)).toMatchObject({ hint: null, usedTimeOutSides: ['B'] });
});

test.each([
  { elapsedMs: -5_000, expectedMs: 60_000 },
  { elapsedMs: 12_000, expectedMs: 48_000 },
  { elapsedMs: 61_000, expectedMs: 0 },
])('$elapsedMs ms into a break, $expectedMs ms remain', ({ elapsedMs, expectedMs }) => {
  const hint = { type: 'interval', eventId: 'event', startedAt: new Date(DEFAULT_START_MS).toISOString() } as const;

  expect(getRemainingBreakMs(hint, DEFAULT_START_MS + elapsedMs)).toBe(expectedMs);
});
