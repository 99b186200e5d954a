import { useLingui } from '@lingui/react/macro';
import { STRENGTH_RATING_GAP, type Statistics } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { Row, StatTile } from '../../ui';
import { useFormat } from '../common/useFormat';
import { formatTally, MISSING_VALUE, useWinRateFormat } from './tallies';
import { WinRateCard } from './WinRateCard';

export function ResultStatistics({ statistics }: { statistics: Statistics }): ReactNode {
  const { t, i18n } = useLingui();
  const { formatDuration, formatNumber } = useFormat();
  const formatWinRate = useWinRateFormat();
  const { matches, averageDurationSeconds, currentStreak, longestWinStreakLength } = statistics;
  const ratingGap = STRENGTH_RATING_GAP;

  return (
    <>
      <Row gap={8} align="stretch" style={{ flexWrap: 'wrap' }}>
        <StatTile value={formatWinRate(matches)} label={t`Win rate`} />
        <StatTile value={formatTally(matches, i18n.locale)} label={t`Won–lost`} />
        <StatTile
          value={averageDurationSeconds === null ? MISSING_VALUE : formatDuration(averageDurationSeconds)}
          label={t({ message: 'Avg. match', comment: 'The average duration of a match. Keep it short.' })}
        />
      </Row>
      <WinRateCard
        title={t`Win rate by opponent`}
        rows={[
          { label: t`Stronger`, tally: statistics.againstStronger },
          { label: t`Equal`, tally: statistics.againstEqual },
          { label: t`Weaker`, tally: statistics.againstWeaker },
        ]}
        note={t`Stronger or weaker by at least ${ratingGap} rating points. Guests aren’t included.`}
      />
      <WinRateCard
        title={t`Points won`}
        rows={[
          { label: t`On serve`, tally: statistics.servePoints },
          { label: t`On receive`, tally: statistics.receivePoints },
        ]}
      />
      <WinRateCard
        title={t`Under pressure`}
        rows={[
          { label: t({ message: 'Deuce games', comment: 'Games that reached 10–10' }), tally: statistics.deuceGames },
          { label: t`Deciding games`, tally: statistics.decidingGames },
        ]}
      />
      <WinRateCard
        title={t`Singles and doubles`}
        rows={[
          { label: t`Singles`, tally: statistics.singles },
          { label: t`Doubles`, tally: statistics.doubles },
        ]}
      />
      <Row gap={8} align="stretch">
        {currentStreak !== null && (
          <StatTile
            value={formatNumber(currentStreak.matchCount)}
            label={currentStreak.isWinning ? t`Current winning streak` : t`Current losing streak`}
          />
        )}
        <StatTile value={formatNumber(longestWinStreakLength)} label={t`Longest winning streak`} />
      </Row>
    </>
  );
}
