import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPlayer, runSql } from '../../server/test/backend/backendClient';
import { encodeGeohash } from '../src/features/map/positions';
import { enterText, pressButton, renderApp, selectOption } from './renderApp';
import { createTestAdapters } from './testAdapters';

let reservedPositionCount = 0;

/** The tests of both platforms share one backend, so each takes a position beyond the search radius of all others. */
function reservePosition() {
  reservedPositionCount += 1;
  return { latitude: Platform.OS === 'ios' ? -58 : -56, longitude: 3 * reservedPositionCount };
}

async function renderAtPosition(url: string, position, playerOptions = {}) {
  const adapters = createTestAdapters();
  adapters.location.setResult(position === null ? { status: 'denied' } : { status: 'found', position });
  const player = await createPlayer(playerOptions);
  return { ...renderApp({ url, adapters, player }), player };
}

async function createCoach(displayName: string, specialisations, position) {
  const coach = await createPlayer({ displayName, tier: 'pro' });
  const location = { kind: 'city', name: 'Testville', ...position };
  await coach.api.coaches.saveProfile({ specialisations, bio: '', rateNote: '', location, isActive: true });
}

async function toggleChip(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

test('acceptance check 9: with location denied, Discover shows the city search', async () => {
  await renderAtPosition('/discover', null);

  await pressButton('Use my location');

  expect(await screen.findByText('Location access is off.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search for a city')).toBeOnTheScreen();
});

test('acceptance check 12: the filter "serve" lists only coaches with that specialisation', async () => {
  const position = reservePosition();
  await createCoach('Selma Serve', ['serve', 'juniors'], position);
  await createCoach('Fritz Footwork', ['footwork'], position);
  await renderAtPosition('/discover', position);
  await selectOption('Coaches');
  await screen.findByText('Fritz Footwork');

  await toggleChip('Serve');

  expect(await screen.findByText('Selma Serve')).toBeOnTheScreen();
  expect(screen.queryByText('Fritz Footwork')).toBeNull();
});

test('a city found by a local spelling shows its venues', async () => {
  await renderAtPosition('/discover', null);

  await enterText('Search for a city', 'muenchen');
  await pressButton('München');
  await selectOption('Clubs & venues');
  await enterText('Name or street', 'massmann');

  expect(await screen.findByText('Maßmannpark')).toBeOnTheScreen();
});

test('a nearby player opens with the actions to message and challenge them', async () => {
  const position = reservePosition();
  const neighbor = await createPlayer({ displayName: 'Nina Neighbor' });
  await neighbor.api.discover.shareLocation({ geohash: encodeGeohash(position) });
  await renderAtPosition('/discover', position);

  await pressButton(/Nina Neighbor/);

  expect(await screen.findByRole('button', { name: 'Challenge' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
});

test('turning on location sharing stores only the geohash of the position', async () => {
  const { player } = await renderAtPosition('/settings/location', { latitude: 47.0707, longitude: 15.4395 });

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByRole('switch', { checked: true });
  expect(await runSql('SELECT geohash FROM players WHERE id = $1', [player.id])).toEqual([{ geohash: 'u26gz' }]);
});

test('an added venue opens on its own page', async () => {
  await renderAtPosition('/venues/new', reservePosition());

  await enterText('Name', 'Harbour Tables');
  await pressButton('Use my location');
  await screen.findByLabelText('Chosen position');
  await pressButton('Add venue');

  expect(await screen.findByRole('heading', { name: 'Harbour Tables' })).toBeOnTheScreen();
});

test('a Pro user saves a coach profile', async () => {
  const { player } = await renderAtPosition('/settings/coach', null, { tier: 'pro' });

  await toggleChip('Footwork');
  await selectOption('Anywhere in a city');
  await enterText('Search for a city', 'Graz');
  await pressButton('Graz');
  await pressButton('Save');

  await screen.findByText('Coach profile saved');
  expect(await player.api.coaches.getOwnProfile()).toMatchObject({
    coachProfile: { specialisations: ['footwork'], location: { name: 'Graz' }, isActive: true },
  });
});

test('scanning a player code opens that profile', async () => {
  const opponent = await createPlayer();
  const { adapters, getPathname } = await renderAtPosition('/settings/code', null);
  await pressButton('Scan a player code');
  await waitFor(() => expect(adapters.camera.isRunning()).toBe(true));

  act(() => adapters.camera.showQrCode(`https://tt.example.com/p/${opponent.id}`));

  await waitFor(() => expect(getPathname()).toBe(`/players/${opponent.id}`));
});
