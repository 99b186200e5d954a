import { useLingui } from '@lingui/react/macro';
import type { HeadToHead } from '@table-tennis/contract';
import type { Tally } from '@table-tennis/scoring';
import { radii, sizes } from '@table-tennis/theme';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, DisplayText, Row, SkeletonBlock, Text, TONES, Touchable, useColors } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { joinDetails, useFormat } from '../common/useFormat';
import { ComparisonRow } from './ComparisonRow';
import { SideLabel } from './SideLabel';
import { formatTally, getLostCount } from './tallies';
import { useHeadToHeadQuery } from './useHeadToHead';

const SKELETON_HEIGHT = 120;

/** The user's singles results against another player. */
export function HeadToHeadCard({ opponentId }: { opponentId: string }): ReactNode {
  const { t } = useLingui();
  const query = useHeadToHeadQuery(opponentId);
  if (query.data === undefined) {
    return (
      <QueryPlaceholder
        query={query}
        errorTitle={t`Couldn’t load the head to head`}
        skeleton={<SkeletonBlock height={SKELETON_HEIGHT} radius={radii.card} />}
      />
    );
  }

  const { matches, games, points, recentResults } = query.data;
  return (
    <Card gap={matches.totalCount === 0 ? 2 : undefined}>
      <Text role="heading" variant="heading">{t`Head to head`}</Text>
      {matches.totalCount === 0 ? (
        <Text variant="caption" color="textMuted">{t`You haven’t played each other in singles yet.`}</Text>
      ) : (
        <>
          <Row gap={12} justify="space-between">
            <SideLabel side="A" name={t`You`} />
            <SideLabel side="B" name={t`Opponent`} />
          </Row>
          <TallyComparison label={t`Matches won`} tally={matches} />
          <TallyComparison label={t`Games won`} tally={games} />
          <TallyComparison label={t`Points won`} tally={points} />
          <Text variant="label" color="textMuted" style={styles.recentLabel}>{t`Latest results`}</Text>
          <Row gap={6}>
            {recentResults.map((result) => (
              <RecentResult key={result.matchId} result={result} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

function TallyComparison({ label, tally }: { label: string; tally: Tally }): ReactNode {
  const { t } = useLingui();
  return (
    <ComparisonRow
      label={label}
      left={{ name: t`You`, value: tally.wonCount }}
      right={{ name: t`Opponent`, value: getLostCount(tally) }}
    />
  );
}

function RecentResult({ result }: { result: HeadToHead['recentResults'][number] }): ReactNode {
  const { t, i18n } = useLingui();
  const colors = useColors();
  const { formatDay } = useFormat();
  const { background, foreground } = TONES[result.isWin ? 'positive' : 'negative'];
  const score = formatTally(result.games, i18n.locale);
  return (
    <Touchable
      aria-label={joinDetails([result.isWin ? t`Won` : t`Lost`, score, formatDay(result.endedAt)])}
      onPress={() => router.push(`/matches/${result.matchId}`)}
      style={[styles.result, { backgroundColor: colors[background] }]}
    >
      <DisplayText size={20} color={foreground}>
        {score}
      </DisplayText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  recentLabel: { marginTop: 4 },
  result: {
    flex: 1,
    maxWidth: 72,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
});
