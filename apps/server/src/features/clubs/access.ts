import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';

/** Serializes the changes to one club's members, tables and screens until the transaction ends. */
export async function lockClub(transaction: Database, clubId: string): Promise<void> {
  await transaction.selectFrom('clubs').select('id').where('id', '=', clubId).forNoKeyUpdate().execute();
}

export async function requireClub(db: Database, clubId: string): Promise<void> {
  const club = await db.selectFrom('clubs').select('id').where('id', '=', clubId).executeTakeFirst();
  if (club === undefined) throw createNotFoundError('clubId', clubId);
}

/** A suspended admin cannot act, and so is not listed. */
export async function selectAdminIds(db: Database, clubId: string): Promise<string[]> {
  const admins = await db
    .selectFrom('clubAdmins')
    .innerJoin('players', 'players.id', 'clubAdmins.userId')
    .select('clubAdmins.userId')
    .where('clubAdmins.clubId', '=', clubId)
    .where('players.suspendedAt', 'is', null)
    .execute();
  return admins.map((admin) => admin.userId);
}

export async function hasOtherAdmin(db: Database, clubId: string, userId: string): Promise<boolean> {
  return (await selectAdminIds(db, clubId)).some((adminId) => adminId !== userId);
}

export async function requireClubAdmin(db: Database, clubId: string, userId: string): Promise<void> {
  if ((await selectAdminIds(db, clubId)).includes(userId)) return;
  await requireClub(db, clubId);
  throw createApiError('ADMIN_REQUIRED', `userId ${userId} is not an admin of clubId ${clubId}`);
}

/** Runs `changeClub` in a transaction that holds the club's lock, if `userId` is one of its admins. */
export function runAsClubAdmin<Result>(
  db: Database,
  clubId: string,
  userId: string,
  changeClub: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (transaction) => {
    await lockClub(transaction, clubId);
    await requireClubAdmin(transaction, clubId, userId);
    return changeClub(transaction);
  });
}
