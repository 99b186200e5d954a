import { encodeVenueBundle, IMPORTED_VENUE_ID_PREFIX } from '@table-tennis/contract';
import { expect, test } from 'vitest';
import { mergeVenues, searchVenueBundle } from './venueSearch';

const ORIGIN = { latitude: 47.01, longitude: 179.99 };

function createVenue(idSuffix: number, overrides = {}) {
  return {
    id: IMPORTED_VENUE_ID_PREFIX + String(idSuffix).padStart(12, '0'),
    name: null,
    address: null,
    tableCount: 1,
    isIndoor: null,
    clubId: null,
    freeTableCount: null,
    ...ORIGIN,
    ...overrides,
  };
}

test('the bundle search finds venues within 50 km, across a latitude key and the antimeridian', () => {
  const venues = [
    createVenue(1, { latitude: 46.9 }),
    createVenue(2, { longitude: -179.99 }),
    createVenue(3, { latitude: 47.5 }),
  ];

  const results = searchVenueBundle(encodeVenueBundle(venues), ORIGIN, '');

  expect(results.map(({ id }) => id)).toEqual([venues[1].id, venues[0].id]);
});

test.each(['MÜHLE', 'muehle', 'ringweg alte'])('the bundle search matches %j in name or address', (searchText) => {
  const bundle = encodeVenueBundle([createVenue(1, { name: 'Alte Mühle', address: 'Ringweg 4' }), createVenue(2)]);

  expect(searchVenueBundle(bundle, ORIGIN, searchText)).toMatchObject([{ name: 'Alte Mühle' }]);
});

test('the record of the server replaces the bundled one', () => {
  const serverVenue = createVenue(1, { tableCount: 3 });

  expect(mergeVenues([createVenue(1)], { venues: [serverVenue], removedVenueIds: [] })).toEqual([serverVenue]);
});

test('a bundled venue that the server removed is hidden', () => {
  const venue = createVenue(1);

  expect(mergeVenues([venue], { venues: [], removedVenueIds: [venue.id] })).toEqual([]);
});
