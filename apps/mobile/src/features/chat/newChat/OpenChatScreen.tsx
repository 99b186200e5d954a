import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScreenHeader, ScrollScreen } from '../../../ui';
import { isUnknownIdError } from '../../common/isUnknownIdError';
import { QueryPlaceholder } from '../../common/QueryPlaceholder';
import { UnavailableChatCard } from '../conversation/UnavailableConversation';
import { MessagesSkeleton } from '../messages/MessagesSkeleton';
import { showConversation, useOpenConversationMutation } from './useOpenConversationMutation';

/** Finds or creates the conversation with the route's player, and is then replaced by it. */
export function OpenChatScreen(): ReactNode {
  const { t } = useLingui();
  const { userId, intent } = useLocalSearchParams<{ userId: string; intent?: 'challenge' | 'coaching' }>();
  const { mutate, error, isError } = useOpenConversationMutation();

  function openChat(): void {
    mutate(
      { userIds: [userId], isCoachingRequest: intent === 'coaching' },
      { onSuccess: (conversation) => showConversation(conversation, intent === 'challenge' ? { intent } : null) },
    );
  }

  const openChatOnMount = useEffectEvent(openChat);
  useEffect(() => openChatOnMount(), []);

  return (
    <ScrollScreen header={<ScreenHeader />}>
      {isUnknownIdError(error) ? (
        <UnavailableChatCard />
      ) : (
        <QueryPlaceholder
          query={{ error, isError, refetch: () => Promise.resolve(openChat()) }}
          errorTitle={t`Couldn’t open the chat`}
          skeleton={<MessagesSkeleton />}
        />
      )}
    </ScrollScreen>
  );
}
