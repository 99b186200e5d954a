import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, TextButton } from '../../../ui';
import { useStorageErrorGuard } from '../../common/errorMessages';
import { useFormat } from '../../common/useFormat';
import { useIsOffline } from '../../common/useIsOffline';
import { useOutbox } from '../useOutbox';
import type { TimelineItem } from './timeline';

type MessageStatusProps = { item: TimelineItem; isOwn: boolean; hasRecipients: boolean };

/** The line below a group of messages: its time, or why it has not been sent. */
export function MessageStatus({ item, isOwn, hasRecipients }: MessageStatusProps): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useFormat();
  const isOffline = useIsOffline();
  if (item.status === 'refused') return <RefusedMessageStatus item={item} hasRecipients={hasRecipients} />;

  const isQueued = item.status === 'queued';
  const queuedLabel = isOffline ? t`Sends when you’re online` : t`Sending…`;
  return (
    <Row gap={4} style={styles.status}>
      <Text variant="caption" color="textMuted" align="right" style={styles.label}>
        {isQueued ? queuedLabel : formatTime(item.sentAt)}
      </Text>
      {isOwn && <Icon source={isQueued ? Clock : Check} color="textMuted" size={14} />}
    </Row>
  );
}

function RefusedMessageStatus({ item, hasRecipients }: Omit<MessageStatusProps, 'isOwn'>): ReactNode {
  const { t } = useLingui();
  const outbox = useOutbox();
  const guardStorageError = useStorageErrorGuard();

  const canRetry = hasRecipients && item.refusalCode !== 'PROPOSAL_EXPIRED';
  const retryLabel = item.refusalCode === 'PROPOSAL_VENUE_NOT_FOUND' ? t`Send without it` : t`Send again`;

  function describeRefusal(): string {
    switch (item.refusalCode) {
      case 'NOT_FOUND':
      case 'CONVERSATION_CLOSED':
        return t`Not sent: this chat was no longer available.`;
      case 'PROPOSAL_EXPIRED':
        return t`Not sent: the proposed time has passed.`;
      case 'LIMIT_EXCEEDED':
        return t`Not sent: the proposed time is too far ahead.`;
      case 'PROPOSAL_VENUE_NOT_FOUND':
        return t`Not sent: the venue is no longer listed.`;
      default:
        return t`Not sent: the server didn’t accept this message.`;
    }
  }

  return (
    <Column align="flex-end" style={styles.status}>
      <Text role="alert" variant="captionStrong" color="negative" align="right">
        {describeRefusal()}
      </Text>
      <Row justify="flex-end" style={styles.actions}>
        <TextButton
          color="negative"
          label={t`Delete`}
          onPress={() => guardStorageError(() => outbox.discardMessage(item.id))}
        />
        {canRetry && (
          <TextButton label={retryLabel} onPress={() => guardStorageError(() => outbox.retryMessage(item.id))} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%', paddingHorizontal: 4 },
  label: { flexShrink: 1 },
  actions: { maxWidth: '100%', flexWrap: 'wrap', columnGap: 20 },
});
