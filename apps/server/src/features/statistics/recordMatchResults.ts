import type { MatchSetup, MatchState } from '@table-tennis/scoring';
import type { Database } from '../../database/connection';

/** Call it in the transaction that finishes the match, after the rating is applied. */
export async function recordMatchResults(
  _transaction: Database,
  _match: { matchId: string; setup: MatchSetup; state: MatchState },
): Promise<void> {}
