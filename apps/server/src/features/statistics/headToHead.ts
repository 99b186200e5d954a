import type { HeadToHead } from '@table-tennis/contract';
import type { Database } from '../../database/connection';
import { requireVisiblePlayers } from '../players/summaries';
import { buildColumnTally, buildMatchTally, selectCountedResults } from './tallies';

const RECENT_RESULT_COUNT = 5;

export async function getHeadToHead(db: Database, userId: string, opponentId: string): Promise<HeadToHead> {
  await requireVisiblePlayers(db, userId, [opponentId]);

  const results = selectCountedResults(db, userId).where('opponentId', '=', opponentId);
  const { matches, games, servePoints, receivePoints } = await results
    .select([
      buildMatchTally().as('matches'),
      buildColumnTally('wonGameCount', 'gameCount').as('games'),
      buildColumnTally('wonServePointCount', 'servePointCount').as('servePoints'),
      buildColumnTally('wonReceivePointCount', 'receivePointCount').as('receivePoints'),
    ])
    .executeTakeFirstOrThrow();
  const recentResults = await results
    .select(['matchId', 'isWin', 'wonGameCount', 'gameCount', 'endedAt'])
    .orderBy('endedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(RECENT_RESULT_COUNT)
    .execute();

  return {
    matches,
    games,
    points: {
      wonCount: servePoints.wonCount + receivePoints.wonCount,
      totalCount: servePoints.totalCount + receivePoints.totalCount,
    },
    recentResults: recentResults.map(({ matchId, isWin, wonGameCount, gameCount, endedAt }) => ({
      matchId,
      isWin,
      games: { wonCount: wonGameCount, totalCount: gameCount },
      endedAt: endedAt.toISOString(),
    })),
  };
}
