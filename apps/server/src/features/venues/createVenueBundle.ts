import { encodeVenueBundle, type VenueBundle } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { selectListedVenues } from './venueQueries';

/** Clubs are left out: their tables change by the minute, and a deleted club leaves no row to hide it by. */
export async function createVenueBundle(db: Database): Promise<{ bundle: VenueBundle; venueCount: number }> {
  const venues = await selectListedVenues(db).where('clubId', 'is', null).orderBy('latitude').orderBy('id').execute();
  return { bundle: encodeVenueBundle(venues), venueCount: venues.length };
}
