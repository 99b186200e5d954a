import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { isPlayerVisibleTo } from '../players/visibility';

/** True for the query's `conversation_members` row unless every other member is hidden from `viewerId`. */
export function isConversationVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    SELECT coalesce(bool_or(${isPlayerVisibleTo(viewerId)}), true)
    FROM conversation_members other JOIN players ON players.id = other.user_id
    WHERE other.conversation_id = conversation_members.conversation_id AND other.user_id <> ${viewerId}
  )`;
}

/** True for the query's `messages` row unless its sender is hidden from `viewerId`, or was when their account was deleted. */
export function isMessageVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql<boolean>`coalesce(
    (SELECT ${isPlayerVisibleTo(viewerId)} FROM players WHERE players.id = messages.sender_id),
    (SELECT messages.seq <> ALL (viewer.hidden_message_seqs) FROM conversation_members viewer
     WHERE viewer.conversation_id = messages.conversation_id AND viewer.user_id = ${viewerId})
  )`;
}

export async function selectMemberIds(db: Database, conversationId: string): Promise<string[]> {
  const members = await db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .execute();
  return members.map((member) => member.userId);
}

export async function canReadConversation(db: Database, conversationId: string, userId: string): Promise<boolean> {
  const member = await db
    .selectFrom('conversationMembers')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .where(isConversationVisibleTo(userId))
    .executeTakeFirst();
  return member !== undefined;
}

export async function requireConversationAccess(db: Database, conversationId: string, userId: string): Promise<void> {
  if (!(await canReadConversation(db, conversationId, userId)))
    throw createNotFoundError('conversationId', conversationId);
}
