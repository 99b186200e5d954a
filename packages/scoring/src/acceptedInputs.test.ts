import { describe, expect, test } from 'vitest';
import { createEvent, DEFAULT_START_MS, singlesSetup } from '../test';
import { replayMatch } from './replayMatch';
import type { Side } from './types';

function createPress(side: Side, offsetMs: number, deviceId = 'button-1') {
  return createEvent(
    { type: 'point', side },
    { deviceId, capturedAt: new Date(DEFAULT_START_MS + offsetMs).toISOString() },
  );
}

describe('double press', () => {
  test.each([
    { gapMs: 0, expectedPointCount: 1 },
    { gapMs: 300, expectedPointCount: 1 },
    { gapMs: 301, expectedPointCount: 2 },
    { gapMs: -1, expectedPointCount: 2 },
  ])('two presses $gapMs ms apart score $expectedPointCount points', ({ gapMs, expectedPointCount }) => {
    expect(replayMatch(singlesSetup, [createPress('A', 0), createPress('A', gapMs)]).currentGame.a).toBe(
      expectedPointCount,
    );
  });

  test('presses for different sides both count', () => {
    expect(replayMatch(singlesSetup, [createPress('A', 0), createPress('B', 100)]).currentGame).toEqual({ a: 1, b: 1 });
  });

  test('presses on different devices both count', () => {
    expect(replayMatch(singlesSetup, [createPress('A', 0), createPress('A', 100, 'watch-1')]).currentGame.a).toBe(2);
  });

  test("another device's event in between does not hide a double press", () => {
    const events = [createPress('A', 0), createPress('B', 50, 'watch-1'), createPress('A', 100)];

    expect(replayMatch(singlesSetup, events).currentGame).toEqual({ a: 1, b: 1 });
  });

  test('a press that follows an ignored one counts', () => {
    expect(
      replayMatch(singlesSetup, [createPress('A', 0), createPress('A', 200), createPress('A', 400)]).currentGame.a,
    ).toBe(2);
  });
});

describe('suspected duplicate', () => {
  test.each([
    { side: 'A', gapMs: 3_000, deviceId: 'watch-1', isSuspected: true },
    { side: 'A', gapMs: -500, deviceId: 'watch-1', isSuspected: true },
    { side: 'A', gapMs: 3_001, deviceId: 'watch-1', isSuspected: false },
    { side: 'B', gapMs: 1_000, deviceId: 'watch-1', isSuspected: false },
    { side: 'A', gapMs: 1_000, deviceId: 'button-1', isSuspected: false },
  ] as const)(
    "$deviceId for $side, $gapMs ms after button-1's point for A: $isSuspected",
    ({ side, gapMs, deviceId, isSuspected }) => {
      const secondPress = createPress(side, gapMs, deviceId);

      const state = replayMatch(singlesSetup, [createPress('A', 0), secondPress]);

      expect(state.suspectedDuplicateEventId).toBe(isSuspected ? secondPress.id : null);
    },
  );
});
