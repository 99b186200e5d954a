import type { Match } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../database/paging';
import { selectMatches } from './matchQueries';

type MatchPage = { matches: Match[]; nextCursor: string | null };

type MatchListQuery = {
  userId: string;
  hasMatchEnded: boolean;
  /** The last match id of the previous page. */
  cursor?: string;
};

/**
 * Lists the matches that a user played or umpired, newest first. An open match whose creator is suspended or
 * deleted is listed only for the user who is scoring it.
 */
export async function listMatches(db: Database, { userId, hasMatchEnded, cursor }: MatchListQuery): Promise<MatchPage> {
  let query = db
    .selectFrom('matchParticipants')
    .select('matchId')
    .where('userId', '=', userId)
    .where('hasMatchEnded', '=', hasMatchEnded)
    .orderBy('matchCreatedAt', 'desc')
    .orderBy('matchId', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (!hasMatchEnded) {
    query = query.where(sql<boolean>`(
      SELECT scorer_id = ${userId} OR (SELECT suspended_at IS NULL FROM players WHERE id = matches.creator_id)
      FROM matches WHERE id = match_participants.match_id
    )`);
  }
  if (cursor !== undefined) {
    query = query.where(sql<boolean>`(match_created_at, match_id) < (
      (SELECT match_created_at FROM match_participants WHERE match_id = ${cursor} AND user_id = ${userId}), ${cursor}
    )`);
  }

  const { pageRows, nextCursor } = createPage(await query.execute(), (row) => row.matchId);
  const matchIds = pageRows.map((row) => row.matchId);
  return { matches: await selectMatches(db, matchIds, userId), nextCursor };
}
