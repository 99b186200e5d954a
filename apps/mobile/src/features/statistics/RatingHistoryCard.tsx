import { useLingui } from '@lingui/react/macro';
import {
  RATED_MATCHES_TO_RANK,
  type RatingHistoryEntry,
  type Statistics,
  type StatisticsPeriod,
} from '@table-tennis/contract';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useAdapters } from '../../runtime/contexts';
import { Badge, Card, DisplayText, Row, Text, useWindowClass } from '../../ui';
import { formatSignedNumber, joinDetails, useFormat } from '../common/useFormat';
import { getRatingChangeTone } from '../players/RatingChangeBadge';
import { RatingChart } from './RatingChart';

type RatingHistoryCardProps = { statistics: Statistics; period: StatisticsPeriod };

/** Shows the current rating and the period's change, or those of the result under the chart's cursor. */
export function RatingHistoryCard({ statistics, period }: RatingHistoryCardProps): ReactNode {
  const { t } = useLingui();
  const { haptics } = useAdapters();
  const { formatDay } = useFormat();
  const { isNarrow } = useWindowClass();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const { ratingHistory } = statistics;
  const selectedEntry = selectedIndex === null ? undefined : ratingHistory[selectedIndex];
  const rating = selectedEntry?.ratingAfter ?? statistics.rating;
  const ratingChange = selectedEntry ? selectedEntry.ratingAfter - selectedEntry.ratingBefore : statistics.ratingChange;
  const change = formatSignedNumber(ratingChange);
  const periodChanges = { '30days': t`${change} in 30 days`, year: t`${change} in a year`, all: t`${change} in total` };
  const changeLabel = selectedEntry || isNarrow ? change : periodChanges[period];
  const trendIcon = ratingChange > 0 ? TrendingUp : TrendingDown;

  function describeCause({ kind, opponentName }: RatingHistoryEntry): string | null {
    if (kind === 'reversal') return t`Reversed by a dispute`;
    if (kind === 'reinstatement') return t`Result reinstated`;
    return opponentName === null ? null : t`against ${opponentName}`;
  }
  const entryDescription =
    selectedEntry && joinDetails([formatDay(selectedEntry.createdAt), describeCause(selectedEntry)]);

  function selectEntry(index: number | null): void {
    setSelectedIndex(index);
    if (index !== null) haptics.playFeedback('selection');
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const index = (selectedIndex ?? ratingHistory.length) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    selectEntry(index >= ratingHistory.length ? null : Math.max(index, 0));
  }

  return (
    <Card gap={0}>
      <Text variant="label" color="textMuted">
        {joinDetails([t`Rating`, statistics.ratedMatchCount < RATED_MATCHES_TO_RANK && t`Provisional`])}
      </Text>
      <Row gap={8} justify="space-between">
        <DisplayText size={50} style={{ flexShrink: 0 }}>
          {rating}
        </DisplayText>
        <Badge
          label={changeLabel}
          tone={getRatingChangeTone(ratingChange)}
          icon={ratingChange === 0 ? undefined : trendIcon}
          style={{ flexShrink: 1 }}
        />
      </Row>
      {ratingHistory.length > 0 && (
        <>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {entryDescription ?? t`Hold the chart for each result`}
          </Text>
          <View
            accessible
            // With role="slider", iOS does not set the trait that enables VoiceOver's swipe up and down.
            accessibilityRole="adjustable"
            aria-label={t`Rating over time`}
            aria-valuemin={0}
            aria-valuemax={ratingHistory.length}
            aria-valuenow={selectedIndex ?? ratingHistory.length}
            aria-valuetext={joinDetails([String(rating), changeLabel, entryDescription])}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={handleAccessibilityAction}
          >
            <RatingChart entries={ratingHistory} onSelect={selectEntry} />
          </View>
        </>
      )}
    </Card>
  );
}
