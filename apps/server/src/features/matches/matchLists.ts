import { LIMITS, type Match } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectMatches } from './matchQueries';

type MatchPage = { matches: Match[]; nextCursor: string | null };
type MatchListQuery = {
  userId: string;
  hasMatchEnded: boolean;
  /** The last match id of the previous page. */ cursor?: string;
};

/** Lists the matches that a user played or umpired, newest first. */
export async function listMatches(db: Database, { userId, hasMatchEnded, cursor }: MatchListQuery): Promise<MatchPage> {
  let query = db
    .selectFrom('matchParticipants')
    .select('matchId')
    .where('userId', '=', userId)
    .where('hasMatchEnded', '=', hasMatchEnded)
    .orderBy('matchCreatedAt', 'desc')
    .orderBy('matchId', 'desc')
    .limit(LIMITS.pageSize + 1);
  if (cursor !== undefined) {
    query = query.where(sql<boolean>`(match_created_at, match_id) < (
      (SELECT match_created_at FROM match_participants WHERE match_id = ${cursor} AND user_id = ${userId}), ${cursor}
    )`);
  }

  const rows = await query.execute();
  const matchIds = rows.slice(0, LIMITS.pageSize).map((row) => row.matchId);
  const hasNextPage = rows.length > LIMITS.pageSize;
  return {
    matches: await selectMatches(db, matchIds, userId),
    nextCursor: hasNextPage ? (matchIds.at(-1) ?? null) : null,
  };
}
