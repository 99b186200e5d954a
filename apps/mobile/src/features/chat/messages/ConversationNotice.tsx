import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, TONES, useColors, type IconSource, type Tone } from '../../../ui';

/** A centred line that reports what a member did. */
export function ConversationNotice({ icon, tone, text }: { icon: IconSource; tone: Tone; text: string }): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap={8} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon source={icon} color={foreground} size={16} />
      <Text variant="captionStrong" color={foreground} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginVertical: 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  text: { flexShrink: 1 },
});
