import { getErrorCode } from '@table-tennis/client';
import type { ChatMessage, ConversationListEntry, MessageKey } from '@table-tennis/contract';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import type { UserContext } from '../../runtime/userRuntime';
import { upsertMessage, type MessagePage } from './messagePages';

function getMessagesFilter({ queries }: UserContext, conversationId: string): QueryFilters {
  return { queryKey: queries.chat.listMessages.key({ input: { conversationId } }) };
}

/** Refetches what a new message can change outside its conversation. */
export function invalidateChatSummaries({ queries, queryClient }: UserContext): void {
  const { listConversations, getUnreadCount, listUpcomingProposals } = queries.chat;
  for (const route of [listConversations, getUnreadCount, listUpcomingProposals]) {
    void queryClient.invalidateQueries({ queryKey: route.key() });
  }
}

/** Puts one message into its conversation's loaded pages, which saves refetching all of them. */
export async function cacheMessage(context: UserContext, message: ChatMessage): Promise<void> {
  const { queryClient } = context;
  const filter = getMessagesFilter(context, message.conversationId);
  // A running fetch would overwrite the change with older data, so it is restarted.
  const wasFetching = queryClient.isFetching(filter) > 0;
  if (wasFetching) await queryClient.cancelQueries(filter);
  queryClient.setQueriesData<InfiniteData<MessagePage>>(
    filter,
    (data) => data && { ...data, pages: upsertMessage(data.pages, message) },
  );
  if (wasFetching) void queryClient.invalidateQueries(filter);
}

/** It never rejects. */
export async function refreshMessage(context: UserContext, { conversationId, messageId }: MessageKey): Promise<void> {
  try {
    const message = await context.api.chat.getMessage({ conversationId, messageId });
    await cacheMessage(context, message);
    if (message.content.kind === 'departure') await refetchMembers(context, conversationId);
  } catch (error) {
    // In a group, a blocked member's message is NOT_FOUND.
    if (getErrorCode(error) !== 'NOT_FOUND') await refetchMessages(context, conversationId);
  }
}

function refetchMembers({ queries, queryClient }: UserContext, conversationId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queries.chat.getConversation.key({ input: { conversationId } }) });
}

/** Unlike `invalidateQueries` alone, this also restarts a first fetch, which may predate the change. */
export async function refetchMessages(context: UserContext, conversationId: string): Promise<void> {
  const filter = getMessagesFilter(context, conversationId);
  await context.queryClient.cancelQueries(filter);
  await context.queryClient.invalidateQueries(filter);
}

/** Keeps a closed conversation's cache small, and its next refetch to one request. */
export function discardOlderMessagePages(context: UserContext, conversationId: string): void {
  context.queryClient.setQueriesData<InfiniteData<MessagePage>>(
    getMessagesFilter(context, conversationId),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
}

/** The entries of the chats list as last loaded. They let a conversation open offline. */
export function listCachedConversations({ queries, queryClient }: UserContext): ConversationListEntry[] {
  return queryClient
    .getQueriesData<InfiniteData<{ conversations: ConversationListEntry[] }>>({
      queryKey: queries.chat.listConversations.key(),
    })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.conversations) ?? []);
}
