import { createEvent, createPointEvents, GAME_TO_A } from '@table-tennis/scoring/test';
import { beforeEach, expect, test } from 'vitest';
import { createMessage } from '../../../dev/fakes/watchState';
import { createWatchHarness, MATCH_DRAFT, WATCH_ID, type WatchHarness } from '../../../test/watchHarness';
import { hasOtherDeviceScoredSince } from './revision';

const TEN_POINTS = 'AABABBAAAB';

let harness: WatchHarness;
beforeEach(() => {
  harness = createWatchHarness();
  harness.conditions.isLinkUp = false;
});

test('ten queued points that arrive together all count', () => {
  harness.scoreOnWatch(TEN_POINTS);

  harness.reconnectLink();

  expect(harness.getScore()).toBe('6–4');
  expect(harness.getWatchState()).toMatchObject({ pendingInputs: [], notice: null });
});

test('none of ten queued points counts if the phone was used meanwhile, and the watch says so', () => {
  harness.scoreOnPhone('A');
  harness.scoreOnWatch(TEN_POINTS);

  harness.reconnectLink();

  expect(harness.getScore()).toBe('1–0');
  expect(harness.getWatchState()).toMatchObject({
    pendingInputs: [],
    notice: { reason: 'scoreChanged', inputCount: 10 },
  });
});

test.each([
  { waitMs: 5_000, watchClockOffsetMs: 0, expectedScore: '1–1' },
  { waitMs: 5_001, watchClockOffsetMs: 0, expectedScore: '0–1' },
  { waitMs: 5_000, watchClockOffsetMs: -3_600_000, expectedScore: '1–1' },
  { waitMs: 5_001, watchClockOffsetMs: 3_600_000, expectedScore: '0–1' },
])(
  'a point that waited $waitMs ms beside a phone point gives $expectedScore at a clock offset of $watchClockOffsetMs ms',
  ({ waitMs, watchClockOffsetMs, expectedScore }) => {
    harness = createWatchHarness({ watchClockOffsetMs });
    harness.conditions.isLinkUp = false;
    harness.scoreOnPhone('B');
    harness.scoreOnWatch('A');

    harness.clock.advanceBy(waitMs);
    harness.reconnectLink();

    expect(harness.getScore()).toBe(expectedScore);
  },
);

test.each([
  { transport: 'live message that was delayed in transit', hasSentAtMs: true },
  { transport: 'durable message', hasSentAtMs: false },
])('a $transport does not repeat a point of the phone', ({ hasSentAtMs }) => {
  harness.scoreOnWatch('A');
  const message = createMessage(harness.getWatchState(), hasSentAtMs ? harness.clock.getNowMs() : null, null);
  harness.scoreOnPhone('A');

  harness.clock.advanceBy(30_000);
  harness.deliverMessage(JSON.stringify(message));

  expect(harness.getScore()).toBe('1–0');
});

test('queued points count if the phone scored only before the revision that the watch showed', () => {
  harness.scoreOnPhone('B');
  harness.reconnectLink();
  harness.conditions.isLinkUp = false;
  harness.scoreOnWatch('AA');

  harness.reconnectLink();

  expect(harness.getScore()).toBe('2–1');
});

test('queued points count if the phone only called a time-out', () => {
  harness.scoreOnWatch('AA');
  harness.getMatchStore().recordInput(harness.matchId, { type: 'timeOutCall', side: 'B' });

  harness.reconnectLink();

  expect(harness.getScore()).toBe('2–0');
});

test('the watch scores again after a rejection', () => {
  harness.scoreOnPhone('B');
  harness.scoreOnWatch('BB');
  harness.reconnectLink();

  harness.scoreOnWatch('A');

  expect(harness.getScore()).toBe('1–1');
});

test('a queued undo of a point after the last one does not reopen the match', () => {
  harness.scoreOnWatch(GAME_TO_A + GAME_TO_A + 'A');
  harness.getWatch().enterInput('undo');

  harness.reconnectLink();

  expect(harness.getScore()).toBe('11–0 11–0');
});

test('a point for a match that has ended goes to no match, and the watch says so', () => {
  harness.scoreOnWatch('A');
  harness.getMatchStore().endMatch(harness.matchId, { outcome: 'abandoned' });
  harness.getMatchStore().createMatch(MATCH_DRAFT);

  harness.reconnectLink();

  expect([...harness.getMatchStore().views.getState().values()].flatMap((view) => view.events)).toEqual([]);
  expect(harness.getWatchState().notice).toEqual({ reason: 'matchEnded', inputCount: 1 });
});

test('a late point for an unfinished match counts without replacing the match in play', () => {
  harness.scoreOnWatch('A');
  const nextMatchId = harness.getMatchStore().createMatch(MATCH_DRAFT);

  harness.clock.advanceBy(60_000);
  harness.reconnectLink();

  expect(harness.getScore()).toBe('1–0');
  expect(harness.getWatchState().snapshot?.match?.matchId).toBe(nextMatchId);
});

test('a point that was stored before a restart is not reported as uncounted', () => {
  harness.scoreOnWatch('A');
  harness.conditions.remainingWriteCount = 1;
  harness.reconnectLink();
  harness.conditions.isLinkUp = false;
  harness.restartPhoneApp();
  harness.scoreOnPhone('B');

  harness.clock.advanceBy(30_000);
  harness.reconnectLink();

  expect(harness.getWatchState()).toMatchObject({ pendingInputs: [], notice: null });
});

test('a takeover that discards the revision counts as scoring by another device', () => {
  const watchPoints = createPointEvents('AA', { deviceId: WATCH_ID });
  const events = [...watchPoints, createEvent({ type: 'takeover', afterSeq: 1 })];

  expect(hasOtherDeviceScoredSince({ ...harness.getView(), events }, watchPoints[1]?.id ?? '', WATCH_ID)).toBe(true);
});
