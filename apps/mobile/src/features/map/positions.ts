import { GEOHASH_LENGTH } from '@table-tennis/contract';
import ngeohash from 'ngeohash';
import type { Position } from '../../adapters/location';

export function encodeGeohash({ latitude, longitude }: Position): string {
  return ngeohash.encode(latitude, longitude, GEOHASH_LENGTH);
}

/** Rounds to about 100 m, so that a search does not send the phone's exact position. */
export function roundPosition({ latitude, longitude }: Position): Position {
  return { latitude: Number(latitude.toFixed(3)), longitude: Number(longitude.toFixed(3)) };
}
