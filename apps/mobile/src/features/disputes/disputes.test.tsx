import { createRequestError } from '@table-tennis/client';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createPlayer } from '../../../../server/test/backend/backendClient';
import { playMatch } from '../../../../server/test/matches';
import { FINISHED_MATCH, renderWithFixtures } from '../../../test/inMemoryBackend';
import { pressButton, renderApp } from '../../../test/renderApp';

const THREE_RESULTS = ['match-1', 'match-2', 'match-3'].map((id) => ({ ...FINISHED_MATCH, id }));

async function recordWinOfJonas() {
  const mara = await createPlayer({ displayName: 'Mara Keller' });
  const jonas = await createPlayer({ displayName: 'Jonas Weber' });
  return { mara, jonas, matchId: (await playMatch(jonas, mara)).id };
}

test('Confirm removes the card of a result from Home', async () => {
  renderApp({ player: (await recordWinOfJonas()).mara });
  await screen.findByText('Recorded by Jonas');

  await pressButton('Confirm');

  await waitFor(() => expect(screen.queryAllByText('Is this result right?').length).toBe(0));
});

test('Dispute restores the rating on Home', async () => {
  renderApp({ player: (await recordWinOfJonas()).mara });
  await screen.findByText('1184');

  await pressButton('Dispute');
  await pressButton('Dispute result');

  expect(await screen.findByText('1200')).toBeOnTheScreen();
});

test('blocking the creator of invented matches restores the rating on Home', async () => {
  const { mara, jonas } = await recordWinOfJonas();
  await playMatch(jonas, mara);
  renderApp({ player: mara });
  await screen.findByText('1169');

  fireEvent.press((await screen.findAllByRole('button', { name: 'Dispute' }))[0]);
  await pressButton('This match never happened');
  await pressButton('Block and dispute all');

  expect(await screen.findByText('1200')).toBeOnTheScreen();
});

test('Home shows all unconfirmed results on request', async () => {
  renderWithFixtures('/', { disputes: { listUnconfirmed: () => ({ matches: THREE_RESULTS }) } });

  await pressButton('1 more result to confirm');

  expect(screen.getAllByText('Is this result right?')).toHaveLength(3);
});

test('the Home tab counts the unconfirmed results while another tab is open', async () => {
  renderWithFixtures('/stats', { disputes: { listUnconfirmed: () => ({ matches: THREE_RESULTS }) } });

  expect(await screen.findByLabelText('Home, 3')).toBeOnTheScreen();
});

test('a sheet is hidden while a link has opened another screen', async () => {
  renderWithFixtures('/', { disputes: { listUnconfirmed: () => ({ matches: [FINISHED_MATCH] }) } });
  await pressButton('Dispute');

  act(() => router.push('/history'));

  expect(screen.queryByText('Dispute this result?', { includeHiddenElements: true })).toBeNull();
});

test("the recorder's open Match detail shows the opponent's dispute", async () => {
  const { mara, jonas, matchId } = await recordWinOfJonas();
  renderApp({ player: jonas, url: `/matches/${matchId}` });
  await screen.findByText('Point by point');

  await mara.api.disputes.dispute({ matchId });

  expect(await screen.findByText(/^This result is disputed\. Its rating changes are reversed/)).toBeOnTheScreen();
});

test('a dispute that comes too late says so', async () => {
  renderWithFixtures('/', {
    disputes: {
      listUnconfirmed: () => ({ matches: [FINISHED_MATCH] }),
      dispute: () => Promise.reject(createRequestError('REVIEW_CLOSED', 'The review is closed')),
    },
  });

  await pressButton('Dispute');
  await pressButton('Dispute result');

  expect(await screen.findByText('This result can no longer be disputed.')).toBeOnTheScreen();
});
