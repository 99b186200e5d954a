import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../../runtime/contexts';
import { Button, MessageCard, ScreenHeader, ScrollScreen } from '../../../ui';
import { MessageRow } from '../messages/MessageRow';
import { buildTimeline } from '../messages/timeline';
import { useOutboxEntries } from '../useOutbox';

export function UnavailableChatCard(): ReactNode {
  const { t } = useLingui();
  return (
    <MessageCard
      icon={MessageCircleOff}
      iconColor="textMuted"
      title={t`This chat isn’t available`}
      message={t`You can’t read or send messages here.`}
    >
      <Button variant="outline" isCompact label={t`Go to your chats`} onPress={() => router.dismissTo('/chats')} />
    </MessageCard>
  );
}

/** The user's unsent messages stay visible until they delete them. */
export function UnavailableConversation({ conversationId }: { conversationId: string }): ReactNode {
  const timeline = buildTimeline([], useOutboxEntries(conversationId), useUserRuntime().userId);
  const conversation = { id: conversationId, isGroup: false, otherMembers: [], coachId: null };
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <UnavailableChatCard />
      {timeline.map((item) => (
        <MessageRow key={item.id} item={item} conversation={conversation} />
      ))}
    </ScrollScreen>
  );
}
