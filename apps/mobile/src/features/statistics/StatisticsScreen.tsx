import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { isPeriodIncludedInTier, STATISTICS_PERIODS, type StatisticsPeriod } from '@table-tennis/contract';
import { radii, sizes } from '@table-tennis/theme';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import {
  Badge,
  Button,
  Column,
  MessageCard,
  Row,
  ScrollScreen,
  SegmentedControl,
  SkeletonBlock,
  TabHeader,
} from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useAllowance } from '../me/useAllowance';
import { ProStatisticsCard } from './ProStatisticsCard';
import { RatingHistoryCard } from './RatingHistoryCard';
import { ResultStatistics } from './ResultStatistics';

const PRO_BADGE_STYLE = { minHeight: 0, paddingHorizontal: 5, paddingVertical: 0, borderRadius: 6 };

export function StatisticsScreen(): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const tier = useAllowance()?.tier;
  const [period, setPeriod] = useState<StatisticsPeriod>('30days');

  const needsUpgrade = (value: StatisticsPeriod): boolean => tier !== undefined && !isPeriodIncludedInTier(value, tier);
  const periodLabels = { '30days': t`30 days`, year: t`1 year`, all: t({ message: 'All', context: 'period' }) };
  const options = STATISTICS_PERIODS.map((value) => ({
    value,
    label: periodLabels[value],
    accessory: needsUpgrade(value) && <Badge label="Pro" tone="warning" style={PRO_BADGE_STYLE} />,
  }));

  return (
    <ScrollScreen
      header={<TabHeader title={t`Stats`} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queries.statistics.key() })}
    >
      <SegmentedControl label={t`Period`} options={options} value={period} onChange={setPeriod} />
      {needsUpgrade(period) ? <ProStatisticsCard /> : <PeriodStatistics key={period} period={period} />}
    </ScrollScreen>
  );
}

function PeriodStatistics({ period }: { period: StatisticsPeriod }): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const query = useQuery(queries.statistics.get.queryOptions({ input: { period }, meta: { persistence: 'always' } }));

  if (query.isError && getErrorCode(query.error) === 'TIER_REQUIRED') return <ProStatisticsCard />;
  if (query.data === undefined)
    return (
      <QueryPlaceholder query={query} errorTitle={t`Couldn’t load your stats`} skeleton={<StatisticsSkeleton />} />
    );
  return (
    <>
      <RatingHistoryCard statistics={query.data} period={period} />
      {query.data.matches.totalCount > 0 ? (
        <ResultStatistics statistics={query.data} />
      ) : (
        <MessageCard
          title={t`No matches in this period`}
          message={t`Play a match to see your win rate, your serve and how your rating moves.`}
        >
          <Button isCompact label={t`Play a match`} onPress={() => router.push('/new-match')} />
        </MessageCard>
      )}
    </>
  );
}

function StatisticsSkeleton(): ReactNode {
  const { t } = useLingui();
  const tile = <SkeletonBlock width="31%" height={78} radius={radii.card} />;
  return (
    <Column accessible role="progressbar" aria-label={t`Loading`} gap={sizes.cardGap}>
      <SkeletonBlock height={290} radius={radii.card} />
      <Row justify="space-between">
        {tile}
        {tile}
        {tile}
      </Row>
      <SkeletonBlock height={200} radius={radii.card} />
    </Column>
  );
}
