import { DISPUTE_WINDOW_DAYS, LIMITS, type Match, type ResultReview } from '@table-tennis/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { DB, ReviewStatus } from '../../database/schema.generated';
import { createApiError, createNotFoundError, type ApiError } from '../../errors';
import { addMilliseconds, DAY_MS } from '../../time';
import { selectMatches } from '../matches/matchQueries';

const DISPUTE_WINDOW_MS = DISPUTE_WINDOW_DAYS * DAY_MS;

/** `reviewStatus` is null for an umpire, and for a match without a result. */
type Review = ResultReview & { reviewStatus: ReviewStatus | null };

export async function getReview(db: Database, userId: string, matchId: string, now: Date): Promise<Review> {
  const unconfirmedResult = selectUnconfirmedResults(db, now)
    .select('matchResults.endedAt')
    .where('matchResults.matchId', '=', matchId)
    .where('matchResults.userId', '=', userId);
  const { reviewStatus, disputeStatus, unconfirmedSince } = await db
    .selectFrom('matchParticipants')
    .leftJoin('matchResults', (join) =>
      join.on('matchResults.matchId', '=', matchId).on('matchResults.userId', '=', userId),
    )
    .leftJoin('disputes', 'disputes.matchId', 'matchParticipants.matchId')
    .select(['reviewStatus', 'disputes.status as disputeStatus', unconfirmedResult.as('unconfirmedSince')])
    .where('matchParticipants.matchId', '=', matchId)
    .where('matchParticipants.userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('matchId', matchId));

  return {
    reviewStatus,
    disputeStatus,
    deadline: unconfirmedSince === null ? null : getDisputeDeadline(unconfirmedSince).toISOString(),
    isDisputedByCurrentUser: reviewStatus === 'disputed',
  };
}

export function getDisputeDeadline(endedAt: Date): Date {
  return addMilliseconds(endedAt, DISPUTE_WINDOW_MS);
}

/** Starts a query over the `match_results` rows that their player may still confirm or dispute. */
export function selectUnconfirmedResults(
  db: Database,
  now: Date,
): SelectQueryBuilder<DB, 'matchResults' | 'matches', object> {
  return db
    .selectFrom('matchResults')
    .innerJoin('matches', 'matches.id', 'matchResults.matchId')
    .where('reviewStatus', '=', 'pending')
    .where('matchResults.isReversed', '=', false)
    .where('matchResults.endedAt', '>', addMilliseconds(now, -DISPUTE_WINDOW_MS))
    .where(sql<boolean>`NOT EXISTS (SELECT FROM disputes WHERE match_id = matches.id AND status = 'rejected')`);
}

/**
 * Lists losses first, and then by deadline, so that other results cannot hide a false loss until its deadline
 * passes.
 */
export async function listUnconfirmedResults({ db, clock }: ServerContext, userId: string): Promise<Match[]> {
  const results = await selectUnconfirmedResults(db, clock.getNow())
    .select('matchResults.matchId')
    .where('userId', '=', userId)
    .orderBy('isWin')
    .orderBy('matchResults.endedAt')
    .limit(LIMITS.pageSize)
    .execute();
  const matchIds = results.map((result) => result.matchId);
  return selectMatches(db, matchIds, userId);
}

/** Gives up the right to dispute. A repeat, or a confirmation after the deadline, changes nothing. */
export async function confirmResult(context: ServerContext, userId: string, matchId: string): Promise<ResultReview> {
  const { db, clock, realtime } = context;
  await db
    .updateTable('matchResults')
    .set({ reviewStatus: 'confirmed' })
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .where('reviewStatus', '=', 'pending')
    .execute();

  const review = await getReview(db, userId, matchId, clock.getNow());
  if (review.reviewStatus !== 'confirmed') throw createReviewClosedError(matchId, review);
  realtime.publish([`user:${userId}`], { type: 'matchUpdated', matchId });
  return review;
}

export function createReviewClosedError(matchId: string, { reviewStatus, disputeStatus }: Review): ApiError {
  return createApiError(
    'REVIEW_CLOSED',
    `The review of matchId ${matchId} is closed: reviewStatus is ${reviewStatus}, disputeStatus is ${disputeStatus}, and the window is ${DISPUTE_WINDOW_DAYS} days`,
  );
}
