import {
  decodeVenueBundle,
  normalizeSearchText,
  VENUE_SEARCH_RADIUS_KM,
  type NearbyVenues,
  type Venue,
  type VenueBundle,
} from '@table-tennis/contract';
import { getDistance } from 'geolib';
import type { Position } from '../../adapters/location';
import { METERS_PER_LATITUDE_DEGREE } from '../map/mapRegions';

const RADIUS_METERS = VENUE_SEARCH_RADIUS_KM * 1_000;
/** Bounds the clustering work in a city with thousands of tables. */
const MAX_BUNDLED_RESULT_COUNT = 1_000;

export type NearbyVenue = Venue & { distanceMeters: number };

export function searchVenueBundle(bundle: VenueBundle, origin: Position, searchText: string): NearbyVenue[] {
  const radiusDegrees = RADIUS_METERS / METERS_PER_LATITUDE_DEGREE;
  const searchKey = normalizeSearchText(searchText);
  const candidates = decodeVenueBundle(bundle, origin.latitude - radiusDegrees, origin.latitude + radiusDegrees);
  const matches = candidates.filter(
    (venue) => (searchKey === '' || containsEveryWord(venue, searchKey)) && getDistance(origin, venue) <= RADIUS_METERS,
  );
  return sortByDistance(matches, origin).slice(0, MAX_BUNDLED_RESULT_COUNT);
}

function containsEveryWord({ name, address }: Venue, searchKey: string): boolean {
  if (name === null && address === null) return false;
  const venueKey = normalizeSearchText(`${name ?? ''} ${address ?? ''}`);
  return searchKey.split(' ').every((word) => venueKey.includes(word));
}

/** Lists each venue once. The server's record is newer than the bundled one, so it wins. */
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
