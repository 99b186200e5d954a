import type { MatchEvent } from '@table-tennis/scoring';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createWatchHarness, RALLY_DURATION_MS, type WatchHarness } from '../../../test/watchHarness';
import type { WatchAction } from './protocol';

const MATCH_COUNT = 2;
const MAX_DELAY_MS = 20_000;
const SEEDS = Array.from({ length: 25 }, (_value, index) => index + 1);

/** Returns a function that draws a whole number from 0 to `count - 1`. */
function createNumberGenerator(seed: number) {
  const [values] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (count: number) => Number(values?.next().value) % count;
}

/** A third of the transmissions is lost and a third arrives twice. Independent delays reorder them. */
function degradeLink({ conditions, clock }: WatchHarness, drawNumber: (count: number) => number) {
  conditions.transmitMessage = (deliver) => {
    const copyCount = drawNumber(3);
    for (let index = 0; index < copyCount; index += 1) clock.setTimer(deliver, drawNumber(MAX_DELAY_MS));
  };
}

function injectFault(harness: WatchHarness, drawNumber: (count: number) => number) {
  const { conditions } = harness;
  if (conditions.remainingWriteCount === 0) harness.restartPhoneApp();
  if (drawNumber(25) === 0) conditions.remainingWriteCount = drawNumber(6);
  if (drawNumber(25) === 0) harness.restartWatchApp();
  if (drawNumber(conditions.isLinkUp ? 20 : 5) === 0) conditions.isLinkUp = !conditions.isLinkUp;
}

/** Returns null while the pending inputs may have ended a game, because a point after the last one is dropped. */
function chooseAction(harness: WatchHarness, drawNumber: (count: number) => number): WatchAction | null {
  const { snapshot, pendingInputs } = harness.getWatchState();
  const match = snapshot?.match;
  if (!match) return null;
  const mayHaveEnded = Math.max(match.sideA.pointCount, match.sideB.pointCount) + pendingInputs.length >= 11;
  if (pendingInputs.length > 0 && mayHaveEnded) return null;
  if (match.status === 'ended') return 'rematch';
  if (drawNumber(10) === 0) return 'undo';
  if (match.status === 'complete') return 'confirm';
  return drawNumber(2) === 0 ? 'pointA' : 'pointB';
}

function convertToAction(event: MatchEvent) {
  return event.type === 'point' ? `point${event.side}` : event.type;
}

function listStoredActions(harness: WatchHarness) {
  return [...harness.getMatchStore().views.getState().values()].flatMap((view, index) => [
    ...(index > 0 ? ['rematch'] : []),
    ...view.events.map(convertToAction),
    ...(view.match.status === 'finished' ? ['confirm'] : []),
  ]);
}

test.each(SEEDS)('each input of whole matches counts once and in order over an unreliable link (seed %i)', (seed) => {
  const harness = createWatchHarness();
  const drawNumber = createNumberGenerator(seed);
  degradeLink(harness, drawNumber);
  const enteredActions: WatchAction[] = [];
  const isPlaying = () => enteredActions.filter((action) => action === 'confirm').length < MATCH_COUNT;

  for (let step = 0; isPlaying() || harness.getWatchState().pendingInputs.length > 0; step += 1) {
    expect(step).toBeLessThan(5_000);
    injectFault(harness, drawNumber);
    harness.clock.advanceBy(RALLY_DURATION_MS);
    const action = isPlaying() ? chooseAction(harness, drawNumber) : null;
    if (action !== null && harness.getWatch().enterInput(action)) enteredActions.push(action);
  }

  expect(listStoredActions(harness)).toEqual(enteredActions);
  expect(harness.getWatchState().notice).toBeNull();
});
