import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../ui';

export function Trend({ change }: { change: number }): ReactNode {
  if (change === 0) return <Icon source={Minus} color="textMuted" size={13} />;
  const color = change > 0 ? 'positive' : 'negative';
  return (
    <Row gap={1}>
      <Icon source={change > 0 ? ArrowUp : ArrowDown} color={color} size={13} />
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
        {Math.abs(change)}
      </Text>
    </Row>
  );
}
