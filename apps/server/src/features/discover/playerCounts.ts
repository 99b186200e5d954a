import { MIN_CELL_PLAYER_COUNT, type PlayerCell } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getCellCenter, listDistanceBands } from './cells';

/**
 * Counts the players that `viewerId` may see in each cell around `geohash`.
 * It takes no filter, because comparing filtered counts would reveal the cell of a listed player.
 */
export async function countNearbyPlayers(db: Database, viewerId: string, geohash: string): Promise<PlayerCell[]> {
  const geohashes = listDistanceBands(geohash).flatMap((band) => band.geohashes);
  const { rows } = await sql<{ geohash: string; playerCount: number }>`
    WITH hidden_counts AS (
      SELECT geohash, count(*)::integer AS hidden_count FROM players
      WHERE id = ANY (ARRAY(
        SELECT ${viewerId}::uuid
        UNION SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
        UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
      )) AND suspended_at IS NULL
      GROUP BY geohash
    )
    SELECT geohash, player_count - coalesce(hidden_count, 0) AS player_count
    FROM player_cell_counts LEFT JOIN hidden_counts USING (geohash)
    WHERE geohash = ANY (${geohashes})
    ORDER BY geohash`.execute(db);

  return rows
    .filter((row) => row.playerCount >= MIN_CELL_PLAYER_COUNT)
    .map((row) => ({ ...getCellCenter(row.geohash), playerCount: row.playerCount }));
}
