import { useLingui } from '@lingui/react/macro';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Icon, Row, Text, useColors } from '../../../ui';
import { bubbleStyles } from './bubbleStyles';
import { LongPressArea } from './LongPressArea';

type TextBubbleProps = { text: string; senderName: string; isOwn: boolean; onLongPress?: () => void };

export function TextBubble({ text, senderName: name, isOwn, onLongPress }: TextBubbleProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const senderStyle = isOwn
    ? [bubbleStyles.own, { backgroundColor: colors.sideA, borderColor: colors.sideA }]
    : [bubbleStyles.received, { backgroundColor: colors.surface, borderColor: colors.border }];
  return (
    <LongPressArea
      aria-label={t`${name}: ${text}`}
      onLongPress={onLongPress}
      style={[bubbleStyles.bubble, senderStyle]}
    >
      <Text selectable={isOwn} color={isOwn ? 'onSide' : 'text'}>
        {text}
      </Text>
    </LongPressArea>
  );
}

export function RemovedMessageBubble(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Row gap={8} style={[bubbleStyles.bubble, { borderColor: colors.border }]}>
      <Icon source={ShieldAlert} color="textMuted" size={16} />
      <Text variant="caption" color="textMuted" style={{ flexShrink: 1 }}>
        {t`Removed by a moderator`}
      </Text>
    </Row>
  );
}
