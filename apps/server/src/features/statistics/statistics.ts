import { isPeriodIncludedInTier, type Statistics, type StatisticsPeriod } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { createApiError } from '../../errors';
import { addMilliseconds, DAY_MS } from '../../time';
import { getUserTier } from '../me/tier';
import { buildRatingChangeSince, selectRatingHistory } from '../ratings/ratingHistory';
import { calculateStreaks, RESULT_SEQUENCE } from './streaks';
import { buildColumnTally, buildMatchTally, selectCountedResults } from './tallies';

const PERIOD_DAY_COUNTS = { '30days': 30, year: 365 };

export async function getStatistics(
  context: ServerContext,
  userId: string,
  period: StatisticsPeriod,
): Promise<Statistics> {
  const { db, clock } = context;
  const tier = await getUserTier(context, userId);
  if (!isPeriodIncludedInTier(period, tier))
    throw createApiError('TIER_REQUIRED', `period '${period}' needs tier 'pro', but the user has tier '${tier}'`);

  const since = period === 'all' ? new Date(0) : addMilliseconds(clock.getNow(), -PERIOD_DAY_COUNTS[period] * DAY_MS);
  const playerQuery = db
    .selectFrom('players')
    .select(['rating', 'ratedMatchCount', buildRatingChangeSince(since).as('ratingChange')])
    .where('id', '=', userId);
  const resultsQuery = selectCountedResults(db, userId)
    .select([
      buildMatchTally().as('matches'),
      buildMatchTally(sql`type = 'singles'`).as('singles'),
      buildMatchTally(sql`type = 'doubles'`).as('doubles'),
      buildMatchTally(sql`opponent_strength = 'stronger'`).as('againstStronger'),
      buildMatchTally(sql`opponent_strength = 'equal'`).as('againstEqual'),
      buildMatchTally(sql`opponent_strength = 'weaker'`).as('againstWeaker'),
      buildColumnTally('wonServePointCount', 'servePointCount').as('servePoints'),
      buildColumnTally('wonReceivePointCount', 'receivePointCount').as('receivePoints'),
      buildColumnTally('wonDeuceGameCount', 'deuceGameCount').as('deuceGames'),
      buildColumnTally('wonDecidingGameCount', 'decidingGameCount').as('decidingGames'),
      sql<number | null>`avg(duration_seconds)::integer`.as('averageDurationSeconds'),
      RESULT_SEQUENCE.as('resultSequence'),
    ])
    .where('endedAt', '>', since);

  const [player, { resultSequence, ...tallies }, ratingHistory] = await Promise.all([
    playerQuery.executeTakeFirstOrThrow(),
    resultsQuery.executeTakeFirstOrThrow(),
    selectRatingHistory(db, userId, since),
  ]);
  return { ...player, ...tallies, ...calculateStreaks(resultSequence), ratingHistory };
}
