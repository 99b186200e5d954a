import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, DisplayText, Row, Text, useColors } from '../../ui';

type ComparedValue = {
  /** Whose value it is, for screen readers. */
  name: string;
  value: number;
  /** By default, `value`. */
  text?: string;
};

type ComparisonRowProps = { label: string; left: ComparedValue; right: ComparedValue };

/** Two figures over a bar that is split between the sides' colours in their proportion. */
export function ComparisonRow({ label, left, right }: ComparisonRowProps): ReactNode {
  const colors = useColors();
  const leftText = left.text ?? left.value;
  const rightText = right.text ?? right.value;
  const total = left.value + right.value;

  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}. ${left.name}: ${leftText}. ${right.name}: ${rightText}`}
      gap={2}
    >
      <Row gap={8}>
        <DisplayText size={22} style={styles.value}>
          {leftText}
        </DisplayText>
        <Text variant="caption" color="textMuted" align="center" style={styles.label}>
          {label}
        </Text>
        <DisplayText size={22} align="right" style={styles.value}>
          {rightText}
        </DisplayText>
      </Row>
      <Row gap={3}>
        {total === 0 && <View style={[styles.bar, { flex: 1, backgroundColor: colors.surfaceMuted }]} />}
        {left.value > 0 && <View style={[styles.bar, { flex: left.value / total, backgroundColor: colors.sideA }]} />}
        {right.value > 0 && <View style={[styles.bar, { flex: right.value / total, backgroundColor: colors.sideB }]} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 48 },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: radii.pill },
});
