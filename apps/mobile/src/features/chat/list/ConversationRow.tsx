import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CHAT_LIMITS, type ConversationListEntry, type MessagePreview } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserRuntime } from '../../../runtime/contexts';
import { Badge, Column, Icon, Row, Text, Touchable, useColors } from '../../../ui';
import { joinDetails, useFormat } from '../../common/useFormat';
import { ConversationAvatar } from '../ConversationAvatar';
import { getConversationTitle, getSenderName } from '../conversationNames';
import { getConversationHref } from '../links';
import type { OutboxEntry } from '../outbox';
import { useOutboxEntries } from '../useOutbox';
import { getPreviewText } from './previewText';

function convertToPreview({ content, createdAt }: OutboxEntry, senderId: string): MessagePreview {
  const kind = content.kind === 'proposal' && content.isChallenge ? 'challenge' : content.kind;
  return { senderId, senderName: null, kind, excerpt: content.body, sentAt: createdAt };
}

export function ConversationRow({ conversation }: { conversation: ConversationListEntry }): ReactNode {
  const { t, i18n } = useLingui();
  const { formatDate, formatDay, formatTime } = useFormat();
  const { userId, adapters } = useUserRuntime();
  const unsentEntries = useOutboxEntries(conversation.id);
  const unsentEntry = unsentEntries.at(-1);
  const hasRefusedMessage = unsentEntries.some((entry) => entry.refusalCode !== null);
  const preview = unsentEntry === undefined ? conversation.lastMessage : convertToPreview(unsentEntry, userId);
  const { unreadCount } = conversation;

  function describePreview(): string {
    const text = getPreviewText(i18n, preview);
    if (hasRefusedMessage) return t`A message wasn’t sent`;
    if (preview.senderId === userId) return t`You: ${text}`;
    const name = getSenderName(i18n, conversation, preview);
    return conversation.isGroup ? t`${name}: ${text}` : text;
  }

  function formatSentAt(sentAt: string): string {
    const nowMs = adapters.clock.getNowMs();
    if (isSameDay(sentAt, nowMs)) return formatTime(sentAt);
    if (isSameYear(sentAt, nowMs)) return formatDay(sentAt);
    return formatDate(sentAt, { day: 'numeric', month: 'numeric', year: '2-digit' });
  }

  const title = getConversationTitle(i18n, conversation);
  const time = formatSentAt(preview.sentAt);
  const coachingLabel = conversation.coachId === null ? null : t`Coaching request`;
  const unreadLabel = t`${plural(unreadCount, { one: '# unread message', other: '# unread messages' })}`;

  return (
    <Touchable
      aria-label={joinDetails([title, coachingLabel, unreadCount > 0 && unreadLabel, describePreview(), time])}
      onPress={() => router.push(getConversationHref(conversation.id))}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={48} />
      <Column flex={1} gap={2}>
        <Row gap={8}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {title}
          </Text>
          <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'textMuted'} maxFontSizeMultiplier={1.2}>
            {time}
          </Text>
        </Row>
        <Row gap={8}>
          <Text color={unreadCount > 0 ? 'text' : 'textMuted'} numberOfLines={1} style={styles.text}>
            {describePreview()}
          </Text>
          {hasRefusedMessage && <Icon source={CircleAlert} color="negative" size={18} />}
          {!hasRefusedMessage && unsentEntry !== undefined && <Icon source={Clock} color="textMuted" size={16} />}
          {unreadCount > 0 && <UnreadCount count={unreadCount} />}
        </Row>
        {coachingLabel !== null && (
          <Badge tone="primary" icon={GraduationCap} label={coachingLabel} style={styles.coachingBadge} />
        )}
      </Column>
    </Touchable>
  );
}

function UnreadCount({ count }: { count: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.unreadCount, { backgroundColor: colors.sideA }]}>
      <Text variant="captionStrong" color="onSide" align="center" maxFontSizeMultiplier={1.2}>
        {count < CHAT_LIMITS.unreadCount ? count : `${count}+`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
  coachingBadge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 4 },
  unreadCount: { minWidth: 22, height: 22, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.pill },
});
