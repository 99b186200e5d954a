import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { RankingEntry } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserRuntime } from '../../runtime/contexts';
import { Avatar, Column, DisplayText, Row, Text, Touchable, useColors, useWindowClass } from '../../ui';
import { joinDetails, useFormat } from '../common/useFormat';
import { Trend } from './Trend';
import { useEntryLabel } from './useEntryLabel';

const MIN_LONG_RANK = 1_000;

export function RankingRow({ entry }: { entry: RankingEntry }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const label = useEntryLabel(entry);
  const isOwn = entry.userId === useUserRuntime().userId;
  const matchCount = entry.ratedMatchCount;

  return (
    <Touchable aria-label={label} onPress={() => router.push(`/players/${entry.userId}`)}>
      {isOwn && <View style={[styles.ownHighlight, { backgroundColor: colors.primaryMuted }]} />}
      <RankingRowContent
        entry={entry}
        subtitle={joinDetails([isOwn && t`You`, t`${plural(matchCount, { one: '# match', other: '# matches' })}`])}
      />
    </Touchable>
  );
}

export function RankingRowContent({ entry, subtitle }: { entry: RankingEntry; subtitle: string }): ReactNode {
  const { formatNumber } = useFormat();
  const { isNarrow } = useWindowClass();
  const isRankLong = entry.rank >= MIN_LONG_RANK;

  return (
    <Row gap={isNarrow ? 8 : 12} style={styles.row}>
      <DisplayText size={isRankLong ? 16 : 20} color="textMuted" style={styles.rank}>
        {formatNumber(entry.rank)}
      </DisplayText>
      {!(isNarrow && isRankLong) && <Avatar userId={entry.userId} name={entry.displayName} size={36} />}
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.displayName}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <View style={isNarrow ? styles.stackedFigures : styles.figures}>
        <DisplayText size={24}>{entry.rating}</DisplayText>
        <View style={styles.trend}>
          <Trend change={entry.trend} />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 8 },
  ownHighlight: { position: 'absolute', top: 4, bottom: 4, left: -10, right: -10, borderRadius: radii.badge },
  rank: { minWidth: 20 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  stackedFigures: { alignItems: 'flex-end' },
  trend: { minWidth: 46, alignItems: 'flex-end' },
});
