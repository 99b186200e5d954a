import { createPointEvents, GAME_TO_A } from '@table-tennis/scoring/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openLiveMatch, OPPONENT_DEVICE_ID } from './liveMatch';
import { pressButton } from './renderApp';
import type { TestAdapters } from './testAdapters';
import { startTestRuntime } from './testRuntime';

function scoreOnWatch({ watch }: TestAdapters, points: string) {
  act(() => {
    for (const side of points) {
      watch.advanceClock(1_000);
      watch.app.enterInput(side === 'A' ? 'pointA' : 'pointB');
    }
  });
}

async function openMatchWithWatch() {
  const app = await openLiveMatch();
  const { watch } = app.adapters;
  act(() => watch.setStatus('reachable'));
  await app.waitForUpload();
  return { ...app, watch, getWatchState: watch.app.state.getState };
}

async function takeOverAsOpponent({ sendOpponentTakeover }) {
  await sendOpponentTakeover();
  await screen.findByRole('button', { name: 'Score on this phone' });
}

test('a match played and confirmed on the watch is rated, and the watch shows the change', async () => {
  const { adapters, watch, getWatchState } = await openMatchWithWatch();

  scoreOnWatch(adapters, GAME_TO_A + GAME_TO_A);
  act(() => void watch.app.enterInput('confirm'));

  await waitFor(() => expect(getWatchState().snapshot?.match).toMatchObject({ status: 'ended', ratingChange: 16 }));
});

test('a rematch from the watch opens Live scoring on the phone', async () => {
  const { watch, matchStore, matchId, waitForUpload } = await openMatchWithWatch();
  act(() => void matchStore.endMatch(matchId, { outcome: 'retired', retiringSide: 'B' }));
  await waitForUpload();
  await screen.findByRole('button', { name: 'Rematch' });

  act(() => void watch.app.enterInput('rematch'));

  expect(await screen.findByLabelText('Mara Keller: 0 points, 0 games')).toBeOnTheScreen();
});

test('points entered while the app was stopped reach the server when the watch starts it without a screen', async () => {
  const { adapters, watch, killApp, jonas, matchId } = await openMatchWithWatch();
  act(() => watch.setStatus('unreachable'));
  killApp();
  adapters.appState.setState({ isInForeground: false });
  scoreOnWatch(adapters, 'AAB');

  startTestRuntime({ adapters });
  watch.setStatus('reachable');

  expect(adapters.backgroundScoring.state.getState().hasUploadTask).toBe(true);
  await waitFor(() => expect(adapters.backgroundScoring.state.getState().hasUploadTask).toBe(false));
  expect((await jonas.api.matches.get({ matchId })).games).toEqual([{ a: 2, b: 1 }]);
});

test('the watch shows a delayed upload only while the phone is offline', async () => {
  const { adapters, getWatchState } = await openMatchWithWatch();
  act(() => adapters.network.setState({ isOnline: false }));
  scoreOnWatch(adapters, 'A');
  await waitFor(() => expect(getWatchState().snapshot?.match?.isUploadDelayed).toBe(true));

  act(() => adapters.network.setState({ isOnline: true }));

  await waitFor(() => expect(getWatchState().snapshot?.match?.isUploadDelayed).toBe(false));
});

test('a queued point is rejected after the opponent takes over the scoring', async () => {
  const app = await openMatchWithWatch();
  const { adapters, watch, getWatchState } = app;
  act(() => watch.setStatus('unreachable'));
  scoreOnWatch(adapters, 'A');
  await takeOverAsOpponent(app);

  act(() => watch.setStatus('reachable'));

  expect(getWatchState()).toMatchObject({
    notice: { reason: 'notScoringDevice' },
    snapshot: { match: { status: 'readOnly', sideA: { pointCount: 0 } } },
  });
});

test("opening the watch app shows the opponent's latest score while the phone is locked", async () => {
  const app = await openMatchWithWatch();
  await takeOverAsOpponent(app);
  act(() => app.adapters.appState.setState({ isInForeground: false }));
  const events = createPointEvents('BB', { deviceId: OPPONENT_DEVICE_ID });
  await app.jonas.api.matches.appendEvents({ matchId: app.matchId, expectedSeq: 1, events });

  act(() => app.watch.app.sendPendingInputs());

  await waitFor(() => expect(app.getWatchState().snapshot?.match?.sideB.pointCount).toBe(2));
});

test('the icon on Live scoring follows the connection of the watch', async () => {
  const { watch } = await openMatchWithWatch();
  expect(screen.getByLabelText('Watch: connected')).toBeOnTheScreen();

  act(() => watch.setStatus('unreachable'));

  expect(screen.getByLabelText('Watch: disconnected')).toBeOnTheScreen();
});

test('a forgotten watch scores only after it is paired again', async () => {
  const { adapters, matchStore, matchId, waitForUpload } = await openMatchWithWatch();
  act(() => router.push('/settings/devices'));
  await pressButton(/Apple Watch/);
  await pressButton('Forget device');
  await pressButton('Forget device');

  scoreOnWatch(adapters, 'A');
  await pressButton('Pair watch again');
  scoreOnWatch(adapters, 'B');
  await waitForUpload();

  expect(matchStore.getMatch(matchId)?.state.games).toEqual([{ a: 0, b: 1 }]);
});

test('the watch follows the language of the app', async () => {
  const { runtime, getWatchState } = await openMatchWithWatch();

  act(() => runtime.locale.setLanguage('it'));

  expect(getWatchState().snapshot?.language).toBe('it');
});

test('signing out removes the match from the watch', async () => {
  const { runtime, getWatchState } = await openMatchWithWatch();

  act(() => runtime.signOut());

  expect(getWatchState().snapshot?.match).toBeNull();
});
