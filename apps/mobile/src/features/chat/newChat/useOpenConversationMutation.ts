import type { Conversation, OpenConversationInput } from '@table-tennis/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useUserRuntime } from '../../../runtime/contexts';
import { listCachedConversations } from '../chatCache';
import { getConversationHref, getProposalHref, type ProposalParams } from '../links';

/** A listed conversation with one player opens from the cache, and so also offline. */
export function useOpenConversationMutation(): UseMutationResult<Conversation, Error, OpenConversationInput> {
  const user = useUserRuntime();

  async function openConversation(input: OpenConversationInput): Promise<Conversation> {
    const cachedConversation = listCachedConversations(user).find(
      ({ isGroup, otherMembers }) => !isGroup && otherMembers[0]?.userId === input.userIds[0],
    );
    if (cachedConversation !== undefined && input.userIds.length === 1 && !input.isCoachingRequest)
      return cachedConversation;

    const conversation = await user.api.chat.openConversation(input);
    const queryKey = user.queries.chat.getConversation.queryKey({ input: { conversationId: conversation.id } });
    user.queryClient.setQueryData(queryKey, conversation);
    return conversation;
  }

  return useMutation({ mutationFn: openConversation });
}

/** Replaces the current screen with the conversation. With `proposalParams`, the proposal form opens on top of it. */
export function showConversation({ id }: Conversation, proposalParams: ProposalParams | null): void {
  router.replace(getConversationHref(id));
  if (proposalParams !== null) router.push(getProposalHref(id, proposalParams));
}
