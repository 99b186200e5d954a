import {
  decodeVenueBundle,
  getSearchWords,
  getVenueSearchText,
  VENUE_SEARCH_RADIUS_KM,
  type NearbyVenues,
  type Venue,
  type VenueBundle,
} from '@table-tennis/contract';
import { getDistance } from 'geolib';
import type { Position } from '../../adapters/location';
import { getLongitudeScale, METERS_PER_LATITUDE_DEGREE } from '../map/mapRegions';

const RADIUS_METERS = VENUE_SEARCH_RADIUS_KM * 1_000;
/** Bounds the clustering work in a city with thousands of tables. */
const MAX_BUNDLED_RESULT_COUNT = 1_000;

export type NearbyVenue = Venue & { distanceMeters: number };

export function searchVenueBundle(bundle: VenueBundle, origin: Position, searchText: string): NearbyVenue[] {
  const radiusDegrees = RADIUS_METERS / METERS_PER_LATITUDE_DEGREE;
  const searchWords = getSearchWords(searchText);
  const candidates = decodeVenueBundle(bundle, origin.latitude - radiusDegrees, origin.latitude + radiusDegrees);
  // Comparing longitudes first spares most of the costly distance calculations.
  const maxLongitudeDifference = radiusDegrees / getLongitudeScale(origin.latitude);
  const matches = candidates.filter(
    (venue) =>
      getLongitudeDifference(origin, venue) <= maxLongitudeDifference &&
      searchWords.every((word) => getVenueSearchText(venue)?.includes(word)),
  );
  return sortByDistance(matches, origin)
    .filter((venue) => venue.distanceMeters <= RADIUS_METERS)
    .slice(0, MAX_BUNDLED_RESULT_COUNT);
}

function getLongitudeDifference(first: Position, second: Position): number {
  const difference = Math.abs(first.longitude - second.longitude);
  return Math.min(difference, 360 - difference);
}

/** Lists each venue once. The server's record is newer, so it replaces the bundled one. */
export function mergeVenues(bundledVenues: readonly Venue[], serverResult: NearbyVenues | undefined): Venue[] {
  const venueById = new Map([...bundledVenues, ...(serverResult?.venues ?? [])].map((venue) => [venue.id, venue]));
  for (const id of serverResult?.removedVenueIds ?? []) venueById.delete(id);
  return [...venueById.values()];
}

export function sortByDistance(venues: readonly Venue[], origin: Position): NearbyVenue[] {
  return venues
    .map((venue) => ({ ...venue, distanceMeters: getDistance(origin, venue) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
