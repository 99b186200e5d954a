import { decodeVenueBundle } from '@table-tennis/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createInMemoryAdapters,
  OPPONENT_ID,
  renderWithFixtures,
  respondWithServerError,
  type RouteHandlers,
} from '../../../test/inMemoryBackend';
import { pressButton, selectOption } from '../../../test/renderApp';
import venueBundle from '../venues/venues.generated.json';

const BUNDLED_VENUE = decodeVenueBundle(venueBundle).find(({ name }) => name === 'Maßmannpark');
const POSITION = { latitude: BUNDLED_VENUE.latitude, longitude: BUNDLED_VENUE.longitude };
const HALL = { ...BUNDLED_VENUE, id: '00000000-0000-4000-8000-000000000010', name: 'East Hall', longitude: 11.62 };
const PLAYER = {
  userId: OPPONENT_ID,
  displayName: 'Jonas Weber',
  level: 'club',
  rating: 1250,
  ratedMatchCount: 9,
  clubName: null,
  distanceBandKm: 5,
};

const HANDLERS: RouteHandlers = {
  discover: { listPlayers: () => ({ players: [PLAYER], nextCursor: null }), countPlayers: () => ({ cells: [] }) },
  venues: { listNearby: () => ({ venues: [BUNDLED_VENUE, HALL], removedVenueIds: [] }), get: () => HALL },
};

function renderWithLocation(url: string, { handlers = {}, mapCondition = 'working', isOnline = true } = {}) {
  const adapters = createInMemoryAdapters({ ...HANDLERS, ...handlers });
  adapters.location.setResult({ status: 'found', position: POSITION });
  adapters.map.setCondition(mapCondition);
  adapters.network.setState({ isOnline });
  return renderWithFixtures(url, {}, adapters);
}

async function reopenAppWithLocation(adapters, locationResult) {
  act(() => adapters.appState.setState({ isInForeground: false }));
  adapters.location.setResult(locationResult);
  await act(async () => adapters.appState.setState({ isInForeground: true }));
}

test('the map follows the phone to another city', async () => {
  const graz = { latitude: 47.07, longitude: 15.44 };
  const discover = { ...HANDLERS.discover, countPlayers: () => ({ cells: [{ ...graz, playerCount: 7 }] }) };
  const { adapters } = renderWithLocation('/discover', { handlers: { discover } });
  await screen.findByText('Jonas Weber');

  await reopenAppWithLocation(adapters, { status: 'found', position: graz });

  expect(await screen.findByLabelText('7 players in this area')).toBeOnTheScreen();
});

test('the search keeps its origin when a later position fix fails', async () => {
  const { adapters } = renderWithLocation('/discover');
  await screen.findByText('Jonas Weber');

  await reopenAppWithLocation(adapters, { status: 'unavailable' });
  await selectOption('Clubs & venues');

  expect(await screen.findByText('East Hall')).toBeOnTheScreen();
});

test('a denied position request is repeated once the permission is granted in the settings', async () => {
  const { adapters } = renderWithLocation('/venues/new');
  adapters.location.setResult({ status: 'denied' });
  await pressButton('Use my location');
  await pressButton('Allow');

  await reopenAppWithLocation(adapters, { status: 'found', position: POSITION });

  expect(await screen.findByLabelText('Chosen position')).toBeOnTheScreen();
});

test('the count of free tables is hidden offline', async () => {
  const club = { ...HALL, clubId: HALL.id, freeTableCount: 2 };
  const venues = { listNearby: () => ({ venues: [club], removedVenueIds: [] }) };
  const { adapters } = renderWithLocation('/discover', { handlers: { venues } });
  await selectOption('Clubs & venues');
  await screen.findByText('2 free now');

  act(() => adapters.network.setState({ isOnline: false }));

  await waitFor(() => expect(screen.queryByText('2 free now')).toBeNull());
});

test.each(['unavailable', 'failing'])('the list remains when the map is %s', async (mapCondition) => {
  renderWithLocation('/discover', { mapCondition });

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

test('a failed request for players offers a retry', async () => {
  renderWithLocation('/discover', { handlers: { discover: { listPlayers: respondWithServerError } } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a venue that the server and the bundle both have is listed once', async () => {
  renderWithLocation('/discover');

  await selectOption('Clubs & venues');

  await screen.findByText('East Hall');
  expect(screen.getAllByText('Maßmannpark')).toHaveLength(1);
});

test('pressing a pin narrows the list to its venue', async () => {
  renderWithLocation('/discover');
  await selectOption('Clubs & venues');

  fireEvent.press(await screen.findByLabelText('East Hall'));

  expect(await screen.findByText('At this pin')).toBeOnTheScreen();
  expect(screen.queryByText('Maßmannpark')).toBeNull();
});

test('a list of only bundled venues does not offer to create a club', async () => {
  renderWithLocation('/discover', { isOnline: false });

  await selectOption('Clubs & venues');
  await screen.findByText('Maßmannpark');

  expect(screen.queryByText('Is your club missing?')).toBeNull();
});

test('a bundled venue gives directions offline', async () => {
  const { adapters } = renderWithLocation('/discover', { isOnline: false });
  await selectOption('Clubs & venues');

  fireEvent.press(await screen.findByText('Maßmannpark'));
  await pressButton('Directions');

  expect(adapters.externalLinks.openedUrls).toEqual([adapters.map.getDirectionsUrl(POSITION)]);
});

test('an unnamed venue has a label in the language of the app', async () => {
  const { runtime } = renderWithLocation(`/venues/${HALL.id}`, {
    handlers: { venues: { get: () => ({ ...HALL, name: null }) } },
  });

  act(() => runtime.locale.setLanguage('de'));

  expect(await screen.findByRole('heading', { name: 'Tischtennisplatz' })).toBeOnTheScreen();
});

test('the link to a hidden profile says that the player is not available', async () => {
  renderWithLocation(`/p/${OPPONENT_ID}`);

  expect(await screen.findByText('This player isn’t available')).toBeOnTheScreen();
});

test('the coach profile leads a free user to the paywall', async () => {
  const { getPathname } = renderWithLocation('/settings/coach', {
    handlers: { coaches: { getOwnProfile: () => ({ coachProfile: null }) } },
  });

  await pressButton('Get Pro');

  expect(getPathname()).toBe('/subscription');
});
