import { normalizeSearchText, type PlayerSummary } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectVisiblePlayers } from './summaries';
import { isPlayerVisibleTo } from './visibility';

const MAX_RESULT_COUNT = 20;
const HIGHEST_CODE_POINT = '\u{10FFFF}';

/** Returns the name once for each of its words, starting at that word: 'mara keller', 'keller mara'. */
function getSearchTerms(displayName: string): string[] {
  const words = normalizeSearchText(displayName).split(' ');
  return [...new Set(words.map((_word, index) => [...words.slice(index), ...words.slice(0, index)].join(' ')))];
}

export async function replaceSearchTerms(
  db: Database,
  playerId: string,
  { displayName, regionCode }: { displayName: string; regionCode: string },
): Promise<void> {
  await db.deleteFrom('playerSearchTerms').where('playerId', '=', playerId).execute();
  await db
    .insertInto('playerSearchTerms')
    .values(getSearchTerms(displayName).map((term) => ({ playerId, term, regionCode })))
    .execute();
}

/** Many players share a name, so the viewer's club comes first, then the viewer's region, then the world. */
export async function searchPlayers(db: Database, viewerId: string, query: string): Promise<PlayerSummary[]> {
  const prefix = normalizeSearchText(query);
  if (prefix === '') return [];

  // Visibility is checked before each LIMIT, so that hidden players do not displace visible ones.
  const isMatch = sql`term >= ${prefix} AND term < ${prefix + HIGHEST_CODE_POINT}
    AND (SELECT ${isPlayerVisibleTo(viewerId)} FROM players WHERE players.id = player_id)`;
  const { rows } = await sql<{ playerId: string }>`
    WITH viewer AS (SELECT club_id, region_code FROM players WHERE id = ${viewerId})
    SELECT player_id FROM (
      (SELECT player_id, term, 1 AS priority FROM players
       CROSS JOIN LATERAL (
         SELECT player_id, term FROM player_search_terms WHERE player_id = players.id AND ${isMatch} LIMIT 1
       ) AS member_term
       WHERE club_id = (SELECT club_id FROM viewer) ORDER BY term LIMIT ${MAX_RESULT_COUNT})
      UNION ALL
      (SELECT player_id, term, 2 FROM player_search_terms
       WHERE region_code = (SELECT region_code FROM viewer) AND ${isMatch} ORDER BY term LIMIT ${MAX_RESULT_COUNT})
      UNION ALL
      (SELECT player_id, term, 3 FROM player_search_terms WHERE ${isMatch} ORDER BY term LIMIT ${MAX_RESULT_COUNT})
    ) AS candidates
    WHERE player_id <> ${viewerId}
    ORDER BY priority, term`.execute(db);

  const players = await selectVisiblePlayers(
    db,
    viewerId,
    rows.map((row) => row.playerId),
  );
  return players.slice(0, MAX_RESULT_COUNT);
}
