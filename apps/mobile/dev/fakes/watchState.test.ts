import { createManualClock } from '@table-tennis/client/test';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { WatchActionSchema } from '../../src/features/watch/protocol';
import liveMessage from '../../test/watchFixtures/liveMessage.json';
import scenarios from '../../test/watchFixtures/scenarios.json';
import snapshot from '../../test/watchFixtures/snapshot.json';
import { createWatchApp, type WatchApp } from './watchApp';
import { createMessage, createWatchState, getFeedback, type WatchState } from './watchState';

type SnapshotChanges = { snapshotSeq?: number; match?: object | null };

function createSnapshotText(changes: SnapshotChanges) {
  const match = changes.match === null ? null : { ...snapshot.match, ...changes.match };
  return JSON.stringify({ ...snapshot, ...changes, match });
}

function startApp(initialState = createWatchState('WATCH-1')) {
  let eventCount = 0;
  const app = createWatchApp({
    initialState,
    clock: createManualClock(liveMessage.sentAtMs),
    generateId: () => `EVENT-${(eventCount += 1)}`,
    sendMessage: () => undefined,
  });
  app.receiveSnapshot(createSnapshotText({}));
  return app;
}

/** Returns the app that runs after the step. */
function runStep(app: WatchApp, step: string | SnapshotChanges) {
  if (step === 'restart') return startApp(app.state.getState());
  if (step === 'dismiss') app.dismissNotice();
  else if (typeof step === 'string') app.enterInput(v.parse(WatchActionSchema, step));
  else app.receiveSnapshot(createSnapshotText(step));
  return app;
}

function describeOutcome(previousState: WatchState, state: WatchState) {
  return {
    pendingInputs: state.pendingInputs.map(({ localSeq, action }) => `${localSeq} ${action}`).join(', '),
    followsPendingInput: state.pendingInputs.map((input) => input.followsPendingInput).join(', '),
    notice: state.notice === null ? '' : `${state.notice.inputCount} ${state.notice.reason}`,
    snapshotSeq: String(state.snapshot?.snapshotSeq),
    feedback: getFeedback(previousState, state) ?? '',
  };
}

test.each(scenarios)('$name', ({ steps, expected }) => {
  let app = startApp();
  let previousState = app.state.getState();

  for (const step of steps) {
    previousState = app.state.getState();
    app = runStep(app, step);
  }

  expect(describeOutcome(previousState, app.state.getState())).toMatchObject(expected);
});

test('the live message matches the fixture', () => {
  const app = startApp();

  app.enterInput('pointA');
  app.enterInput('pointB');

  expect(createMessage(app.state.getState(), liveMessage.sentAtMs, 80)).toEqual(liveMessage);
});
