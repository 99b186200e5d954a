import type { CoachProfileInput, Coordinates } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createApiError } from '../../errors';
import { getUserTier } from '../me/tier';
import { getVenue } from '../venues/venueQueries';

type LocationColumns = Coordinates & { cityName: string | null; venueId: string | null };

export async function saveCoachProfile(
  context: ServerContext,
  userId: string,
  { location, ...profile }: CoachProfileInput,
): Promise<void> {
  const tier = await getUserTier(context, userId);
  if (tier !== 'pro') throw createApiError('TIER_REQUIRED', `A coach profile needs tier pro; the tier is ${tier}`);

  const columns = { ...profile, ...(await resolveLocation(context.db, location)) };
  await context.db
    .insertInto('coachProfiles')
    .values({ userId, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
}

async function resolveLocation(db: Database, location: CoachProfileInput['location']): Promise<LocationColumns> {
  if (location.kind === 'city')
    return { cityName: location.name, venueId: null, latitude: location.latitude, longitude: location.longitude };

  const venue = await getVenue(db, location.venueId);
  return { cityName: null, venueId: venue.id, latitude: venue.latitude, longitude: venue.longitude };
}
