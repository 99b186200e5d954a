import type { PlayerSummary } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { isPlayerVisibleTo } from './visibility';

/** Selects a `PlayerSummary` from the query's `players` row. */
export const PLAYER_SUMMARY_COLUMNS = [
  'players.id as userId',
  'players.displayName',
  'players.level',
  'players.rating',
  'players.ratedMatchCount',
  sql<string | null>`(SELECT name FROM clubs WHERE clubs.id = players.club_id)`.as('clubName'),
] as const;

/** Returns the players that `viewerId` may see, in the order of `userIds` and without repeats. */
export async function selectVisiblePlayers(
  db: Database,
  viewerId: string,
  userIds: string[],
): Promise<PlayerSummary[]> {
  if (userIds.length === 0) return [];
  const players = await db
    .selectFrom('players')
    .select(PLAYER_SUMMARY_COLUMNS)
    .where('players.id', 'in', userIds)
    .where(isPlayerVisibleTo(viewerId))
    .execute();
  return players.sort((first, second) => userIds.indexOf(first.userId) - userIds.indexOf(second.userId));
}

/** Throws NOT_FOUND for the first of `userIds` that `viewerId` may not see. */
export async function requireVisiblePlayers(db: Database, viewerId: string, userIds: string[]): Promise<void> {
  const players = await selectVisiblePlayers(db, viewerId, userIds);
  const hiddenUserId = userIds.find((userId) => !players.some((player) => player.userId === userId));
  if (hiddenUserId !== undefined) throw createNotFoundError('userId', hiddenUserId);
}
