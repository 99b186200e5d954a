import { createRequestError } from '@table-tennis/client';
import { screen, waitFor } from '@testing-library/react-native';
import { createPlayer } from '../../../../server/test/backend/backendClient';
import { playMatch } from '../../../../server/test/matches';
import { FINISHED_MATCH, renderWithFixtures } from '../../../test/inMemoryBackend';
import { pressButton, renderApp } from '../../../test/renderApp';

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
