import type { ChannelPayload, ChatMessage } from '@table-tennis/contract';
import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { useChannel } from '../../common/useChannel';
import { discardOlderMessagePages, invalidateChatSummaries, refetchMessages, refreshMessage } from '../chatCache';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Follows a conversation live, and marks it as read while it is on screen. `messages` are newest first. */
export function useMessages(conversationId: string): { messages: ChatMessage[]; query: UseInfiniteQueryResult } {
  const user = useUserRuntime();
  const query = useInfiniteQuery(
    user.queries.chat.listMessages.infiniteOptions({
      input: (cursor: number | null) => ({ conversationId, cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      // Messages that arrive while the conversation is closed are not added to its cache.
      staleTime: 0,
    }),
  );
  const messages = query.data?.pages.flatMap((page) => page.messages) ?? [];

  function handlePayload(payload: ChannelPayload): void {
    if (payload.type === 'messageUpdated') void refreshMessage(user, payload);
    if (payload.type !== 'matchUpdated') return;
    const card = messages.find(({ content }) => content.kind === 'match' && content.matchId === payload.matchId);
    if (card === undefined) void refetchMessages(user, conversationId);
    else void refreshMessage(user, { conversationId, messageId: card.id });
  }

  useChannel(`conversation:${conversationId}`, {
    onPayload: handlePayload,
    onSubscribed: () => void refetchMessages(user, conversationId),
  });
  useEffect(() => () => discardOlderMessagePages(user, conversationId), [user, conversationId]);
  useMarkAsRead(conversationId, messages[0]?.seq, query.dataUpdatedAt);

  return { messages, query };
}

/** A failed request is repeated when `fetchedAtMs` next changes. */
function useMarkAsRead(conversationId: string, seq: number | undefined, fetchedAtMs: number): void {
  const user = useUserRuntime();
  const isScreenVisible = useIsScreenVisible();
  const reportedSeq = useRef<number>(undefined);
  const { mutate: markRead } = useMutation(
    user.queries.chat.markRead.mutationOptions({ onSuccess: () => invalidateChatSummaries(user) }),
  );
  useEffect(() => {
    if (!isScreenVisible || seq === undefined || seq === reportedSeq.current) return;
    reportedSeq.current = seq;
    markRead({ conversationId, seq }, { onError: () => (reportedSeq.current = undefined) });
  }, [isScreenVisible, conversationId, seq, fetchedAtMs, markRead]);
}
