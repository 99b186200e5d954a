import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeVenueBundle, encodeVenueBundle, findBundledVenue, IMPORTED_VENUE_ID_PREFIX } from './venueBundle';

const createDegreesArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 100_000, max: limit * 100_000 }).map((units) => units / 100_000);

const venueArbitrary = fc.record(
  {
    id: fc.stringMatching(/^[0-9a-f]{12}$/).map((digits) => IMPORTED_VENUE_ID_PREFIX + digits),
    name: fc.constantFrom(null, null, 'Stadtpark'),
    address: fc.constantFrom(null, null, 'Graz'),
    latitude: createDegreesArbitrary(90),
    longitude: createDegreesArbitrary(180),
    tableCount: fc.option(fc.integer({ min: 1, max: 100 })),
    isIndoor: fc.option(fc.boolean()),
    clubId: fc.constant(null),
    freeTableCount: fc.constant(null),
  },
  { noNullPrototype: true },
);

test('a venue is the same after encoding and decoding', () => {
  fc.assert(
    fc.property(venueArbitrary, (venue) => {
      expect(decodeVenueBundle(encodeVenueBundle([venue]))).toEqual([venue]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a malformed id finds no venue', () => {
  expect(findBundledVenue(encodeVenueBundle([]), `${IMPORTED_VENUE_ID_PREFIX}xyz`)).toBeNull();
});

test('each venue of a bundle is found by its id', () => {
  fc.assert(
    fc.property(fc.uniqueArray(venueArbitrary, { minLength: 1, selector: ({ id }) => id }), (bundledVenues) => {
      const bundle = encodeVenueBundle(bundledVenues);

      expect(bundledVenues.map(({ id }) => findBundledVenue(bundle, id))).toEqual(bundledVenues);
    }),
    { seed: 1 },
  );
});
