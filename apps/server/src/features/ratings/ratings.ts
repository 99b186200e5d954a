import type { RatingOutcome } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireVisiblePlayers } from '../players/summaries';

export async function previewRatingOutcomes(
  db: Database,
  viewerId: string,
  { sideA, sideB }: { sideA: string[]; sideB: string[] },
): Promise<RatingOutcome[]> {
  await requireVisiblePlayers(db, viewerId, [...sideA, ...sideB]);
  const { rows } =
    await sql<RatingOutcome>`SELECT * FROM calculate_rating_outcomes(${sideA}::uuid[], ${sideB}::uuid[])`.execute(db);
  return rows;
}

/** Call it in the transaction that finishes the match. */
export async function applyMatchRating(transaction: Database, matchId: string, now: Date): Promise<void> {
  await sql`SELECT apply_match_rating(${matchId}, ${now})`.execute(transaction);
}
