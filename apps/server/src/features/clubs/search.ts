import { getSearchWords, LIMITS, type ClubSearch, type ClubSummary } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { isWithinRadius } from '../venues/earthDistance';
import { countVisibleMembers } from './clubQueries';

const CITY_RADIUS_METERS = 15_000;

/** True if the query's `clubs` row is near the city centre. A club's position is indexed on its venue. */
function isInSearchedCity({ latitude, longitude }: ClubSearch): RawBuilder<boolean> {
  if (latitude === undefined || longitude === undefined) return sql<boolean>`false`;
  const isNearby = isWithinRadius('venues.earthPoint', { latitude, longitude }, CITY_RADIUS_METERS);
  // Unlike IN, an array lets PostgreSQL use the primary key inside an OR.
  return sql<boolean>`clubs.id = ANY (ARRAY(
    SELECT club_id FROM venues WHERE removed_at IS NULL AND club_id IS NOT NULL AND ${isNearby}
  ))`;
}

/**
 * Finds the clubs that have a word starting with each word of `search.query`, those in the viewer's region first,
 * and then the other clubs of the searched city. Without a query, it lists the clubs of the viewer's region.
 */
export async function searchClubs(db: Database, viewerId: string, search: ClubSearch): Promise<ClubSummary[]> {
  const isInOwnRegion = sql<boolean>`clubs.region_code = (SELECT region_code FROM players WHERE id = ${viewerId})`;
  const clubsQuery = db
    .selectFrom('clubs')
    .select(['id', 'name', 'city', countVisibleMembers(viewerId).as('memberCount')])
    .limit(LIMITS.pageSize);
  if (search.query === undefined) return clubsQuery.where(isInOwnRegion).orderBy('name').execute();

  // The words hold only letters and digits, so none of their characters has a meaning in a tsquery.
  const prefixes = getSearchWords(search.query).map((word) => `'${word}':*`);
  if (prefixes.length === 0) return [];
  const hasAllPrefixes = sql<boolean>`array_to_tsvector(search_terms) @@ ${prefixes.join(' & ')}::tsquery`;
  return clubsQuery
    .where((expression) => expression.or([hasAllPrefixes, isInSearchedCity(search)]))
    .orderBy(hasAllPrefixes, 'desc')
    .orderBy(isInOwnRegion, 'desc')
    .orderBy('name')
    .execute();
}
