import { STRENGTH_RATING_GAP } from '@table-tennis/contract';
import { calculateSideStatistics, type MatchSetup, type MatchState } from '@table-tennis/scoring';
import type { Database } from '../../database/connection';
import type { OpponentStrength } from '../../database/schema.generated';

/** Call it in the transaction that finishes the match, after the rating is applied. */
export async function recordMatchResults(
  transaction: Database,
  { matchId, setup, state }: { matchId: string; setup: MatchSetup; state: MatchState },
): Promise<void> {
  const match = await transaction
    .selectFrom('matches')
    .select(['winningSide', 'outcome', 'durationSeconds', 'endedAt', 'endedByUserId'])
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();
  const { endedAt } = match;
  if (endedAt === null) throw new Error(`matchId ${matchId} has not ended`);

  const lineup = await transaction
    .selectFrom('matchPlayers')
    .leftJoin('players', 'players.id', 'matchPlayers.userId')
    .leftJoin('ratingChanges', (join) =>
      join.onRef('ratingChanges.matchId', '=', 'matchPlayers.matchId').onRef('ratingChanges.userId', '=', 'players.id'),
    )
    .select(({ fn }) => ['side', 'players.id as userId', fn.coalesce('ratingBefore', 'rating').as('ratingBefore')])
    .where('matchPlayers.matchId', '=', matchId)
    .execute();

  const results = lineup.flatMap(({ side, userId, ratingBefore }) => {
    if (userId === null || ratingBefore === null) return [];
    const opponents = lineup.filter((player) => player.side !== side);
    const opponentRatings = opponents.map((opponent) => opponent.ratingBefore);
    const { games, deuceGames, decidingGames, servePoints, receivePoints } = calculateSideStatistics(
      setup,
      state,
      side,
    );
    return {
      matchId,
      userId,
      opponentId: setup.type === 'singles' ? opponents[0]?.userId : null,
      opponentStrength: classifyOpponents(ratingBefore, opponentRatings),
      reviewStatus: userId === match.endedByUserId ? 'confirmed' : 'pending',
      isWin: side === match.winningSide,
      type: setup.type,
      endedAt,
      durationSeconds: match.outcome === 'completed' ? match.durationSeconds : null,
      gameCount: games.totalCount,
      wonGameCount: games.wonCount,
      deuceGameCount: deuceGames.totalCount,
      wonDeuceGameCount: deuceGames.wonCount,
      decidingGameCount: decidingGames.totalCount,
      wonDecidingGameCount: decidingGames.wonCount,
      servePointCount: servePoints.totalCount,
      wonServePointCount: servePoints.wonCount,
      receivePointCount: receivePoints.totalCount,
      wonReceivePointCount: receivePoints.wonCount,
    } as const;
  });
  if (results.length > 0) await transaction.insertInto('matchResults').values(results).execute();
}

/** A guest has a null rating, which makes the strength unknown. */
function classifyOpponents(ownRating: number, opponentRatings: (number | null)[]): OpponentStrength | null {
  let ratingSum = 0;
  for (const rating of opponentRatings) {
    if (rating === null) return null;
    ratingSum += rating;
  }
  const ratingGap = ratingSum / opponentRatings.length - ownRating;
  if (Math.abs(ratingGap) < STRENGTH_RATING_GAP) return 'equal';
  return ratingGap > 0 ? 'stronger' : 'weaker';
}
