import { GAME_TO_A } from '@table-tennis/scoring/test';
import { beforeEach, describe, expect, test } from 'vitest';
import { RESEND_INTERVAL_MS } from '../../../dev/fakes/watchApp';
import { createWatchHarness, type WatchHarness } from '../../../test/watchHarness';

let harness: WatchHarness;
beforeEach(() => {
  harness = createWatchHarness();
});

function finishMatch() {
  harness.scoreOnWatch(GAME_TO_A + GAME_TO_A);
  harness.getWatch().enterInput('confirm');
}

test('a watch point is stored with the watch as its origin and its capture time', () => {
  harness.conditions.isLinkUp = false;
  harness.scoreOnWatch('B');
  const capturedAt = new Date(harness.clock.getNowMs()).toISOString();

  harness.clock.advanceBy(60_000);
  harness.reconnectLink();

  expect(harness.getView().events).toMatchObject([
    { type: 'point', side: 'B', sourceDevice: 'watch', deviceId: 'WATCH-1', capturedAt },
  ]);
});

test('undo on the watch removes the latest point', () => {
  harness.scoreOnWatch('AB');

  harness.getWatch().enterInput('undo');

  expect(harness.getScore()).toBe('1–0');
});

test('a queue that exceeds one message arrives in full', () => {
  harness.conditions.isLinkUp = false;
  harness.scoreOnWatch('AB'.repeat(60));

  harness.reconnectLink();
  harness.clock.advanceBy(RESEND_INTERVAL_MS);

  expect(harness.getScore()).toBe('60–60');
});

test('a burst of inputs is answered with one snapshot', () => {
  harness.conditions.isLinkUp = false;
  harness.scoreOnWatch('AAAAA');
  const previousSnapshotCount = harness.sentSnapshots.length;

  harness.reconnectLink();

  expect(harness.sentSnapshots).toHaveLength(previousSnapshotCount + 1);
});

test('an input that the phone cannot store stays pending on the watch', () => {
  harness.conditions.remainingWriteCount = 0;

  harness.scoreOnWatch('A');

  expect(harness.getWatchState().pendingInputs).toHaveLength(1);
});

test('the watch accepts the snapshots of a phone that was restored from a backup', () => {
  const backup = harness.storage.getItem('watchRelay');
  harness.scoreOnWatch('AAAAA');
  harness.storage.setItem('watchRelay', backup);
  harness.clock.advanceBy(60_000);
  harness.restartPhoneApp();

  harness.scoreOnWatch('B');

  expect(harness.getWatchState().snapshot?.match?.sideB.pointCount).toBe(1);
});

test('confirming on the watch finishes the match', () => {
  finishMatch();

  expect(harness.getView().match).toMatchObject({ status: 'finished', winningSide: 'A' });
});

test('a confirmation is rejected if the phone has changed the result', () => {
  harness.scoreOnWatch(GAME_TO_A + GAME_TO_A);
  harness.conditions.isLinkUp = false;
  harness.getMatchStore().recordInput(harness.matchId, { type: 'undo' });
  harness.scoreOnPhone('BA');

  harness.getWatch().enterInput('confirm');
  harness.reconnectLink();

  expect(harness.getView().hasEnded).toBe(false);
  expect(harness.getWatchState().notice?.reason).toBe('scoreChanged');
});

test('a rematch starts on the watch with the other side serving', () => {
  finishMatch();

  harness.getWatch().enterInput('rematch');

  expect(harness.getWatchState().snapshot?.match).toMatchObject({ status: 'live', servingSide: 'B', canUndo: false });
});

test('a rematch is refused when the free matches are used up', () => {
  finishMatch();
  harness.conditions.isQuotaUsedUp = true;

  harness.getWatch().enterInput('rematch');

  expect(harness.getMatchStore().views.getState().size).toBe(1);
  expect(harness.getWatchState().notice?.reason).toBe('quotaUsedUp');
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])('a burst counts once if the app restarts after %i writes', (writeCount) => {
  harness.conditions.isLinkUp = false;
  harness.scoreOnWatch('ABB');
  harness.getWatch().enterInput('undo');

  harness.conditions.remainingWriteCount = writeCount;
  harness.reconnectLink();
  harness.restartPhoneApp();
  harness.clock.advanceBy(RESEND_INTERVAL_MS);

  expect(harness.getScore()).toBe('1–1');
  expect(harness.getWatchState()).toMatchObject({ pendingInputs: [], notice: null });
});

describe.each([0, 1, 2])('if the app restarts after %i storage writes and the watch resends', (writeCount) => {
  function enterInputAcrossRestart(action: 'confirm' | 'rematch') {
    harness.conditions.remainingWriteCount = writeCount;
    harness.getWatch().enterInput(action);
    harness.restartPhoneApp();
    harness.clock.advanceBy(RESEND_INTERVAL_MS);
  }

  test('a confirmation succeeds without a notice', () => {
    harness.scoreOnWatch(GAME_TO_A + GAME_TO_A);

    enterInputAcrossRestart('confirm');

    expect(harness.getWatchState()).toMatchObject({ notice: null, snapshot: { match: { status: 'ended' } } });
  });

  test('a rematch creates one match', () => {
    finishMatch();

    enterInputAcrossRestart('rematch');

    expect(harness.getMatchStore().views.getState().size).toBe(2);
  });
});
