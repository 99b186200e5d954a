import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { enqueueRefreshTokenRevocations } from '../auth/appleRefreshTokens';
import { deleteUserSessions } from '../auth/sessions';
import { removeUserFromClub, selectOwnClubId } from '../clubs/membership';
import { publishClubUpdate } from '../clubs/publishClubUpdate';
import { banSignInIfSuspended } from '../moderation/signInBans';
import { selectOwnMatchIds } from './ownMatches';

type DeletedMatch = { id: string; tableId: string | null };

/** Deleting the `users` row does most of the work: each foreign key either cascades or leaves an anonymous row. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { db, realtime } = context;
  const clubId = await selectOwnClubId(db, userId);

  const { sessionIds, deletedMatches } = await runTransaction(db, async (transaction) => {
    const matchIds = await selectOwnMatchIds(transaction, userId);
    // A finish or a dispute locks its match before its players, so the other order would deadlock.
    await sql`SELECT FROM matches WHERE id = ANY (${matchIds}) ORDER BY id FOR NO KEY UPDATE`.execute(transaction);

    await removeUserFromClub(transaction, userId);
    await banSignInIfSuspended(context, transaction, userId);
    await enqueueRefreshTokenRevocations(transaction, userId);
    const sessionIds = await deleteUserSessions(transaction, userId);

    const user = await transaction.deleteFrom('users').where('id', '=', userId).returning('email').executeTakeFirst();
    if (user?.email) await transaction.deleteFrom('emailCodes').where('email', '=', user.email).execute();
    return { sessionIds, deletedMatches: await deleteUnreadableMatches(transaction, matchIds) };
  });

  realtime.revokeCredentials(sessionIds);
  for (const { id: matchId, tableId } of deletedMatches) {
    if (tableId !== null) realtime.publish([`table:${tableId}`], { type: 'matchUpdated', matchId });
  }
  if (clubId !== null) await publishClubUpdate(context, clubId);
}

/** Deletes those of `matchIds` that no account can open any more, and with them the names of their guests. */
function deleteUnreadableMatches(transaction: Database, matchIds: string[]): Promise<DeletedMatch[]> {
  return transaction
    .deleteFrom('matches')
    .where(sql<boolean>`id = ANY (${matchIds})`)
    .where('conversationId', 'is', null)
    .where(sql<boolean>`NOT EXISTS (SELECT FROM match_participants WHERE match_id = matches.id)`)
    .returning(['id', 'tableId'])
    .execute();
}
