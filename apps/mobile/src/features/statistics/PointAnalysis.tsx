import { useLingui } from '@lingui/react/macro';
import type { MatchView } from '@table-tennis/client';
import { calculateSideStatistics, getWinRate, type SideStatistics } from '@table-tennis/scoring';
import type { ReactNode } from 'react';
import { Card, Row } from '../../ui';
import { getShortSideName } from '../matches/matchPlayers';
import { ComparisonRow } from './ComparisonRow';
import { LeadCard } from './LeadCard';
import { SideLabel } from './SideLabel';
import { useWinRateFormat } from './tallies';

type Comparison = { label: string; getValue: (statistics: SideStatistics) => { value: number; text?: string } };

export function PointAnalysis({ view }: { view: MatchView }): ReactNode {
  if (view.state.rallies.length === 0) return null;
  return (
    <>
      <LeadCard view={view} />
      <SideComparisonCard view={view} />
    </>
  );
}

function SideComparisonCard({ view: { match, state } }: { view: MatchView }): ReactNode {
  const { t, i18n } = useLingui();
  const formatWinRate = useWinRateFormat();
  const nameOfSideA = getShortSideName(i18n, match, 'A');
  const nameOfSideB = getShortSideName(i18n, match, 'B');
  const statisticsOfSideA = calculateSideStatistics(match, state, 'A');
  const statisticsOfSideB = calculateSideStatistics(match, state, 'B');
  const comparisons: Comparison[] = [
    { label: t`Points won`, getValue: ({ points }) => ({ value: points.wonCount }) },
    {
      label: t`Won on own serve`,
      getValue: ({ servePoints }) => ({ value: getWinRate(servePoints) ?? 0, text: formatWinRate(servePoints) }),
    },
    { label: t`Longest run`, getValue: ({ longestRunLength }) => ({ value: longestRunLength }) },
    { label: t`Game points saved`, getValue: ({ savedGamePointCount }) => ({ value: savedGamePointCount }) },
  ];

  return (
    <Card>
      <Row gap={12} justify="space-between">
        <SideLabel side="A" name={nameOfSideA} />
        <SideLabel side="B" name={nameOfSideB} />
      </Row>
      {comparisons.map(({ label, getValue }, index) => (
        <ComparisonRow
          key={index}
          label={label}
          left={{ name: nameOfSideA, ...getValue(statisticsOfSideA) }}
          right={{ name: nameOfSideB, ...getValue(statisticsOfSideB) }}
        />
      ))}
    </Card>
  );
}
