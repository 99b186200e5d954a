import type { ResultReview } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { requireMatchAccess } from '../matches/access';
import { publishMatchUpdate } from '../matches/publishMatchUpdate';
import { lockMatchResult, setMatchReversed } from './reversal';
import { createReviewClosedError, getReview } from './reviews';

/** Idempotent: a repeat by the same user changes nothing. */
export async function disputeResult(context: ServerContext, userId: string, matchId: string): Promise<ResultReview> {
  const now = context.clock.getNow();
  await requireMatchAccess(context.db, matchId, userId);
  await recordDispute(context.db, userId, matchId, now);

  const review = await getReview(context.db, userId, matchId, now);
  if (!review.isDisputedByCurrentUser) throw createReviewClosedError(matchId, review);
  await publishMatchUpdate(context, matchId);
  return review;
}

/** Does nothing if the user's review of `matchId` is closed. */
export function recordDispute(db: Database, userId: string, matchId: string, now: Date): Promise<void> {
  return runTransaction(db, async (transaction) => {
    await lockMatchResult(transaction, matchId);
    const { deadline } = await getReview(transaction, userId, matchId, now);
    if (deadline === null) return;

    const needsModeratorFirst = await hasOpenDisputeWithOtherOpponent(transaction, userId, matchId);
    await openDispute(transaction, userId, matchId, now);
    if (!needsModeratorFirst) await setMatchReversed(transaction, matchId, true, now);
  });
}

/** Several players can dispute one doubles match. A moderator decides it once. */
async function openDispute(transaction: Database, userId: string, matchId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('matchResults')
    .set({ reviewStatus: 'disputed' })
    .where('matchId', '=', matchId)
    .where('userId', '=', userId)
    .execute();
  const newDispute = await transaction
    .insertInto('disputes')
    .values({ matchId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('matchId')
    .executeTakeFirst();
  if (newDispute === undefined) return;

  await transaction
    .insertInto('moderationRecords')
    .values({ subject: 'dispute', subjectId: matchId, reporterId: userId, createdAt: now })
    .execute();
}

/**
 * Whether the user has an open dispute of a match that shares no opponent with `matchId`. INTERSECT treats null ids
 * as equal, so an opponent cannot protect their results from reversal by deleting their account.
 */
async function hasOpenDisputeWithOtherOpponent(db: Database, userId: string, matchId: string): Promise<boolean> {
  const dispute = await db
    .selectFrom('matchResults')
    .innerJoin('disputes', 'disputes.matchId', 'matchResults.matchId')
    .select('disputes.matchId')
    .where('userId', '=', userId)
    .where('reviewStatus', '=', 'disputed')
    .where('disputes.status', '=', 'open')
    .where(
      sql<boolean>`NOT EXISTS (
        ${buildOpponentIds(userId, sql.ref('disputes.matchId'))} INTERSECT ${buildOpponentIds(userId, sql.val(matchId))}
      )`,
    )
    .limit(1)
    .executeTakeFirst();
  return dispute !== undefined;
}

function buildOpponentIds(userId: string, matchId: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    SELECT opponent.user_id FROM match_players AS own JOIN match_players AS opponent USING (match_id)
    WHERE match_id = ${matchId} AND own.user_id = ${userId} AND opponent.side <> own.side
  )`;
}
