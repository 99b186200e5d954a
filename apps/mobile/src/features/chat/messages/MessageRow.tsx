import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserRuntime } from '../../../runtime/contexts';
import { Avatar, Column, Row, Text } from '../../../ui';
import { useFormat } from '../../common/useFormat';
import { getSenderName } from '../conversationNames';
import { AnswerNotice } from '../proposals/AnswerNotice';
import { ProposalCard } from '../proposals/ProposalCard';
import { ConversationNotice } from './ConversationNotice';
import { MatchCardMessage } from './MatchCardMessage';
import { MessageStatus } from './MessageStatus';
import { RemovedMessageBubble, TextBubble } from './TextBubble';
import { isSenderContent, type TimelineItem } from './timeline';

type MessageRowProps = {
  item: TimelineItem;
  conversation: Conversation;
  /** Called when the user touches and holds another member's text or proposal. */
  onSelect?: (item: TimelineItem) => void;
};

export function MessageRow({ item, conversation, onSelect }: MessageRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const { formatDay, formatTime } = useFormat();
  const { content } = item;
  const isOwn = item.senderId === useUserRuntime().userId;
  const senderName = isOwn ? t`You` : getSenderName(i18n, conversation, item);
  const hasSenderLine = conversation.isGroup && !isOwn;
  const hasRecipients = conversation.otherMembers.length > 0;
  const messageKey = { conversationId: conversation.id, messageId: item.id };
  const selectItem = isOwn ? undefined : (): void => onSelect?.(item);

  function renderContent(): ReactNode {
    switch (content.kind) {
      case 'text':
        return <TextBubble text={content.body} senderName={senderName} isOwn={isOwn} onLongPress={selectItem} />;
      case 'removed':
        return <RemovedMessageBubble />;
      case 'proposal':
        return (
          <ProposalCard
            messageKey={messageKey}
            proposal={content}
            isOwn={isOwn}
            canBeAnswered={item.status === 'sent' && hasRecipients}
            onLongPress={selectItem}
          />
        );
      case 'answer':
        return (
          <AnswerNotice answer={content.answer} proposalAt={content.proposalAt} name={isOwn ? null : senderName} />
        );
      case 'departure':
        return <ConversationNotice icon={LogOut} tone="neutral" text={t`${senderName} left the chat`} />;
      case 'match':
        return <MatchCardMessage messageKey={messageKey} card={content} />;
    }
  }

  return (
    <Column gap={4} align={isOwn ? 'flex-end' : 'flex-start'} style={{ paddingTop: item.startsGroup ? 8 : 3 }}>
      {item.startsDay && (
        <Text variant="caption" color="textMuted" style={styles.day}>
          {formatDay(item.sentAt)}
        </Text>
      )}
      {isSenderContent(content) && hasSenderLine && item.startsGroup && (
        <Row gap={6} style={styles.senderLine}>
          <Avatar userId={item.senderId} name={item.senderName} size={24} />
          <Text variant="captionStrong" numberOfLines={1} style={styles.senderName}>
            {senderName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTime(item.sentAt)}
          </Text>
        </Row>
      )}
      {renderContent()}
      {isSenderContent(content) && !hasSenderLine && item.endsGroup && (
        <MessageStatus item={item} isOwn={isOwn} hasRecipients={hasRecipients} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center', paddingVertical: 6 },
  senderLine: { maxWidth: '100%', paddingTop: 4 },
  senderName: { flexShrink: 1 },
});
