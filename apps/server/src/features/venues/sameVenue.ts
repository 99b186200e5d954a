import { normalizeSearchText, type Coordinates } from '@table-tennis/contract';
import { getDistance } from 'geolib';

export const SAME_VENUE_RADIUS_METERS = 25;

type NamedPosition = Coordinates & { name: string | null };

/** Two records close to each other describe one venue, unless they have different names. */
export function isSameVenue(first: NamedPosition, second: NamedPosition): boolean {
  if (getDistance(first, second) > SAME_VENUE_RADIUS_METERS) return false;
  if (first.name === null || second.name === null) return true;
  return normalizeSearchText(first.name) === normalizeSearchText(second.name);
}
