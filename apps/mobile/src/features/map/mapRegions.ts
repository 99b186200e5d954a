import type { Position } from '../../adapters/location';
import type { MapRegion } from '../../adapters/map';

export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function createRegionAround({ latitude, longitude }: Position, widthMeters: number): MapRegion {
  const widthDegrees = widthMeters / METERS_PER_LATITUDE_DEGREE;
  return {
    latitude,
    longitude,
    // A map fits the whole region, so with a small height the width determines the scale.
    latitudeDelta: widthDegrees / 2,
    longitudeDelta: Math.min(widthDegrees / getLongitudeScale(latitude), 180),
  };
}

export function getRegionWidthMeters({ latitude, longitudeDelta }: Omit<MapRegion, 'latitudeDelta'>): number {
  return longitudeDelta * getLongitudeScale(latitude) * METERS_PER_LATITUDE_DEGREE;
}

/** The length of a degree of longitude at `latitude`, relative to a degree of latitude. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}
