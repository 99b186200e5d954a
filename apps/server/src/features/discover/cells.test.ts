import { DISTANCE_BANDS_KM } from '@table-tennis/contract';
import fc from 'fast-check';
import { computeDestinationPoint, getDistance } from 'geolib';
import ngeohash from 'ngeohash';
import { expect, test } from 'vitest';
import { getCellCenter, listDistanceBands } from './cells';

test('a cell is in the first band that reaches its centre', () => {
  const latitudes = fc.double({ min: -79, max: 79, noNaN: true });
  const longitudes = fc.integer({ min: -1_800, max: 1_800 }).map((tenths) => tenths / 10);

  fc.assert(
    fc.property(latitudes, longitudes, fc.nat(35_000), fc.nat(359), (latitude, longitude, meters, bearing) => {
      const destination = computeDestinationPoint({ latitude, longitude }, meters, bearing);
      const originCell = ngeohash.encode(latitude, longitude, 5);
      const cell = ngeohash.encode(destination.latitude, destination.longitude, 5);
      const distanceKm = getDistance(getCellCenter(originCell), getCellCenter(cell)) / 1_000;

      const band = listDistanceBands(originCell).find(({ geohashes }) => geohashes.includes(cell));

      expect(band?.distanceBandKm).toBe(DISTANCE_BANDS_KM.find((bandKm) => distanceKm <= bandKm));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the nearest band has several cells even at the equator, where cells are widest', () => {
  expect(listDistanceBands(ngeohash.encode(0.01, 10, 5))[0].geohashes).toHaveLength(5);
});

test.each(['zzzzz', '00000'])('no cell is listed twice around %s, at a pole', (geohash) => {
  const cells = listDistanceBands(geohash).flatMap((band) => band.geohashes);

  expect(new Set(cells).size).toBe(cells.length);
});
