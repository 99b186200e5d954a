import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Icon, IconButton, navigateBack, Row, Text, Touchable, useWindowClass } from '../../../ui';
import { joinDetails } from '../../common/useFormat';
import { LEVEL_NAMES } from '../../players/levels';
import { ConversationAvatar } from '../ConversationAvatar';
import { getConversationTitle } from '../conversationNames';
import { useStartMatch } from './useStartMatch';

// With larger text, the label of Start match would leave no room for the name.
const MAX_FONT_SCALE_FOR_BUTTON_LABEL = 1.15;

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t, i18n } = useLingui();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowClass();
  const startMatch = useStartMatch(conversation);
  const title = getConversationTitle(i18n, conversation);
  const [member] = conversation.otherMembers;
  const startButton = { variant: 'tonal', icon: Play, label: t`Start match`, onPress: startMatch } as const;

  function getSubtitle(): string | null {
    if (member === undefined) return null;
    if (conversation.coachId !== null) return t`Coaching request`;
    if (!conversation.isGroup) return joinDetails([String(member.rating), t(LEVEL_NAMES[member.level])]);
    const playerCount = conversation.otherMembers.length + 1;
    return t`${plural(playerCount, { one: '# player', other: '# players' })}`;
  }

  const subtitle = getSubtitle();
  const hasRoomForLabel = !isNarrow && fontScale <= MAX_FONT_SCALE_FOR_BUTTON_LABEL;
  return (
    <Row gap={8} style={styles.header}>
      <IconButton label={t`Back`} icon={ChevronLeft} onPress={navigateBack} />
      <Touchable
        aria-label={t`Chat details: ${title}`}
        onPress={() => router.push(`/chats/${conversation.id}/details`)}
        style={styles.identity}
      >
        <ConversationAvatar conversation={conversation} size={40} />
        <Column flex={1}>
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </Text>
            <Icon source={ChevronRight} color="textMuted" size={16} />
          </Row>
          {subtitle !== null && (
            <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </Column>
      </Touchable>
      {member !== undefined &&
        (hasRoomForLabel ? <Button {...startButton} isCompact /> : <IconButton {...startButton} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: sizes.screenMargin, paddingVertical: 8 },
  identity: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
