import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/**
 * Makes `userId` an anonymous guest in the open matches of `creatorId`, who could otherwise finish each as a rated
 * loss after a block. The match that started last stays, so that a block cannot cancel a match in progress, and so
 * does any match that `userId` is scoring. Returns the ids of the changed matches.
 */
export async function withdrawFromOpenMatches(
  transaction: Database,
  { userId, creatorId }: { userId: string; creatorId: string },
): Promise<string[]> {
  const openMatches = await transaction
    .selectFrom('matchParticipants')
    .innerJoin('matches', 'matches.id', 'matchParticipants.matchId')
    .select(['id', 'status'])
    .where('userId', '=', userId)
    .where('hasMatchEnded', '=', false)
    // After waiting for a finish, PostgreSQL rechecks only the conditions on the locked table.
    .where('endedAt', 'is', null)
    .where('creatorId', '=', creatorId)
    .where('scorerId', '<>', userId)
    .orderBy('startedAt', 'desc')
    .forNoKeyUpdate('matches')
    .execute();
  const matchInProgress = openMatches.find((match) => match.status === 'live');
  const matchIds = openMatches.filter((match) => match !== matchInProgress).map((match) => match.id);
  if (matchIds.length === 0) return [];

  const isOwnRow = sql<boolean>`match_id = ANY (${matchIds}) AND user_id = ${userId}`;
  await transaction.updateTable('matchPlayers').set({ userId: null, isAnonymous: true }).where(isOwnRow).execute();
  await transaction.deleteFrom('matchParticipants').where(isOwnRow).execute();
  await transaction
    .updateTable('matches')
    .set({ rated: false, unratedReason: 'guest' })
    .where(sql<boolean>`id = ANY (${matchIds}) AND rated`)
    .execute();
  return matchIds;
}
