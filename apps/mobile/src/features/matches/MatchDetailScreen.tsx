import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { ScreenHeader, ScrollScreen, Text } from '../../ui';
import { joinDetails, useFormat } from '../common/useFormat';
import { DisputeSection } from '../disputes/DisputeSection';
import { ReportAbandonedMatchButton } from '../safety/ReportAbandonedMatchButton';
import { ShareResultButton } from '../sharing/ShareResultButton';
import { PointAnalysis } from '../statistics/PointAnalysis';
import { MatchLoader } from './MatchLoader';
import { RatingChanges } from './RatingChanges';
import { RematchButton } from './RematchButton';
import { ScoreTable } from './ScoreTable';
import { UnsyncedScoreCard } from './UnsyncedScoreCard';
import { useMatchSummary } from './useMatchTexts';

export function MatchDetailScreen(): ReactNode {
  return (
    <MatchLoader>
      {(view) => (view.hasEnded ? <MatchDetail view={view} /> : <Redirect href={`/matches/${view.match.id}/live`} />)}
    </MatchLoader>
  );
}

function MatchDetail({ view }: { view: MatchView }): ReactNode {
  const { t } = useLingui();
  const { match } = view;
  const { bestOf } = match;
  const { matchStore } = useUserRuntime();
  const { formatDay, formatTime } = useFormat();
  const summary = useMatchSummary(match);
  const playedAt = match.startedAt ?? match.createdAt;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={`${formatDay(playedAt)}, ${formatTime(playedAt)}`}
          trailing={<ShareResultButton match={match} placement="header" />}
        />
      }
      onRefresh={() => matchStore.refreshMatch(match.id)}
    >
      <UnsyncedScoreCard view={view} />
      <ScoreTable match={match} />
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails([match.type === 'singles' ? t`Singles` : t`Doubles`, t`Best of ${bestOf}`, summary])}
      </Text>
      <RatingChanges view={view} />
      <DisputeSection match={match} />
      <PointAnalysis view={view} />
      <RematchButton match={match} />
      <ReportAbandonedMatchButton match={match} />
    </ScrollScreen>
  );
}
