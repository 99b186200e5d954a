import { DISPUTE_WINDOW_DAYS, LIMITS, type Match, type ResultReview } from '@table-tennis/contract';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { ReviewStatus } from '../../database/schema.generated';
import { createApiError, createNotFoundError, type ApiError } from '../../errors';
import { addMilliseconds, DAY_MS } from '../../time';
import { selectMatches } from '../matches/matchQueries';

const DISPUTE_WINDOW_MS = DISPUTE_WINDOW_DAYS * DAY_MS;

/** `reviewStatus` is null for an umpire, and for a match without a result. */
type Review = ResultReview & { reviewStatus: ReviewStatus | null };

export async function getReview(db: Database, userId: string, matchId: string, now: Date): Promise<Review> {
  const { reviewStatus, disputeStatus, endedAt, isReversed } = await db
    .selectFrom('matchParticipants')
    .leftJoin('matchResults', (join) =>
      join.on('matchResults.matchId', '=', matchId).on('matchResults.userId', '=', userId),
    )
    .leftJoin('disputes', 'disputes.matchId', 'matchParticipants.matchId')
    .select(['reviewStatus', 'endedAt', 'isReversed', 'disputes.status as disputeStatus'])
    .where('matchParticipants.matchId', '=', matchId)
    .where('matchParticipants.userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('matchId', matchId));

  const deadline = endedAt === null ? null : addMilliseconds(endedAt, DISPUTE_WINDOW_MS);
  const isOpen =
    reviewStatus === 'pending' && !isReversed && disputeStatus !== 'rejected' && deadline !== null && now < deadline;
  return {
    reviewStatus,
    disputeStatus,
    deadline: isOpen ? deadline.toISOString() : null,
    isDisputedByCurrentUser: reviewStatus === 'disputed',
  };
}

/** Lists the results that the user may still confirm or dispute, newest first. */
export async function listUnconfirmedResults({ db, clock }: ServerContext, userId: string): Promise<Match[]> {
  const results = await db
    .selectFrom('matchResults')
    .leftJoin('disputes', 'disputes.matchId', 'matchResults.matchId')
    .select('matchResults.matchId')
    .where('userId', '=', userId)
    .where('reviewStatus', '=', 'pending')
    .where('isReversed', '=', false)
    .where('disputes.status', 'is distinct from', 'rejected')
    .where('endedAt', '>', addMilliseconds(clock.getNow(), -DISPUTE_WINDOW_MS))
    .orderBy('endedAt', 'desc')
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
