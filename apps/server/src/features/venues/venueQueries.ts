import { VENUE_SEARCH_RADIUS_KM, type NearbyVenues, type NearbyVenuesInput, type Venue } from '@table-tennis/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { buildDistanceMeters, isWithinRadius } from './earthDistance';

const RADIUS_METERS = VENUE_SEARCH_RADIUS_KM * 1_000;
const MAX_NEARBY_VENUE_COUNT = 100;
const MAX_NEARBY_CLUB_COUNT = 30;

/** Selects the venues that have not been removed. A club's table count is that of its registered tables. */
export function selectListedVenues(db: Database): SelectQueryBuilder<DB, 'venues', Venue> {
  return db
    .selectFrom('venues')
    .select([
      'id',
      'name',
      'address',
      'latitude',
      'longitude',
      'isIndoor',
      'clubId',
      sql<number | null>`CASE WHEN club_id IS NULL THEN table_count ELSE (
        SELECT nullif(count(*), 0)::integer FROM club_tables WHERE club_id = venues.club_id
      ) END`.as('tableCount'),
      sql<number | null>`CASE WHEN club_id IS NOT NULL THEN (
        SELECT sum((current_match_id IS NULL)::integer)::integer FROM club_tables WHERE club_id = venues.club_id
      ) END`.as('freeTableCount'),
    ])
    .where('removedAt', 'is', null);
}

export function getVenue(db: Database, venueId: string): Promise<Venue> {
  return selectListedVenues(db)
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow(() => createNotFoundError('venueId', venueId));
}

export function getClubVenue(db: Database, clubId: string): Promise<Venue> {
  return selectListedVenues(db)
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow(() => createNotFoundError('clubId', clubId));
}

/** Clubs have a limit of their own, so that a city's many park tables do not push them off the list. */
export async function listNearbyVenues(db: Database, { query, ...origin }: NearbyVenuesInput): Promise<NearbyVenues> {
  const isNearby = isWithinRadius('venues.earthPoint', origin, RADIUS_METERS);
  let nearest = selectListedVenues(db)
    .select(buildDistanceMeters('venues.earthPoint', origin).as('distanceMeters'))
    .orderBy('distanceMeters');
  if (query !== undefined) {
    // Without the radius, a text that matches nothing would be compared with every venue in the world.
    nearest = nearest.where(isNearby).where('searchText', 'is not', null);
    for (const word of query.split(' '))
      nearest = nearest.where(sql<boolean>`strpos(search_text, normalize_search_text(${word})) > 0`);
  }

  const [venues, clubs, removedVenues] = await Promise.all([
    nearest.where('clubId', 'is', null).limit(MAX_NEARBY_VENUE_COUNT).execute(),
    nearest.where('clubId', 'is not', null).limit(MAX_NEARBY_CLUB_COUNT).execute(),
    db.selectFrom('venues').select('id').where('removedAt', 'is not', null).where(isNearby).execute(),
  ]);
  return {
    venues: [...clubs, ...venues]
      .filter((venue) => venue.distanceMeters <= RADIUS_METERS)
      .sort((first, second) => first.distanceMeters - second.distanceMeters),
    removedVenueIds: removedVenues.map(({ id }) => id),
  };
}
