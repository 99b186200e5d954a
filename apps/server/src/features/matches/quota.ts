import { FREE_MATCHES_PER_MONTH, POINTS_TO_KEEP_QUOTA_CHARGE } from '@table-tennis/contract';
import { hasEverReachedPointCount, type MatchEvent, type MatchSetup } from '@table-tennis/scoring';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** A retirement before the first point has a winner and can be rated, so it is charged like a played match. */
export async function chargeMatchWithoutPoints(transaction: Database, matchId: string, now: Date): Promise<void> {
  await sql`SELECT start_match(${matchId}, ${now}, ${now}, ${FREE_MATCHES_PER_MONTH})`.execute(transaction);
}

type AbandonedMatch = { id: string; creatorId: string | null; chargedMonth: string | null };

export async function refundShortMatch(
  transaction: Database,
  match: AbandonedMatch,
  setup: MatchSetup,
  events: MatchEvent[],
): Promise<void> {
  if (match.creatorId === null || match.chargedMonth === null) return;
  if (hasEverReachedPointCount(setup, events, POINTS_TO_KEEP_QUOTA_CHARGE)) return;

  await transaction.updateTable('matches').set({ chargedMonth: null }).where('id', '=', match.id).execute();
  await transaction
    .updateTable('quotaMonths')
    .set((expression) => ({ usedMatchCount: expression('usedMatchCount', '-', 1) }))
    .where('userId', '=', match.creatorId)
    .where('month', '=', match.chargedMonth)
    .execute();
}
