import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/**
 * Locks the match and then its players, in the order that finishing a match does. The player locks make one user's
 * disputes of different matches wait for each other, and the result locks make a confirmation wait.
 */
export async function lockMatchResult(transaction: Database, matchId: string): Promise<void> {
  await transaction.selectFrom('matches').select('id').where('id', '=', matchId).forNoKeyUpdate().execute();
  await sql`SELECT lock_match_players(${matchId})`.execute(transaction);
  await transaction.selectFrom('matchResults').select('id').where('matchId', '=', matchId).forNoKeyUpdate().execute();
}

/** Excludes the result from ratings and statistics, or includes it again. */
export async function setMatchReversed(
  transaction: Database,
  matchId: string,
  isReversed: boolean,
  now: Date,
): Promise<void> {
  await sql`SELECT set_match_reversed(${matchId}, ${isReversed}, ${now})`.execute(transaction);
}
