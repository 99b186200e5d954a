import { DISTANCE_BANDS_KM, GEOHASH_LENGTH, type Coordinates, type NearbyPlayer } from '@table-tennis/contract';
import { getDistance } from 'geolib';
import ngeohash from 'ngeohash';

/** A 5-character geohash has 12 latitude bits and 13 longitude bits, so a cell spans the same angle both ways. */
const CELL_SIZE_DEGREES = 180 / 2 ** 12;
/** Five cells cover the widest band from north to south. */
const MAX_ROW_OFFSET = 5;
/** Cells narrow towards the poles. This many cover the widest band up to a latitude of 80°. */
const MAX_COLUMN_OFFSET = 30;

type DistanceBand = { distanceBandKm: NearbyPlayer['distanceBandKm']; geohashes: string[] };

export function getCellCenter(geohash: string): Coordinates {
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { latitude, longitude };
}

/** Groups the cells around `originGeohash` by the distance between their centres, nearest band first. */
export function listDistanceBands(originGeohash: string): DistanceBand[] {
  const origin = getCellCenter(originGeohash);
  const bands = DISTANCE_BANDS_KM.map((distanceBandKm): DistanceBand => ({ distanceBandKm, geohashes: [] }));

  for (let rowOffset = -MAX_ROW_OFFSET; rowOffset <= MAX_ROW_OFFSET; rowOffset += 1) {
    const latitude = origin.latitude + rowOffset * CELL_SIZE_DEGREES;
    if (Math.abs(latitude) > 90) continue;

    for (let columnOffset = 0; columnOffset <= MAX_COLUMN_OFFSET; columnOffset += 1) {
      const east = wrapLongitude(origin.longitude + columnOffset * CELL_SIZE_DEGREES);
      const west = wrapLongitude(origin.longitude - columnOffset * CELL_SIZE_DEGREES);
      const distanceKm = getDistance(origin, { latitude, longitude: east }) / 1_000;
      const band = bands.find(({ distanceBandKm }) => distanceKm <= distanceBandKm);
      if (band === undefined) break;
      for (const longitude of new Set([east, west]))
        band.geohashes.push(ngeohash.encode(latitude, longitude, GEOHASH_LENGTH));
    }
  }
  return bands;
}

function wrapLongitude(longitude: number): number {
  return ((longitude + 540) % 360) - 180;
}
