import { decodeVenueBundle } from '@table-tennis/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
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

function renderLocated(url: string, { handlers = {}, mapCondition = 'working', isOnline = true } = {}) {
  const adapters = createInMemoryAdapters({ ...HANDLERS, ...handlers });
  adapters.location.setResult({ status: 'found', position: POSITION });
  adapters.map.setCondition(mapCondition);
  adapters.network.setState({ isOnline });
  return renderWithFixtures(url, {}, adapters);
}

test.each(['unavailable', 'failing'])('the list remains when the map is %s', async (mapCondition) => {
  renderLocated('/discover', { mapCondition });

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

test('a failed request for players offers a retry', async () => {
  renderLocated('/discover', { handlers: { discover: { listPlayers: respondWithServerError } } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a venue that the server and the bundle both have is listed once', async () => {
  renderLocated('/discover');

  await selectOption('Clubs & venues');

  await screen.findByText('East Hall');
  expect(screen.getAllByText('Maßmannpark')).toHaveLength(1);
});

test('pressing a pin narrows the list to its venue', async () => {
  renderLocated('/discover');
  await selectOption('Clubs & venues');

  fireEvent.press(await screen.findByLabelText('East Hall'));

  expect(await screen.findByText('At this pin')).toBeOnTheScreen();
  expect(screen.queryByText('Maßmannpark')).toBeNull();
});

test('a bundled venue gives directions offline', async () => {
  const { adapters } = renderLocated('/discover', { isOnline: false });
  await selectOption('Clubs & venues');

  fireEvent.press(await screen.findByText('Maßmannpark'));
  await pressButton('Directions');

  expect(adapters.externalLinks.openedUrls).toEqual([adapters.map.getDirectionsUrl(POSITION)]);
});

test('an unnamed venue has a label in the language of the app', async () => {
  const { runtime } = renderLocated(`/venues/${HALL.id}`, {
    handlers: { venues: { get: () => ({ ...HALL, name: null }) } },
  });

  act(() => runtime.locale.setLanguage('de'));

  expect(await screen.findByRole('heading', { name: 'Tischtennisplatz' })).toBeOnTheScreen();
});

test('the link to a hidden profile says that the player is not available', async () => {
  renderLocated(`/p/${OPPONENT_ID}`);

  expect(await screen.findByText('This player isn’t available')).toBeOnTheScreen();
});

test('the coach profile leads a free user to the paywall', async () => {
  const { getPathname } = renderLocated('/settings/coach', {
    handlers: { coaches: { getOwnProfile: () => ({ coachProfile: null }) } },
  });

  await pressButton('Get Pro');

  expect(getPathname()).toBe('/subscription');
});
