import { CHAT_LIMITS } from '@table-tennis/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { isConversationVisibleTo, isMessageVisibleTo, requireConversationAccess } from './access';

/** The unread count of the query's `conversation_members` row, which belongs to `userId`. */
export function countUnreadMessages(userId: string): RawBuilder<number> {
  return sql<number>`CASE WHEN last_read_seq >= last_message_seq THEN 0 ELSE (
    SELECT count(*)::integer FROM (
      SELECT FROM messages
      WHERE messages.conversation_id = conversation_members.conversation_id
        AND seq > last_read_seq AND seq <= last_message_seq
        AND sender_id IS DISTINCT FROM ${userId} AND ${isMessageVisibleTo(userId)}
      ORDER BY seq LIMIT ${sql.lit(CHAT_LIMITS.unreadCount)}
    ) AS unread_messages
  ) END`;
}

export async function getTotalUnreadCount(db: Database, userId: string): Promise<{ unreadCount: number }> {
  return db
    .selectFrom('conversationMembers')
    .select(sql<number>`coalesce(sum(${countUnreadMessages(userId)}), 0)::integer`.as('unreadCount'))
    .where('userId', '=', userId)
    .whereRef('lastReadSeq', '<', 'lastMessageSeq')
    .where(isConversationVisibleTo(userId))
    .executeTakeFirstOrThrow();
}

/** The read position never moves back, and never past the latest message. */
export async function markMessagesRead(
  { db, realtime }: ServerContext,
  userId: string,
  { conversationId, seq }: { conversationId: string; seq: number },
): Promise<void> {
  await requireConversationAccess(db, conversationId, userId);
  const newReadSeq = sql<number>`least(${seq}, last_message_seq)`;
  const { numUpdatedRows } = await db
    .updateTable('conversationMembers')
    .set({ lastReadSeq: newReadSeq })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .where('lastReadSeq', '<', newReadSeq)
    .executeTakeFirst();
  if (numUpdatedRows > 0) realtime.publish([`user:${userId}`], { type: 'conversationUpdated', conversationId });
}
