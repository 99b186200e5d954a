import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Row, useColors } from '../../ui';

const CHART_HEIGHT = 120;
const MAX_POINT_HEIGHT = 22;
const LEVEL_DOT_SIZE = 6;

/** One bar per point: upwards while side A leads, downwards while side B does, and a dot at a level score. */
export function LeadChart({ leads }: { leads: number[] }): ReactNode {
  const colors = useColors();
  const highestLead = Math.max(...leads, 0);
  const lowestLead = Math.min(...leads, 0);
  const pointHeight = Math.min(CHART_HEIGHT / (highestLead - lowestLead), MAX_POINT_HEIGHT);
  const baselineY = (CHART_HEIGHT + (highestLead + lowestLead) * pointHeight) / 2;

  function getMarkStyle(lead: number): ViewStyle {
    if (lead === 0) {
      return {
        top: baselineY - LEVEL_DOT_SIZE / 2,
        height: LEVEL_DOT_SIZE,
        maxWidth: LEVEL_DOT_SIZE,
        backgroundColor: colors.textMuted,
      };
    }
    const height = Math.abs(lead) * pointHeight;
    return lead > 0
      ? { top: baselineY - height - 1, height, backgroundColor: colors.sideA }
      : { top: baselineY + 2, height, backgroundColor: colors.sideB };
  }

  return (
    <Row aria-hidden align="stretch" style={styles.chart}>
      <View style={[styles.baseline, { top: baselineY, backgroundColor: colors.border }]} />
      {leads.map((lead, pointIndex) => (
        <View key={pointIndex} style={styles.column}>
          <View style={[styles.mark, getMarkStyle(lead)]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1 },
  column: { flex: 1, alignItems: 'center' },
  mark: { width: '72%', maxWidth: 16, borderRadius: 3 },
});
