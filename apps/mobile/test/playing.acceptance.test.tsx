import { randomUUID } from 'node:crypto';
import { GAME_TO_A, getPointsForScore } from '@table-tennis/scoring/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getScoreHalf, openLiveMatch, pressPanelButton } from './liveMatch';
import { enterText, pressButton, renderApp, selectOption, signInByEmail } from './renderApp';

function getServingSide() {
  return ['A', 'B'].find((side) => /serve/i.test(getScoreHalf(side).props.accessibilityLabel));
}

test('acceptance check 1: a new account has 10 of 10 matches left and a rating of 1200', async () => {
  renderApp();

  await signInByEmail(`${randomUUID()}@example.com`);
  await enterText('Your name', 'Mara Keller');
  await pressButton(/^Region/);
  await selectOption('Bavaria');
  await pressButton('Start playing');

  expect(await screen.findByText('10 of 10 matches left')).toBeOnTheScreen();
  expect(screen.getByText('1200')).toBeOnTheScreen();
});

test('acceptance check 2: from 10–10 the serve changes with every point', async () => {
  const { tapPoints } = await openLiveMatch();
  tapPoints(getPointsForScore({ a: 10, b: 9 }));

  const servingSides = Array.from('BABA', (side) => {
    tapPoints(side);
    return getServingSide();
  });

  expect(servingSides).toEqual(['A', 'B', 'A', 'B']);
});

test('acceptance check 3: Undo after a game ended 11–9 reopens it at 10–9', async () => {
  const { tapPoints } = await openLiveMatch();
  tapPoints(getPointsForScore({ a: 11, b: 9 }));

  await pressButton('Undo');

  expect(screen.getByText('Game 1')).toBeOnTheScreen();
  expect(getScoreHalf('A')).toHaveAccessibleName(/10 points, 0 games/);
  expect(getScoreHalf('B')).toHaveAccessibleName(/9 points, 0 games/);
});

test('acceptance check 4: points recorded offline reach the server on reconnect, and the banner disappears', async () => {
  const { adapters, jonas, matchId, tapPoints, waitForUpload } = await openLiveMatch();
  tapPoints('AB');
  await waitForUpload();
  act(() => adapters.network.setState({ isOnline: false }));
  tapPoints('AAB');
  expect(screen.getByText('Offline – will sync')).toBeOnTheScreen();
  expect((await jonas.api.matches.get({ matchId })).games).toEqual([{ a: 1, b: 1 }]);

  act(() => adapters.network.setState({ isOnline: true }));
  await waitForUpload();

  expect((await jonas.api.matches.get({ matchId })).games).toEqual([{ a: 3, b: 2 }]);
  await waitFor(() => expect(screen.queryAllByText('Offline – will sync').length).toBe(0));
});

test('acceptance check 8: a first rated match at 1200 each ends with 1216 and 1184 on Result', async () => {
  const { tapPoints } = await openLiveMatch();
  tapPoints(GAME_TO_A + GAME_TO_A);

  await pressPanelButton('Confirm result');

  expect(await screen.findByText('1216')).toBeOnTheScreen();
  expect(await screen.findByText('1184')).toBeOnTheScreen();
});
