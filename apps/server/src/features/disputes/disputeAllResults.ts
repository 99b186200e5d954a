import type { ResultReview } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { blockPlayer } from '../blocks/blocks';
import { disputeResult, recordDispute } from './disputeResult';
import { createReviewClosedError, getReview, selectUnconfirmedResults } from './reviews';

/**
 * Blocks the creator of `matchId`, and disputes the user's unconfirmed results in all of that creator's matches.
 * If the user is the creator, it disputes only `matchId`. A repeat completes an interrupted call.
 */
export async function disputeAllResults(
  context: ServerContext,
  userId: string,
  matchId: string,
): Promise<ResultReview> {
  const review = await getReview(context.db, userId, matchId, context.clock.getNow());
  if (review.deadline === null && !review.isDisputedByCurrentUser) throw createReviewClosedError(matchId, review);

  const { creatorId } = await context.db
    .selectFrom('matches')
    .select('creatorId')
    .where('id', '=', matchId)
    .executeTakeFirstOrThrow();
  if (creatorId !== userId) {
    if (creatorId !== null) await blockPlayer(context, userId, creatorId);
    await disputeResultsOfCreator(context, userId, creatorId);
  }
  return disputeResult(context, userId, matchId);
}

/** A null `creatorId` selects the matches of all deleted accounts. */
async function disputeResultsOfCreator(
  context: ServerContext,
  userId: string,
  creatorId: string | null,
): Promise<void> {
  const now = context.clock.getNow();
  const results = await selectUnconfirmedResults(context.db, now)
    .select('matchResults.matchId')
    .where('userId', '=', userId)
    .where('creatorId', 'is not distinct from', creatorId)
    .execute();
  const matchIds = results.map((result) => result.matchId);
  // One transaction for all matches would not lock their players in id order, and could deadlock.
  for (const matchId of matchIds) await recordDispute(context.db, userId, matchId, now);
  await publishOncePerParticipant(context, matchIds);
}

/** A phone refetches all its match data for each update, so one update per match would repeat that work. */
async function publishOncePerParticipant({ db, realtime }: ServerContext, matchIds: string[]): Promise<void> {
  const participants = await db
    .selectFrom('matchParticipants')
    .distinctOn('userId')
    .select(['userId', 'matchId'])
    .where(sql<boolean>`match_id = ANY (${matchIds})`)
    .execute();
  for (const { userId, matchId } of participants)
    realtime.publish([`user:${userId}`], { type: 'matchUpdated', matchId });
}
