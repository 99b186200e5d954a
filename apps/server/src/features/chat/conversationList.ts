import type { ConversationListEntry, MessagePreview } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildTimeCursorRow, createPage, formatTimeCursor, PAGE_QUERY_LIMIT } from '../../database/paging';
import { isConversationVisibleTo, isMessageVisibleTo } from './access';
import { selectConversations } from './conversationQueries';
import { SENDER_NAME } from './messageQueries';
import { countUnreadMessages } from './unreadMessages';

const EXCERPT_LENGTH = 120;

const PREVIEW_KIND = sql<MessagePreview['kind']>`CASE
  WHEN is_removed THEN 'removed'
  WHEN is_challenge THEN 'challenge'
  WHEN kind = 'answer' THEN proposal_state::text
  ELSE kind::text
END`;

type ConversationPage = { conversations: ConversationListEntry[]; nextCursor: string | null };

/** Lists the conversations in which `userId` can see a message, latest message first. */
export async function listConversations(db: Database, userId: string, cursor?: string): Promise<ConversationPage> {
  let query = db
    .selectFrom('conversationMembers')
    .crossJoinLateral((builder) =>
      builder
        .selectFrom('messages')
        .select([
          'senderId',
          SENDER_NAME.as('senderName'),
          'sentAt',
          PREVIEW_KIND.as('kind'),
          sql<string>`left(body, ${sql.lit(EXCERPT_LENGTH)})`.as('excerpt'),
        ])
        .whereRef('messages.conversationId', '=', 'conversationMembers.conversationId')
        .where(isMessageVisibleTo(userId))
        .orderBy('seq', 'desc')
        .limit(1)
        .as('lastMessage'),
    )
    .selectAll('lastMessage')
    .select(['conversationId', 'lastMessageAt', countUnreadMessages(userId).as('unreadCount')])
    .where('userId', '=', userId)
    .where('lastMessageAt', 'is not', null)
    .$narrowType<{ lastMessageAt: Date }>()
    .where(isConversationVisibleTo(userId))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('conversationId', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (cursor !== undefined)
    query = query.where(sql<boolean>`(last_message_at, conversation_id) < ${buildTimeCursorRow(cursor)}`);

  const rows = await query.execute();
  const { pageRows, nextCursor } = createPage(rows, (row) => formatTimeCursor(row.lastMessageAt, row.conversationId));
  const conversationIds = pageRows.map((row) => row.conversationId);
  const conversationsById = await selectConversations(db, conversationIds, userId);

  const conversations: ConversationListEntry[] = [];
  for (const { conversationId, unreadCount, senderId, senderName, kind, excerpt, sentAt } of pageRows) {
    const conversation = conversationsById.get(conversationId);
    const lastMessage = { senderId, senderName, kind, excerpt, sentAt: sentAt.toISOString() };
    if (conversation !== undefined) conversations.push({ ...conversation, lastMessage, unreadCount });
  }
  return { conversations, nextCursor };
}
