import { FREE_MATCHES_PER_MONTH, INITIAL_RATING, type CurrentUser } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { buildEffectiveTier } from './tier';

const RECENT_RATING_COUNT = 12;

export async function getCurrentUser({ db, clock }: ServerContext, userId: string): Promise<CurrentUser> {
  const now = clock.getNow();
  const row = await db
    .selectFrom('users')
    .leftJoin('players', 'players.id', 'users.id')
    .leftJoin('clubs', 'clubs.id', 'players.clubId')
    .leftJoin('quotaMonths', (join) =>
      join
        .onRef('quotaMonths.userId', '=', 'users.id')
        .on('quotaMonths.month', '=', sql<string>`get_quota_month(${now}, users.time_zone)`),
    )
    .select([
      'users.id',
      'users.email',
      'users.language',
      'users.timeZone',
      'players.displayName',
      'players.level',
      'players.countryCode',
      'players.regionCode',
      'players.rating',
      'players.ratedMatchCount',
      'players.geohash',
      'clubs.id as clubId',
      'clubs.name as clubName',
      'quotaMonths.usedMatchCount',
      buildEffectiveTier(now).as('tier'),
      sql<Date>`(date_trunc('month', ${now}::timestamptz AT TIME ZONE users.time_zone) + interval '1 month')
        AT TIME ZONE users.time_zone`.as('quotaResetsAt'),
      sql<number[]>`ARRAY(
        SELECT rating_before FROM rating_changes WHERE user_id = users.id ORDER BY id DESC LIMIT ${RECENT_RATING_COUNT}
      )`.as('previousRatings'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));

  const { clubId, clubName, geohash, usedMatchCount, previousRatings, ...user } = row;
  const rating = user.rating ?? INITIAL_RATING;
  return {
    ...user,
    rating,
    ratedMatchCount: user.ratedMatchCount ?? 0,
    recentRatings: [...previousRatings.reverse(), rating],
    shareLocation: geohash !== null,
    club: clubId === null || clubName === null ? null : { id: clubId, name: clubName },
    remainingMatchCount: user.tier === 'free' ? FREE_MATCHES_PER_MONTH - (usedMatchCount ?? 0) : null,
    quotaResetsAt: user.quotaResetsAt.toISOString(),
  };
}
