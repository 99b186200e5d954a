import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';
import { lockClub, requireClubAdmin, runAsClubAdmin, selectAdminIds } from './access';
import { publishClubUpdate } from './publishClubUpdate';

type Membership = { clubId: string; userId: string };

/** Also ends the player's pending join request. */
export async function addMember(transaction: Database, { clubId, userId }: Membership, now: Date): Promise<void> {
  const player = await transaction
    .updateTable('players')
    .set({ clubId, clubJoinedAt: now })
    .where('id', '=', userId)
    .where('clubId', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (player === undefined) throw createAlreadyInClubError(userId);
  await transaction.deleteFrom('clubJoinRequests').where('userId', '=', userId).execute();
}

export function createAlreadyInClubError(userId: string): Error {
  return createApiError('ALREADY_IN_CLUB', `userId ${userId} is a member of a club, and must leave it first`);
}

export async function selectOwnClubId(db: Database, userId: string): Promise<string | null> {
  const player = await db.selectFrom('players').select('clubId').where('id', '=', userId).executeTakeFirst();
  return player?.clubId ?? null;
}

export async function updateMember(
  context: ServerContext,
  callerId: string,
  { isAdmin, ...membership }: Membership & { isAdmin: boolean },
): Promise<void> {
  const { clubId, userId } = membership;
  await runAsClubAdmin(context.db, clubId, callerId, async (transaction) => {
    await requireMember(transaction, membership);
    if (isAdmin) return insertAdmin(transaction, membership);
    await assertIsNotLastAdmin(transaction, membership);
    await transaction.deleteFrom('clubAdmins').where('userId', '=', userId).execute();
  });
  await publishClubUpdate(context, clubId, [userId]);
}

/** Members may remove themselves; only an admin may remove another. */
export async function removeMember(context: ServerContext, callerId: string, membership: Membership): Promise<void> {
  const { clubId, userId } = membership;
  await runTransaction(context.db, async (transaction) => {
    await lockClub(transaction, clubId);
    if (userId !== callerId) await requireClubAdmin(transaction, clubId, callerId);
    await requireMember(transaction, membership);
    await assertIsNotLastAdmin(transaction, membership);
    await deleteMembership(transaction, userId);
  });
  await publishClubUpdate(context, clubId, [userId]);
}

/** For account deletion. A sole admin's club passes to its longest-standing member, or is deleted if it has none. */
export async function removeUserFromClub(transaction: Database, userId: string): Promise<void> {
  const clubId = await selectOwnClubId(transaction, userId);
  if (clubId === null) return;
  await lockClub(transaction, clubId);
  await deleteMembership(transaction, userId);
  if (!(await ensureClubHasAdmin(transaction, clubId)))
    await transaction.deleteFrom('clubs').where('id', '=', clubId).execute();
}

/**
 * Appoints the longest-standing member if no admin can act. Returns false if the club has no member.
 * The transaction must hold the club's lock.
 */
export async function ensureClubHasAdmin(transaction: Database, clubId: string): Promise<boolean> {
  if ((await selectAdminIds(transaction, clubId)).length > 0) return true;

  const successor = await transaction
    .selectFrom('players')
    .select('id')
    .where('clubId', '=', clubId)
    .orderBy('suspendedAt', (order) => order.asc().nullsFirst())
    .orderBy('clubJoinedAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (successor === undefined) return false;
  await insertAdmin(transaction, { clubId, userId: successor.id });
  return true;
}

export async function insertAdmin(transaction: Database, membership: Membership): Promise<void> {
  await transaction
    .insertInto('clubAdmins')
    .values(membership)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function deleteMembership(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('clubAdmins').where('userId', '=', userId).execute();
  await transaction.updateTable('players').set({ clubId: null, clubJoinedAt: null }).where('id', '=', userId).execute();
}

async function requireMember(db: Database, { clubId, userId }: Membership): Promise<void> {
  if ((await selectOwnClubId(db, userId)) !== clubId) throw createNotFoundError('userId', userId);
}

async function assertIsNotLastAdmin(db: Database, { clubId, userId }: Membership): Promise<void> {
  const adminIds = await selectAdminIds(db, clubId);
  if (adminIds.length === 1 && adminIds.includes(userId))
    throw createApiError('LAST_ADMIN', `userId ${userId} is the last admin of clubId ${clubId}`);
}
