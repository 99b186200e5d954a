import { useLingui } from '@lingui/react/macro';
import { getWinRate, type Tally } from '@table-tennis/scoring';
import { radii } from '@table-tennis/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, DisplayText, Row, Text, useColors } from '../../ui';
import { useFormat } from '../common/useFormat';
import { useWinRateFormat } from './tallies';

type WinRate = { label: string; tally: Tally };

export function WinRateCard({ title, rows, note }: { title: string; rows: WinRate[]; note?: string }): ReactNode {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {rows.map((row, index) => (
        <WinRateRow key={index} {...row} />
      ))}
      {note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Card>
  );
}

function WinRateRow({ label, tally }: WinRate): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatNumber } = useFormat();
  const formatWinRate = useWinRateFormat();
  const wonCount = formatNumber(tally.wonCount);
  const totalCount = formatNumber(tally.totalCount);
  const detail = tally.totalCount === 0 ? t`none played` : t`${wonCount} of ${totalCount}`;

  return (
    <Column accessible gap={4}>
      <Row gap={8} align="flex-end">
        <Row flex={1} style={styles.labels}>
          <Text style={styles.label}>{label}</Text>
          <Text color="textMuted">{detail}</Text>
        </Row>
        <DisplayText size={22}>{formatWinRate(tally)}</DisplayText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, { width: `${(getWinRate(tally) ?? 0) * 100}%`, backgroundColor: colors.primary }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { flexWrap: 'wrap', paddingBottom: 2 },
  label: { marginRight: 8 },
  bar: { height: 8, borderRadius: radii.pill },
});
