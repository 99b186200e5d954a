import {
  COACH_SEARCH_RADIUS_KM,
  type CoachProfile,
  type NearbyCoachesInput,
  type NearbyCoachesPage,
  type Specialisation,
} from '@table-tennis/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/paging';
import type { DB } from '../../database/schema.generated';
import { buildEffectiveTier } from '../me/tier';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';
import { buildDistanceMeters } from '../venues/earthDistance';

const COACH_SUMMARY_COLUMNS = [
  sql<Specialisation[]>`coach_profiles.specialisations`.as('specialisations'),
  'coachProfiles.rateNote',
  sql<CoachProfile['location']>`json_build_object(
    'name', coalesce(
      coach_profiles.city_name,
      (SELECT name FROM venues WHERE id = coach_profiles.venue_id AND removed_at IS NULL)
    ),
    'venueId', (SELECT id FROM venues WHERE id = coach_profiles.venue_id AND removed_at IS NULL),
    'latitude', coach_profiles.latitude,
    'longitude', coach_profiles.longitude
  )`.as('location'),
] as const;

/** True if the query's `coach_profiles` row is active and its user has Pro at `now`. */
export function isCoachListed(now: Date): RawBuilder<boolean> {
  return sql<boolean>`(coach_profiles.is_active
    AND (SELECT ${buildEffectiveTier(now)} = 'pro' FROM users WHERE users.id = coach_profiles.user_id))`;
}

export function selectCoachProfile(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'coachProfiles', CoachProfile> {
  return db
    .selectFrom('coachProfiles')
    .select([...COACH_SUMMARY_COLUMNS, 'bio', 'isActive'])
    .where('userId', '=', userId);
}

export async function listNearbyCoaches(
  { db, clock }: ServerContext,
  viewerId: string,
  { specialisation, cursor, ...origin }: NearbyCoachesInput,
): Promise<NearbyCoachesPage> {
  const distanceMeters = buildDistanceMeters('coachProfiles.earthPoint', origin);
  const conditions = [
    isCoachListed(clock.getNow()),
    sql`(SELECT ${isPlayerVisibleTo(viewerId)} FROM players WHERE players.id = coach_profiles.user_id)`,
  ];
  if (specialisation !== undefined) conditions.push(sql`specialisations @> ${[specialisation]}`);
  if (cursor !== undefined) {
    const [afterDistanceMeters, afterUserId] = cursor.split('_');
    conditions.push(sql`(${distanceMeters}, user_id) > (${afterDistanceMeters}, ${afterUserId})`);
  }

  // The index sorts by distance alone. WITH TIES keeps all coaches of one city for the sort by id.
  const nearest = sql<{ userId: string; distanceMeters: number }>`(
    SELECT * FROM (
      SELECT user_id, ${distanceMeters} AS distance_meters FROM coach_profiles
      WHERE ${sql.join(conditions, sql` AND `)}
      ORDER BY distance_meters FETCH FIRST ${sql.lit(PAGE_QUERY_LIMIT)} ROWS WITH TIES
    ) AS candidates
    WHERE distance_meters <= ${COACH_SEARCH_RADIUS_KM * 1_000}
    ORDER BY distance_meters, user_id LIMIT ${PAGE_QUERY_LIMIT}
  )`;
  const rows = await db
    .selectFrom(nearest.as('nearest'))
    .innerJoin('coachProfiles', 'coachProfiles.userId', 'nearest.userId')
    .innerJoin('players', 'players.id', 'nearest.userId')
    .select([...PLAYER_SUMMARY_COLUMNS, ...COACH_SUMMARY_COLUMNS, 'nearest.distanceMeters'])
    .orderBy('nearest.distanceMeters')
    .orderBy('nearest.userId')
    .execute();

  const { pageRows, nextCursor } = createPage(rows, (row) => `${row.distanceMeters}_${row.userId}`);
  return { coaches: pageRows, nextCursor };
}
