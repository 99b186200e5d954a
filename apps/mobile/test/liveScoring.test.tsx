import { createManualClock } from '@table-tennis/client/test';
import { GAME_TO_A } from '@table-tennis/scoring/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getScoreHalf, openLiveMatch, pressPanelButton } from './liveMatch';
import { pressButton, renderApp, selectOption } from './renderApp';

test('the first React commit after a tap shows the new score, and is the only one', async () => {
  const { tapPoints, waitForUpload, getCommitCount } = await openLiveMatch();
  tapPoints('A');
  await waitForUpload();
  const commitCountBeforeTap = getCommitCount();

  tapPoints('B');

  expect(getScoreHalf('B')).toHaveAccessibleName(/1 point/);
  expect(getCommitCount() - commitCountBeforeTap).toBe(1);
});

test('a point gives a haptic tap', async () => {
  const { adapters, tapPoints } = await openLiveMatch();

  tapPoints('A');

  expect(adapters.haptics.playedIntents).toEqual(['point']);
});

test('an ignored double press gives no haptic tap', async () => {
  const { adapters } = await openLiveMatch();
  const tappedAtMs = adapters.clock.getNowMs() + 5_000;
  adapters.clock.getNowMs = () => tappedAtMs;

  fireEvent.press(getScoreHalf('A'));
  fireEvent.press(getScoreHalf('A'));

  expect(adapters.haptics.playedIntents).toEqual(['point']);
});

test('the second tap of a double tap on a panel does not score on the half below it', async () => {
  const { adapters, tapPoints } = await openLiveMatch();
  tapPoints(GAME_TO_A);
  const tappedAtMs = adapters.clock.getNowMs();
  adapters.clock.getNowMs = () => tappedAtMs;

  fireEvent(screen.getByLabelText('Start game 2'), 'touchEnd');
  fireEvent.press(getScoreHalf('B'));

  expect(getScoreHalf('B')).toHaveAccessibleName(/0 points/);
});

test('the screen is kept awake only while the scoreboard is open', async () => {
  const { adapters } = await openLiveMatch();
  expect(adapters.display.isInScoreboardMode()).toBe(true);

  await pressButton('Minimise the match');

  expect(adapters.display.isInScoreboardMode()).toBe(false);
});

test('correcting the first server moves the serve', async () => {
  await openLiveMatch();

  await pressButton('Match options');
  await pressButton('Correct the serve');
  await selectOption('Jonas');
  await pressButton('Done');

  expect(getScoreHalf('B')).toHaveAccessibleName(/1st serve/);
});

test('a rally entered on two devices can be reduced to one point', async () => {
  const { matchStore, matchId, tapPoints } = await openLiveMatch();
  tapPoints('A');
  act(
    () =>
      void matchStore.recordInput(
        matchId,
        { type: 'point', side: 'A' },
        { sourceDevice: 'watch', deviceId: 'watch-1' },
      ),
  );
  await screen.findByText('Counted twice?');

  await pressButton('Undo one');

  expect(getScoreHalf('A')).toHaveAccessibleName(/1 point,/);
});

test('a tap right after the last point does not confirm the result', async () => {
  const { matchStore, matchId, tapPoints } = await openLiveMatch();
  tapPoints(GAME_TO_A + GAME_TO_A);

  fireEvent.press(screen.getByLabelText('Confirm result'));

  expect(matchStore.getMatch(matchId)?.hasEnded).toBe(false);
});

test('a result confirmed offline shows the rating as pending', async () => {
  const { adapters, tapPoints } = await openLiveMatch();
  act(() => adapters.network.setState({ isOnline: false }));
  tapPoints(GAME_TO_A + GAME_TO_A);

  await pressPanelButton('Confirm result');

  expect(screen.getByText(/Rating pending/)).toBeOnTheScreen();
});

test('Rematch starts the next match in one tap, with the other side serving', async () => {
  await openLiveMatch();
  await pressButton('Match options');
  await pressButton('Retire');
  await pressButton('Retirement by Jonas');

  await pressButton('Rematch');

  expect(getScoreHalf('B')).toHaveAccessibleName(/0 points.*1st serve/);
});

test('the second tap of a double tap on the card on Home does not score', async () => {
  const { adapters } = await openLiveMatch();
  await pressButton('Minimise the match');
  const tappedAtMs = adapters.clock.getNowMs() + 5_000;
  adapters.clock.getNowMs = () => tappedAtMs;

  await pressButton(/^Continue the match/);
  fireEvent.press(getScoreHalf('B'));

  expect(getScoreHalf('B')).toHaveAccessibleName(/0 points/);
});

test('the second tap of a double tap on Confirm result does not start a rematch', async () => {
  const { adapters, matchStore, tapPoints } = await openLiveMatch();
  tapPoints(GAME_TO_A + GAME_TO_A);
  Object.assign(adapters.clock, createManualClock(adapters.clock.getNowMs()));
  // fireEvent calls only the nearest handler, so the touch is sent to an element outside the panel.
  fireEvent(screen.getByText('Game 2'), 'touchEnd');
  await pressPanelButton('Confirm result');

  fireEvent.press(screen.getByLabelText('Rematch'));

  expect(matchStore.views.getState().size).toBe(1);
});

test('a match that the server rejects can be saved as a separate match', async () => {
  const { jonas } = await openLiveMatch({ conversationId: 'not-a-uuid' });
  await pressButton('Match options');
  await pressButton('Retire');
  await pressButton('Retirement by Jonas');

  await pressButton('Save as a separate unrated match');

  await waitFor(async () =>
    expect((await jonas.api.matches.listHistory({})).matches).toMatchObject([{ rated: false }]),
  );
});

test('after the app is killed offline, Home leads back to the match at its score', async () => {
  const { adapters, tapPoints, killApp } = await openLiveMatch();
  act(() => adapters.network.setState({ isOnline: false }));
  tapPoints('AAB');
  killApp();

  renderApp({ adapters });
  await pressButton(/^Continue the match/);

  expect(getScoreHalf('A')).toHaveAccessibleName(/2 points/);
});

test('when the opponent takes over, the screen says who is scoring', async () => {
  const { sendOpponentTakeover, waitForUpload } = await openLiveMatch();
  await waitForUpload();

  await sendOpponentTakeover();

  expect(await screen.findByText('Jonas is keeping score')).toBeOnTheScreen();
});
