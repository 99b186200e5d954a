import {
  getSearchWords,
  VENUE_SEARCH_RADIUS_KM,
  type NearbyVenues,
  type NearbyVenuesInput,
  type Venue,
} from '@table-tennis/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { selectFreeTables } from '../tables/occupancy';
import { buildDistanceMeters, isWithinRadius } from './earthDistance';

const RADIUS_METERS = VENUE_SEARCH_RADIUS_KM * 1_000;
const MAX_NEARBY_VENUE_COUNT = 100;
const MAX_NEARBY_CLUB_COUNT = 30;

/** Selects the venues that have not been removed. `addClubTableCounts` completes those that are clubs. */
export function selectListedVenues(db: Database): SelectQueryBuilder<DB, 'venues', Venue> {
  return db
    .selectFrom('venues')
    .select(['id', 'name', 'address', 'latitude', 'longitude', 'tableCount', 'isIndoor', 'clubId'])
    .select(sql<number | null>`NULL`.as('freeTableCount'))
    .where('removedAt', 'is', null);
}

export async function getVenue(db: Database, venueId: string): Promise<Venue> {
  const [venue] = await addClubTableCounts(db, await selectListedVenues(db).where('id', '=', venueId).execute());
  if (venue === undefined) throw createNotFoundError('venueId', venueId);
  return venue;
}

export async function getClubVenue(db: Database, clubId: string): Promise<Venue> {
  const [venue] = await addClubTableCounts(db, await selectListedVenues(db).where('clubId', '=', clubId).execute());
  if (venue === undefined) throw createNotFoundError('clubId', clubId);
  return venue;
}

/** Clubs have a limit of their own, so that a city's many park tables do not push them off the list. */
export async function listNearbyVenues(db: Database, { query, ...origin }: NearbyVenuesInput): Promise<NearbyVenues> {
  const isNearby = isWithinRadius('venues.earthPoint', origin, RADIUS_METERS);
  let nearest = selectListedVenues(db)
    .select(buildDistanceMeters('venues.earthPoint', origin).as('distanceMeters'))
    .orderBy('distanceMeters');
  const searchWords = getSearchWords(query ?? '');
  if (searchWords.length > 0) {
    // Without the radius, a text that matches nothing would be compared with every venue in the world.
    nearest = nearest.where(isNearby).where('searchText', 'is not', null);
    for (const word of searchWords) nearest = nearest.where(sql<boolean>`strpos(search_text, ${word}) > 0`);
  }

  const [venues, clubs, removedVenues] = await Promise.all([
    nearest.where('clubId', 'is', null).limit(MAX_NEARBY_VENUE_COUNT).execute(),
    nearest.where('clubId', 'is not', null).limit(MAX_NEARBY_CLUB_COUNT).execute(),
    db.selectFrom('venues').select('id').where('removedAt', 'is not', null).where(isNearby).execute(),
  ]);
  const nearbyVenues = [...clubs, ...venues]
    .filter((venue) => venue.distanceMeters <= RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return { venues: await addClubTableCounts(db, nearbyVenues), removedVenueIds: removedVenues.map(({ id }) => id) };
}

/** A club's counts are those of its registered tables. */
async function addClubTableCounts(db: Database, venues: Venue[]): Promise<Venue[]> {
  const clubIds = venues.flatMap((venue) => venue.clubId ?? []);
  if (clubIds.length === 0) return venues;

  const tables = await db
    .selectFrom('clubTables')
    .select(['clubId', 'currentMatchId'])
    .where('clubId', 'in', clubIds)
    .execute();
  const freeTables = await selectFreeTables(db, tables);
  return venues.map((venue) => {
    const tableCount = tables.filter(({ clubId }) => clubId === venue.clubId).length;
    const freeTableCount = freeTables.filter(({ clubId }) => clubId === venue.clubId).length;
    return tableCount === 0 ? venue : { ...venue, tableCount, freeTableCount };
  });
}
