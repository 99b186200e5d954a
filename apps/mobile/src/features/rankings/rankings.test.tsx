import { screen } from '@testing-library/react-native';
import { createPlayer } from '../../../../server/test/backend/backendClient';
import { playMatch } from '../../../../server/test/matches';
import { CURRENT_USER, renderWithFixtures } from '../../../test/inMemoryBackend';
import { renderApp, selectOption } from '../../../test/renderApp';

const LEADER_ENTRY = {
  rank: 1,
  userId: 'leader',
  displayName: 'Ana Ruiz',
  level: 'competitive',
  rating: 1618,
  ratedMatchCount: 80,
  clubName: null,
  trend: 0,
};
const FIRST_PAGE = { entries: [LEADER_ENTRY], currentUserEntry: null, rankedPlayerCount: 200, nextCursor: null };

test('the own row is pinned while its page is not loaded', async () => {
  const currentUserEntry = { ...LEADER_ENTRY, rank: 103, userId: CURRENT_USER.id, rating: 1342, ratingGap: 9 };

  renderWithFixtures('/rankings', { rankings: { list: () => ({ ...FIRST_PAGE, currentUserEntry }) } });

  expect(await screen.findByText('9 points behind 102nd')).toBeOnTheScreen();
});

test('the Club scope invites a player without a club to find one', async () => {
  renderWithFixtures('/rankings', { rankings: { list: () => FIRST_PAGE } });

  await selectOption('Club');

  expect(await screen.findByRole('button', { name: 'Find a club' })).toBeOnTheScreen();
});

test('a player enters the open ranking when an opponent records their 5th rated match', async () => {
  const region = { countryCode: 'IS', regionCode: 'IS-8' };
  const player = await createPlayer({ displayName: 'Mara Keller', ratedMatchCount: 4, ...region });
  renderApp({ player, url: '/rankings' });
  await screen.findByText('1 more rated match until you are ranked');

  await playMatch(await createPlayer(), player);

  expect(await screen.findByLabelText('Rank 1: Mara Keller, rating 1184, −16 in 30 days')).toBeOnTheScreen();
});
