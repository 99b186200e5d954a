import type { ReactNode } from 'react';
import { Card } from './Card';
import { DisplayText, Text } from './Text';
import { useWindowClass } from './useWindowClass';

/** A figure with its label. Put two or three in a Row with `align="stretch"`. */
export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  // On a narrow phone, a long value needs more than a third of the row.
  const minWidth = useWindowClass().isNarrow ? '28%' : '31%';
  return (
    <Card
      accessible
      gap={0}
      style={{ flexGrow: 1, flexShrink: 1, minWidth, paddingHorizontal: 12, paddingVertical: 12 }}
    >
      <DisplayText size={28} numberOfLines={1}>
        {value}
      </DisplayText>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}
