import { MAX_BLOCKED_PLAYER_COUNT, type BlockedPlayer } from '@table-tennis/contract';
import { sql, type Insertable } from 'kysely';
import type { ServerContext } from '../../context';
import { isConstraintViolation, type Database } from '../../database/connection';
import type { Blocks } from '../../database/schema.generated';
import { runTransaction } from '../../database/transactions';
import { createApiError, createNotFoundError } from '../../errors';
import type { RateLimit } from '../../rateLimiter';
import { getUserChannels } from '../../realtime/hub';
import { publishMatchUpdate } from '../matches/publishMatchUpdate';
import { withdrawFromOpenMatches } from '../matches/withdrawFromOpenMatches';

// Each block makes the other player's phone discard its cache.
const BLOCK_LIMIT: RateLimit = { name: 'blocks', maxCount: 100, windowSeconds: 3_600 };

export async function listBlockedPlayers(db: Database, blockerId: string): Promise<BlockedPlayer[]> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('players', 'players.id', 'blocks.blockedId')
    .select(['players.id as userId', 'players.displayName', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId')
    .execute();
  return rows.map(({ createdAt, ...player }) => ({ ...player, blockedAt: createdAt.toISOString() }));
}

export async function blockPlayer(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw createApiError('BAD_REQUEST', `userId ${blockedId} is the caller`);
  await context.rateLimiter.consume(BLOCK_LIMIT, blockerId);

  const { otherBlockCount } = await context.db
    .selectFrom('blocks')
    .select(sql<number>`count(*)::integer`.as('otherBlockCount'))
    .where('blockerId', '=', blockerId)
    .where('blockedId', '<>', blockedId)
    .executeTakeFirstOrThrow();
  if (otherBlockCount >= MAX_BLOCKED_PLAYER_COUNT)
    throw createApiError('LIMIT_EXCEEDED', `userId ${blockerId} has blocked ${MAX_BLOCKED_PLAYER_COUNT} players`);

  const changedMatchIds = await runTransaction(context.db, async (transaction) => {
    if (!(await insertBlock(transaction, { blockerId, blockedId, createdAt: context.clock.getNow() }))) return null;
    return [
      ...(await withdrawFromOpenMatches(transaction, { userId: blockerId, creatorId: blockedId })),
      ...(await withdrawFromOpenMatches(transaction, { userId: blockedId, creatorId: blockerId })),
    ];
  });
  if (changedMatchIds === null) return;

  context.realtime.publish(getUserChannels([blockerId, blockedId]), { type: 'visiblePlayersChanged' });
  for (const matchId of changedMatchIds) await publishMatchUpdate(context, matchId);
}

/** Returns false if the block already exists. */
async function insertBlock(transaction: Database, block: Insertable<Blocks>): Promise<boolean> {
  try {
    const insertedBlock = await transaction
      .insertInto('blocks')
      .values(block)
      .onConflict((conflict) => conflict.doNothing())
      .returning('blockedId')
      .executeTakeFirst();
    return insertedBlock !== undefined;
  } catch (error) {
    if (isConstraintViolation(error, 'blocks_blocked_id_fkey')) throw createNotFoundError('userId', block.blockedId);
    throw error;
  }
}

export async function unblockPlayer(
  { db, realtime }: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  if (numDeletedRows > 0) realtime.publish(getUserChannels([blockerId, blockedId]), { type: 'visiblePlayersChanged' });
}
