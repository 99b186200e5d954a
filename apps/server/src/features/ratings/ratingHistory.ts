import { MAX_RATING_HISTORY_LENGTH, type RatingHistoryEntry } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { isPlayerVisibleTo } from '../players/visibility';

type RatingHistoryRow = Omit<RatingHistoryEntry, 'createdAt'> & { createdAt: Date };

/** How much the rating of the query's `players` row has changed after `since`. */
export function buildRatingChangeSince(since: Date): RawBuilder<number> {
  return sql<number>`(
    SELECT coalesce(sum(rating_after - rating_before), 0)::integer FROM rating_changes
    WHERE user_id = players.id AND created_at > ${since}
  )`;
}

/** Returns the changes after `since`, oldest first. Of a long history it returns every n-th, ending with the latest. */
export async function selectRatingHistory(db: Database, userId: string, since: Date): Promise<RatingHistoryEntry[]> {
  const { rows } = await sql<RatingHistoryRow>`
    WITH history AS MATERIALIZED (
      SELECT array_agg(id ORDER BY id) AS ids, ceil(count(*) / ${MAX_RATING_HISTORY_LENGTH}::real)::integer AS step
      FROM rating_changes WHERE user_id = ${userId} AND created_at > ${since}
    )
    SELECT kind, rating_before, rating_after, created_at, (
      SELECT display_name FROM match_results JOIN players ON players.id = opponent_id
      WHERE match_id = rating_changes.match_id AND user_id = ${userId} AND ${isPlayerVisibleTo(userId)}
    ) AS opponent_name
    FROM rating_changes
    WHERE id = ANY (ARRAY(SELECT ids[index] FROM history, generate_series(cardinality(ids), 1, -step) AS index))
    ORDER BY id`.execute(db);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
