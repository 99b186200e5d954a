import type { JoinRequest } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { buildTimeCursorRow, createPage, formatTimeCursor, PAGE_QUERY_LIMIT } from '../../database/paging';
import { runTransaction } from '../../database/transactions';
import { createNotFoundError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { enqueueNotification } from '../notifications/notify';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';
import { lockClub, requireClub, requireClubAdmin, runAsClubAdmin, selectAdminIds } from './access';
import { addMember, createAlreadyInClubError, selectOwnClubId } from './membership';
import { publishClubUpdate } from './publishClubUpdate';

// Each new request notifies the club's admins.
const JOIN_REQUEST_LIMIT: RateLimit = { name: 'joinRequests', maxCount: 10, windowSeconds: 60 * 60 };

/** Replaces the user's request to another club. Repeating a pending request changes nothing. */
export async function requestToJoin(context: ServerContext, userId: string, clubId: string): Promise<void> {
  const { db } = context;
  await context.rateLimiter.consume(JOIN_REQUEST_LIMIT, userId);
  const previousClub = await selectRequestedClub(db, userId);
  if (previousClub?.id === clubId) return;

  const createdAt = context.clock.getNow();
  await runTransaction(db, async (transaction) => {
    await lockClub(transaction, clubId);
    await requireClub(transaction, clubId);
    if ((await selectOwnClubId(transaction, userId)) !== null) throw createAlreadyInClubError(userId);
    await transaction
      .insertInto('clubJoinRequests')
      .values({ userId, clubId, createdAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ clubId, createdAt }))
      .execute();
    const adminIds = await selectAdminIds(transaction, clubId);
    await enqueueNotification(transaction, { kind: 'joinRequest', clubId, requesterId: userId, adminIds });
  });

  if (previousClub !== null) await publishClubUpdate(context, previousClub.id);
  await publishClubUpdate(context, clubId);
}

export async function withdrawJoinRequest(context: ServerContext, userId: string): Promise<void> {
  const request = await context.db
    .deleteFrom('clubJoinRequests')
    .where('userId', '=', userId)
    .returning('clubId')
    .executeTakeFirst();
  if (request !== undefined) await publishClubUpdate(context, request.clubId);
}

export async function answerJoinRequest(
  context: ServerContext,
  adminId: string,
  { clubId, userId, isApproved }: { clubId: string; userId: string; isApproved: boolean },
): Promise<void> {
  await runAsClubAdmin(context.db, clubId, adminId, async (transaction) => {
    const request = await transaction
      .deleteFrom('clubJoinRequests')
      .where('userId', '=', userId)
      .where('clubId', '=', clubId)
      .returning('userId')
      .executeTakeFirst();
    if (request === undefined) throw createNotFoundError('The join request of userId', userId);
    if (isApproved) await addMember(transaction, { clubId, userId }, context.clock.getNow());
  });
  await publishClubUpdate(context, clubId, [userId]);
}

export async function selectRequestedClub(db: Database, userId: string): Promise<{ id: string; name: string } | null> {
  const club = await db
    .selectFrom('clubJoinRequests')
    .innerJoin('clubs', 'clubs.id', 'clubJoinRequests.clubId')
    .select(['clubs.id', 'clubs.name'])
    .where('clubJoinRequests.userId', '=', userId)
    .executeTakeFirst();
  return club ?? null;
}

export async function listJoinRequests(
  db: Database,
  adminId: string,
  { clubId, cursor }: { clubId: string; cursor?: string },
): Promise<{ requests: JoinRequest[]; nextCursor: string | null }> {
  await requireClubAdmin(db, clubId, adminId);
  let query = db
    .selectFrom('clubJoinRequests as requests')
    .innerJoin('players', 'players.id', 'requests.userId')
    .select([...PLAYER_SUMMARY_COLUMNS, 'requests.createdAt'])
    .where('requests.clubId', '=', clubId)
    .where(isPlayerVisibleTo(adminId))
    .orderBy('requests.createdAt')
    .orderBy('requests.userId')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined)
    query = query.where(sql<boolean>`(requests.created_at, requests.user_id) > ${buildTimeCursorRow(cursor)}`);

  const rows = await query.execute();
  const { pageRows, nextCursor } = createPage(rows, (row) => formatTimeCursor(row.createdAt, row.userId));
  const requests = pageRows.map(({ createdAt, ...player }) => ({ ...player, requestedAt: createdAt.toISOString() }));
  return { requests, nextCursor };
}
