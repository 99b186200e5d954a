import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Conversation } from '@table-tennis/contract';
import { sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, IconButton, navigateBack, Row, Text, Touchable } from '../../../ui';
import { joinDetails } from '../../common/useFormat';
import { LEVEL_NAMES } from '../../players/levels';
import { ConversationAvatar } from '../ConversationAvatar';
import { getConversationTitle } from '../conversationNames';
import { useStartMatch } from './useStartMatch';

/** At a `fontScale` of 1. In a narrower window, the label of Start match would truncate most names. */
const MIN_WIDTH_FOR_BUTTON_LABEL = 390;

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { t, i18n } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const startMatch = useStartMatch(conversation);
  const title = getConversationTitle(i18n, conversation);
  const [member] = conversation.otherMembers;
  const startButton = { variant: 'tonal', label: t`Start match`, onPress: startMatch } as const;

  function getSubtitle(): string | null {
    if (member === undefined) return null;
    if (conversation.coachId !== null) return t`Coaching request`;
    if (!conversation.isGroup) return joinDetails([String(member.rating), t(LEVEL_NAMES[member.level])]);
    const playerCount = conversation.otherMembers.length + 1;
    return t`${plural(playerCount, { one: '# player', other: '# players' })}`;
  }

  const subtitle = getSubtitle();
  const isButtonLabelVisible = width >= MIN_WIDTH_FOR_BUTTON_LABEL * fontScale;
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
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle !== null && (
            <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </Column>
      </Touchable>
      {member !== undefined &&
        (isButtonLabelVisible ? <Button {...startButton} isCompact /> : <IconButton {...startButton} icon={Play} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: sizes.screenMargin, paddingVertical: 8 },
  identity: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
