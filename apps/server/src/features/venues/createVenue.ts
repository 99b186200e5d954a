import { getVenueSearchText, type NewVenue, type Venue } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import { acquireAdvisoryLock, runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { isWithinRadius } from './earthDistance';
import { isSameVenue, SAME_VENUE_RADIUS_METERS } from './sameVenue';
import { getVenue, selectListedVenues } from './venueQueries';

const NEW_VENUE_LIMIT: RateLimit = { name: 'newVenues', maxCount: 10, windowSeconds: 24 * 60 * 60 };

export async function createVenue(
  { db, rateLimiter }: ServerContext,
  creatorId: string,
  venue: NewVenue,
): Promise<Venue> {
  await rateLimiter.consume(NEW_VENUE_LIMIT, creatorId);

  return runTransaction(db, async (transaction) => {
    // No constraint can express the duplicate check, so concurrent additions are serialized.
    await acquireAdvisoryLock(transaction, 'createVenue');
    const neighbors = await selectListedVenues(transaction)
      .where(isWithinRadius('venues.earthPoint', venue, SAME_VENUE_RADIUS_METERS))
      .execute();
    const duplicate = neighbors.find((neighbor) => isSameVenue(neighbor, venue));
    if (duplicate !== undefined)
      throw createApiError(
        'VENUE_EXISTS',
        `venueId ${duplicate.id} is within ${SAME_VENUE_RADIUS_METERS} m of latitude and longitude`,
        { venueId: duplicate.id },
      );

    const { id } = await transaction
      .insertInto('venues')
      .values({
        ...venue,
        address: venue.address === '' ? null : venue.address,
        searchText: getVenueSearchText(venue),
        source: 'player',
        creatorId,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getVenue(transaction, id);
  });
}
