import { LIMITS, normalizeSearchText, type ClubSummary } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { countVisibleMembers } from './clubQueries';

/** The words hold only letters and digits, so none of their characters has a meaning in a tsquery. */
export function getSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Finds the clubs that have a word starting with each word of `searchText`, those in the viewer's region first. */
export async function searchClubs(db: Database, viewerId: string, searchText?: string): Promise<ClubSummary[]> {
  const prefixes = getSearchWords(searchText ?? '').map((word) => `'${word}':*`);
  if (searchText !== undefined && prefixes.length === 0) return [];

  const isInOwnRegion = sql<boolean>`clubs.region_code = (SELECT region_code FROM players WHERE id = ${viewerId})`;
  const hasAllPrefixes = sql<boolean>`array_to_tsvector(search_terms) @@ ${prefixes.join(' & ')}::tsquery`;
  return db
    .selectFrom('clubs')
    .select(['id', 'name', 'city', countVisibleMembers(viewerId).as('memberCount')])
    .$if(searchText === undefined, (query) => query.where(isInOwnRegion))
    .$if(searchText !== undefined, (query) => query.where(hasAllPrefixes).orderBy(isInOwnRegion, 'desc'))
    .orderBy('name')
    .limit(LIMITS.pageSize)
    .execute();
}
