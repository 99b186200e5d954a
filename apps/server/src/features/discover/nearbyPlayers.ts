import {
  LEVELS,
  SIMILAR_RATING_RANGE,
  type NearbyPlayer,
  type NearbyPlayersInput,
  type NearbyPlayersPage,
  type PlayerSummary,
} from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/paging';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';
import { listDistanceBands } from './cells';

const UNLIMITED_RATING_DIFFERENCE = 999_999;

/** The order within a band. It does not depend on the cell, so it reveals nothing beyond the band. */
type SortKey = { ratingDifference: number; userId: string };
const FIRST_SORT_KEY: SortKey = { ratingDifference: 0, userId: '00000000-0000-0000-0000-000000000000' };

type Cursor = SortKey & { distanceBandKm: number };

export async function listNearbyPlayers(
  db: Database,
  viewerId: string,
  { geohash, cursor: cursorText, ...filter }: NearbyPlayersInput,
): Promise<NearbyPlayersPage> {
  const cursor = parseCursor(cursorText);
  const rows: (NearbyPlayer & SortKey)[] = [];

  for (const { distanceBandKm, geohashes } of listDistanceBands(geohash)) {
    if (distanceBandKm < cursor.distanceBandKm) continue;
    const bandRows = await selectPlayersInCells(db, viewerId, {
      ...filter,
      geohashes,
      after: distanceBandKm === cursor.distanceBandKm ? cursor : FIRST_SORT_KEY,
      limit: PAGE_QUERY_LIMIT - rows.length,
    });
    rows.push(...bandRows.map((row) => ({ ...row, distanceBandKm })));
    if (rows.length === PAGE_QUERY_LIMIT) break;
  }

  const { pageRows, nextCursor } = createPage(rows, formatCursor);
  return { players: pageRows.map(({ ratingDifference, ...player }) => player), nextCursor };
}

function parseCursor(text: string | undefined): Cursor {
  if (text === undefined) return { distanceBandKm: 0, ...FIRST_SORT_KEY };
  const [distanceBandKm, ratingDifference, userId = ''] = text.split('_');
  return { distanceBandKm: Number(distanceBandKm), ratingDifference: Number(ratingDifference), userId };
}

function formatCursor({ distanceBandKm, ratingDifference, userId }: Cursor): string {
  return `${distanceBandKm}_${ratingDifference}_${userId}`;
}

type CellQuery = Pick<NearbyPlayersInput, 'level' | 'ratingRange'> & {
  geohashes: string[];
  after: SortKey;
  limit: number;
};

/** Reads at most `limit` index entries per cell, level and direction, however many players live there. */
function selectPlayersInCells(
  db: Database,
  viewerId: string,
  { geohashes, level, ratingRange, after, limit }: CellQuery,
): Promise<(PlayerSummary & SortKey)[]> {
  const levels = level === undefined ? LEVELS : [level];
  const maxDifference = ratingRange === 'similar' ? SIMILAR_RATING_RANGE : UNLIMITED_RATING_DIFFERENCE;
  // Players with exactly the viewer's rating belong to the ascending scan.
  const descendingAfter = after.ratingDifference === 0 ? { ...FIRST_SORT_KEY, ratingDifference: 1 } : after;
  const isCandidate = sql`players.geohash = cells.geohash AND players.level = levels.level
    AND players.id <> viewer.id AND ${isPlayerVisibleTo(viewerId)}`;

  const page = sql<{ id: string; ratingDifference: number }>`(
    SELECT candidates.* FROM players AS viewer
    CROSS JOIN player_cell_counts AS cells
    CROSS JOIN unnest(${levels}::player_level[]) AS levels (level)
    CROSS JOIN LATERAL (
      (SELECT id, rating - viewer.rating AS rating_difference FROM players
       WHERE ${isCandidate}
         AND (rating, id) > (viewer.rating + ${after.ratingDifference}, ${after.userId})
         AND rating <= viewer.rating + ${maxDifference}
       ORDER BY rating, id LIMIT ${limit})
      UNION ALL
      (SELECT id, viewer.rating - rating FROM players
       WHERE ${isCandidate}
         AND (-rating, id) > (${descendingAfter.ratingDifference} - viewer.rating, ${descendingAfter.userId})
         AND -rating <= ${maxDifference} - viewer.rating
       ORDER BY -rating, id LIMIT ${limit})
    ) AS candidates
    WHERE viewer.id = ${viewerId} AND cells.geohash = ANY (${geohashes})
    ORDER BY candidates.rating_difference, candidates.id LIMIT ${limit}
  )`;

  return db
    .selectFrom(page.as('page'))
    .innerJoin('players', 'players.id', 'page.id')
    .select([...PLAYER_SUMMARY_COLUMNS, 'page.ratingDifference'])
    .orderBy('page.ratingDifference')
    .orderBy('page.id')
    .execute();
}
