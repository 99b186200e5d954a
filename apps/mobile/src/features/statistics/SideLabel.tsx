import type { Side } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text, useColors } from '../../ui';

/** A chart's legend for one side. */
export function SideLabel({ side, name }: { side: Side; name: string }): ReactNode {
  const colors = useColors();
  return (
    <Row gap={6} style={styles.shrinking}>
      <View style={[styles.swatch, { backgroundColor: colors[`side${side}`] }]} />
      <Text variant="captionStrong" numberOfLines={1} style={styles.shrinking}>
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  shrinking: { flexShrink: 1 },
});
