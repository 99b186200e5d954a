import type { ServerContext } from '../../context';
import { runTransaction } from '../../database/transactions';
import { createApiError } from '../../errors';
import { hasOtherAdmin, lockClub, requireClubAdmin } from './access';
import { publishClubUpdate } from './publishClubUpdate';

export async function deleteClubAsOnlyAdmin(context: ServerContext, userId: string, clubId: string): Promise<void> {
  await requireClubAdmin(context.db, clubId, userId);
  if (await hasOtherAdmin(context.db, clubId, userId))
    throw createApiError('OTHER_ADMINS_REMAIN', `clubId ${clubId} has admins other than userId ${userId}`);
  await deleteClub(context, clubId);
}

/** Deletes the club with its tables and screens. Its members keep their matches and ratings. */
export async function deleteClub(context: ServerContext, clubId: string): Promise<void> {
  const { affectedUserIds, screenIds } = await runTransaction(context.db, async (transaction) => {
    await lockClub(transaction, clubId);
    const members = await transaction
      .updateTable('players')
      .set({ clubId: null, clubJoinedAt: null })
      .where('clubId', '=', clubId)
      .returning('id')
      .execute();
    const applicants = await transaction
      .deleteFrom('clubJoinRequests')
      .where('clubId', '=', clubId)
      .returning('userId as id')
      .execute();
    const screens = await transaction.deleteFrom('screens').where('clubId', '=', clubId).returning('id').execute();
    await transaction.deleteFrom('clubs').where('id', '=', clubId).execute();
    return { affectedUserIds: [...members, ...applicants].map(({ id }) => id), screenIds: screens.map(({ id }) => id) };
  });
  context.realtime.revokeCredentials(screenIds);
  await publishClubUpdate(context, clubId, affectedUserIds);
}
