import type { Match } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { selectMatches } from '../matches/matchQueries';

const MATCH_BATCH_SIZE = 200;

/** The matches that the user played or umpired, oldest first. */
export async function selectOwnMatchIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('matchParticipants')
    .select('matchId')
    .where('userId', '=', userId)
    .orderBy('matchCreatedAt')
    .execute();
  return rows.map((row) => row.matchId);
}

export async function selectOwnMatches(db: Database, userId: string): Promise<Match[]> {
  const matchIds = await selectOwnMatchIds(db, userId);
  const matches: Match[] = [];
  for (let startIndex = 0; startIndex < matchIds.length; startIndex += MATCH_BATCH_SIZE) {
    matches.push(...(await selectMatches(db, matchIds.slice(startIndex, startIndex + MATCH_BATCH_SIZE), userId)));
  }
  return matches;
}
