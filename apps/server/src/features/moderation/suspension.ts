import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createNotFoundError } from '../../errors';
import { deleteUserSessions } from '../auth/sessions';
import { selectChatPartnerIds } from '../chat/conversationQueries';
import { lockClub } from '../clubs/access';
import { ensureClubHasAdmin, selectOwnClubId } from '../clubs/membership';
import { publishClubUpdate } from '../clubs/publishClubUpdate';
import { deleteSignInBans } from './signInBans';

export async function suspendUser(context: ServerContext, userId: string): Promise<void> {
  const clubId = await selectOwnClubId(context.db, userId);
  const sessionIds = await runTransaction(context.db, async (transaction) => {
    if (clubId !== null) await lockClub(transaction, clubId);
    await setSuspendedAt(transaction, userId, context.clock.getNow());
    if (clubId !== null) await ensureClubHasAdmin(transaction, clubId);
    return deleteUserSessions(transaction, userId);
  });
  context.realtime.revokeCredentials(sessionIds);
  await publishVisibilityChange(context, userId);
  if (clubId !== null) await publishClubUpdate(context, clubId);
}

/** For an account that was deleted while suspended, it lets the user register again. */
export async function unsuspendUser(context: ServerContext, userId: string): Promise<void> {
  if (await deleteSignInBans(context.db, userId)) return;
  await setSuspendedAt(context.db, userId, null);
  await publishVisibilityChange(context, userId);
}

async function publishVisibilityChange({ db, realtime }: ServerContext, userId: string): Promise<void> {
  // One publication to all their channels could exceed the size limit of a NOTIFY payload.
  for (const partnerId of await selectChatPartnerIds(db, userId))
    realtime.publish([`user:${partnerId}`], { type: 'visiblePlayersChanged' });
}

async function setSuspendedAt(db: Database, userId: string, suspendedAt: Date | null): Promise<void> {
  await db
    .updateTable('players')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}
