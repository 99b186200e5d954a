import { sql, type RawBuilder } from 'kysely';

/** True if `viewerId` has blocked, or is blocked by, the user in `userIdColumn`, such as 'messages.senderId'. */
export function isBlockedWith(viewerId: string, userIdColumn: string): RawBuilder<boolean> {
  return sql<boolean>`coalesce(${sql.ref(userIdColumn)} IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}
  ), false)`;
}

/** True if `viewerId` may see the query's `players` row. Every query that lists players uses it. */
export function isPlayerVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(players.suspended_at IS NULL AND NOT ${isBlockedWith(viewerId, 'players.id')})`;
}
