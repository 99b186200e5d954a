import { createRequestError } from '@table-tennis/client';
import { GAME_TO_A } from '@table-tennis/scoring/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createPlayer } from '../../../../server/test/backend/backendClient';
import { MATCH_TO_B, playMatch } from '../../../../server/test/matches';
import { CURRENT_USER, renderWithFixtures, respondWithServerError } from '../../../test/inMemoryBackend';
import { openLiveMatch, pressPanelButton } from '../../../test/liveMatch';
import { pressButton, renderApp, selectOption } from '../../../test/renderApp';

async function playAgainstJonas(matchOptions = {}, playerOptions = {}) {
  const player = await createPlayer({ displayName: 'Mara Keller', ...playerOptions });
  const jonas = await createPlayer({ displayName: 'Jonas Weber' });
  return { player, jonas, match: await playMatch(player, jonas, matchOptions) };
}

test('Stats and Rankings show a match that was just played, without a restart', async () => {
  const { tapPoints, matchId } = await openLiveMatch();
  act(() => router.dismissTo('/stats'));
  await screen.findByText('No matches in this period');
  act(() => router.navigate('/rankings'));
  await screen.findByText('5 more rated matches until you are ranked');
  act(() => router.push(`/matches/${matchId}/live`));
  await screen.findByText('Game 1');

  tapPoints(GAME_TO_A + GAME_TO_A);
  await pressPanelButton('Confirm result');

  expect(await screen.findByText('You lead 1–0 head to head')).toBeOnTheScreen();
  act(() => router.dismissTo('/stats'));
  expect(await screen.findByText('+16 in 30 days')).toBeOnTheScreen();
  act(() => router.navigate('/rankings'));
  expect(await screen.findByText('4 more rated matches until you are ranked')).toBeOnTheScreen();
});

test("stepping back through the rating chart shows each result's change", async () => {
  const { player, jonas } = await playAgainstJonas();
  await playMatch(player, jonas, { points: MATCH_TO_B });
  renderApp({ player, url: '/stats' });
  const chart = await screen.findByRole('adjustable');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /^1216 · \+16 · .* · against Jonas Weber$/ });
});

test.each([
  { tier: 'plus', expectedText: 'Your whole history, with Pro' },
  { tier: 'pro', expectedText: '+16 in a year' },
])('with tier $tier, the period of 1 year shows "$expectedText"', async ({ tier, expectedText }) => {
  const { player } = await playAgainstJonas({}, { tier });
  renderApp({ player, url: '/stats' });

  await selectOption(/^1 year/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a period that the server refuses shows what Pro adds, whatever tier the app knows', async () => {
  renderWithFixtures('/stats', {
    me: { get: () => ({ ...CURRENT_USER, tier: 'pro' }) },
    statistics: { get: () => Promise.reject(createRequestError('TIER_REQUIRED', "period needs tier 'pro'")) },
  });

  await selectOption('All');

  expect(await screen.findByText('Your whole history, with Pro')).toBeOnTheScreen();
});

test('Stats offers a retry after a server error', async () => {
  renderWithFixtures('/stats', { statistics: { get: respondWithServerError } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('Match detail describes the game that the player selects', async () => {
  const { player, match } = await playAgainstJonas({ points: 'BBBB' + GAME_TO_A + GAME_TO_A });
  renderApp({ player, url: `/matches/${match.id}` });
  await screen.findByText('You won this game 11–0.');

  await selectOption('1');

  expect(screen.getByText('You came back from 0–4 to win 11–4.')).toBeOnTheScreen();
});

test('sharing a result passes its picture to the share sheet', async () => {
  const { player, match } = await playAgainstJonas();
  const { adapters } = renderApp({ player, url: `/matches/${match.id}` });
  await pressButton('Share result');
  await screen.findByLabelText('Win for Mara, 2–0');

  await pressButton('Share picture');

  await waitFor(() => expect(adapters.sharing.sharedItems).toEqual([{ kind: 'image' }]));
});
