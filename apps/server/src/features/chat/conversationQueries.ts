import type { Conversation } from '@table-tennis/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';
import { PLAYER_SUMMARY_COLUMNS } from '../players/summaries';
import { isPlayerVisibleTo } from '../players/visibility';
import { requireConversationAccess } from './access';

/** Returns conversations by id, as their member `viewerId` sees them. It does not check access. */
export async function selectConversations(
  db: Database,
  conversationIds: string[],
  viewerId: string,
): Promise<Map<string, Conversation>> {
  const conversations = new Map<string, Conversation>();
  if (conversationIds.length === 0) return conversations;
  const memberRows = await db
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationMembers.conversationId', 'conversations.id')
    .innerJoin('players', 'players.id', 'conversationMembers.userId')
    .select(['conversations.id', 'coachId', sql<boolean>`member_count > 2`.as('isGroup'), ...PLAYER_SUMMARY_COLUMNS])
    .where('conversations.id', '=', sql<string>`ANY(${conversationIds}::uuid[])`)
    .where(isPlayerVisibleTo(viewerId))
    .orderBy('players.displayName')
    .orderBy('players.id')
    .execute();

  for (const { id, coachId, isGroup, ...member } of memberRows) {
    const conversation: Conversation = conversations.get(id) ?? { id, isGroup, otherMembers: [], coachId: null };
    if (member.userId !== viewerId) conversation.otherMembers.push(member);
    if (member.userId === coachId) conversation.coachId = coachId;
    conversations.set(id, conversation);
  }
  return conversations;
}

/** The ids of everyone who shares a conversation with `userId`. */
export async function selectChatPartnerIds(db: Database, userId: string): Promise<string[]> {
  const partners = await db
    .selectFrom('conversationMembers as own')
    .innerJoin('conversationMembers as partner', 'partner.conversationId', 'own.conversationId')
    .select('partner.userId')
    .distinct()
    .where('own.userId', '=', userId)
    .where('partner.userId', '<>', userId)
    .execute();
  return partners.map((partner) => partner.userId);
}

export async function getConversation(db: Database, conversationId: string, viewerId: string): Promise<Conversation> {
  await requireConversationAccess(db, conversationId, viewerId);
  const conversation = (await selectConversations(db, [conversationId], viewerId)).get(conversationId);
  if (conversation === undefined) throw createNotFoundError('conversationId', conversationId);
  return conversation;
}
