import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { ScreenHeader, ScrollScreen } from '../../../ui';
import { isUnknownIdError } from '../../common/isUnknownIdError';
import { QueryPlaceholder } from '../../common/QueryPlaceholder';
import { listCachedConversations } from '../chatCache';
import { UnavailableConversation } from './UnavailableConversation';

type ConversationLoaderProps = { skeleton?: ReactNode; children: (conversation: Conversation) => ReactNode };

/** Shows the loading or error screen for the route's `conversationId` until the conversation is known. */
export function ConversationLoader({ skeleton, children }: ConversationLoaderProps): ReactNode {
  const { t } = useLingui();
  const user = useUserRuntime();
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const query = useQuery(user.queries.chat.getConversation.queryOptions({ input: { conversationId }, staleTime: 0 }));

  if (isUnknownIdError(query.error)) return <UnavailableConversation conversationId={conversationId} />;

  const conversation = query.data ?? listCachedConversations(user).find(({ id }) => id === conversationId);
  if (conversation !== undefined) return children(conversation);
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <QueryPlaceholder query={query} errorTitle={t`Couldn’t open the chat`} skeleton={skeleton} />
    </ScrollScreen>
  );
}
