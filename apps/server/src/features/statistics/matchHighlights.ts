import { RATED_MATCHES_TO_RANK, type MatchHighlights } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { findOwnEntry } from '../rankings/rankings';
import { findRanking } from '../rankings/ranks';
import { calculateStreaks, RESULT_SEQUENCE } from './streaks';
import { selectCountedResults } from './tallies';

export async function getMatchHighlights(
  context: ServerContext,
  userId: string,
  matchId: string,
): Promise<MatchHighlights> {
  const { db } = context;
  const result = await db
    .selectFrom('matchResults')
    .innerJoin('players', 'players.id', 'matchResults.userId')
    .select([
      'matchResults.id',
      'isReversed',
      sql<boolean>`rated_match_count >= ${RATED_MATCHES_TO_RANK} AND EXISTS (
        SELECT FROM rating_changes AS change
        WHERE match_id = ${matchId} AND user_id = ${userId} AND kind = 'result' AND rating_after > (
          SELECT max(rating_before) FROM rating_changes WHERE user_id = ${userId} AND id <= change.id
        )
      )`.as('isBestRating'),
    ])
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('matchId', matchId));

  const clubRanking = await findRanking(db, userId, 'club');
  const clubEntry = clubRanking === null ? null : await findOwnEntry(context, userId, clubRanking);
  const clubRank = clubEntry?.rank ?? null;
  if (result.isReversed) return { isBestRating: false, winStreakLength: 0, clubRank };

  const { resultSequence } = await selectCountedResults(db, userId)
    .select(RESULT_SEQUENCE.as('resultSequence'))
    .where('id', '<=', result.id)
    .executeTakeFirstOrThrow();
  const { currentStreak } = calculateStreaks(resultSequence);
  return {
    isBestRating: result.isBestRating,
    winStreakLength: currentStreak?.isWinning ? currentStreak.matchCount : 0,
    clubRank,
  };
}
