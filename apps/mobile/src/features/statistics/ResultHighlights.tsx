import { selectOrdinal } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getSidePlayers, type Match } from '@table-tennis/contract';
import { getOpposingSide } from '@table-tennis/scoring';
import { useQuery } from '@tanstack/react-query';
import Award from 'lucide-react-native/icons/award';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner } from '../../ui';
import { findOwnSide } from '../matches/matchPlayers';
import { useHeadToHeadQuery, useHeadToHeadSummary } from './useHeadToHead';

const MIN_SHOWN_STREAK_LENGTH = 3;

/** What an uploaded result means for the user: a record, a streak, their club rank and the head to head. */
export function ResultHighlights({ match }: { match: Match }): ReactNode {
  const ownSide = findOwnSide(match, useUserRuntime().userId);
  if (ownSide === null || match.status !== 'finished' || match.isReversed) return null;

  const opponentId = getSidePlayers(match, getOpposingSide(ownSide))[0]?.userId ?? null;
  return (
    <>
      <AchievementBanner match={match} />
      {match.type === 'singles' && opponentId !== null && <HeadToHeadBanner opponentId={opponentId} />}
    </>
  );
}

function AchievementBanner({ match }: { match: Match }): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const { data } = useQuery(queries.statistics.getMatchHighlights.queryOptions({ input: { matchId: match.id } }));
  if (data === undefined) return null;

  const { isBestRating, winStreakLength, clubRank } = data;
  const highlightTexts: string[] = [];
  if (isBestRating) highlightTexts.push(t`Your best rating yet.`);
  if (winStreakLength >= MIN_SHOWN_STREAK_LENGTH) highlightTexts.push(t`${winStreakLength} wins in a row.`);
  if (match.rated && clubRank !== null)
    highlightTexts.push(
      t`Now ${selectOrdinal(clubRank, { one: '#st', two: '#nd', few: '#rd', other: '#th' })} in your club.`,
    );
  return highlightTexts.length > 0 && <Banner tone="primary" icon={Award} message={highlightTexts.join(' ')} />;
}

function HeadToHeadBanner({ opponentId }: { opponentId: string }): ReactNode {
  const summary = useHeadToHeadSummary(useHeadToHeadQuery(opponentId).data?.matches);
  return summary !== null && <Banner tone="neutral" icon={Swords} message={summary} />;
}
