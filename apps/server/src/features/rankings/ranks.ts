import { RATED_MATCHES_TO_RANK, type RankingScope } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';

export type Ranking = {
  /** Selects the ranking's rows of `ranking_counts`. */
  key: string;
  /** True if the query's `players` row is in the ranking. */
  includesPlayer: RawBuilder<boolean>;
};

/** The key of the ranking indexes, for the query's `players` row. Rank 1 has the lowest. */
export const RANKING_ORDER = sql`-players.rating, -players.rated_match_count, players.id`;

// A literal, so that PostgreSQL can match it with the condition of the partial indexes.
const IS_RANKED = sql<boolean>`players.rated_match_count >= ${sql.lit(RATED_MATCHES_TO_RANK)} AND players.suspended_at IS NULL`;

/** Returns the ranking that `scope` means for the user; null for 'club' if they have none. */
export async function findRanking(db: Database, userId: string, scope: RankingScope): Promise<Ranking | null> {
  if (scope === 'world') return { key: 'world', includesPlayer: IS_RANKED };

  const { clubId, regionCode } = await db
    .selectFrom('players')
    .select(['clubId', 'regionCode'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (scope === 'region')
    return { key: regionCode, includesPlayer: sql`${IS_RANKED} AND players.region_code = ${regionCode}` };
  if (clubId === null) return null;
  return { key: clubId, includesPlayer: sql`${IS_RANKED} AND players.club_id = ${clubId}` };
}

/** The rank of the query's `entry` row: the stored counts of all higher ratings, plus the ties that precede it. */
export function buildEntryRank({ key, includesPlayer }: Ranking): RawBuilder<number> {
  return sql<number>`(
    1
    + (SELECT coalesce(sum(player_count), 0) FROM ranking_counts WHERE ranking_key = ${key} AND rating > entry.rating)
    + (SELECT count(*) FROM players
       WHERE ${includesPlayer} AND -players.rating = -entry.rating
         AND (-players.rated_match_count, players.id) < (-entry.rated_match_count, entry.user_id))
  )::integer`;
}

/** The rating difference between the query's `entry` row and the player ranked directly above it. */
export function buildEntryRatingGap({ includesPlayer }: Ranking): RawBuilder<number | null> {
  return sql<number | null>`(
    SELECT players.rating - entry.rating FROM players
    WHERE ${includesPlayer} AND (${RANKING_ORDER}) < (-entry.rating, -entry.rated_match_count, entry.user_id)
    ORDER BY -players.rating DESC LIMIT 1
  )`;
}

export async function countRankedPlayers(db: Database, { key }: Ranking): Promise<number> {
  const { playerCount } = await db
    .selectFrom('rankingCounts')
    .select(sql<number>`coalesce(sum(player_count), 0)::integer`.as('playerCount'))
    .where('rankingKey', '=', key)
    .executeTakeFirstOrThrow();
  return playerCount;
}
